import {
  MarkupError,
  parseMarkup,
  stripMarkup,
} from '../../../src/features/question-bank/domain/markup/parseMarkup';

export function findMarkupError(markup: string): string | undefined {
  if (markup.includes('<ruby>')) {
    return '"<ruby>" is reserved for generated furigana';
  }
  try {
    parseMarkup(markup);
    return undefined;
  } catch (error) {
    if (error instanceof MarkupError) {
      return error.message;
    }
    throw error;
  }
}

/** Returns invalid `markup` unchanged, so that one run reports the other rules too. */
export function convertToPlainText(markup: string): string {
  return findMarkupError(markup) ? markup : stripMarkup(markup);
}
