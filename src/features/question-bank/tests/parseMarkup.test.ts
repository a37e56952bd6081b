import fc from 'fast-check';
import {
  MarkupError,
  parseMarkup,
  stripMarkup,
} from '../domain/markup/parseMarkup';
import {
  FUZZ_PARAMETERS,
  tagSequenceArbitrary,
  validMarkupArbitrary,
} from './markupArbitraries';

describe('parseMarkup', () => {
  it('marks every span inside <b> as bold', () => {
    expect(parseMarkup('次の<b>質量m<sub>s</sub></b>は')).toEqual([
      { kind: 'text', text: '次の', isBold: false },
      { kind: 'text', text: '質量m', isBold: true },
      { kind: 'sub', text: 's', isBold: true },
      { kind: 'text', text: 'は', isBold: false },
    ]);
  });

  it('nests spans in the numerator and denominator of a fraction', () => {
    expect(parseMarkup('<frac>m<sub>w</sub><over>m</frac>×100')).toMatchObject([
      {
        kind: 'fraction',
        numerator: [{ text: 'm' }, { kind: 'sub', text: 'w' }],
        denominator: [{ text: 'm' }],
      },
      { kind: 'text', text: '×100' },
    ]);
  });

  it('uses a glyph for a square or a cube, and a raised span for another exponent', () => {
    expect(parseMarkup('<sup>2</sup><sup>3</sup><sup>-4</sup>')).toMatchObject([
      { kind: 'text', text: '²' },
      { kind: 'text', text: '³' },
      { kind: 'sup', text: '-4' },
    ]);
  });

  it.each([
    ['<i>土</i>', '<i>'],
    ['<b>土', '<b>'],
    ['土</b>', '</b>'],
    ['<sub></sub>', '<sub>'],
    ['<sub>s</sup>', '<sub>'],
    ['<ruby>土</ruby>', '<ruby>'],
    ['1<over>2', '<over>'],
    ['<frac><over>2</frac>', '<over>'],
    ['<frac>1</frac>', '</frac>'],
    ['<frac>1<over>2', '<frac>'],
    ['<frac>1<over><frac>2<over>3</frac></frac>', '<frac>'],
  ])('rejects %s and names %s', (markup, tag) => {
    expect(() => parseMarkup(markup)).toThrow(`"${tag}"`);
  });

  it('either throws MarkupError or consumes every tag, for any input', () => {
    fc.assert(
      fc.property(tagSequenceArbitrary, markup => {
        try {
          return !stripMarkup(markup).includes('<');
        } catch (error) {
          return error instanceof MarkupError;
        }
      }),
      FUZZ_PARAMETERS,
    );
  });
});

describe('stripMarkup', () => {
  it('gives the spoken text of any valid markup', () => {
    fc.assert(
      fc.property(validMarkupArbitrary, ({ markup, spokenText }) => {
        expect(stripMarkup(markup)).toBe(spokenText);
      }),
      FUZZ_PARAMETERS,
    );
  });
});
