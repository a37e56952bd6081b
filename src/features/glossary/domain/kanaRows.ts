import { compareStrings, groupBy } from '../../../shared/domain/collections';
import type { GlossaryTerm } from './GlossaryTerm';

// Each row with the last hiragana, in code point order, that belongs to it.
const KANA_ROWS = [
  { label: 'あ', lastKana: 'お' },
  { label: 'か', lastKana: 'ご' },
  { label: 'さ', lastKana: 'ぞ' },
  { label: 'た', lastKana: 'ど' },
  { label: 'な', lastKana: 'の' },
  { label: 'は', lastKana: 'ぽ' },
  { label: 'ま', lastKana: 'も' },
  { label: 'や', lastKana: 'よ' },
  { label: 'ら', lastKana: 'ろ' },
];

export interface KanaRow {
  label: string;
  terms: GlossaryTerm[];
}

function getRowLabel({ reading }: GlossaryTerm): string {
  return KANA_ROWS.find(row => reading[0] <= row.lastKana)?.label ?? 'わ';
}

// Dictionaries order が with か, so the key has no voicing marks.
function createSortKey(reading: string): string {
  return reading.normalize('NFD').replace(/\u3099|\u309a|ー/g, '');
}

export function groupByKanaRow(terms: readonly GlossaryTerm[]): KanaRow[] {
  const sortedTerms = terms
    .map(term => ({ term, sortKey: createSortKey(term.reading) }))
    .sort((left, right) => compareStrings(left.sortKey, right.sortKey))
    .map(({ term }) => term);
  return Array.from(groupBy(sortedTerms, getRowLabel), ([label, rowTerms]) => ({
    label,
    terms: rowTerms,
  }));
}
