import type { Workbook } from 'exceljs';
import type { ExamFile } from '../../../src/features/question-bank/domain/Exam';
import { formatQuestionId, getExamPath } from '../content/Content';
import {
  formatProblem,
  InputError,
  type ContentProblem,
} from '../content/ContentProblem';
import { createExamFromRows } from './examRows';
import {
  EXAM_SHEET,
  QUESTION_SHEET,
  SECTION_SHEET,
  type QuestionRow,
} from './sheetLayouts';
import { SheetReader, type NumberedRow } from './SheetReader';

const SECTION_PATH_PATTERN = /^sections\[(\d+)\]\.(.+)$/;

interface ParsedWorkbook {
  /** Not yet validated. */
  exam: ExamFile;
  /** Names the cell behind a problem of `exam`, and the file for any other problem. */
  formatWorkbookProblem: (problem: ContentProblem) => string;
}

function indexRowNumbers(
  examId: string,
  reader: SheetReader<QuestionRow>,
  rows: readonly NumberedRow<QuestionRow>[],
): Map<string, number> {
  const rowNumbersById = new Map<string, number>();
  for (const { rowNumber, values } of rows) {
    const questionId = formatQuestionId(examId, values.number);
    const firstRowNumber = rowNumbersById.get(questionId);
    if (firstRowNumber) {
      const location = reader.formatLocation(rowNumber, 'number');
      throw new InputError(
        `${location}: ${values.number} is also the number in row ${firstRowNumber}`,
      );
    }
    rowNumbersById.set(questionId, rowNumber);
  }
  return rowNumbersById;
}

/** Throws `InputError` if a sheet, a column or a cell cannot be read. */
export function parseWorkbook(workbook: Workbook): ParsedWorkbook {
  const questionReader = new SheetReader(workbook, QUESTION_SHEET);
  const examReader = new SheetReader(workbook, EXAM_SHEET);
  const sectionReader = new SheetReader(workbook, SECTION_SHEET);

  const [examRow, extraExamRow] = examReader.readRows();
  if (extraExamRow) {
    const location = examReader.formatLocation(
      extraExamRow.rowNumber,
      'eraYear',
    );
    throw new InputError(`${location}: a workbook holds only one sitting`);
  }
  const sectionRows = sectionReader.readRows();
  const questionRows = questionReader.readRows();
  const exam = createExamFromRows(
    examRow.values,
    sectionRows.map(row => row.values),
    questionRows.map(row => row.values),
  );
  const rowNumbersById = indexRowNumbers(exam.id, questionReader, questionRows);

  function locateProblem({
    questionId = '',
    propertyPath = '',
  }: ContentProblem): string {
    const questionRowNumber = rowNumbersById.get(questionId);
    if (questionRowNumber) {
      return questionReader.formatLocation(questionRowNumber, propertyPath);
    }
    const sectionMatch = SECTION_PATH_PATTERN.exec(propertyPath);
    if (sectionMatch) {
      const { rowNumber } = sectionRows[Number(sectionMatch[1])];
      return sectionReader.formatLocation(rowNumber, sectionMatch[2]);
    }
    return examReader.formatLocation(examRow.rowNumber, propertyPath);
  }

  return {
    exam,
    formatWorkbookProblem: problem =>
      problem.file === getExamPath(exam.id)
        ? `${locateProblem(problem)}: ${problem.cause}`
        : formatProblem(problem),
  };
}
