import { groupBy } from '../../../../shared/domain/collections';
import { isLocalMissionAhead, isLocalSessionNewer } from '../../domain/merge';
import type { AnswerRecord, RecordBatch } from '../../domain/records';
import {
  getAnswerChunkKey,
  getMissionChunkKey,
  getSessionChunkKey,
} from '../storage/layout';
import type { StudyTransaction } from '../storage/StudyTransaction';
import { listStateChanges, mergeQuestionStates } from './mergeQuestionStates';

function groupBySession(answers: readonly AnswerRecord[]) {
  return groupBy(answers, answer => answer.sessionId);
}

/** One batched read fills the cache for the per-record reads that follow. */
async function preloadChunks(
  { store }: StudyTransaction,
  batch: RecordBatch,
): Promise<void> {
  await store.readValues([
    ...new Set(
      batch.answerRecords.map(answer => getAnswerChunkKey(answer.sessionId, 0)),
    ),
    ...batch.sessions.map(session => getSessionChunkKey(session.id)),
    ...batch.dailyMissions.map(mission => getMissionChunkKey(mission.date)),
  ]);
}

/** True if merging `batch` reads the whole answer log. Changes nothing. */
export async function isAnswerLogNeeded(
  transaction: StudyTransaction,
  batch: RecordBatch,
): Promise<boolean> {
  await preloadChunks(transaction, batch);
  const storedIds = new Set<string>();
  for (const sessionId of groupBySession(batch.answerRecords).keys()) {
    const answers = await transaction.listSessionAnswers(sessionId);
    answers.forEach(answer => storedIds.add(answer.id));
  }
  const newAnswers = batch.answerRecords.filter(({ id }) => !storedIds.has(id));
  return listStateChanges(transaction, batch.questionStates, newAnswers).some(
    change => change.shouldReplay,
  );
}

/** Idempotent: merging a batch again changes no record. */
export async function mergePulledRecords(
  transaction: StudyTransaction,
  batch: RecordBatch,
  timeZone: string,
): Promise<void> {
  const newAnswers: AnswerRecord[] = [];
  for (const [sessionId, answers] of groupBySession(batch.answerRecords)) {
    newAnswers.push(
      ...(await transaction.addSessionAnswers(sessionId, answers, 'clear')),
    );
  }
  await mergeQuestionStates(transaction, batch.questionStates, newAnswers);

  for (const remote of batch.sessions) {
    const local = await transaction.findSession(remote.id);
    if (!local || !isLocalSessionNewer(local, remote)) {
      await transaction.putSession(remote, 'clear');
    }
  }
  for (const remote of batch.dailyMissions) {
    const local = await transaction.findMission(remote.date);
    if (!local || !isLocalMissionAhead(local, remote)) {
      await transaction.putMission(remote, 'clear');
    }
  }
  await transaction.advanceCurrentMission(timeZone);
}
