import type { Timestamp } from '../../../shared/domain/time';
import type { Account } from '../../auth';
import type { SyncFailure } from './SyncError';

export interface SyncState {
  isSyncing: boolean;
  /** Why the latest sync failed. It stays during a retry, so the banner does not flicker. */
  failure?: SyncFailure;
  lastSyncAt?: Timestamp;
}

export type SyncStatus = 'guest' | 'syncing' | 'synced' | SyncFailure;

/** A status that lasts until the user acts. */
export type PausedStatus = 'signedOut' | 'unauthorized' | 'recordLimitExceeded';

export function isPaused(status: SyncStatus): status is PausedStatus {
  return (
    status === 'signedOut' ||
    status === 'unauthorized' ||
    status === 'recordLimitExceeded'
  );
}

export function getSyncStatus(
  account: Account,
  isOnline: boolean,
  { isSyncing, failure }: SyncState,
): SyncStatus {
  if (account.status !== 'signedIn') {
    return account.status;
  }
  if (failure && isPaused(failure)) {
    return failure;
  }
  if (!isOnline) {
    return 'offline';
  }
  return isSyncing ? 'syncing' : failure ?? 'synced';
}
