import { groupBy } from '../../../../shared/domain/collections';
import { isLater, type Timestamp } from '../../../../shared/domain/time';
import { createQuestionState, replayAnswers } from '../../domain/questionState';
import type { Dataset } from '../storage/Dataset';
import { listDirtyRecords, toRecordBatch } from './dirtyRecords';

/** Copies the never-uploaded answers, bookmarks and sessions that were made after `deletedAt`. */
export async function copyRecordsAfterDeletion(
  source: Dataset,
  target: Dataset,
  deletedAt: Timestamp,
): Promise<void> {
  const unsent = toRecordBatch(await listDirtyRecords(source.store, Infinity));
  const answers = unsent.answerRecords.filter(answer =>
    isLater(answer.answeredAt, deletedAt),
  );
  const sessions = unsent.sessions.filter(session =>
    isLater(session.startedAt, deletedAt),
  );
  const bookmarks = unsent.questionStates.filter(state =>
    isLater(state.bookmarkUpdatedAt, deletedAt),
  );

  // One transaction per session stays under the store's limit of keys per write.
  for (const [sessionId, sessionAnswers] of groupBy(
    answers,
    answer => answer.sessionId,
  )) {
    await target.runTransaction(transaction =>
      transaction.addSessionAnswers(sessionId, sessionAnswers),
    );
  }
  for (const session of sessions) {
    await target.runTransaction(async transaction => {
      await transaction.putSession(session);
      if (session.id === source.snapshot.ownedSimulatorSessionId) {
        transaction.setOwnedSimulatorSession(session.id);
      }
    });
  }

  await target.runTransaction(async transaction => {
    for (const {
      questionId,
      bookmarked,
      bookmarkUpdatedAt,
      updatedAt,
    } of bookmarks) {
      await transaction.putQuestionState({
        ...createQuestionState(questionId),
        bookmarked,
        bookmarkUpdatedAt,
        updatedAt,
      });
    }
    for (const [questionId, questionAnswers] of groupBy(
      answers,
      answer => answer.questionId,
    )) {
      await transaction.putQuestionState(
        replayAnswers(
          transaction.getQuestionState(questionId),
          questionAnswers,
        ),
      );
    }
  });
}
