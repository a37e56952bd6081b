import fs from 'node:fs';
import path from 'node:path';
import { InputError } from '../content/ContentProblem';
import { loadContent } from '../content/loadContent';
import { createWorkbook } from './createWorkbook';

export async function exportWorkbook(
  contentDirectory: string,
  examId: string,
  workbookPath: string,
): Promise<void> {
  if (path.extname(workbookPath).toLowerCase() !== '.xlsx') {
    throw new InputError(`${workbookPath}: the file name must end in .xlsx`);
  }
  // An existing workbook may hold a reviewer's edits.
  if (fs.existsSync(workbookPath)) {
    throw new InputError(
      `${workbookPath}: the file exists; delete it or use another name`,
    );
  }
  const { exams } = loadContent(contentDirectory);
  const exam = exams.find(({ id }) => id === examId);
  if (!exam) {
    const examIds = exams.map(({ id }) => id).join(', ');
    throw new InputError(`examId "${examId}" is not one of ${examIds}`);
  }
  const buffer = await createWorkbook(exam).xlsx.writeBuffer();
  fs.writeFileSync(workbookPath, new Uint8Array(buffer));
}
