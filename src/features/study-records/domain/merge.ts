import { getLaterTimestamp, isLater } from '../../../shared/domain/time';
import type { LocalQuestionState, QuestionState, Session } from './records';

// The server keeps its stored record on a tie, so `remote` wins every tie here.

const STATUS_RANKS = { active: 0, abandoned: 1, submitted: 2 };

/** Merges the fields that the user sets. The counters come from the answer log instead. */
export function mergeQuestionState(
  local: LocalQuestionState,
  remote: QuestionState,
): LocalQuestionState {
  const { bookmarked, bookmarkUpdatedAt } = isLater(
    local.bookmarkUpdatedAt,
    remote.bookmarkUpdatedAt,
  )
    ? local
    : remote;
  return {
    ...local,
    bookmarked,
    bookmarkUpdatedAt,
    reviewRemovedAt: getLaterTimestamp(
      local.reviewRemovedAt,
      remote.reviewRemovedAt,
    ),
    updatedAt: getLaterTimestamp(local.updatedAt, remote.updatedAt),
  };
}

export function isLocalSessionNewer(local: Session, remote: Session): boolean {
  const rankDifference =
    STATUS_RANKS[local.status] - STATUS_RANKS[remote.status];
  return rankDifference === 0
    ? isLater(local.updatedAt, remote.updatedAt)
    : rankDifference > 0;
}
