import { sumBy } from '../../../src/shared/domain/collections';
import type { ReadingOverride } from '../content/Content';
import {
  alignReading,
  escapeRegExp,
  shiftWords,
  type RubyWord,
} from './alignReading';

/** Assigns `words` to `body` where the surrounding text matches. */
export interface ReadingRule {
  /** Starts and ends with a kanji. */
  body: string;
  /** Offsets are relative to `body`. */
  words: RubyWord[];
  /** Tested against the text before `body`. */
  beforePattern: RegExp;
  /** Tested against the text after `body`. */
  afterPattern: RegExp;
  /** Kana context may belong to the same dictionary word, so it replaces the boundary test. */
  hasKanaBefore: boolean;
  hasKanaAfter: boolean;
  /** Of two overlapping matches, the higher priority wins. */
  priority: number;
}

const PLACEHOLDER_PATTERN = /[#〜]/g;
const DIGIT_SOURCE = '\\d';
const NOUN_CHARACTER_SOURCE = '[\\p{sc=Han}ァ-ヶーA-Za-z]';

function getContextSource(context: string): string {
  return escapeRegExp(context)
    .replace(/^\d/, '(?<![\\d.,])$&')
    .replace(PLACEHOLDER_PATTERN, placeholder =>
      placeholder === '#' ? DIGIT_SOURCE : NOUN_CHARACTER_SOURCE,
    );
}

/** Ranks by kanji count, then by literal context, then by placeholders. */
function getPriority(text: string, words: readonly RubyWord[]): number {
  const kanjiCount = sumBy(words, ({ word }) => word.length);
  const literalLength = text.replace(PLACEHOLDER_PATTERN, '').length;
  return kanjiCount * 10_000 + literalLength * 100 + text.length;
}

/** Returns undefined if `text` has no kanji or `reading` does not align with it. */
export function compileOverride({
  text,
  reading,
}: ReadingOverride): ReadingRule | undefined {
  const words = alignReading(text, reading);
  const lastWord = words?.at(-1);
  if (!words || !lastWord) {
    return undefined;
  }
  const start = words[0].offset;
  const end = lastWord.offset + lastWord.word.length;
  const before = text.slice(0, start);
  const after = text.slice(end);
  return {
    body: text.slice(start, end),
    words: shiftWords(words, -start),
    beforePattern: new RegExp(`${getContextSource(before)}$`, 'u'),
    afterPattern: new RegExp(`^${getContextSource(after)}`, 'u'),
    hasKanaBefore: /[ぁ-ヶー]$/.test(before),
    hasKanaAfter: /^[ぁ-ヶー]/.test(after),
    priority: getPriority(text, words),
  };
}

export function isRuleMatch(
  rule: ReadingRule,
  text: string,
  start: number,
  boundaries: ReadonlySet<number>,
): boolean {
  const end = start + rule.body.length;
  // The analyser takes the end of a noun that it lacks for an inflected word: 転圧し as 転 and 圧し.
  const isFalseInflection =
    rule.body.length > 1 &&
    boundaries.has(end - 1) &&
    /[ぁ-ゖ]/.test(text.charAt(end));
  return (
    text.startsWith(rule.body, start) &&
    (rule.hasKanaBefore || boundaries.has(start)) &&
    (rule.hasKanaAfter || boundaries.has(end) || isFalseInflection) &&
    rule.beforePattern.test(text.slice(0, start)) &&
    rule.afterPattern.test(text.slice(end))
  );
}
