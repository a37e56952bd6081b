import type { GlossaryTerm } from '../domain/GlossaryTerm';
import { groupByKanaRow, type KanaRow } from '../domain/kanaRows';
import {
  createSearchEntry,
  searchEntries,
  type SearchEntry,
} from '../domain/search';
import { TermMatcher, type TermMatch } from '../domain/TermMatcher';

/** Builds each index on first use, so that launch builds none. */
export class Glossary {
  private kanaRows: KanaRow[] | undefined;
  private entries: SearchEntry[] | undefined;
  private matcher: TermMatcher | undefined;

  constructor(readonly terms: readonly GlossaryTerm[]) {}

  listKanaRows(): KanaRow[] {
    this.kanaRows ??= groupByKanaRow(this.terms);
    return this.kanaRows;
  }

  searchTerms(query: string): GlossaryTerm[] {
    this.entries ??= this.terms.map(createSearchEntry);
    return searchEntries(this.entries, query);
  }

  findMatches(texts: readonly string[]): TermMatch[][] {
    this.matcher ??= new TermMatcher(this.terms);
    return this.matcher.findMatches(texts);
  }
}
