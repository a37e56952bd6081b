import type { GlossaryTerm } from './GlossaryTerm';

// One verb-ending kana after a kanji, which writers include or omit: 締め固め, 締固め.
const OKURIGANA_PATTERN =
  /([\u4e00-\u9fff])[いえきぎけげしせぜちてねびべみめりれ](?![ぁ-ゖ])/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 'ァ'.charCodeAt(0) - 'ぁ'.charCodeAt(0);

export interface SearchEntry {
  term: GlossaryTerm;
  keys: string[];
}

/** Removes differences of width, case, kana script, okurigana, spacing and long vowel marks. */
function createSearchKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(OKURIGANA_PATTERN, '$1')
    .replace(/[\s・ー-]/g, '')
    .replace(/[ァ-ヶ]/g, katakana =>
      String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    );
}

export function createSearchEntry(term: GlossaryTerm): SearchEntry {
  return { term, keys: [term.term, term.reading].map(createSearchKey) };
}

/** Exact matches first, then prefixes, then substrings, then mentions in a definition. */
export function searchEntries(
  entries: readonly SearchEntry[],
  query: string,
): GlossaryTerm[] {
  const queryKey = createSearchKey(query);
  if (queryKey === '') {
    return [];
  }
  const matchers: ((entry: SearchEntry) => boolean)[] = [
    ({ keys }) => keys.includes(queryKey),
    ({ keys }) => keys.some(key => key.startsWith(queryKey)),
    ({ keys }) => keys.some(key => key.includes(queryKey)),
    ({ term }) => term.definition.includes(query.trim()),
  ];
  const matches = matchers.flatMap(isMatch => entries.filter(isMatch));
  return Array.from(new Set(matches), entry => entry.term);
}
