import { compareStrings } from '../../../shared/domain/collections';
import type { QuestionSummary } from '../../question-bank';
import { compareLastAnsweredAt } from './questionState';
import type { LocalQuestionState, QuestionStates } from './records';

export interface ReviewLists {
  /** Least recently answered first, so a review does not open with what was just answered. */
  wrong: LocalQuestionState[];
  /** Most recently saved first. */
  saved: LocalQuestionState[];
}

export function getReviewLists(
  questions: readonly QuestionSummary[],
  states: QuestionStates,
): ReviewLists {
  const bankStates = questions.flatMap(({ id }) => states.get(id) ?? []);
  return {
    wrong: bankStates
      .filter(state => state.inReview)
      .sort(compareLastAnsweredAt),
    saved: bankStates
      .filter(state => state.bookmarked)
      .sort((left, right) =>
        compareStrings(
          right.bookmarkUpdatedAt ?? '',
          left.bookmarkUpdatedAt ?? '',
        ),
      ),
  };
}
