import {
  CELL_SEPARATOR,
  type StemTable,
} from '../../../src/features/question-bank/domain/Question';
import { CHOICE_COUNT, splitCells } from '../content/Content';

/** A cell that cannot be read. The caller adds the sheet, row and column. */
export class CellError extends Error {}

export interface CellCodec<Value> {
  encodeValue(value: Value): string | number | null;
  /** `text` is trimmed and not empty. Throws `CellError`. */
  decodeText(text: string): Value;
  isOptional?: boolean;
  /** The accepted labels, which the guide sheet lists. */
  options?: string[];
}

/** Ignores character width, case and spacing: ③ becomes 3, and ⑶ becomes (3). */
export function normalizeLabel(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '').toLowerCase();
}

export function createOptionalCodec<Value>(
  codec: CellCodec<Value>,
): CellCodec<Value | undefined> {
  return {
    ...codec,
    encodeValue: value =>
      value === undefined ? null : codec.encodeValue(value),
    isOptional: true,
  };
}

export function createLabelCodec<Id extends string>(
  labels: Record<Id, string>,
): CellCodec<Id> {
  const options = Object.values<string>(labels);
  return {
    options,
    encodeValue: id => labels[id],
    decodeText(text) {
      const id = (Object.keys(labels) as Id[]).find(
        candidate => normalizeLabel(labels[candidate]) === normalizeLabel(text),
      );
      if (!id) {
        throw new CellError(`"${text}" is not one of ${options.join(', ')}`);
      }
      return id;
    },
  };
}

export const textCodec: CellCodec<string> = {
  encodeValue: text => text,
  decodeText: text => text,
};

export const countCodec: CellCodec<number> = {
  encodeValue: count => count,
  decodeText(text) {
    const digits = /^0*([1-9]\d*)(?:\.0+)?$/.exec(text.normalize('NFKC'))?.[1];
    if (!digits) {
      throw new CellError(`"${text}" is not a positive integer`);
    }
    return Number(digits);
  },
};

// Excel stores a typed (3) as -3, the accounting notation for a negative number.
const ANSWER_PATTERN = /^(?:\((\d)\)|-?(\d)(?:\.0+)?)$/;

/** Converts between a zero-based choice index and the choice number of the paper. */
export const answerCodec: CellCodec<number> = {
  encodeValue: choiceIndex => choiceIndex + 1,
  decodeText(text) {
    const match = ANSWER_PATTERN.exec(normalizeLabel(text));
    const choiceNumber = Number(match?.[1] ?? match?.[2] ?? 0);
    if (choiceNumber < 1 || choiceNumber > CHOICE_COUNT) {
      throw new CellError(
        `"${text}" is not one choice number from 1 to ${CHOICE_COUNT}`,
      );
    }
    return choiceNumber - 1;
  },
};

export const tableRowCodec: CellCodec<string[]> = {
  encodeValue: cells => cells.join(CELL_SEPARATOR),
  decodeText: splitCells,
};

export const choiceCodec: CellCodec<string> = {
  ...textCodec,
  decodeText: text => splitCells(text).join(CELL_SEPARATOR),
};

export const stemTableCodec: CellCodec<StemTable> = {
  encodeValue: ({ headers, rows }) =>
    [headers, ...rows].map(tableRowCodec.encodeValue).join('\n'),
  decodeText(text) {
    const [headers, ...rows] = text.split(/\n\s*/).map(splitCells);
    return { headers, rows };
  },
};
