import fs from 'node:fs';
import path from 'node:path';
import type { BankSource } from '../../../../src/features/question-bank/application/QuestionBank';
import { buildBankSource } from '../../generation/buildBank';
import { BUNDLED_CONTENT_DIRECTORY } from '../../projectPaths';
import { createWorkbook } from '../../workbook/createWorkbook';
import { importWorkbook } from '../../workbook/importWorkbook';
import { createTemporaryDirectory } from './contentDirectory';
import { createExam } from './fixtures';

const OFFICIAL_EXAM = createExam({ eraYear: 9, contentSource: 'official' }, [
  {
    choices: ['タイヤローラ', 'クラムシェル', '振動ローラ', 'トレンチャ'],
    correctIndex: 0,
    alternateCorrectIndex: 2,
    choiceExplanations: [
      '重さで締め固めます。',
      '掘削に使います。',
      '振動で締め固めます。',
      '溝を掘ります。',
    ],
  },
]);

/**
 * Imports a workbook with an invented official R9-1 into a temporary copy of the bundled content.
 * The sitting has three questions, and R9-1-001 accepts choice indexes 0 and 2.
 * Requires real timers.
 */
export async function importOfficialSitting(): Promise<BankSource> {
  const directory = createTemporaryDirectory();
  const contentDirectory = path.join(directory, 'content');
  const workbookPath = path.join(directory, 'R9-1.xlsx');
  fs.cpSync(BUNDLED_CONTENT_DIRECTORY, contentDirectory, { recursive: true });
  await createWorkbook(OFFICIAL_EXAM).xlsx.writeFile(workbookPath);
  await importWorkbook(contentDirectory, workbookPath);
  return buildBankSource(contentDirectory);
}
