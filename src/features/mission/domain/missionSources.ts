import type { Field, QuestionSummary } from '../../question-bank';
import {
  compareLastAnsweredAt,
  getAnswerStatus,
  getReviewLists,
  listFieldProgress,
  rankWeakFields,
  type QuestionStates,
} from '../../study-records';

export const MISSION_QUESTION_COUNT = 10;

/** A group of questions that a mission draws from. */
export type MissionSource = {
  quota: number;
  /** Most useful first. */
  questionIds: string[];
} & (
  | { kind: 'review' | 'unanswered' | 'random' }
  | { kind: 'weakField'; field: Field; accuracyPercent: number | undefined }
);

/** In order of priority. Ties keep the order of `questions`. */
export function listMissionSources(
  questions: readonly QuestionSummary[],
  states: QuestionStates,
): MissionSource[] {
  const listIds = (isIncluded: (question: QuestionSummary) => boolean) =>
    questions.filter(isIncluded).map(question => question.id);
  const getStatus = (questionId: string) =>
    getAnswerStatus(states.get(questionId));
  const { wrong, saved } = getReviewLists(questions, states);
  // An answer does not remove a saved question, so the list's own order would repeat daily.
  saved.sort(compareLastAnsweredAt);
  const weakFieldSources = rankWeakFields(listFieldProgress(questions, states))
    .slice(0, 1)
    .map(({ field, accuracyPercent }): MissionSource => {
      const fieldIds = listIds(question => question.field === field);
      const questionIds = [
        ...fieldIds.filter(id => getStatus(id) !== 'correct'),
        ...fieldIds.filter(id => getStatus(id) === 'correct'),
      ];
      return {
        kind: 'weakField',
        quota: 3,
        questionIds,
        field,
        accuracyPercent,
      };
    });

  return [
    {
      kind: 'review',
      quota: 5,
      questionIds: Array.from(
        new Set([...wrong, ...saved]),
        state => state.questionId,
      ),
    },
    ...weakFieldSources,
    {
      kind: 'unanswered',
      quota: 2,
      questionIds: listIds(({ id }) => getStatus(id) === 'unanswered'),
    },
    {
      kind: 'random',
      quota: MISSION_QUESTION_COUNT,
      questionIds: listIds(() => true),
    },
  ];
}

/** Cuts each source down to its quota, without the questions that an earlier source took. */
export function drawFromSources(
  sources: readonly MissionSource[],
): MissionSource[] {
  const drawnIds = new Set<string>();
  return sources.map(source => {
    const questionIds = source.questionIds
      .filter(id => !drawnIds.has(id))
      .slice(0, Math.min(source.quota, MISSION_QUESTION_COUNT - drawnIds.size));
    questionIds.forEach(id => drawnIds.add(id));
    return { ...source, questionIds };
  });
}
