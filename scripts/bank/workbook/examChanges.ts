import type { ExamFile } from '../../../src/features/question-bank/domain/Exam';
import {
  listCorrectIndexes,
  type Question,
} from '../../../src/features/question-bank/domain/Question';
import { createQuestionProblems } from '../content/Content';
import type { ContentProblem } from '../content/ContentProblem';
import { flattenProperties } from '../content/listQuestionTexts';

export const ANSWER_CHANGE_FLAG = 'allow-answer-change';

function findQuestion(exam: ExamFile, questionId: string) {
  return exam.questions.find(({ id }) => id === questionId);
}

/** Uses the choice numbers of the workbook, such as "2 or 3". */
function formatAnswer(question: Question): string {
  return listCorrectIndexes(question)
    .map(index => index + 1)
    .sort()
    .join(' or ');
}

function listPropertyChanges(
  id: string,
  before: object,
  after: object,
): string[] {
  const oldValues = new Map(flattenProperties(before));
  const newValues = new Map(flattenProperties(after));
  const formatValue = (value: unknown) => JSON.stringify(value) ?? '(none)';
  return [...new Set([...oldValues.keys(), ...newValues.keys()])]
    .filter(path => oldValues.get(path) !== newValues.get(path))
    .map(path =>
      [
        `Changed ${id} ${path}`,
        `  - ${formatValue(oldValues.get(path))}`,
        `  + ${formatValue(newValues.get(path))}`,
      ].join('\n'),
    );
}

function replaceAnswerIndexes(question: Question): object {
  return {
    ...question,
    correctIndex: undefined,
    alternateCorrectIndex: undefined,
    answer: formatAnswer(question),
  };
}

/** `before` is undefined for a new sitting. */
export function listExamChanges(
  before: ExamFile | undefined,
  after: ExamFile,
): string[] {
  if (!before) {
    return [`Added ${after.id} with ${after.questionCount} questions`];
  }
  return [
    ...listPropertyChanges(
      after.id,
      { ...before, questions: [] },
      { ...after, questions: [] },
    ),
    ...after.questions.flatMap(question => {
      const oldQuestion = findQuestion(before, question.id);
      return oldQuestion
        ? listPropertyChanges(
            question.id,
            replaceAnswerIndexes(oldQuestion),
            replaceAnswerIndexes(question),
          )
        : [`Added ${question.id}`];
    }),
    ...before.questions
      .filter(({ id }) => !findQuestion(after, id))
      .map(({ id }) => `Removed ${id}`),
  ];
}

export function checkAnswerChanges(
  before: ExamFile,
  after: ExamFile,
): ContentProblem[] {
  return after.questions.flatMap(question => {
    const oldQuestion = findQuestion(before, question.id) ?? question;
    const [oldAnswer, newAnswer] = [oldQuestion, question].map(formatAnswer);
    if (oldAnswer === newAnswer) {
      return [];
    }
    return createQuestionProblems(question, [
      [
        oldQuestion.correctIndex === question.correctIndex
          ? 'alternateCorrectIndex'
          : 'correctIndex',
        `changes the answer from ${oldAnswer} to ${newAnswer}, but stored answers and rates refer to the old one; pass --${ANSWER_CHANGE_FLAG}, and run "server reset-rate ${question.id}" at release`,
      ],
    ]);
  });
}
