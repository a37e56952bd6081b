import type {
  RandomSource,
  ReadableStore,
  Unsubscribe,
} from '../../../shared/application/ports';
import { isPaused, type SyncState } from '../domain/syncStatus';
import { BackoffTimer } from './BackoffTimer';

/** Calls `listener`, with backoff, after each sync that fails for a temporary reason. */
export function subscribeToRetries(
  state: ReadableStore<SyncState>,
  getRandom: RandomSource,
  listener: () => void,
): Unsubscribe {
  const backoff = new BackoffTimer(getRandom);
  const unsubscribe = state.subscribe(() => {
    const { isSyncing, failure } = state.getState();
    if (isSyncing) {
      return;
    }
    if (failure && !isPaused(failure)) {
      backoff.scheduleRetry(listener);
    } else {
      backoff.resetBackoff();
    }
  });
  return () => {
    backoff.resetBackoff();
    unsubscribe();
  };
}
