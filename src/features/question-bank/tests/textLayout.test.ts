import fc from 'fast-check';
import { applyLinks } from '../domain/markup/applyLinks';
import { parseMarkup } from '../domain/markup/parseMarkup';
import { getPlainText } from '../domain/markup/Span';
import { splitClusters } from '../domain/markup/splitClusters';
import { splitParagraphs } from '../domain/markup/splitParagraphs';
import { FUZZ_PARAMETERS, validMarkupArbitrary } from './markupArbitraries';

describe('splitClusters', () => {
  const listClusters = (markup: string) =>
    splitClusters(parseMarkup(markup)).map(getPlainText);

  it.each([
    ['a number with its unit', '約12.5kN', ['約', '12.5kN']],
    ['a subscript with its symbol', '量m<sub>s</sub>', ['量', 'ms']],
    ['brackets with their content', '土（砂）', ['土', '（砂）']],
    ['a word with its ending', '<ruby>固<rt>かた</ruby>める', ['固める']],
  ])('keeps %s', (_description, markup, expected) => {
    expect(listClusters(markup)).toEqual(expected);
  });

  it('allows no break before 、。）」 or after （「', () => {
    fc.assert(
      fc.property(validMarkupArbitrary, ({ markup }) => {
        expect(listClusters(markup).join('\n')).not.toMatch(
          /\n[、。）」]|[（「]\n/,
        );
      }),
      FUZZ_PARAMETERS,
    );
  });

  it('keeps every code point whole and in order', () => {
    fc.assert(
      fc.property(validMarkupArbitrary, ({ markup, spokenText }) => {
        expect(listClusters(markup).flatMap(text => [...text])).toEqual([
          ...spokenText,
        ]);
      }),
      FUZZ_PARAMETERS,
    );
  });
});

describe('splitParagraphs', () => {
  const listParagraphs = (markup: string) =>
    splitParagraphs(parseMarkup(markup)).map(({ marker, spans }) => ({
      marker: marker && getPlainText([marker]),
      text: getPlainText(spans),
    }));

  it('separates the marker of a list item from its text', () => {
    expect(listParagraphs('次のうち\n① 盛土\n②<b>切土</b>\n・法面')).toEqual([
      { text: '次のうち' },
      { marker: '①', text: '盛土' },
      { marker: '②', text: '切土' },
      { marker: '・', text: '法面' },
    ]);
  });

  it.each(['①②', '①→③', '①、④', '①～④'])(
    'does not take a line of %s for a list item',
    text => {
      expect(listParagraphs(`答え\n${text}`)[1]).toEqual({ text });
    },
  );

  it('does not take a first line for a list item', () => {
    expect(listParagraphs('①のみ')).toEqual([{ text: '①のみ' }]);
  });
});

describe('applyLinks', () => {
  /** The spoken text, with each linked span in square brackets. */
  function markLink(markup: string, start: number, end: number): string {
    return applyLinks(parseMarkup(markup), [{ start, end, onPress: jest.fn() }])
      .map(span =>
        span.kind !== 'fraction' && span.link
          ? `[${span.text}]`
          : getPlainText([span]),
      )
      .join('');
  }

  it('links a range that crosses a change of style', () => {
    expect(markLink('土の含<b>水比は</b>', 2, 5)).toBe('土の[含][水比]は');
  });

  it('counts a fraction and a blank by their spoken length', () => {
    expect(
      markLink('<frac>1<over>2</frac><blank>イ</blank>の盛土は', 8, 10),
    ).toBe('2分の1（イ）の[盛土]は');
  });

  it.each([
    ['start', 1, 3],
    ['end', 2, 5],
  ])(
    'links a whole word with furigana for a range at its %s',
    (_position, start, end) => {
      expect(
        markLink('の<ruby>上降伏点<rt>かみこうふくてん</ruby>は', start, end),
      ).toBe('の[上降伏点]は');
    },
  );
});
