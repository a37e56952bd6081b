import type { RandomSource } from '../../../shared/application/ports';
import { shuffleItems } from '../../../shared/domain/collections';
import type { Exam } from '../../question-bank';
import { getAnswerStatus, type QuestionStates } from '../../study-records';

export interface PracticeOptions {
  order: 'paper' | 'shuffled';
  filter: 'all' | 'unanswered' | 'wrong';
  maxCount: number;
}

export function filterQuestionIds(
  exam: Exam,
  states: QuestionStates,
  filter: PracticeOptions['filter'],
): string[] {
  return exam.questions
    .map(question => question.id)
    .filter(
      id => filter === 'all' || getAnswerStatus(states.get(id)) === filter,
    );
}

export function selectPracticeQuestions(
  exam: Exam,
  states: QuestionStates,
  { order, filter, maxCount }: PracticeOptions,
  getRandom: RandomSource,
): string[] {
  const questionIds = filterQuestionIds(exam, states, filter);
  const orderedIds =
    order === 'shuffled' ? shuffleItems(questionIds, getRandom) : questionIds;
  return orderedIds.slice(0, maxCount);
}
