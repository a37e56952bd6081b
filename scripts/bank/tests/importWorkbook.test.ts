import type { Workbook } from 'exceljs';
import fs from 'node:fs';
import path from 'node:path';
import {
  createTemporaryDirectory,
  readFiles,
} from '../../../__tests__/utils/temporaryFiles';
import { QuestionBank } from '../../../src/features/question-bank/application/QuestionBank';
import { listCorrectIndexes } from '../../../src/features/question-bank/domain/Question';
import { buildBank } from '../generation/buildBank';
import { checkBank } from '../validation/checkBank';
import { createWorkbook } from '../workbook/createWorkbook';
import { importWorkbook } from '../workbook/importWorkbook';
import { createContentDirectory } from './utils/createContentDirectory';
import { createContent } from './utils/fixtures';
import { importOfficialSitting } from './utils/importOfficialSitting';
import { getQuestionCell, getSheet } from './utils/workbookCells';

describe('importWorkbook', () => {
  let directory: string;
  let workbookPath: string;
  let workbook: Workbook;

  beforeEach(async () => {
    const content = createContent();
    directory = createContentDirectory(content);
    workbookPath = path.join(createTemporaryDirectory(), 'R8-1.xlsx');
    workbook = createWorkbook(content.exams[0]);
    await buildBank(directory);
  });

  async function importEditedWorkbook(
    options?: Parameters<typeof importWorkbook>[2],
  ) {
    await workbook.xlsx.writeFile(workbookPath);
    return importWorkbook(directory, workbookPath, options);
  }

  it('reports an edit and regenerates the bank', async () => {
    getQuestionCell(workbook, 2, '根拠').value = '道路法';
    expect(await importEditedWorkbook()).toEqual({
      changes: ['Changed R8-1-002 citation\n  - (none)\n  + "道路法"'],
      updatedFiles: ['exams/R8-1.json', 'generated/readings/R8-1.json'],
    });
    const { exams } = await checkBank(directory);
    expect(exams[0].questions[1].citation).toBe('道路法');
  });

  it('reports a removed question', async () => {
    getSheet(workbook).spliceRows(3, 1);
    getQuestionCell(workbook, 2, 'No.').value = 2;
    getSheet(workbook, '試験').getRow(2).values = [
      8,
      '前期',
      130,
      2,
      2,
      'オリジナル',
    ];
    getSheet(workbook, '区分').getCell('B2').value = 2;
    expect((await importEditedWorkbook()).changes).toContain(
      'Removed R8-1-003',
    );
  });

  it('writes nothing if one row is invalid', async () => {
    const expectedFiles = readFiles(directory);
    getQuestionCell(workbook, 1, '根拠').value = '道路法';
    getQuestionCell(workbook, 2, '解説').value = '<b>重要';
    await expect(importEditedWorkbook()).rejects.toThrow('invalid markup');
    expect(readFiles(directory)).toEqual(expectedFiles);
  });

  it.each([
    [
      '問題',
      'E3',
      '下図の名称は。',
      'row 3, column E (問題文): refers to "下図"',
    ],
    ['問題', 'F3', '点|値\nA|1|2', 'row 3, column F (問題の表): cell count'],
    [
      '問題',
      'I2',
      '作業｜機械',
      'row 2, column I (選択肢の見出し): must have at least 2 cells',
    ],
    ['問題', 'R2', '鿃', 'row 2, column R (選択肢2の解説): no reading'],
    ['問題', 'A4', 5, 'row 4, column A (No.): is 5, expected 3'],
    ['試験', 'D2', 4, 'row 2, column D (問題数): is 4, but the sitting has 3'],
    ['区分', 'B2', 4, 'row 2, column B (必要解答数): is 4, but section'],
  ])(
    'locates a content problem at %s!%s',
    async (name, address, value, expected) => {
      getSheet(workbook, name).getCell(address).value = value;
      await expect(importEditedWorkbook()).rejects.toThrow(
        `Sheet "${name}", ${expected}`,
      );
    },
  );

  it('refuses a changed answer by default', async () => {
    getQuestionCell(workbook, 1, '正解').value = 3;
    await expect(importEditedWorkbook()).rejects.toThrow(
      /row 2, column N \(正解\): changes the answer from 1 to 3.*--allow-answer-change/,
    );
  });

  it('treats an added second answer as a changed answer', async () => {
    getSheet(workbook, '試験').getCell('F2').value = '公式';
    getQuestionCell(workbook, 1, '別解').value = 2;
    await expect(importEditedWorkbook()).rejects.toThrow(
      'column O (別解): changes the answer from 1 to 1 or 2',
    );
  });

  it('changes an answer when allowed', async () => {
    getQuestionCell(workbook, 1, '正解').value = 3;
    const { changes } = await importEditedWorkbook({
      shouldAllowAnswerChange: true,
    });
    expect(changes).toEqual(['Changed R8-1-001 answer\n  - "1"\n  + "3"']);
    const { exams } = await checkBank(directory);
    expect(exams[0].questions[0].correctIndex).toBe(2);
  });

  it('refuses a file over 10 MB without parsing it', async () => {
    fs.writeFileSync(workbookPath, new Uint8Array(10_000_001));
    await expect(importWorkbook(directory, workbookPath)).rejects.toThrow(
      '10000001 bytes exceeds the limit of 10 MB',
    );
  });

  it('refuses a file that is not a workbook', async () => {
    fs.writeFileSync(workbookPath, 'No.,問題文');
    await expect(importWorkbook(directory, workbookPath)).rejects.toThrow(
      'not a readable workbook',
    );
  });

  it('adds an official sitting with two accepted answers to the bundled bank', () => {
    const bank = new QuestionBank(importOfficialSitting());
    expect(bank.exams[0]).toMatchObject({
      id: 'R9-1',
      contentSource: 'official',
    });
    expect(listCorrectIndexes(bank.getSummary('R9-1-001'))).toEqual([0, 2]);
  });
});
