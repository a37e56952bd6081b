import { sumBy } from '../../../shared/domain/collections';
import { getPercent } from '../../../shared/domain/formatting';
import {
  FIELDS,
  type FieldScore,
  type QuestionBank,
} from '../../question-bank';
import type { AnswerRecord, SessionDetail } from '../../study-records';

export interface SessionSummary {
  /** In the order in which they were asked. */
  answers: AnswerRecord[];
  correctCount: number;
  percent: number | undefined;
  durationSec: number;
  fieldScores: FieldScore[];
  wrongQuestionIds: string[];
}

function countCorrect(answers: readonly AnswerRecord[]): number {
  return answers.filter(answer => answer.correct).length;
}

export function summarizeSession(
  detail: SessionDetail,
  bank: QuestionBank,
): SessionSummary {
  const answers = detail.session.questionIds.flatMap(
    questionId => detail.answers.get(questionId) ?? [],
  );
  const correctCount = countCorrect(answers);
  return {
    answers,
    correctCount,
    percent: getPercent(correctCount, answers.length),
    durationSec: sumBy(answers, answer => answer.durationSec),
    fieldScores: FIELDS.map(field => {
      const fieldAnswers = answers.filter(
        answer => bank.getSummary(answer.questionId).field === field,
      );
      return {
        field,
        correctCount: countCorrect(fieldAnswers),
        total: fieldAnswers.length,
      };
    }),
    wrongQuestionIds: answers
      .filter(answer => !answer.correct)
      .map(answer => answer.questionId),
  };
}
