import { getLaterTimestamp, isLater } from '../../../shared/domain/time';
import type {
  AnswerRecord,
  DailyMission,
  LocalQuestionState,
  QuestionState,
  Session,
} from './records';

// The server keeps its stored record on a tie, so `remote` wins every tie here.

const STATUS_RANKS = { active: 0, abandoned: 1, submitted: 2 };

const MERGED_FIELDS = [
  'bookmarked',
  'bookmarkUpdatedAt',
  'reviewRemovedAt',
  'updatedAt',
] as const;

/**
 * Merges the fields that the user sets; the counters come from the answer log instead.
 * Returns `local` itself if nothing changes.
 */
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
  const merged = {
    ...local,
    bookmarked,
    bookmarkUpdatedAt,
    reviewRemovedAt: getLaterTimestamp(
      local.reviewRemovedAt,
      remote.reviewRemovedAt,
    ),
    updatedAt: getLaterTimestamp(local.updatedAt, remote.updatedAt),
  };
  return MERGED_FIELDS.every(field => merged[field] === local[field])
    ? local
    : merged;
}

/** True if the counters of `local` cannot be continued by appending `newAnswers`. */
export function shouldReplayAnswers(
  local: LocalQuestionState,
  merged: QuestionState,
  newAnswers: readonly AnswerRecord[],
): boolean {
  return (
    local.attempts > 0 &&
    (merged.reviewRemovedAt !== local.reviewRemovedAt ||
      newAnswers.some(
        answer => !isLater(answer.answeredAt, local.lastAnsweredAt),
      ))
  );
}

export function isLocalSessionNewer(local: Session, remote: Session): boolean {
  const rankDifference =
    STATUS_RANKS[local.status] - STATUS_RANKS[remote.status];
  return rankDifference === 0
    ? isLater(local.updatedAt, remote.updatedAt)
    : rankDifference > 0;
}

/** The server's question list always wins, so progress counts only on the same list. */
export function isLocalMissionAhead(
  local: DailyMission,
  remote: DailyMission,
): boolean {
  return (
    local.questionIds.join() === remote.questionIds.join() &&
    local.completedCount > remote.completedCount
  );
}
