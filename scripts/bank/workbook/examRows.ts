import type {
  ExamFile,
  ExamSection,
} from '../../../src/features/question-bank/domain/Exam';
import type { Question } from '../../../src/features/question-bank/domain/Question';
import {
  formatExamId,
  formatQuestionId,
  isOptionalSection,
} from '../content/Content';
import type { ExamRow, QuestionRow } from './sheetLayouts';

const CHOICE_INDEXES = [0, 1, 2, 3] as const;

export function createQuestionRow({
  choices,
  choiceExplanations,
  ...question
}: Question): QuestionRow {
  return {
    ...question,
    'choices[0]': choices[0],
    'choices[1]': choices[1],
    'choices[2]': choices[2],
    'choices[3]': choices[3],
    'choiceExplanations[0]': choiceExplanations[0],
    'choiceExplanations[1]': choiceExplanations[1],
    'choiceExplanations[2]': choiceExplanations[2],
    'choiceExplanations[3]': choiceExplanations[3],
  };
}

/** The property order here is the key order of the exam files. */
export function createExamFromRows(
  examRow: ExamRow,
  sections: ExamSection[],
  questionRows: readonly QuestionRow[],
): ExamFile {
  const examId = formatExamId(examRow);
  const questions = questionRows.map(
    (row): Question => ({
      id: formatQuestionId(examId, row.number),
      examId,
      number: row.number,
      field: row.field,
      topic: row.topic,
      sectionGroup: row.sectionGroup,
      isOptional: isOptionalSection(
        { sections, questions: questionRows },
        row.sectionGroup,
      ),
      stem: row.stem,
      stemTable: row.stemTable,
      imagePath: row.imagePath,
      imageAlt: row.imageAlt,
      choiceHeaders: row.choiceHeaders,
      choices: CHOICE_INDEXES.map(index => row[`choices[${index}]`]),
      correctIndex: row.correctIndex,
      alternateCorrectIndex: row.alternateCorrectIndex,
      explanation: row.explanation,
      choiceExplanations: CHOICE_INDEXES.map(
        index => row[`choiceExplanations[${index}]`],
      ),
      citation: row.citation,
      lawChangeNote: row.lawChangeNote,
    }),
  );
  questions.sort((left, right) => left.number - right.number);
  return { id: examId, ...examRow, sections, questions };
}
