import type { ReadableStore, Unsubscribe } from './ports';

/** An observable value. React reads it through `useStore`. */
export class Store<State> implements ReadableStore<State> {
  private readonly listeners = new Set<() => void>();

  constructor(private state: State) {}

  getState = (): State => this.state;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  setState(state: State): void {
    if (state === this.state) {
      return;
    }
    this.state = state;
    this.listeners.forEach(listener => listener());
  }
}

/** Calls `listener` each time `store` changes to true, such as on reconnect. */
export function subscribeToActivation(
  store: ReadableStore<boolean>,
  listener: () => void,
): Unsubscribe {
  return store.subscribe(() => {
    if (store.getState()) {
      listener();
    }
  });
}

export function combineSubscriptions(
  subscriptions: readonly Unsubscribe[],
): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
