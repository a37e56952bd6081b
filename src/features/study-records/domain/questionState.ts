import { compareStrings } from '../../../shared/domain/collections';
import {
  getLaterTimestamp,
  getNextTimestamp,
  isLater,
  toTimestamp,
  type Timestamp,
} from '../../../shared/domain/time';
import type {
  AnswerRecord,
  LocalQuestionState,
  QuestionState,
} from './records';

/** Consecutive correct reviews after which a question leaves the Wrong list. */
export const REVIEW_STREAK_TARGET = 2;

export function createQuestionState(questionId: string): LocalQuestionState {
  return {
    questionId,
    attempts: 0,
    correctCount: 0,
    lastCorrect: false,
    bookmarked: false,
    inReview: false,
    reviewStreak: 0,
    updatedAt: toTimestamp(0),
  };
}

function getReviewStatus(state: QuestionState, answer: AnswerRecord) {
  if (!answer.correct) {
    return {
      inReview: isLater(answer.answeredAt, state.reviewRemovedAt),
      reviewStreak: 0,
    };
  }
  const isReviewed =
    state.inReview && (answer.mode === 'review' || answer.mode === 'mission');
  const reviewStreak = state.reviewStreak + (isReviewed ? 1 : 0);
  return {
    inReview: state.inReview && reviewStreak < REVIEW_STREAK_TARGET,
    reviewStreak,
  };
}

function applyAnswer(
  state: LocalQuestionState,
  answer: AnswerRecord,
): LocalQuestionState {
  return {
    ...state,
    ...getReviewStatus(state, answer),
    attempts: state.attempts + 1,
    correctCount: state.correctCount + (answer.correct ? 1 : 0),
    lastCorrect: answer.correct,
    updatedAt: getLaterTimestamp(state.updatedAt, answer.answeredAt),
    isFirstAnswerCorrect:
      state.isFirstAnswerCorrect ??
      (answer.chosenIndex === null ? undefined : answer.correct),
    lastAnsweredAt: answer.answeredAt,
    lastMissionAnsweredAt:
      answer.mode === 'mission'
        ? answer.answeredAt
        : state.lastMissionAnsweredAt,
  };
}

/** Least recently answered first; an unanswered question precedes all others. */
export function compareLastAnsweredAt(
  left: LocalQuestionState,
  right: LocalQuestionState,
): number {
  return compareStrings(left.lastAnsweredAt ?? '', right.lastAnsweredAt ?? '');
}

export function sortAnswers(answers: readonly AnswerRecord[]): AnswerRecord[] {
  return [...answers].sort(
    (left, right) =>
      compareStrings(left.answeredAt, right.answeredAt) ||
      compareStrings(left.id, right.id),
  );
}

/** Counts `answers`, which must all be later than those that `state` already counts. */
export function appendAnswers(
  state: LocalQuestionState,
  answers: readonly AnswerRecord[],
): LocalQuestionState {
  return sortAnswers(answers).reduce(applyAnswer, state);
}

/** Recomputes every derived field from all of the question's answers. */
export function replayAnswers(
  state: QuestionState,
  answers: readonly AnswerRecord[],
): LocalQuestionState {
  const {
    questionId,
    bookmarked,
    bookmarkUpdatedAt,
    reviewRemovedAt,
    updatedAt,
  } = state;
  return appendAnswers(
    {
      ...createQuestionState(questionId),
      bookmarked,
      bookmarkUpdatedAt,
      reviewRemovedAt,
      updatedAt,
    },
    answers,
  );
}

/** A timestamp near `time` that orders after the question's answers and its removal from review. */
export function getNextEventTimestamp(
  state: LocalQuestionState,
  time: number,
): Timestamp {
  return getNextTimestamp(
    time,
    getLaterTimestamp(state.lastAnsweredAt, state.reviewRemovedAt),
  );
}

export function setBookmark(
  state: LocalQuestionState,
  isBookmarked: boolean,
  time: number,
): LocalQuestionState {
  return {
    ...state,
    bookmarked: isBookmarked,
    bookmarkUpdatedAt: getNextTimestamp(time, state.bookmarkUpdatedAt),
    updatedAt: getNextTimestamp(time, state.updatedAt),
  };
}

export function removeFromReview(
  state: LocalQuestionState,
  time: number,
): LocalQuestionState {
  return {
    ...state,
    inReview: false,
    reviewStreak: 0,
    reviewRemovedAt: getNextEventTimestamp(state, time),
    updatedAt: getNextTimestamp(time, state.updatedAt),
  };
}

export function omitLocalFields(state: LocalQuestionState): QuestionState {
  const syncedState = { ...state };
  delete syncedState.isFirstAnswerCorrect;
  delete syncedState.lastAnsweredAt;
  delete syncedState.lastMissionAnsweredAt;
  return syncedState;
}
