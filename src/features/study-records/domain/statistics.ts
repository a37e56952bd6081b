import { groupBy } from '../../../shared/domain/collections';
import { getPercent } from '../../../shared/domain/formatting';
import { FIELDS, type Field, type QuestionSummary } from '../../question-bank';
import type { QuestionStates } from './records';

/** A field with fewer attempts is shown as having too little data, and is not ranked. */
export const MIN_RANKED_ATTEMPTS = 5;

export interface Progress {
  questionCount: number;
  answeredCount: number;
  /** Questions whose latest answer is correct. */
  correctCount: number;
  /** All answers, repeats included. */
  attempts: number;
  /** `correctCount` of `answeredCount`; undefined before the first answer. */
  accuracyPercent: number | undefined;
}

export interface FieldProgress extends Progress {
  field: Field;
}

export function getProgress(
  questions: readonly QuestionSummary[],
  states: QuestionStates,
): Progress {
  let answeredCount = 0;
  let correctCount = 0;
  let attempts = 0;
  for (const question of questions) {
    const state = states.get(question.id);
    if (state && state.attempts > 0) {
      answeredCount += 1;
      correctCount += state.lastCorrect ? 1 : 0;
      attempts += state.attempts;
    }
  }
  return {
    questionCount: questions.length,
    answeredCount,
    correctCount,
    attempts,
    accuracyPercent: getPercent(correctCount, answeredCount),
  };
}

export function listFieldProgress(
  questions: readonly QuestionSummary[],
  states: QuestionStates,
): FieldProgress[] {
  const questionsByField = groupBy(questions, question => question.field);
  return FIELDS.map(field => ({
    field,
    ...getProgress(questionsByField.get(field) ?? [], states),
  }));
}

function getWeaknessScore({
  correctCount,
  answeredCount,
  attempts,
}: Progress): number {
  return (1 - correctCount / answeredCount) * Math.log(1 + attempts);
}

/** The fields with enough attempts, weakest first. */
export function rankWeakFields(
  fields: readonly FieldProgress[],
): FieldProgress[] {
  return fields
    .filter(field => field.attempts >= MIN_RANKED_ATTEMPTS)
    .sort((left, right) => getWeaknessScore(right) - getWeaknessScore(left));
}
