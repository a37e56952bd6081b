import type { StudySnapshot } from '../../src/features/study-records';
import { openStudyRecords } from './studyFixtures';
import type { TestPhone } from './TestPhone';

/** What the next launch would load from the phone's storage. */
export async function readStoredSnapshot(
  phone: TestPhone,
): Promise<StudySnapshot> {
  return (await openStudyRecords(phone.device)).snapshots.getState();
}
