import type { PlanKind } from '../../src/features/billing';
import type { StudyRecords } from '../../src/features/study-records';
import { openStudyRecords } from './studyFixtures';
import { TestPhone } from './TestPhone';

export type SeedRecords = (studyRecords: StudyRecords) => Promise<unknown>;

/** Launches an offline phone whose storage already holds what `seedRecords` writes. */
export async function launchSeededPhone(
  seedRecords: SeedRecords,
  plan?: PlanKind,
): Promise<TestPhone> {
  const phone = await TestPhone.create({ plan });
  await seedRecords(await openStudyRecords(phone.device));
  await phone.launchApp();
  return phone;
}
