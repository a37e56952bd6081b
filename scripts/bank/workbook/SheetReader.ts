import type { Cell, Row as SheetRow, Workbook } from 'exceljs';
import { InputError } from '../content/ContentProblem';
import { CellError, normalizeLabel, type CellCodec } from './cellCodecs';
import { readCellText } from './readCellText';
import { listColumns, type SheetLayout } from './sheetLayouts';

export interface NumberedRow<Row> {
  rowNumber: number;
  values: Row;
}

/** Returns undefined for an unreadable cell, which is neither a header nor empty. */
function readLabel(cell: Cell): string | undefined {
  try {
    return normalizeLabel(readCellText(cell));
  } catch (error) {
    if (error instanceof CellError) {
      return undefined;
    }
    throw error;
  }
}

function isMergeContinuation(cell: Cell): boolean {
  return cell.master !== cell;
}

function findHeaderCells(row: SheetRow, header: string): Cell[] {
  const cells: Cell[] = [];
  const label = normalizeLabel(header);
  row.eachCell(cell => {
    if (!isMergeContinuation(cell) && readLabel(cell) === label) {
      cells.push(cell);
    }
  });
  return cells;
}

function decodeCell(cell: Cell, codec: CellCodec<unknown>): unknown {
  const text = readCellText(cell);
  if (text !== '') {
    return codec.decodeText(text);
  }
  if (!codec.isOptional) {
    throw new CellError('is empty');
  }
  return undefined;
}

/** Finds columns by their headers, so titles, extra columns and the column order do not matter. */
export class SheetReader<Row> {
  private readonly headerRow: SheetRow;
  private readonly bodyRows: SheetRow[];
  private readonly columns;

  /** Throws `InputError` if the sheet or one of its headers is missing. */
  constructor(workbook: Workbook, private readonly layout: SheetLayout<Row>) {
    const sheet = workbook.worksheets.find(
      ({ name }) => normalizeLabel(name) === layout.name,
    );
    if (!sheet) {
      const names = workbook.worksheets.map(({ name }) => name).join(', ');
      throw new InputError(
        `Sheet "${layout.name}" is missing; the workbook has [${names}]`,
      );
    }
    const rows: SheetRow[] = [];
    sheet.eachRow(row => rows.push(row));
    this.headerRow = this.findHeaderRow(rows);
    this.bodyRows = rows.filter(row => row.number > this.headerRow.number);
    this.columns = listColumns(layout).map(column => ({
      ...column,
      letter: this.findColumnLetter(column.header),
    }));
  }

  /** Names the cell that holds `propertyPath`, or only the row if no column holds it. */
  formatLocation(rowNumber: number, propertyPath: string): string {
    const rowLocation = this.formatRowLocation(rowNumber);
    const [propertyName] = propertyPath.split(/[.[]/);
    const column = this.columns.find(
      ({ key }) => key === propertyPath || key === propertyName,
    );
    return column
      ? `${rowLocation}, column ${column.letter} (${column.header})`
      : rowLocation;
  }

  /** Returns at least one row. Throws `InputError` with a message for every invalid cell. */
  readRows(): NumberedRow<Row>[] {
    const messages: string[] = [];
    const rows = this.bodyRows
      .filter(row => this.isDataRow(row))
      .map(row => {
        const values: Record<string, unknown> = {};
        for (const { key, letter, codec } of this.columns) {
          try {
            values[key] = decodeCell(row.getCell(letter), codec);
          } catch (error) {
            if (!(error instanceof CellError)) {
              throw error;
            }
            const location = this.formatLocation(row.number, key);
            messages.push(`${location}: ${error.message}`);
          }
        }
        return { rowNumber: row.number, values: values as Row };
      });
    if (rows.length === 0) {
      const location = this.formatRowLocation(this.headerRow.number);
      messages.push(`${location}: no data row follows the header`);
    }
    if (messages.length > 0) {
      throw new InputError(messages.join('\n'));
    }
    return rows;
  }

  private formatRowLocation(rowNumber: number): string {
    return `Sheet "${this.layout.name}", row ${rowNumber}`;
  }

  private findHeaderRow(rows: readonly SheetRow[]): SheetRow {
    const headers = listColumns(this.layout).map(({ header }) => header);
    const headerRow = rows.find(
      row =>
        headers.filter(header => findHeaderCells(row, header).length > 0)
          .length >
        headers.length / 2,
    );
    if (!headerRow) {
      const headerList = headers.join(', ');
      throw new InputError(
        `Sheet "${this.layout.name}": no row has the headers ${headerList}`,
      );
    }
    return headerRow;
  }

  /** Optional columns are required too, because a misspelt header would erase their values. */
  private findColumnLetter(header: string): string {
    const letters = findHeaderCells(this.headerRow, header).map(cell =>
      cell.address.replace(/\d+$/, ''),
    );
    if (letters.length !== 1) {
      const location = this.formatRowLocation(this.headerRow.number);
      throw new InputError(
        letters.length === 0
          ? `${location}: column "${header}" is missing`
          : `${location}: header "${header}" is in columns ${letters.join(
              ', ',
            )}; keep one`,
      );
    }
    return letters[0];
  }

  /** False for an empty row, a repeated header and the lower part of merged cells. */
  private isDataRow(row: SheetRow): boolean {
    return this.columns.some(({ letter, header }) => {
      const cell = row.getCell(letter);
      const label = isMergeContinuation(cell) ? '' : readLabel(cell);
      return label !== '' && label !== normalizeLabel(header);
    });
  }
}
