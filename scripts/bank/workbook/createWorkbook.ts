import { Workbook, type Style } from 'exceljs';
import type { ExamFile } from '../../../src/features/question-bank/domain/Exam';
import { createQuestionRow } from './examRows';
import {
  EXAM_SHEET,
  listColumns,
  QUESTION_SHEET,
  SECTION_SHEET,
  type SheetLayout,
} from './sheetLayouts';

// The Text format stops Excel from turning an edited "=…" into a formula or "1/2" into a date.
const CELL_STYLE: Partial<Style> = {
  numFmt: '@',
  alignment: { vertical: 'top', wrapText: true },
};
const HEADER_COLOR = 'FFE2E8F0';

const GUIDE_SHEET_NAME = '書き方';
const GUIDE_ROWS = [
  [
    'シートと見出し',
    'シート名と見出しは変えないでください。列の並べ替えや、メモ用の列の追加はできます。',
  ],
  [
    '正解・別解',
    '1～4の番号を書きます。別解は、公式の正答が2つある問題にだけ書きます。',
  ],
  [
    '問題の表',
    '1行目に見出し、2行目から値を書き、セルを半角の | で区切ります。',
  ],
  [
    '表の形の選択肢',
    '「選択肢の見出し」と各選択肢を、半角の | で同じ数に区切ります。',
  ],
  ['太字', '<b>適当でないもの</b>（Excelの太字や文字の色は取り込まれません）'],
  ['下付き・上付き', 'V<sub>a</sub>、m<sup>3</sup>'],
  ['上線', '<bar>x</bar>'],
  ['分数', '<frac>分子<over>分母</frac>'],
  ['空欄', '<blank>イ</blank>'],
  ['不等号', '全角の ＜ ＞ を使います。'],
  ['削除', '取り消し線は使わず、文字を消してください。'],
];

function addTableSheet<Row>(
  workbook: Workbook,
  layout: SheetLayout<Row>,
  rows: readonly Row[],
): void {
  const columns = listColumns(layout);
  const sheet = workbook.addWorksheet(layout.name, {
    views: [{ state: 'frozen', xSplit: 1, ySplit: 1 }],
  });
  sheet.columns = columns.map(({ header, width }) => ({
    header,
    width,
    style: CELL_STYLE,
  }));
  sheet.getRow(1).eachCell(cell => {
    cell.font = { bold: true };
    cell.fill = {
      type: 'pattern',
      pattern: 'solid',
      fgColor: { argb: HEADER_COLOR },
    };
  });

  for (const values of rows) {
    sheet.addRow(
      columns.map(({ key, codec }) => codec.encodeValue(values[key])),
    );
  }
}

function addGuideSheet(workbook: Workbook): void {
  const sheet = workbook.addWorksheet(GUIDE_SHEET_NAME);
  sheet.columns = [20, 100].map(width => ({ width, style: CELL_STYLE }));
  sheet.addRows(GUIDE_ROWS);
  const columns = [...listColumns(QUESTION_SHEET), ...listColumns(EXAM_SHEET)];
  for (const { header, codec } of columns) {
    if (codec.options) {
      sheet.addRow([
        header,
        `次のどれかを書きます：${codec.options.join('、')}`,
      ]);
    }
  }
}

export function createWorkbook(exam: ExamFile): Workbook {
  const workbook = new Workbook();
  addTableSheet(
    workbook,
    QUESTION_SHEET,
    exam.questions.map(createQuestionRow),
  );
  addTableSheet(workbook, EXAM_SHEET, [exam]);
  addTableSheet(workbook, SECTION_SHEET, exam.sections);
  addGuideSheet(workbook);
  return workbook;
}
