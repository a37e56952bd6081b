import type { Clock } from '../../../shared/application/ports';
import {
  isLater,
  toTimestamp,
  type Timestamp,
} from '../../../shared/domain/time';
import type {
  DirtyBatch,
  StudyReplica,
  SyncCheckpoint,
} from '../../study-records';
import { hasErrorCode } from '../domain/SyncError';
import type { PulledPage, SyncApi } from './ports';

const MAX_BATCH_SIZE = 500;
const MAX_CONCURRENT_PUSHES = 4;

function hasUnappliedDeletion(
  page: PulledPage,
  local: SyncCheckpoint,
): boolean {
  if (local.generation === undefined) {
    return false;
  }
  // A recreated or restored server reuses generation numbers, so the time is compared too.
  return (
    page.generation > local.generation ||
    (local.cursor !== undefined && isLater(page.deletedAt, local.deletedAt))
  );
}

/** One sync: pull, then push. It can be interrupted at any point and run again. */
export class SyncRecordsUseCase {
  constructor(
    private readonly api: SyncApi,
    private readonly replica: StudyReplica,
    private readonly clock: Clock,
  ) {}

  /** Resolves to the completion time. */
  async execute(): Promise<Timestamp> {
    try {
      await this.pushRecords(await this.pullRecords());
    } catch (error) {
      if (!hasErrorCode(error, 'generationMismatch')) {
        throw error;
      }
      // Another device deleted the study data between the pull and the push.
      await this.pushRecords(await this.pullRecords());
    }
    const lastSyncAt = toTimestamp(this.clock.getTime());
    await this.replica.writeCheckpoint({
      ...(await this.replica.readCheckpoint()),
      lastSyncAt,
    });
    return lastSyncAt;
  }

  /** Resolves to the server's generation. */
  private async pullRecords(): Promise<number> {
    let page: PulledPage;
    do {
      page = await this.pullNextPage();
    } while (page.hasMore);
    return page.generation;
  }

  private async pullNextPage(): Promise<PulledPage> {
    const local = await this.replica.readCheckpoint();
    const { page, isCursorExpired } = await this.fetchPage(local.cursor);
    const { cursor, generation, deletedAt } = page;
    const { lastSyncAt } = local;

    // These steps precede the write of the new cursor, so an interrupted one is repeated.
    if (hasUnappliedDeletion(page, local)) {
      await this.replica.eraseRecords({ generation, lastSyncAt }, deletedAt);
    } else if (isCursorExpired) {
      await this.replica.markAllDirty();
    } else if (local.generation === undefined) {
      // Without a generation, a partly stored first page would survive a later deletion.
      await this.replica.writeCheckpoint({ generation });
    }
    const next: SyncCheckpoint = { cursor, generation, deletedAt, lastSyncAt };
    await this.replica.applyPulledPage(page, next);
    return page;
  }

  private async fetchPage(cursor: string | undefined) {
    try {
      return { page: await this.api.pullPage(cursor), isCursorExpired: false };
    } catch (error) {
      if (!hasErrorCode(error, 'cursorExpired')) {
        throw error;
      }
      return { page: await this.api.pullPage(), isCursorExpired: true };
    }
  }

  private async pushRecords(generation: number): Promise<void> {
    let batchSize = MAX_BATCH_SIZE;
    // The first batch is sent alone, so a connection too slow for several still makes progress.
    let batches = await this.replica.readDirtyBatches(batchSize, 1);
    while (batches.length > 0) {
      try {
        await this.pushBatches(generation, batches);
      } catch (error) {
        batchSize = Math.floor(batches[0].sources.length / 2);
        if (!hasErrorCode(error, 'payloadTooLarge') || batchSize === 0) {
          throw error;
        }
      }
      batches = await this.replica.readDirtyBatches(
        batchSize,
        MAX_CONCURRENT_PUSHES,
      );
    }
  }

  private async pushBatches(
    generation: number,
    batches: DirtyBatch[],
  ): Promise<void> {
    const pushes = batches.map(async batch => {
      await this.api.pushRecords(generation, batch.records);
      // This covers rejected records too: they stay stored and are not sent again.
      await this.replica.acknowledgeBatch(batch);
    });
    // No push may outlive this sync, since a deletion or an account switch can follow it.
    await Promise.allSettled(pushes);
    await Promise.all(pushes);
  }
}
