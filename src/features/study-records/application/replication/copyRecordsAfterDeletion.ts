import { groupBy } from '../../../../shared/domain/collections';
import { isLater, type Timestamp } from '../../../../shared/domain/time';
import { createQuestionState, replayAnswers } from '../../domain/questionState';
import type { QuestionState } from '../../domain/records';
import type { Dataset } from '../storage/Dataset';
import { listDirtyRecords, toRecordBatch } from './dirtyRecords';

/** The bookmark and the removal from review of `state`, each only if it is after `deletedAt`. */
function keepEditsAfter(
  state: QuestionState,
  deletedAt: Timestamp,
): QuestionState {
  const {
    questionId,
    bookmarked,
    bookmarkUpdatedAt,
    reviewRemovedAt,
    updatedAt,
  } = state;
  return {
    ...createQuestionState(questionId),
    ...(isLater(bookmarkUpdatedAt, deletedAt) && {
      bookmarked,
      bookmarkUpdatedAt,
    }),
    ...(isLater(reviewRemovedAt, deletedAt) && { reviewRemovedAt }),
    updatedAt,
  };
}

/** Copies the never-uploaded answers, bookmarks, swipes and sessions that were made after `deletedAt`. */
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
  const states = unsent.questionStates
    .map(state => keepEditsAfter(state, deletedAt))
    .filter(state => state.bookmarkUpdatedAt ?? state.reviewRemovedAt);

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
    for (const state of states) {
      await transaction.putQuestionState(state);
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
