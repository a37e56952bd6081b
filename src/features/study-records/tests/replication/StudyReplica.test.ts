import fc from 'fast-check';
import type { AnswerRecord, RecordBatch } from '../..';
import { createTestDevice } from '../../../../../__tests__/utils/createTestDevice';
import {
  answerQuestions,
  createAnswerRecord,
  openStudyRecords,
} from '../../../../../__tests__/utils/studyFixtures';
import { toTimestamp } from '../../../../shared/domain/time';
import { createQuestionState, replayAnswers } from '../../domain/questionState';

const QUESTION_ID = 'R8-2-001';
const CHECKPOINT = { cursor: 'cursor', generation: 0 };

function createBatch(overrides: Partial<RecordBatch>): RecordBatch {
  return {
    answerRecords: [],
    questionStates: [],
    sessions: [],
    dailyMissions: [],
    ...overrides,
  };
}

/** Each answer has its own session, and so its own storage key. */
function createAnswers(answerCount: number): AnswerRecord[] {
  return Array.from({ length: answerCount }, (_, index) =>
    createAnswerRecord({
      id: `answer-${index}`,
      sessionId: `session-${index}`,
      answeredAt: toTimestamp(index + 1),
    }),
  );
}

test('stores a page that needs more keys than one write allows', async () => {
  const studyRecords = await openStudyRecords(createTestDevice());

  await studyRecords.replica.applyPulledPage(
    createBatch({ answerRecords: createAnswers(2000) }),
    CHECKPOINT,
  );

  expect(await studyRecords.listAnswers()).toHaveLength(2000);
  expect(await studyRecords.replica.readCheckpoint()).toEqual(CHECKPOINT);
});

test('a partly stored page keeps the old cursor, and counts once when it is repeated', async () => {
  const device = createTestDevice();
  const page = createBatch({ answerRecords: createAnswers(500) });
  const { replica } = await openStudyRecords(device);
  device.keyValueStore.remainingWriteCount = 1;
  await expect(replica.applyPulledPage(page, CHECKPOINT)).rejects.toThrow();
  device.keyValueStore.remainingWriteCount = Infinity;
  const reopened = await openStudyRecords(device);
  expect(await reopened.replica.readCheckpoint()).toEqual({});

  await reopened.replica.applyPulledPage(page, CHECKPOINT);

  const { questionStates } = reopened.snapshots.getState();
  expect(questionStates.get(QUESTION_ID)?.attempts).toBe(500);
});

test('a bookmark does not wait for a large page', async () => {
  const studyRecords = await openStudyRecords(createTestDevice());
  const page = createBatch({ answerRecords: createAnswers(2000) });
  const pull = studyRecords.replica.applyPulledPage(page, CHECKPOINT);

  await studyRecords.setBookmark(QUESTION_ID, true);

  expect(await studyRecords.replica.readCheckpoint()).toEqual({});
  await pull;
  expect(
    studyRecords.snapshots.getState().questionStates.get(QUESTION_ID),
  ).toMatchObject({ bookmarked: true, attempts: 2000 });
});

test('a bookmark does not wait for the answer log that an out-of-order answer needs', async () => {
  const device = createTestDevice();
  const [oldestAnswer, ...laterAnswers] = createAnswers(3);
  await (
    await openStudyRecords(device)
  ).replica.applyPulledPage(
    createBatch({ answerRecords: laterAnswers }),
    CHECKPOINT,
  );
  const studyRecords = await openStudyRecords(device);
  const getMany = device.keyValueStore.getMany.bind(device.keyValueStore);
  // This deadlocks if the log is read inside a transaction.
  jest.spyOn(device.keyValueStore, 'getMany').mockImplementation(async keys => {
    if (keys.some(key => key.includes('answerRecords/session-2'))) {
      await studyRecords.setBookmark(QUESTION_ID, true);
    }
    return getMany(keys);
  });

  await studyRecords.replica.applyPulledPage(
    createBatch({ answerRecords: [oldestAnswer] }),
    CHECKPOINT,
  );

  expect(
    studyRecords.snapshots.getState().questionStates.get(QUESTION_ID),
  ).toMatchObject({ bookmarked: true, attempts: 3 });
});

test('the echo of an upload leaves the question states untouched', async () => {
  const studyRecords = await openStudyRecords(createTestDevice());
  const { replica, snapshots } = studyRecords;
  await answerQuestions(studyRecords, { [QUESTION_ID]: false });
  const [batch] = await replica.readDirtyBatches(500, 1);
  await replica.acknowledgeBatch(batch);
  const { questionStates } = snapshots.getState();

  await replica.applyPulledPage(batch.records, CHECKPOINT);

  expect(snapshots.getState().questionStates).toBe(questionStates);
  expect(await replica.hasDirtyRecords()).toBe(false);
});

test('an answer to a question outside the bank is kept for upload but not listed', async () => {
  const studyRecords = await openStudyRecords(createTestDevice());
  const { replica } = studyRecords;
  const answerRecords = [createAnswerRecord({ questionId: 'R30-1-001' })];

  await replica.applyPulledPage(createBatch({ answerRecords }), CHECKPOINT);
  await replica.markAllDirty();

  expect(await studyRecords.listAnswers()).toEqual([]);
  const [batch] = await replica.readDirtyBatches(500, 1);
  expect(batch.records).toMatchObject({
    answerRecords,
  });
});

test('a question state does not depend on the order or repetition of pages', async () => {
  const timestamp = fc.integer({ min: 1, max: 8 }).map(toTimestamp);
  const answerFields = fc.record({
    correct: fc.boolean(),
    mode: fc.constantFrom('practice', 'review', 'mission'),
    answeredAt: timestamp,
  });
  const history = fc
    .tuple(fc.array(answerFields), timestamp)
    .chain(([fieldsList, reviewRemovedAt]) => {
      const state = { ...createQuestionState(QUESTION_ID), reviewRemovedAt };
      const answers = fieldsList.map((fields, index) =>
        createAnswerRecord({ ...fields, id: `answer-${index}` }),
      );
      const pages = [
        createBatch({ questionStates: [state] }),
        ...[...answers, ...answers].map(answer =>
          createBatch({ answerRecords: [answer] }),
        ),
      ];
      return fc.record({
        pages: fc.shuffledSubarray(pages, { minLength: pages.length }),
        expected: fc.constant(replayAnswers(state, answers)),
      });
    });

  await fc.assert(
    fc.asyncProperty(history, async ({ pages, expected }) => {
      const { replica, snapshots } = await openStudyRecords(createTestDevice());
      for (const page of pages) {
        await replica.applyPulledPage(page, CHECKPOINT);
      }
      expect(snapshots.getState().questionStates.get(QUESTION_ID)).toEqual(
        expected,
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
