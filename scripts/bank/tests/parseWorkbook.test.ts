import { Workbook, type CellValue, type Worksheet } from 'exceljs';
import { getExamPath, serializeJson } from '../content/Content';
import { loadContent, readTextFile } from '../content/loadContent';
import { BUNDLED_CONTENT_DIRECTORY } from '../projectPaths';
import { createWorkbook } from '../workbook/createWorkbook';
import { parseWorkbook } from '../workbook/parseWorkbook';
import { createExam } from './utils/fixtures';
import { getQuestionCell, getSheet } from './utils/workbookCells';

type SheetEdit = (sheet: Worksheet) => void;

async function reloadWorkbook(workbook: Workbook): Promise<Workbook> {
  return new Workbook().xlsx.load(await workbook.xlsx.writeBuffer());
}

async function parseEditedSheet(editSheet: SheetEdit) {
  const workbook = createWorkbook(createExam());
  editSheet(getSheet(workbook));
  return parseWorkbook(await reloadWorkbook(workbook)).exam;
}

async function parseEditedQuestion(header: string, value: CellValue) {
  const exam = await parseEditedSheet(({ workbook }) => {
    Object.assign(getQuestionCell(workbook, 1, header), { value, style: {} });
  });
  return exam.questions[0];
}

describe('an exported workbook', () => {
  it.each(loadContent(BUNDLED_CONTENT_DIRECTORY).exams)(
    'reproduces the file of $id byte for byte',
    async exam => {
      const workbook = await reloadWorkbook(createWorkbook(exam));
      expect(serializeJson(parseWorkbook(workbook).exam)).toBe(
        readTextFile(BUNDLED_CONTENT_DIRECTORY, getExamPath(exam.id)),
      );
    },
  );

  it.each(['=1+1', '+0.50', '1/2'])('keeps %s as text', async stem => {
    const workbook = await reloadWorkbook(
      createWorkbook(createExam({}, [{ stem }])),
    );
    const { value, numFmt } = getQuestionCell(workbook, 1, '問題文');
    expect({ value, numFmt }).toEqual({ value: stem, numFmt: '@' });
    expect(parseWorkbook(workbook).exam.questions[0].stem).toBe(stem);
  });
});

