import type { Device, Unsubscribe } from '../../../shared/application/ports';
import type { Timestamp } from '../../../shared/domain/time';
import type { AuthService } from '../../auth';
import type { RecordBatch, StudyRecords } from '../../study-records';

export interface PulledPage extends RecordBatch {
  cursor: string;
  hasMore: boolean;
  generation: number;
  /** Server time of the latest deletion. */
  deletedAt?: Timestamp;
}

/** One account's private database. Every method rejects with a `SyncError`. */
export interface SyncApi {
  pullPage(cursor?: string): Promise<PulledPage>;
  pushRecords(generation: number, records: RecordBatch): Promise<void>;
  /** Resolves to the new generation. */
  deleteRecords(): Promise<number>;
}

export interface ChangeStreamHandlers {
  /** The stream became ready, or the account's records changed. */
  onEvent: () => void;
  onClose: (isTokenRejected: boolean) => void;
}

export interface SyncDependencies {
  device: Device;
  auth: AuthService;
  studyRecords: StudyRecords;
  createApi: (accountKey: string, signal?: AbortSignal) => SyncApi;
  /** Calls no handler once it is unsubscribed. */
  openChangeStream: (
    accessToken: string,
    handlers: ChangeStreamHandlers,
  ) => Unsubscribe;
}
