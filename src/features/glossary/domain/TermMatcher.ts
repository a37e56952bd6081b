import { groupBy } from '../../../shared/domain/collections';
import type { GlossaryTerm } from './GlossaryTerm';

export interface TermMatch {
  term: GlossaryTerm;
  start: number;
  end: number;
}

// Keeps ダム from matching inside マカダム.
function isInsideWord(text: string, offset: number): boolean {
  return /^([ァ-ヶー][ァ-ヶ]|[A-Za-z]{2})$/.test(
    text.substring(offset - 1, offset + 1),
  );
}

/** Finds glossary terms in running text. */
export class TermMatcher {
  /** Each list has its longest term first. */
  private readonly termsByInitial: Map<string, GlossaryTerm[]>;

  constructor(terms: readonly GlossaryTerm[]) {
    this.termsByInitial = groupBy(
      [...terms].sort((left, right) => right.term.length - left.term.length),
      ({ term }) => term[0],
    );
  }

  /** The longest matches in each of `texts`. A term matches only at its first occurrence in all of them. */
  findMatches(texts: readonly string[]): TermMatch[][] {
    const matchedTerms = new Set<GlossaryTerm>();
    return texts.map(text => {
      const matches: TermMatch[] = [];
      for (let start = 0; start < text.length; ) {
        const term = this.findTermAt(text, start);
        const end = start + (term?.term.length ?? 1);
        if (term && !matchedTerms.has(term)) {
          matchedTerms.add(term);
          matches.push({ term, start, end });
        }
        start = end;
      }
      return matches;
    });
  }

  private findTermAt(text: string, start: number): GlossaryTerm | undefined {
    return this.termsByInitial
      .get(text[start])
      ?.find(
        ({ term }) =>
          text.startsWith(term, start) &&
          !isInsideWord(text, start) &&
          !isInsideWord(text, start + term.length),
      );
  }
}
