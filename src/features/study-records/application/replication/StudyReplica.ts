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
import { isAnswerLogNeeded, mergePulledRecords } from './mergePulledRecords';
import { splitRecordBatch } from './splitRecordBatch';

// An answer waits for the running transaction, so these keep each one short. They also keep it
// under MAX_KEYS_PER_CALL: a pulled record changes at most two chunks and their dirty markers.
const PULLED_RECORDS_PER_WRITE = 200;
const CHUNKS_PER_WRITE = 50;

export interface DirtyBatch {
  /** In the form that the server accepts. */
  records: RecordBatch;
  sources: readonly DirtyRecord[];
}

function createDirtyBatch(sources: readonly DirtyRecord[]): DirtyBatch {
  return { records: toRecordBatch(sources), sources };
}

/** The local side of sync. The caller runs one sync, deletion or account switch at a time. */
export class StudyReplica {
  constructor(
    private readonly database: StudyDatabase,
    private readonly clock: Clock,
  ) {}

  /** The account that owns the records in use; undefined for a guest. */
  getAccountKey(): string | undefined {
    return this.database.accountKey;
  }

  activateAccount(accountKey: string | undefined): Promise<void> {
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

  /**
   * Stores a pulled page, a large one in several writes. `checkpoint` is part of the last write,
   * so the cursor never passes a record that is not stored.
   */
  async applyPulledPage(
    records: RecordBatch,
    checkpoint: SyncCheckpoint,
  ): Promise<void> {
    const parts = splitRecordBatch(records, PULLED_RECORDS_PER_WRITE);
    let isAnswerLogCached = false;
    for (const [index, part] of parts.entries()) {
      isAnswerLogCached ||= await this.preloadAnswerLog(part);
      await this.database.runTransaction(async transaction => {
        await mergePulledRecords(transaction, part, this.clock.getTimeZone());
        if (index === parts.length - 1) {
          transaction.putCheckpoint(checkpoint);
        }
      });
    }
  }

  async hasDirtyRecords(): Promise<boolean> {
    return (await this.readDirtyBatch(1)).sources.length > 0;
  }

  readDirtyBatch(limit: number): Promise<DirtyBatch> {
    return this.database.runTransaction(async ({ store }) =>
      createDirtyBatch(await listDirtyRecords(store, limit)),
    );
  }

  /** Reads up to `batchCount` batches of at most `batchSize` records. None is empty. */
  async readDirtyBatches(
    batchSize: number,
    batchCount: number,
  ): Promise<DirtyBatch[]> {
    const { sources } = await this.readDirtyBatch(batchSize * batchCount);
    return splitIntoBatches(sources, batchSize).map(createDirtyBatch);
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

  /**
   * Caches the log outside a transaction, so that no answer waits for the read. Resolves to false
   * without reading it if `records` do not need it.
   */
  private async preloadAnswerLog(records: RecordBatch): Promise<boolean> {
    const isNeeded = await this.database.runTransaction(transaction =>
      isAnswerLogNeeded(transaction, records),
    );
    if (isNeeded) {
      await this.database.listRecords('answerRecords');
    }
    return isNeeded;
  }

  private async setDirtyFlags(
    chunkKeys: readonly string[],
    isDirty: (entry: Entry) => boolean,
  ): Promise<void> {
    for (const keyBatch of splitIntoBatches(chunkKeys, CHUNKS_PER_WRITE)) {
      await this.database.runTransaction(async transaction => {
        await transaction.store.readValues(keyBatch);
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
