import type { KeyValueStore, ReadableStore, Unsubscribe } from './ports';
import { SerialQueue } from './SerialQueue';
import { Store } from './Store';

const FORMAT_VERSION = 1;

interface Envelope<State> {
  formatVersion: number;
  state: State;
}

/** An observable JSON value stored under one key, with its format version. */
export class PersistedStore<State> implements ReadableStore<State> {
  private readonly queue = new SerialQueue();

  private constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly key: string,
    private readonly store: Store<State>,
  ) {}

  /** Uses `initialState` only when `key` is absent; an unreadable value rejects. */
  static async open<State>(
    keyValueStore: KeyValueStore,
    key: string,
    initialState: State,
  ): Promise<PersistedStore<State>> {
    const json = (await keyValueStore.getMany([key]))[key];
    const { formatVersion, state }: Envelope<State> =
      json === null
        ? { formatVersion: FORMAT_VERSION, state: initialState }
        : JSON.parse(json);
    if (formatVersion !== FORMAT_VERSION) {
      throw new Error(
        `Key "${key}" has formatVersion ${formatVersion}; expected ${FORMAT_VERSION}`,
      );
    }
    return new PersistedStore(keyValueStore, key, new Store(state));
  }

  getState = (): State => this.store.getState();

  subscribe = (listener: () => void): Unsubscribe =>
    this.store.subscribe(listener);

  /**
   * Writes the new state, then publishes it. A failed write changes nothing.
   * Returning the same object from `getNextState` skips the write.
   */
  updateState(getNextState: (state: State) => State): Promise<void> {
    return this.queue.runTask(async () => {
      const state = getNextState(this.getState());
      if (state === this.getState()) {
        return;
      }
      const envelope: Envelope<State> = {
        formatVersion: FORMAT_VERSION,
        state,
      };
      await this.keyValueStore.setMany({
        [this.key]: JSON.stringify(envelope),
      });
      this.store.setState(state);
    });
  }
}
