import type {
  RecordBatch,
  Session,
  StudyRecords,
} from '../../src/features/study-records';
import { answerQuestions, openStudyRecords } from './studyFixtures';
import { TestPhone, type TestPhoneOptions } from './TestPhone';
import { findQuestionId, pressButton } from './userActions';

export function createSession(overrides: Partial<Session> = {}): Session {
  return {
    id: 'session-1',
    mode: 'practice',
    questionIds: ['R8-2-001', 'R8-2-002'],
    currentIndex: 0,
    flags: [],
    responses: [],
    startedAt: '2027-01-08T03:00:00.000Z',
    status: 'active',
    updatedAt: '2027-01-08T03:00:00.000Z',
    ...overrides,
  };
}

/** Stores `records` as a pull from another device does. */
export function addPulledRecords(
  studyRecords: StudyRecords,
  records: Partial<RecordBatch>,
): Promise<void> {
  return studyRecords.replica.applyPulledPage(
    {
      answerRecords: [],
      questionStates: [],
      sessions: [],
      dailyMissions: [],
      ...records,
    },
    {},
  );
}

/** Launches the app and opens a practice session over `questionIds`. */
export async function launchIntoSession(
  questionIds: string[],
  options?: TestPhoneOptions,
): Promise<TestPhone> {
  const phone = await TestPhone.create(options);
  const studyRecords = await openStudyRecords(phone.device);
  // Home offers 続きから only after the first answer.
  await answerQuestions(studyRecords, { 'R3-1-001': true });
  await studyRecords.startSession.execute({ mode: 'practice', questionIds });
  await phone.launchApp();
  await pressButton(phone, /^続きから/);
  await findQuestionId(phone);
  return phone;
}
