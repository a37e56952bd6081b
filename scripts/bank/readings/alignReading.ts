import { KANJI_RUN_PATTERN } from '../../../src/features/question-bank/domain/furigana';

/** Consecutive kanji that share one ruby. */
export interface RubyWord {
  offset: number;
  word: string;
  reading: string;
}

export function escapeRegExp(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

function convertToHiragana(text: string): string {
  const distance = 'ァ'.charCodeAt(0) - 'ぁ'.charCodeAt(0);
  return text.replace(/[ァ-ヴ]/g, character =>
    String.fromCharCode(character.charCodeAt(0) - distance),
  );
}

export function shiftWords(
  words: readonly RubyWord[],
  distance: number,
): RubyWord[] {
  return words.map(word => ({ ...word, offset: word.offset + distance }));
}

/**
 * Distributes `reading` over the kanji runs of `text`: 締め固め and しめかため give し and かた.
 * Returns undefined unless there is exactly one way to do so.
 */
export function alignReading(
  text: string,
  reading: string,
): RubyWord[] | undefined {
  const template = escapeRegExp(convertToHiragana(text));
  const matchRuns = (runPattern: string) =>
    convertToHiragana(reading)
      .match(`^${template.replace(KANJI_RUN_PATTERN, runPattern)}$`)
      ?.slice(1);
  const greedyReadings = matchRuns('([ぁ-ゖー]+)');
  const lazyReadings = matchRuns('([ぁ-ゖー]+?)');
  if (!greedyReadings || greedyReadings.join() !== lazyReadings?.join()) {
    return undefined;
  }
  return Array.from(text.matchAll(KANJI_RUN_PATTERN), (run, index) => ({
    offset: run.index,
    word: run[0],
    reading: greedyReadings[index],
  }));
}
