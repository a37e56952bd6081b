import type { Cell, CellValue, RichText } from 'exceljs';
import { CellError } from './cellCodecs';

const PLAIN_FORMAT_PATTERN = /^(General|@)$/;
const INTEGER_FORMAT_PATTERN = /^0(_.)?(;|$)/; // such as 0 and 0_);(0)
const TAG_BY_ALIGNMENT = { subscript: 'sub', superscript: 'sup' };
const RETYPE_ADVICE = 'set the cell format to Text and retype the value';

/** Bold and colour are reviewers' highlights, so only formatting that changes the meaning is read. */
function convertRichText(runs: readonly Partial<RichText>[]): string {
  const struckRun = runs.find(({ font }) => font?.strike);
  // exceljs also reports `strike` for <strike val="0"/>, which some editors write on every run.
  if (struckRun && runs.some(({ font }) => !font?.strike)) {
    throw new CellError(
      `"${struckRun.text}" is struck through; delete it or clear the strikethrough`,
    );
  }
  return runs
    .map(({ text, font }) => {
      const tag = font?.vertAlign && TAG_BY_ALIGNMENT[font.vertAlign];
      return tag && text ? `<${tag}>${text}</${tag}>` : text;
    })
    .join('');
}

/** Excel stores a typed 50% as 0.5, so the stored number is not always the text that was meant. */
function convertNumber(value: number, numberFormat: string): string {
  const isDisplayedAsStored =
    PLAIN_FORMAT_PATTERN.test(numberFormat) ||
    (Number.isInteger(value) && INTEGER_FORMAT_PATTERN.test(numberFormat));
  if (!isDisplayedAsStored) {
    throw new CellError(
      `holds the number ${value} in the format "${numberFormat}"; ${RETYPE_ADVICE}`,
    );
  }
  return String(value);
}

function convertValue(value: CellValue, numberFormat = 'General'): string {
  if (value === null || value === undefined) {
    return '';
  }
  if (typeof value === 'string') {
    return value;
  }
  if (typeof value === 'number') {
    return convertNumber(value, numberFormat);
  }
  if (typeof value === 'boolean' || value instanceof Date) {
    const typeName = value instanceof Date ? 'date' : 'boolean';
    throw new CellError(`holds a ${typeName}; ${RETYPE_ADVICE}`);
  }
  if ('richText' in value) {
    return convertRichText(value.richText);
  }
  if ('hyperlink' in value) {
    return convertValue(value.text, numberFormat);
  }
  if ('error' in value) {
    throw new CellError(`holds the error ${value.error}; ${RETYPE_ADVICE}`);
  }
  if (value.result === undefined) {
    throw new CellError(`holds a formula without a result; ${RETYPE_ADVICE}`);
  }
  return convertValue(value.result, numberFormat);
}

/** Returns trimmed NFC markup with LF line breaks. Throws `CellError`. */
export function readCellText(cell: Cell): string {
  return convertValue(cell.value, cell.numFmt)
    .replace(/\r+\n?/g, '\n')
    .normalize('NFC')
    .trim();
}
