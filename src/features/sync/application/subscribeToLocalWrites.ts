import type { Unsubscribe } from '../../../shared/application/ports';
import type { StudyRecords } from '../../study-records';

// Lets the tap that caused the write finish rendering, and batches a burst of writes.
const WRITE_DELAY_MS = 1000;

/** Calls `listener` shortly after a write that leaves records to upload. */
export function subscribeToLocalWrites(
  { snapshots, replica }: StudyRecords,
  listener: () => void,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isSubscribed = true;

  async function notifyIfDirty() {
    timer = undefined;
    // A pull changes the snapshot too. After a read error, the sync reports the failure.
    const isDirty = await replica.hasDirtyRecords().catch(() => true);
    if (isDirty && isSubscribed) {
      listener();
    }
  }

  const unsubscribe = snapshots.subscribe(() => {
    timer ??= setTimeout(notifyIfDirty, WRITE_DELAY_MS);
  });
  return () => {
    isSubscribed = false;
    clearTimeout(timer);
    unsubscribe();
  };
}
