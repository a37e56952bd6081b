import type { Cell, Workbook, Worksheet } from 'exceljs';
import assert from 'node:assert';

export function getSheet(workbook: Workbook, name = '問題'): Worksheet {
  const sheet = workbook.getWorksheet(name);
  assert(sheet, `sheet "${name}" is missing`);
  return sheet;
}

/** Expects the header in row 1, as exported. */
export function getQuestionCell(
  workbook: Workbook,
  questionNumber: number,
  header: string,
): Cell {
  const sheet = getSheet(workbook);
  const columnNumber = (sheet.getRow(1).values as string[]).indexOf(header);
  return sheet.getCell(questionNumber + 1, columnNumber);
}
