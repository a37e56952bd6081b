import type { RandomSource } from '../../../shared/application/ports';
import { shuffleItems } from '../../../shared/domain/collections';
import type { QuestionSummary } from '../../question-bank';
import {
  compareLastAnsweredAt,
  getAnswerStatus,
  type LocalQuestionState,
  type QuestionStates,
} from '../../study-records';

function getAccuracy({ correctCount, attempts }: LocalQuestionState): number {
  return correctCount / attempts;
}

/**
 * Weakest first: last answered wrong (lowest accuracy first), then unanswered, then the rest
 * (least recent first). Ties are in random order, which mixes the years.
 */
export function selectDrillQuestions(
  candidates: readonly QuestionSummary[],
  states: QuestionStates,
  maxCount: number,
  getRandom: RandomSource,
): string[] {
  const ids = shuffleItems(candidates, getRandom).map(question => question.id);
  const candidateStates = ids.flatMap(id => states.get(id) ?? []);

  const wrongStates = candidateStates
    .filter(state => getAnswerStatus(state) === 'wrong')
    .sort((left, right) => getAccuracy(left) - getAccuracy(right));
  const correctStates = candidateStates
    .filter(state => getAnswerStatus(state) === 'correct')
    .sort(compareLastAnsweredAt);

  return [
    ...wrongStates.map(state => state.questionId),
    ...ids.filter(id => getAnswerStatus(states.get(id)) === 'unanswered'),
    ...correctStates.map(state => state.questionId),
  ].slice(0, maxCount);
}
