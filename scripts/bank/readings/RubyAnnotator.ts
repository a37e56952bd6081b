import { KANJI_RUN_PATTERN } from '../../../src/features/question-bank/domain/furigana';
import { groupBy } from '../../../src/shared/domain/collections';
import { READINGS_FILE, type Content } from '../content/Content';
import { assertNoProblems } from '../content/ContentProblem';
import { shiftWords, type RubyWord } from './alignReading';
import { loadAnalyzer, type Analyzer } from './analyzer';
import { COUNTER_RULES } from './counterRules';
import { compileOverride, isRuleMatch, type ReadingRule } from './ReadingRule';

// A line cannot wrap inside a ruby word.
const PREFERRED_WORD_LENGTH = 4;

const KANJI_SOURCE = KANJI_RUN_PATTERN.source;
const REMOVABLE_TAG_PATTERN = new RegExp(
  `</?b>(?!${KANJI_SOURCE})|(?<!${KANJI_SOURCE})</?b>`,
  'g',
);

export interface Annotation {
  /** The text to which the offsets of `words` refer. */
  text: string;
  /** In text order. Omits kanji that have no reading. */
  words: RubyWord[];
}

/** Removes tags without joining two kanji runs, because `addFurigana` reads the runs of the markup. */
function prepareText(markup: string): string {
  return markup
    .replace(REMOVABLE_TAG_PATTERN, '')
    .replace(/<\/?[a-z]+>/g, ' ')
    .replace(/[０-９]/g, digit => digit.normalize('NFKC'));
}

function getEnd({ offset, word }: RubyWord): number {
  return offset + word.length;
}

/** Takes, in order, each candidate that overlaps none taken before it. */
function selectWords(candidates: readonly RubyWord[][]): RubyWord[] {
  const selected: RubyWord[] = [];
  const hasOverlap = (word: RubyWord) =>
    selected.some(
      other => other.offset < getEnd(word) && word.offset < getEnd(other),
    );
  for (const words of candidates) {
    if (!words.some(hasOverlap)) {
      selected.push(...words);
    }
  }
  return selected.sort((left, right) => left.offset - right.offset);
}

/** Splits a long `whole` into the `parts` that agree with the start or the end of its reading. */
function splitLongWord(
  whole: RubyWord,
  parts: readonly RubyWord[],
): RubyWord[] {
  const { offset, word, reading } = whole;
  const isKnownWord = parts.some(
    part => part.offset === offset && part.word === word,
  );
  if (isKnownWord && word.length <= PREFERRED_WORD_LENGTH) {
    return [whole];
  }
  const splitAt = (wordIndex: number, readingIndex: number) =>
    [
      {
        offset,
        word: word.slice(0, wordIndex),
        reading: reading.slice(0, readingIndex),
      },
      {
        offset: offset + wordIndex,
        word: word.slice(wordIndex),
        reading: reading.slice(readingIndex),
      },
    ].flatMap(half => splitLongWord(half, parts));

  for (const part of parts) {
    const remainingKanjiCount = word.length - part.word.length;
    const remainingKanaCount = reading.length - part.reading.length;
    if (remainingKanjiCount <= 0 || remainingKanaCount <= 0) {
      continue;
    }
    if (part.offset === offset && reading.startsWith(part.reading)) {
      return splitAt(part.word.length, part.reading.length);
    }
    if (getEnd(part) === getEnd(whole) && reading.endsWith(part.reading)) {
      return splitAt(remainingKanjiCount, remainingKanaCount);
    }
  }
  return [whole];
}

class RubyAnnotator {
  private readonly rulesByFirstKanji: Map<string, ReadingRule[]>;

  /** Of two `rules` with the same priority, the earlier wins. */
  constructor(
    private readonly analyzeText: Analyzer,
    rules: readonly ReadingRule[],
  ) {
    this.rulesByFirstKanji = groupBy(rules, rule => rule.body[0]);
  }

  annotateMarkup(markup: string): Annotation {
    const text = prepareText(markup);
    const analysis = this.analyzeText(text);
    const candidates = [
      ...this.findRuleMatches(text, analysis.boundaries),
      ...analysis.words.map(word => [word]),
    ];
    const parts = candidates.flat();
    return {
      text,
      words: selectWords(candidates).flatMap(word =>
        splitLongWord(word, parts),
      ),
    };
  }

  /** Returns the words of each match, highest priority first. */
  private findRuleMatches(
    text: string,
    boundaries: ReadonlySet<number>,
  ): RubyWord[][] {
    const matches: { rule: ReadingRule; start: number }[] = [];
    for (let start = 0; start < text.length; start++) {
      for (const rule of this.rulesByFirstKanji.get(text[start]) ?? []) {
        if (isRuleMatch(rule, text, start, boundaries)) {
          matches.push({ rule, start });
        }
      }
    }
    return matches
      .sort((left, right) => right.rule.priority - left.rule.priority)
      .map(({ rule, start }) => shiftWords(rule.words, start));
  }
}

export async function createRubyAnnotator({
  glossary,
  readingOverrides,
}: Pick<Content, 'glossary' | 'readingOverrides'>): Promise<RubyAnnotator> {
  const overrideRules = readingOverrides.map(compileOverride);
  assertNoProblems(
    readingOverrides
      .filter((_, index) => !overrideRules[index])
      .map(({ text, reading }) => ({
        file: READINGS_FILE,
        cause: `reading "${reading}" does not align with text "${text}" in exactly one way; write each kanji in hiragana and repeat every other character`,
      })),
  );
  // A term whose reading spells out Latin letters or digits (N値 えぬち) does not align and is skipped.
  const glossaryRules = glossary.map(({ term, reading }) =>
    compileOverride({ text: term, reading }),
  );
  return new RubyAnnotator(
    await loadAnalyzer(),
    [...overrideRules, ...COUNTER_RULES, ...glossaryRules].filter(
      rule => rule !== undefined,
    ),
  );
}
