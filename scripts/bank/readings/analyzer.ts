import kuromoji from 'kuromoji';
import path from 'node:path';
import { alignReading, shiftWords, type RubyWord } from './alignReading';

type Tokenizer = kuromoji.Tokenizer<kuromoji.IpadicFeatures>;

export interface Analysis {
  /** Offsets at which a dictionary word starts or ends. */
  boundaries: Set<number>;
  /** Omits kanji that are not in the dictionary. */
  words: RubyWord[];
}

export type Analyzer = (text: string) => Analysis;

const DICTIONARY_DIRECTORY = path.join(
  path.dirname(require.resolve('kuromoji/package.json')),
  'dict',
);

function createAnalyzer(tokenizer: Tokenizer): Analyzer {
  const wordsByEntryId = new Map<number, RubyWord[]>();

  function getTokenWords(token: kuromoji.IpadicFeatures): RubyWord[] {
    const words =
      wordsByEntryId.get(token.word_id) ??
      alignReading(token.surface_form, token.reading ?? '') ??
      [];
    wordsByEntryId.set(token.word_id, words);
    return words;
  }

  return text => {
    const boundaries = new Set([0]);
    const words: RubyWord[] = [];
    let offset = 0;
    for (const token of tokenizer.tokenize(text)) {
      const end = offset + token.surface_form.length;
      if (token.word_type === 'KNOWN') {
        words.push(...shiftWords(getTokenWords(token), offset));
      } else {
        // The extent of an unknown token is a guess, so any offset in it may be a boundary.
        for (let index = offset + 1; index < end; index++) {
          boundaries.add(index);
        }
      }
      boundaries.add(end);
      offset = end;
    }
    return { boundaries, words };
  };
}

let analyzerPromise: Promise<Analyzer> | undefined;

/** Loads the dictionary once per process. */
export function loadAnalyzer(): Promise<Analyzer> {
  analyzerPromise ??= new Promise((resolve, reject) => {
    kuromoji
      .builder({ dicPath: DICTIONARY_DIRECTORY })
      .build((error, tokenizer) =>
        error ? reject(error) : resolve(createAnalyzer(tokenizer)),
      );
  });
  return analyzerPromise;
}
