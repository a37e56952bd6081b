/** A reason that the user is told. */
export type SyncFailure =
  | 'signedOut'
  | 'offline'
  | 'unauthorized'
  | 'recordLimitExceeded'
  | 'unavailable'
  | 'storageFailed';

/** A reply from which the protocol recovers within the same sync. */
type ProtocolErrorCode =
  | 'generationMismatch'
  | 'cursorExpired'
  | 'payloadTooLarge';

export type SyncErrorCode = SyncFailure | ProtocolErrorCode;

export class SyncError extends Error {
  constructor(readonly code: SyncErrorCode, detail: string) {
    super(`Sync failed with code "${code}": ${detail}`);
  }
}

export function hasErrorCode(error: unknown, code: SyncErrorCode): boolean {
  return error instanceof SyncError && error.code === code;
}

export function getSyncFailure(error: unknown): SyncFailure {
  // Every remote failure is a SyncError, so any other error comes from the local store.
  if (!(error instanceof SyncError)) {
    return 'storageFailed';
  }
  switch (error.code) {
    case 'generationMismatch':
    case 'cursorExpired':
    case 'payloadTooLarge':
      return 'unavailable';
    default:
      return error.code;
  }
}
