import { groupBy } from '../../../../shared/domain/collections';
import { isLater } from '../../../../shared/domain/time';
import { isLocalSessionNewer, mergeQuestionState } from '../../domain/merge';
import { appendAnswers, replayAnswers } from '../../domain/questionState';
import type {
  AnswerRecord,
  DailyMission,
  LocalQuestionState,
  QuestionState,
  RecordBatch,
  Session,
} from '../../domain/records';
import { getAnswerChunkKey, getSessionChunkKey } from '../storage/layout';
import { readRecords } from '../storage/snapshot';
import type { StudyTransaction } from '../storage/StudyTransaction';

async function addAnswers(
  transaction: StudyTransaction,
  answers: AnswerRecord[],
): Promise<AnswerRecord[]> {
  const newAnswers: AnswerRecord[] = [];
  for (const [sessionId, sessionAnswers] of groupBy(
    answers,
    answer => answer.sessionId,
  )) {
    newAnswers.push(
      ...(await transaction.addSessionAnswers(
        sessionId,
        sessionAnswers,
        'clear',
      )),
    );
  }
  return newAnswers;
}

async function mergeStates(
  transaction: StudyTransaction,
  remoteStates: QuestionState[],
  newAnswers: AnswerRecord[],
): Promise<void> {
  const remoteStatesById = new Map(
    remoteStates.map(state => [state.questionId, state]),
  );
  const newAnswersById = groupBy(newAnswers, answer => answer.questionId);
  const statesToReplay: LocalQuestionState[] = [];

  for (const questionId of new Set([
    ...remoteStatesById.keys(),
    ...newAnswersById.keys(),
  ])) {
    const local = transaction.getQuestionState(questionId);
    const merged = mergeQuestionState(
      local,
      remoteStatesById.get(questionId) ?? local,
    );
    const answers = newAnswersById.get(questionId) ?? [];
    const isAppendOnly =
      merged.reviewRemovedAt === local.reviewRemovedAt &&
      answers.every(answer => isLater(answer.answeredAt, local.lastAnsweredAt));
    if (isAppendOnly) {
      await transaction.putQuestionState(
        appendAnswers(merged, answers),
        'keep',
      );
    } else {
      statesToReplay.push(merged);
    }
  }

  // Only an event that arrives out of order needs the whole answer log.
  if (statesToReplay.length > 0) {
    const { store } = transaction;
    const storedAnswers = await readRecords<AnswerRecord>(
      store,
      await store.listKeys('answerRecords/'),
    );
    const answersById = groupBy(
      storedAnswers.concat(newAnswers),
      answer => answer.questionId,
    );
    for (const state of statesToReplay) {
      await transaction.putQuestionState(
        replayAnswers(state, answersById.get(state.questionId) ?? []),
        'keep',
      );
    }
  }
}

async function mergeSession(
  transaction: StudyTransaction,
  remote: Session,
): Promise<void> {
  const local = await transaction.findSession(remote.id);
  if (!local || !isLocalSessionNewer(local, remote)) {
    await transaction.putSession(remote, 'clear');
  }
}

async function mergeMission(
  transaction: StudyTransaction,
  remote: DailyMission,
): Promise<void> {
  const local = await transaction.findMission(remote.date);
  const isLocalAhead =
    local?.questionIds.join() === remote.questionIds.join() &&
    local.completedCount > remote.completedCount;
  if (!isLocalAhead) {
    await transaction.putMission(remote, 'clear');
  }
}

export async function mergePulledRecords(
  transaction: StudyTransaction,
  batch: RecordBatch,
  timeZone: string,
): Promise<void> {
  // One batched read fills the cache for the per-record reads below.
  await transaction.store.readValues([
    ...new Set(
      batch.answerRecords.map(answer => getAnswerChunkKey(answer.sessionId, 0)),
    ),
    ...batch.sessions.map(session => getSessionChunkKey(session.id)),
  ]);

  const newAnswers = await addAnswers(transaction, batch.answerRecords);
  await mergeStates(transaction, batch.questionStates, newAnswers);
  for (const session of batch.sessions) {
    await mergeSession(transaction, session);
  }
  for (const mission of batch.dailyMissions) {
    await mergeMission(transaction, mission);
  }
  await transaction.advanceCurrentMission(timeZone);
}
