import {
  createTestDevice,
  type TestDevice,
} from '../../../../__tests__/utils/createTestDevice';
import {
  createAnswerInput,
  listQuestionIds,
  openStudyRecords,
} from '../../../../__tests__/utils/studyFixtures';
import { sumBy } from '../../../shared/domain/collections';
import type { SessionPlan } from '..';

/**
 * Launches, then starts or resumes the session of `plan` and answers to its end.
 * Appends the question id of each acknowledged answer to `confirmedIds`.
 */
async function runSession(
  device: TestDevice,
  plan: SessionPlan,
  confirmedIds: string[],
): Promise<void> {
  const records = await openStudyRecords(device);
  if (plan.mode === 'mission') {
    await records.openMission('2027-01-08', () => plan.questionIds);
  }
  const session =
    records.snapshots.getState().activeSessions[0] ??
    (await records.startSession.execute(plan));
  for (const questionId of session.questionIds.slice(session.currentIndex)) {
    await records.recordAnswers.execute(session.id, [
      createAnswerInput(questionId, true),
    ]);
    confirmedIds.push(questionId);
  }
}

/** Asserts that every kind of stored record counts exactly `questionIds`. */
async function expectStoredAnswers(
  device: TestDevice,
  plan: SessionPlan,
  questionIds: string[],
): Promise<void> {
  const records = await openStudyRecords(device);
  const { questionStates, currentMission } = records.snapshots.getState();
  const sessions = await records.listSessions();
  expect({
    questionIds: (await records.listAnswers()).map(answer => answer.questionId),
    attempts: sumBy([...questionStates.values()], state => state.attempts),
    currentIndex: sumBy(sessions, session => session.currentIndex),
    missionCount: currentMission?.completedCount ?? 0,
  }).toEqual({
    questionIds,
    attempts: questionIds.length,
    currentIndex: questionIds.length,
    missionCount: plan.mode === 'mission' ? questionIds.length : 0,
  });
}

async function countWrites(plan: SessionPlan): Promise<number> {
  const device = createTestDevice();
  const setMany = jest.spyOn(device.keyValueStore, 'setMany');
  await runSession(device, plan, []);
  return setMany.mock.calls.length;
}

describe('process death', () => {
  it.each<SessionPlan>([
    { mode: 'practice', examId: 'R8-2', questionIds: listQuestionIds('R8-2') },
    { mode: 'mission', questionIds: listQuestionIds('R3-1').slice(0, 10) },
  ])(
    'before any write of a $mode session loses and doubles no answer',
    async plan => {
      const totalWriteCount = await countWrites(plan);
      expect(totalWriteCount).toBeGreaterThan(plan.questionIds.length);

      for (let writeCount = 0; writeCount < totalWriteCount; writeCount++) {
        const device = createTestDevice();
        const confirmedIds: string[] = [];
        device.keyValueStore.remainingWriteCount = writeCount;
        await expect(runSession(device, plan, confirmedIds)).rejects.toThrow(
          'write failure',
        );

        device.keyValueStore.remainingWriteCount = Infinity;
        await expectStoredAnswers(device, plan, confirmedIds);

        await runSession(device, plan, confirmedIds);
        await expectStoredAnswers(device, plan, plan.questionIds);
      }
    },
  );
});

describe('a session that is reopened', () => {
  const plan: SessionPlan = {
    mode: 'practice',
    questionIds: ['R8-2-001', 'R8-2-002'],
  };

  async function reopenAfterFirstAnswer() {
    const device = createTestDevice();
    const records = await openStudyRecords(device);
    const { id } = await records.startSession.execute(plan);
    await records.recordAnswers.execute(id, [
      createAnswerInput('R8-2-001', true),
    ]);
    const { recordAnswers } = await openStudyRecords(device);
    const recordAnswer = (questionId: string) =>
      recordAnswers.execute(id, [createAnswerInput(questionId, true)]);
    return { device, recordAnswer };
  }

  it('does not count a repeat of its stored answer', async () => {
    const { device, recordAnswer } = await reopenAfterFirstAnswer();

    await recordAnswer('R8-2-001');

    await expectStoredAnswers(device, plan, ['R8-2-001']);
  });

  it('does not overwrite the answers that it fails to read', async () => {
    const { device, recordAnswer } = await reopenAfterFirstAnswer();

    device.keyValueStore.shouldFailReads = true;
    await expect(recordAnswer('R8-2-002')).rejects.toThrow('read failure');
    device.keyValueStore.shouldFailReads = false;
    await recordAnswer('R8-2-002');

    await expectStoredAnswers(device, plan, plan.questionIds);
  });
});