describe('parseWorkbook', () => {
  it.each<[string, SheetEdit]>([
    [
      'a title above the header',
      sheet => sheet.insertRows(1, [['確認用'], ['区分', '全部'], []]),
    ],
    ['empty rows', sheet => sheet.insertRows(3, [[], ['　', ' ']])],
    ['a repeated header', sheet => sheet.insertRow(3, sheet.getRow(1).values)],
    [
      'an extra column',
      sheet => sheet.spliceColumns(2, 0, ['確認日', new Date(0)]),
    ],
    [
      'reordered columns',
      sheet =>
        sheet.eachRow(row => {
          row.getCell('Z').value = row.getCell('A').value;
          row.getCell('A').value = null;
        }),
    ],
    [
      'reordered rows',
      sheet => {
        sheet.addRow(sheet.getRow(2).values);
        sheet.getRow(2).values = [];
      },
    ],
    [
      'padded cells',
      sheet =>
        sheet.eachRow(row =>
          row.eachCell(cell => (cell.value = `\u3000${cell.text} \n`)),
        ),
    ],
    [
      'a wrapped full-width header',
      sheet => (sheet.getCell('J1').value = '選択肢\n１'),
    ],
    ['a label merged over several rows', sheet => sheet.mergeCells('B2:B5')],
  ])('reads the same sitting despite %s', async (_, editSheet) => {
    expect(await parseEditedSheet(editSheet)).toEqual(createExam());
  });

  it.each([3, '3', '３', '(3)', '（３）', '⑶', '③', -3])(
    'reads the answer %p as the third choice',
    async value => {
      expect((await parseEditedQuestion('正解', value)).correctIndex).toBe(2);
    },
  );

  it.each([0, 5, 2.5, '2,3', '②③', 'ウ'])(
    'rejects the answer %p',
    async value => {
      await expect(parseEditedQuestion('正解', value)).rejects.toThrow(
        `Sheet "問題", row 2, column N (正解): "${value}" is not one choice number from 1 to 4`,
      );
    },
  );

  it.each<[string, CellValue, string]>([
    [
      'highlighted text',
      { richText: [{ text: '土の' }, { text: '密度', font: { bold: true } }] },
      '土の密度',
    ],
    [
      'a superscript',
      {
        richText: [
          { text: 'm' },
          { text: '3', font: { vertAlign: 'superscript' } },
        ],
      },
      'm<sup>3</sup>',
    ],
    ['Windows line breaks', '問\r\n①土_x000D_\n②水', '問\n①土\n②水'],
    ['a hyperlink', { text: '法令', hyperlink: 'https://example.com' }, '法令'],
    ['decomposed kana', 'ダム'.normalize('NFD'), 'ダム'],
    ['a formula result', { formula: '1+1', result: 2 }, '2'],
  ])('reads %s', async (_, value, expected) => {
    expect((await parseEditedQuestion('問題文', value)).stem).toBe(expected);
  });

  it('trims the cells of a table', async () => {
    const { stemTable } = await parseEditedQuestion(
      '問題の表',
      '点 | 値\n\nA | 1',
    );
    expect(stemTable).toEqual({ headers: ['点', '値'], rows: [['A', '1']] });
  });

  it.each<[CellValue, string]>([
    [null, 'is empty'],
    [new Date(0), 'holds a date'],
    [{ error: '#REF!' }, 'holds the error #REF!'],
    [{ formula: 'A1' }, 'holds a formula without a result'],
    [
      {
        richText: [{ text: '以上', font: { strike: true } }, { text: '以下' }],
      },
      '"以上" is struck through',
    ],
  ])('rejects the choice %j', async (value, expected) => {
    await expect(parseEditedQuestion('選択肢1', value)).rejects.toThrow(
      `Sheet "問題", row 2, column J (選択肢1): ${expected}`,
    );
  });

  it.each<[string, SheetEdit, string | RegExp]>([
    [
      'a number displayed as a percentage',
      sheet => Object.assign(sheet.getCell('J2'), { value: 0.5, numFmt: '0%' }),
      'column J (選択肢1): holds the number 0.5 in the format "0%"',
    ],
    [
      'every invalid cell at once',
      sheet => {
        sheet.getCell('D2').value = '料理';
        sheet.getCell('A4').value = '三';
      },
      /row 2, column D \(単元\): "料理".*\n.*row 4, column A \(No.\): "三"/,
    ],
    [
      'a repeated question number',
      sheet => (sheet.getCell('A4').value = 1),
      'row 4, column A (No.): 1 is also the number in row 2',
    ],
    [
      'a renamed optional column',
      sheet => (sheet.getCell('U1').value = '出典'),
      'Sheet "問題", row 1: column "根拠" is missing',
    ],
    [
      'a repeated column',
      sheet => (sheet.getCell('W1').value = '正解'),
      'header "正解" is in columns N, W',
    ],
    [
      'a missing header row',
      sheet => sheet.spliceRows(1, 1),
      'Sheet "問題": no row has the headers',
    ],
    [
      'a renamed sheet',
      sheet => (sheet.name = 'Sheet1'),
      'Sheet "問題" is missing',
    ],
    [
      'a second sitting',
      ({ workbook }) => getSheet(workbook, '試験').duplicateRow(2, 1, true),
      'Sheet "試験", row 3, column A (年度（令和）): a workbook holds only one sitting',
    ],
    [
      'a sheet without data',
      ({ workbook }) => (getSheet(workbook, '区分').getRow(2).values = []),
      'Sheet "区分", row 1: no data row follows the header',
    ],
  ])('reports %s', async (_, editSheet, expected) => {
    await expect(parseEditedSheet(editSheet)).rejects.toThrow(expected);
  });
});
