import { groupBy } from '../../../shared/domain/collections';
import { getPercent } from '../../../shared/domain/formatting';
import {
  FIELDS,
  TOPICS,
  type Field,
  type QuestionSummary,
  type Topic,
} from '../../question-bank';
import type { QuestionState, QuestionStates } from './records';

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
  /** The correct share of `attempts`; undefined before the first answer. */
  cumulativePercent: number | undefined;
}

export interface FieldProgress extends Progress {
  field: Field;
}

interface TopicProgress extends Progress {
  topic: Topic;
}

/** The result of the question's latest answer. */
export function getAnswerStatus(
  state: QuestionState | undefined,
): 'unanswered' | 'correct' | 'wrong' {
  if (!state || state.attempts === 0) {
    return 'unanswered';
  }
  return state.lastCorrect ? 'correct' : 'wrong';
}

export function getProgress(
  questions: readonly QuestionSummary[],
  states: QuestionStates,
): Progress {
  let answeredCount = 0;
  let correctCount = 0;
  let attempts = 0;
  let correctAttempts = 0;
  for (const question of questions) {
    const state = states.get(question.id);
    if (state && state.attempts > 0) {
      answeredCount += 1;
      correctCount += state.lastCorrect ? 1 : 0;
      attempts += state.attempts;
      correctAttempts += state.correctCount;
    }
  }
  return {
    questionCount: questions.length,
    answeredCount,
    correctCount,
    attempts,
    accuracyPercent: getPercent(correctCount, answeredCount),
    cumulativePercent: getPercent(correctAttempts, attempts),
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

/** Only the topics that occur in `questions`. */
export function listTopicProgress(
  questions: readonly QuestionSummary[],
  states: QuestionStates,
): TopicProgress[] {
  const questionsByTopic = groupBy(questions, question => question.topic);
  return TOPICS.flatMap(topic => {
    const topicQuestions = questionsByTopic.get(topic);
    return topicQuestions
      ? { topic, ...getProgress(topicQuestions, states) }
      : [];
  });
}

function getWeaknessScore({
  correctCount,
  answeredCount,
  attempts,
}: Progress): number {
  return (1 - correctCount / answeredCount) * Math.log(1 + attempts);
}

/** The fields with enough attempts and at least one wrong answer, weakest first. */
export function rankWeakFields(
  fields: readonly FieldProgress[],
): FieldProgress[] {
  return fields
    .filter(field => field.attempts >= MIN_RANKED_ATTEMPTS)
    .filter(field => getWeaknessScore(field) > 0)
    .sort((left, right) => getWeaknessScore(right) - getWeaknessScore(left));
}
