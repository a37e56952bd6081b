import bundledTerms from '../../../../content/glossary.json';
import { Glossary } from '../application/Glossary';
import type { GlossaryTerm } from '../domain/GlossaryTerm';

const bundledGlossary = new Glossary(bundledTerms);

function createTerm(
  term: string,
  overrides: Partial<GlossaryTerm> = {},
): GlossaryTerm {
  return { id: term, term, reading: term, definition: '説明', ...overrides };
}

function listNames(terms: readonly GlossaryTerm[]): string[] {
  return terms.map(({ term }) => term);
}

describe('searchTerms', () => {
  it.each([
    ['締固め', '締固め'],
    ['締め固め', '締固め'],
    ['しめかため', '締固め'],
    ['シメカタメ', '締固め'],
    ['ｼﾒｶﾀﾒ', '締固め'],
    ['\u3000締固め ', '締固め'],
    ['盛り土', '盛土'],
    ['cbr', 'CBR'],
    ['ＣＢＲ', 'CBR'],
    ['振動ローラー', '振動ローラ'],
  ])('for "%s" lists %s first', (query, expected) => {
    expect(bundledGlossary.searchTerms(query)[0].term).toBe(expected);
  });

  it('keeps every bundled term in the results while its name is typed', () => {
    const missedQueries = bundledTerms.flatMap(term =>
      Array.from(term.term, (_, index) => term.term.slice(0, index + 1)).filter(
        query => !bundledGlossary.searchTerms(query).includes(term),
      ),
    );

    expect(missedQueries).toEqual([]);
  });

  it('orders by exact match, prefix, substring and mention in the definition', () => {
    const glossary = new Glossary([
      createTerm('舗装', { definition: '路盤の上の層です。' }),
      createTerm('上層路盤'),
      createTerm('護岸'),
      createTerm('路盤材'),
      createTerm('路盤'),
    ]);

    expect(listNames(glossary.searchTerms('路盤'))).toEqual([
      '路盤',
      '路盤材',
      '上層路盤',
      '舗装',
    ]);
  });

  it.each(['.*', '(', '・', '-'])('finds nothing for the symbol %s', query => {
    expect(new Glossary([createTerm('路盤')]).searchTerms(query)).toEqual([]);
  });
});

describe('listKanaRows', () => {
  it('sorts a voiced kana with its unvoiced form', () => {
    const glossary = new Glossary(
      ['きそ', 'わく', 'ごがん', 'がいぶ', 'かさ', 'さぼう'].map(name =>
        createTerm(name),
      ),
    );

    expect(
      glossary.listKanaRows().map(row => [row.label, listNames(row.terms)]),
    ).toEqual([
      ['か', ['がいぶ', 'かさ', 'きそ', 'ごがん']],
      ['さ', ['さぼう']],
      ['わ', ['わく']],
    ]);
  });

  it('lists the bundled terms in the ten rows, in order', () => {
    const labels = bundledGlossary.listKanaRows().map(row => row.label);

    expect(labels.join('')).toBe('あかさたなはまやらわ');
  });
});

describe('findMatches', () => {
  const glossary = new Glossary(
    ['締固め', '締固め度', '含水比', '最適含水比', 'ダム', 'PC'].map(name =>
      createTerm(name),
    ),
  );
  const listMatches = (...texts: string[]) =>
    glossary
      .findMatches(texts)
      .map(matches =>
        matches.map(({ term, start, end }) => `${term.term} ${start}-${end}`),
      );

  it('takes the longest term, and no term inside it', () => {
    expect(listMatches('締固め度と最適含水比')).toEqual([
      ['締固め度 0-4', '最適含水比 5-10'],
    ]);
  });

  it('matches only the first occurrence in all texts', () => {
    expect(listMatches('ダムとダム', 'ダムの締固め')).toEqual([
      ['ダム 0-2'],
      ['締固め 3-6'],
    ]);
  });

  it('matches no shorter term inside a repeated longer one', () => {
    expect(listMatches('最適含水比', '最適含水比')[1]).toEqual([]);
  });

  it('matches no part of a katakana or Latin word', () => {
    expect(listMatches('マカダムとPCB')).toEqual([[]]);
  });
});
