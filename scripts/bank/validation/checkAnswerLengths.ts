import type { ExamFile } from '../../../src/features/question-bank/domain/Exam';
import type { Question } from '../../../src/features/question-bank/domain/Question';
import { createQuestionProblems } from '../content/Content';
import type { ContentProblem } from '../content/ContentProblem';
import { convertToPlainText } from './markup';

const MAX_PERCENT = 32;
const EXTREMES = { longest: Math.max, shortest: Math.min };

function hasSentenceChoices({ choices }: Question): boolean {
  return choices.every(choice => convertToPlainText(choice).endsWith('。'));
}

function isAnswerSingleExtreme(
  { choices, correctIndex }: Question,
  getExtreme: (...lengths: number[]) => number,
): boolean {
  const lengths = choices.map(choice => convertToPlainText(choice).length);
  const extreme = getExtreme(...lengths);
  return lengths.every(
    (length, index) => (length === extreme) === (index === correctIndex),
  );
}

/** Rejects an original sitting whose answers can be guessed from their length. */
export function checkAnswerLengths(exam: ExamFile): ContentProblem[] {
  if (exam.contentSource !== 'original') {
    return [];
  }
  const questions = exam.questions.filter(hasSentenceChoices);
  return Object.entries(EXTREMES).flatMap(([extremeName, getExtreme]) => {
    const matches = questions.filter(question =>
      isAnswerSingleExtreme(question, getExtreme),
    );
    if (matches.length * 100 <= questions.length * MAX_PERCENT) {
      return [];
    }
    const numbers = matches.map(question => question.number).join(', ');
    return createQuestionProblems(matches[0], [
      [
        `choices[${matches[0].correctIndex}]`,
        `the answer is the single ${extremeName} choice in ${matches.length} of ${questions.length} questions with sentence choices (No. ${numbers}); the limit is ${MAX_PERCENT}%`,
      ],
    ]);
  });
}
