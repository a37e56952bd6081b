import assert from 'node:assert';
import fs from 'node:fs';
import path from 'node:path';
import {
  createTemporaryDirectory,
  readFiles,
} from '../../../../__tests__/utils/temporaryFiles';
import type { BankSource } from '../../../../src/features/question-bank/application/QuestionBank';
import { getExamPath } from '../../content/Content';
import { BUNDLED_CONTENT_DIRECTORY } from '../../projectPaths';
import { createContentDirectory } from './createContentDirectory';
import { createContent, createExam } from './fixtures';
import { runScript } from './runScript';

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

function runScriptOrThrow(...parameters: Parameters<typeof runScript>): void {
  const { status, stderr } = runScript(...parameters);
  assert.equal(status, 0, stderr);
}

/**
 * Imports a workbook with an invented official R9-1 into a temporary copy of the bundled content.
 * The sitting has three questions, and R9-1-001 accepts choice indexes 0 and 2.
 * The commands run in child processes because the app's Jest preset cannot load exceljs.
 */
export function importOfficialSitting(): BankSource {
  const sourceDirectory = createContentDirectory({
    ...createContent(),
    exams: [OFFICIAL_EXAM],
  });
  const workbookPath = path.join(sourceDirectory, 'official.xlsx');
  runScriptOrThrow('export', sourceDirectory, OFFICIAL_EXAM.id, workbookPath);

  const contentDirectory = createTemporaryDirectory();
  fs.cpSync(BUNDLED_CONTENT_DIRECTORY, contentDirectory, { recursive: true });
  runScriptOrThrow('import', contentDirectory, workbookPath);

  const files = readFiles(contentDirectory);
  const parseFile = (file: string) => JSON.parse(files[path.normalize(file)]);
  return {
    catalog: parseFile('generated/catalog.json'),
    loadExam: examId => parseFile(getExamPath(examId)),
    loadFigures: () => parseFile('generated/figures.json'),
    loadReadings: examId => parseFile(`generated/readings/${examId}.json`),
  };
}
