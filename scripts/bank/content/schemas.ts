import * as yup from 'yup';
import type { GlossaryTerm } from '../../../src/features/glossary/domain/GlossaryTerm';
import type { ExamFile } from '../../../src/features/question-bank/domain/Exam';
import { CELL_SEPARATOR, type Question } from '../../../src/features/question-bank/domain/Question';
import {
  FIELDS,
  SECTION_LABELS,
  TOPICS,
  type SectionId,
} from '../../../src/features/question-bank/domain/taxonomy';
import { CHOICE_COUNT, type ReadingOverride } from './Content';
import type { ContentProblem } from './ContentProblem';

const QUESTION_PATH_PATTERN = /^questions\[(\d+)\]\.?/;

const textSchema = yup.string().min(1, 'must not be empty').trim();
const countSchema = yup.number().integer().min(1).required();
const choiceTextsSchema = yup.array(textSchema.defined()).length(CHOICE_COUNT).required();
const choiceIndexSchema = yup
  .number()
  .integer()
  .min(0)
  .max(CHOICE_COUNT - 1);
const sectionIdSchema = yup
  .string()
  .oneOf(Object.keys(SECTION_LABELS) as SectionId[])
  .required();
// A workbook stores a table as lines of separated cells.
const tableCellSchema = yup
  .string()
  .trim()
  .matches(
    new RegExp(`^[^\n${CELL_SEPARATOR}]*$`),
    `must not contain a line break or "${CELL_SEPARATOR}"`,
  )
  .defined();
const tableRowSchema = yup
  .array(tableCellSchema)
  .min(2, `must have at least 2 cells, separated by "${CELL_SEPARATOR}" in a workbook`)
  .required();

const questionSchema: yup.ObjectSchema<Question> = yup
  .object({
    id: textSchema.defined(),
    examId: textSchema.defined(),
    number: countSchema,
    field: yup.string().oneOf(FIELDS).required(),
    topic: yup.string().oneOf(TOPICS).required(),
    sectionGroup: sectionIdSchema,
    isOptional: yup.boolean().required(),
    stem: textSchema.defined(),
    stemTable: yup
      .object({
        headers: tableRowSchema,
        rows: yup.array(tableRowSchema).min(1).required(),
      })
      .noUnknown()
      .optional(),
    imagePath: textSchema,
    imageAlt: textSchema,
    choiceHeaders: tableRowSchema.optional(),
    choices: choiceTextsSchema,
    correctIndex: choiceIndexSchema.required(),
    alternateCorrectIndex: choiceIndexSchema,
    explanation: textSchema.defined(),
    choiceExplanations: choiceTextsSchema,
    citation: textSchema,
    lawChangeNote: textSchema,
  })
  .noUnknown();

export const examSchema: yup.ObjectSchema<ExamFile> = yup
  .object({
    id: textSchema.defined(),
    eraYear: countSchema.max(99),
    sitting: yup.string().oneOf(['first', 'second']).required(),
    timeLimitMin: countSchema,
    questionCount: countSchema,
    requiredAnswerCount: countSchema,
    contentSource: yup.string().oneOf(['original', 'official']).required(),
    sections: yup
      .array(
        yup
          .object({ id: sectionIdSchema, requiredAnswerCount: countSchema })
          .noUnknown(),
      )
      .required(),
    questions: yup.array(questionSchema).required(),
  })
  .noUnknown();

export const glossarySchema: yup.Schema<GlossaryTerm[]> = yup
  .array(
    yup
      .object({
        id: textSchema.defined(),
        term: textSchema.defined(),
        reading: textSchema
          .defined()
          .matches(/^[ぁ-ゖー]+$/, ({ value }) => `"${value}" is not hiragana`),
        definition: textSchema.defined(),
      })
      .noUnknown(),
  )
  .required();

export const readingOverridesSchema: yup.Schema<ReadingOverride[]> = yup
  .array(
    yup
      .object({ text: textSchema.defined(), reading: textSchema.defined() })
      .noUnknown(),
  )
  .required();

function createSchemaProblem(
  file: string,
  value: unknown,
  { path = '', message }: yup.ValidationError,
): ContentProblem {
  const cause = message.replace(`${path || 'this'} `, '');
  const questionIndex = QUESTION_PATH_PATTERN.exec(path)?.[1];
  const questionId =
    questionIndex && (value as ExamFile).questions[Number(questionIndex)]?.id;
  return {
    file,
    questionId,
    propertyPath: questionId ? path.replace(QUESTION_PATH_PATTERN, '') : path,
    cause,
  };
}

export function checkSchema(
  file: string,
  schema: yup.Schema,
  value: unknown,
): ContentProblem[] {
  try {
    schema.validateSync(value, { strict: true, abortEarly: false });
    return [];
  } catch (error) {
    if (!yup.ValidationError.isError(error)) {
      throw error;
    }
    return error.inner.map(inner => createSchemaProblem(file, value, inner));
  }
}
