import { createAnswerInput } from '../../utils/studyFixtures';
import type { SyncClient } from '../support/SyncClient';
import type { StoredEdit } from './EditLog';
import { QUESTION_IDS, type Edit } from './history';
import type {
  AnswerRecord,
  LocalQuestionState,
} from '../../../src/features/study-records';

export function toAnswerEdit(answer: AnswerRecord): StoredEdit {
  const { id, questionId, answeredAt } = answer;
  return { type: 'answer', questionId, timestamp: answeredAt, value: id };
}

export function listStateEdits(state: LocalQuestionState): StoredEdit[] {
  const { questionId, bookmarked, bookmarkUpdatedAt, reviewRemovedAt } = state;
  const edits: StoredEdit[] = [
    {
      type: 'bookmark',
      questionId,
      timestamp: bookmarkUpdatedAt,
      value: bookmarked,
    },
    { type: 'swipe', questionId, timestamp: reviewRemovedAt },
  ];
  return edits.filter(edit => edit.timestamp);
}

/** Continues an active session, which may be another client's, unless `edit` starts one. */
async function recordAnswer(
  { studyRecords }: SyncClient,
  edit: Extract<Edit, { type: 'answer' }>,
): Promise<AnswerRecord[]> {
  const [activeSession] = studyRecords.snapshots.getState().activeSessions;
  const session =
    activeSession && !edit.shouldStartSession
      ? activeSession
      : await studyRecords.startSession.execute({
          mode: edit.mode,
          questionIds: QUESTION_IDS,
        });
  return studyRecords.recordAnswers.execute(session.id, [
    createAnswerInput(edit.questionId, edit.isCorrect),
  ]);
}

/** Returns what `client` stored: nothing for a repeated answer in one session. */
export async function applyEdit(
  client: SyncClient,
  edit: Edit,
): Promise<StoredEdit[]> {
  if (edit.type === 'answer') {
    return (await recordAnswer(client, edit)).map(toAnswerEdit);
  }
  if (edit.type === 'bookmark') {
    await client.studyRecords.setBookmark(edit.questionId, edit.isBookmarked);
  } else {
    await client.studyRecords.removeFromReview(edit.questionId);
  }
  const state = client.getQuestionState(edit.questionId);
  if (!state) {
    throw new Error(
      `questionId "${edit.questionId}" has no state after a ${edit.type}`,
    );
  }
  return listStateEdits(state).filter(({ type }) => type === edit.type);
}
