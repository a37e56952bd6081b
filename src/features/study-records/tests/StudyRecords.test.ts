import {
  createTestDevice,
  type TestDevice,
} from '../../../../__tests__/utils/createTestDevice';
import {
  addPulledRecords,
  createSession,
} from '../../../../__tests__/utils/sessionScenarios';
import {
  answerQuestions,
  openStudyRecords,
} from '../../../../__tests__/utils/studyFixtures';
import { bundledBankSource } from '../../../../content/generated';
import { MS_PER_DAY } from '../../../shared/domain/time';
import { QuestionBank } from '../../question-bank';
import { StudyRecords, type StudyMode } from '..';

let device: TestDevice;
let records: StudyRecords;

beforeEach(async () => {
  device = createTestDevice();
  records = await openStudyRecords(device);
});

function startSession(mode: StudyMode, examId: string) {
  return records.startSession.execute({
    mode,
    examId,
    questionIds: [`${examId}-001`],
  });
}

describe('starting a session', () => {
  it('abandons only the unfinished session of the same mode and sitting', async () => {
    const replaced = await startSession('practice', 'R8-2');
    const otherSitting = await startSession('practice', 'R8-1');
    const otherMode = await startSession('simulator', 'R8-2');

    const latest = await startSession('practice', 'R8-2');

    expect(records.snapshots.getState().activeSessions).toEqual([
      otherSitting,
      otherMode,
      latest,
    ]);
    expect(await records.findSessionDetail(replaced.id)).toMatchObject({
      session: { status: 'abandoned' },
    });
  });

  it('leaves the simulator session of another device running', async () => {
    const pulled = createSession({ mode: 'simulator', examId: 'R8-2' });
    await addPulledRecords(records, { sessions: [pulled] });

    const owned = await startSession('simulator', 'R8-2');

    expect(records.snapshots.getState()).toMatchObject({
      activeSessions: [pulled, owned],
      ownedSimulatorSessionId: owned.id,
    });
  });

  it('rejects an empty question list', async () => {
    await expect(
      records.startSession.execute({ mode: 'practice', questionIds: [] }),
    ).rejects.toThrow('questionIds must not be empty');
  });
});

describe('updateSession', () => {
  it('does not reopen a session that has ended', async () => {
    const { id } = await answerQuestions(records, { 'R8-2-001': true });

    await records.updateSession(id, { status: 'active', currentIndex: 0 });

    expect(await records.listSessions()).toMatchObject([
      { status: 'submitted', currentIndex: 1 },
    ]);
  });
});

describe('setBookmark', () => {
  it('orders 1 ms after the previous change when the clock was set back', async () => {
    await records.setBookmark('R8-2-001', true);

    device.clock.advanceTime(-MS_PER_DAY);
    await records.setBookmark('R8-2-001', false);

    expect(
      records.snapshots.getState().questionStates.get('R8-2-001'),
    ).toMatchObject({
      bookmarked: false,
      bookmarkUpdatedAt: '2027-01-08T03:00:00.001Z',
    });
  });
});

describe('a build whose bank lacks a stored sitting', () => {
  const smallerBank = new QuestionBank({
    ...bundledBankSource,
    catalog: bundledBankSource.catalog.filter(exam => exam.id !== 'R8-2'),
  });

  it('omits the records of that sitting from every read', async () => {
    const { id } = await answerQuestions(records, { 'R8-2-001': true });

    const smallerRecords = await StudyRecords.open(device, smallerBank);

    expect(await smallerRecords.listAnswers()).toEqual([]);
    expect(await smallerRecords.listSessions()).toEqual([]);
    expect(await smallerRecords.findSessionDetail(id)).toBeNull();
  });

  it('keeps those records when it stores others', async () => {
    await answerQuestions(records, { 'R8-2-001': true });

    await answerQuestions(await StudyRecords.open(device, smallerBank), {
      'R8-1-001': true,
    });

    const reopenedRecords = await openStudyRecords(device);
    expect(await reopenedRecords.listAnswers()).toHaveLength(2);
    expect(reopenedRecords.snapshots.getState().questionStates.size).toBe(2);
  });
});
