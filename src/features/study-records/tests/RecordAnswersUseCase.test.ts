import { createTestDevice } from '../../../../__tests__/utils/createTestDevice';
import { addPulledRecords } from '../../../../__tests__/utils/sessionScenarios';
import {
  answerQuestions,
  createAnswerInput,
  getChoiceIndex,
  openStudyRecords,
} from '../../../../__tests__/utils/studyFixtures';
import { MS_PER_DAY } from '../../../shared/domain/time';

const QUESTION_IDS = ['R8-2-001', 'R8-2-002'];
const [FIRST_ID, SECOND_ID] = QUESTION_IDS;
const UUID_V5_PATTERN =
  /^[\da-f]{8}-[\da-f]{4}-5[\da-f]{3}-[89ab][\da-f-]{16}$/;

async function startSession() {
  const device = createTestDevice();
  const records = await openStudyRecords(device);
  const session = await records.startSession.execute({
    mode: 'practice',
    questionIds: QUESTION_IDS,
  });
  return {
    device,
    records,
    session,
    recordAnswer: (questionId: string, isCorrect: boolean) =>
      records.recordAnswers.execute(session.id, [
        createAnswerInput(questionId, isCorrect),
      ]),
    getState: (questionId: string) =>
      records.snapshots.getState().questionStates.get(questionId),
  };
}

describe('recording an answer', () => {
  it('stores the answer, the question state and the session, marked as not synced', async () => {
    const { records, session, recordAnswer } = await startSession();

    await recordAnswer(FIRST_ID, false);

    expect((await records.replica.readDirtyBatch(10)).records).toMatchObject({
      answerRecords: [
        {
          id: expect.stringMatching(UUID_V5_PATTERN),
          sessionId: session.id,
          questionId: FIRST_ID,
          chosenIndex: getChoiceIndex(FIRST_ID, false),
          correct: false,
          mode: 'practice',
          answeredAt: '2027-01-08T03:00:00.000Z',
          durationSec: 30,
        },
      ],
      questionStates: [{ questionId: FIRST_ID, attempts: 1, inReview: true }],
      sessions: [{ id: session.id, currentIndex: 1, status: 'active' }],
    });
  });

  it('submits the session with its last question', async () => {
    const { records, recordAnswer } = await startSession();

    await recordAnswer(FIRST_ID, true);
    await recordAnswer(SECOND_ID, true);

    expect(await records.listSessions()).toMatchObject([
      { status: 'submitted', questionIds: QUESTION_IDS },
    ]);
    expect(records.snapshots.getState().activeSessions).toEqual([]);
  });

  it('keeps only the first of two concurrent answers to one question', async () => {
    const { recordAnswer, getState } = await startSession();

    const results = await Promise.all([
      recordAnswer(FIRST_ID, false),
      recordAnswer(FIRST_ID, true),
    ]);

    expect(results).toMatchObject([[{ correct: false }], []]);
    expect(getState(FIRST_ID)).toMatchObject({ attempts: 1, correctCount: 0 });
  });

  it('uses another id on a second device that continues the session', async () => {
    const { session, recordAnswer } = await startSession();
    const tabletRecords = await openStudyRecords(createTestDevice());
    await addPulledRecords(tabletRecords, { sessions: [session] });

    const [phoneAnswer] = await recordAnswer(FIRST_ID, true);
    const [tabletAnswer] = await tabletRecords.recordAnswers.execute(
      session.id,
      [createAnswerInput(FIRST_ID, true)],
    );

    expect(tabletAnswer.id).not.toBe(phoneAnswer.id);
  });

  it('orders 1 ms after the previous answer when the clock was set back', async () => {
    const { device, records, recordAnswer, getState } = await startSession();
    await recordAnswer(FIRST_ID, true);

    device.clock.advanceTime(-MS_PER_DAY);
    await answerQuestions(records, { [FIRST_ID]: false }, 'drill');

    expect(getState(FIRST_ID)).toMatchObject({
      lastCorrect: false,
      lastAnsweredAt: '2027-01-08T03:00:00.001Z',
      updatedAt: '2027-01-08T03:00:00.001Z',
    });
  });

  it('changes nothing when the write fails, so a retry counts once', async () => {
    const { device, records, recordAnswer, getState } = await startSession();
    const snapshot = records.snapshots.getState();

    device.keyValueStore.remainingWriteCount = 0;
    await expect(recordAnswer(FIRST_ID, false)).rejects.toThrow('write');
    expect(records.snapshots.getState()).toBe(snapshot);

    device.keyValueStore.remainingWriteCount = Infinity;
    await recordAnswer(FIRST_ID, true);
    expect(getState(FIRST_ID)).toMatchObject({ attempts: 1, correctCount: 1 });
  });

  it('stores none of the answers when one has an unknown question id', async () => {
    const { records, session } = await startSession();
    const input = createAnswerInput(FIRST_ID, true);

    await expect(
      records.recordAnswers.execute(session.id, [
        input,
        { ...input, questionId: 'R99-1-001' },
      ]),
    ).rejects.toThrow('questionId "R99-1-001"');

    expect(await records.listAnswers()).toEqual([]);
  });

  it('rejects an answer to a session that was deleted', async () => {
    const { records, session, recordAnswer } = await startSession();

    await records.replica.eraseRecords({});

    await expect(recordAnswer(FIRST_ID, true)).rejects.toThrow(
      `sessionId "${session.id}" is not stored`,
    );
  });
});
