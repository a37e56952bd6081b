import { Workbook } from 'exceljs';
import fs from 'node:fs';
import path from 'node:path';
import { compareStrings } from '../../../src/shared/domain/collections';
import { getExamPath, serializeJson } from '../content/Content';
import { assertNoProblems, InputError } from '../content/ContentProblem';
import { loadContent } from '../content/loadContent';
import { checkSchema, examSchema } from '../content/schemas';
import { writeGeneratedFiles } from '../generation/generatedFiles';
import { validateContent } from '../validation/checkBank';
import { checkAnswerChanges, listExamChanges } from './examChanges';
import { parseWorkbook } from './parseWorkbook';

const MAX_WORKBOOK_MEGABYTES = 10;
const BYTES_PER_MEGABYTE = 1_000_000;

interface ImportResult {
  changes: string[];
  /** Relative to the content directory. */
  updatedFiles: string[];
}

async function readWorkbook(workbookPath: string): Promise<Workbook> {
  const { size } = fs.statSync(workbookPath);
  if (size > MAX_WORKBOOK_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new InputError(
      `${workbookPath}: ${size} bytes exceeds the limit of ${MAX_WORKBOOK_MEGABYTES} MB`,
    );
  }
  const { buffer } = new Uint8Array(fs.readFileSync(workbookPath));
  try {
    // exceljs expands a whole-column validation into a million entries.
    return await new Workbook().xlsx.load(buffer, {
      ignoreNodes: ['dataValidations'],
    });
  } catch (error) {
    throw new InputError(
      `${workbookPath}: not a readable workbook; save it as .xlsx without a password (${error})`,
    );
  }
}

/** Adds or replaces one sitting. Writes nothing unless the resulting bank is valid. */
export async function importWorkbook(
  contentDirectory: string,
  workbookPath: string,
  { shouldAllowAnswerChange = false } = {},
): Promise<ImportResult> {
  const { exam, formatWorkbookProblem } = parseWorkbook(
    await readWorkbook(workbookPath),
  );
  const examPath = getExamPath(exam.id);
  assertNoProblems(
    checkSchema(examPath, examSchema, exam),
    formatWorkbookProblem,
  );

  const content = loadContent(contentDirectory);
  const oldExam = content.exams.find(({ id }) => id === exam.id);
  const exams = [...content.exams.filter(other => other !== oldExam), exam];
  exams.sort((left, right) => compareStrings(left.id, right.id));
  const { problems, generatedFiles } = await validateContent({
    ...content,
    exams,
  });
  if (oldExam && !shouldAllowAnswerChange) {
    problems.push(...checkAnswerChanges(oldExam, exam));
  }
  assertNoProblems(problems, formatWorkbookProblem);

  const changes = listExamChanges(oldExam, exam);
  const updatedFiles: string[] = [];
  if (changes.length > 0) {
    fs.writeFileSync(
      path.join(contentDirectory, examPath),
      serializeJson(exam),
    );
    updatedFiles.push(examPath);
  }
  updatedFiles.push(...writeGeneratedFiles(contentDirectory, generatedFiles));
  return { changes, updatedFiles };
}
