export interface GlossaryTerm {
  id: string;
  term: string;
  /** Hiragana. */
  reading: string;
  definition: string;
}
