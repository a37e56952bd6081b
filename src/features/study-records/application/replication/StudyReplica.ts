import type { Clock } from '../../../../shared/application/ports';
import { splitIntoBatches } from '../../../../shared/domain/collections';
import type { Timestamp } from '../../../../shared/domain/time';
import type { RecordBatch } from '../../domain/records';
import {
  CHECKPOINT_KEY,
  RECORD_KINDS,
  type Entry,
  type SyncCheckpoint,
} from '../storage/layout';
import type { StudyDatabase } from '../storage/StudyDatabase';
import { copyRecordsAfterDeletion } from './copyRecordsAfterDeletion';
import {
  listDirtyRecords,
  toRecordBatch,
  type DirtyRecord,
} from './dirtyRecords';
import { mergePulledRecords } from './mergePulledRecords';

// A chunk and its dirty marker are two keys of one write.
const CHUNKS_PER_WRITE = 400;

export interface DirtyBatch {
  /** In the form that the server accepts. */
  records: RecordBatch;
  sources: readonly DirtyRecord[];
}

/** The local side of sync. The caller runs one operation at a time. */
export class StudyReplica {
  constructor(
    private readonly database: StudyDatabase,
    private readonly clock: Clock,
  ) {}

  /** The account that owns the records in use; undefined for a guest. */
  getAccountKey(): string | undefined {
    return this.database.accountKey;
  }

  activateAccount(accountKey: string): Promise<void> {
    return this.database.activateAccount(accountKey);
  }

  readCheckpoint(): Promise<SyncCheckpoint> {
    return this.database.runTransaction(
      async ({ store }) =>
        (await store.readValues<SyncCheckpoint>([CHECKPOINT_KEY]))[0] ?? {},
    );
  }

  writeCheckpoint(checkpoint: SyncCheckpoint): Promise<void> {
    return this.database.runTransaction(async transaction =>
      transaction.putCheckpoint(checkpoint),
    );
  }

  /** Stores a pulled page and its checkpoint in one write. */
  applyPulledPage(
    records: RecordBatch,
    checkpoint: SyncCheckpoint,
  ): Promise<void> {
    return this.database.runTransaction(async transaction => {
      await mergePulledRecords(transaction, records, this.clock.getTimeZone());
      transaction.putCheckpoint(checkpoint);
    });
  }

  readDirtyBatch(limit: number): Promise<DirtyBatch> {
    return this.database.runTransaction(async ({ store }) => {
      const sources = await listDirtyRecords(store, limit);
      return { records: toRecordBatch(sources), sources };
    });
  }

  /** Clears the dirty flag of each record of `batch` that has not changed since it was read. */
  acknowledgeBatch(batch: DirtyBatch): Promise<void> {
    // Records are immutable, so a changed record is another object.
    const sentRecords = new Set(batch.sources.map(source => source.record));
    const chunkKeys = [
      ...new Set(batch.sources.map(source => source.chunkKey)),
    ];
    return this.setDirtyFlags(
      chunkKeys,
      entry => entry.isDirty && !sentRecords.has(entry.record),
    );
  }

  /** Queues every record for upload, for a server that has lost some. */
  async markAllDirty(): Promise<void> {
    for (const kind of RECORD_KINDS) {
      const chunkKeys = await this.database.runTransaction(({ store }) =>
        store.listKeys(`${kind}/`),
      );
      await this.setDirtyFlags(chunkKeys, () => true);
    }
  }

  /** Erases the records. With `deletedAt`, keeps those made after it and never uploaded. */
  eraseRecords(
    checkpoint: SyncCheckpoint,
    deletedAt?: Timestamp,
  ): Promise<void> {
    return this.database.replaceDataset(async (next, previous) => {
      if (deletedAt) {
        await copyRecordsAfterDeletion(previous, next, deletedAt);
      }
      await next.runTransaction(async transaction =>
        transaction.putCheckpoint(checkpoint),
      );
    });
  }

  private async setDirtyFlags(
    chunkKeys: readonly string[],
    isDirty: (entry: Entry) => boolean,
  ): Promise<void> {
    for (const keyBatch of splitIntoBatches(chunkKeys, CHUNKS_PER_WRITE)) {
      await this.database.runTransaction(async transaction => {
        for (const chunkKey of keyBatch) {
          const chunk = await transaction.readChunk(chunkKey);
          transaction.putChunk(
            chunkKey,
            chunk.map(entry => ({
              record: entry.record,
              isDirty: isDirty(entry),
            })),
          );
        }
      });
    }
  }
}
