import { formatProblem } from '../content/ContentProblem';
import { checkFigures } from '../validation/checkFigures';
import { createQuestion } from './utils/fixtures';

const imagePath = 'figures/a.svg';
const question = createQuestion({ imagePath });

function createSvg(body: string, viewBox = '0 0 320 100'): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">\n${body}</svg>`;
}

describe('checkFigures', () => {
  it('accepts shapes and text with presentation attributes', () => {
    const source = createSvg(
      '<g stroke="currentColor"><path d="M0 0h9"/><text x="1">土<tspan dy="4">a</tspan></text></g>',
    );
    expect(checkFigures({ [imagePath]: source }, [question])).toEqual([]);
  });

  it('rejects a missing figure', () => {
    expect(checkFigures({}, [question]).map(formatProblem)).toEqual([
      'exams/R8-1.json R8-1-001 imagePath: figure "figures/a.svg" does not exist',
    ]);
  });

  it('rejects an unused figure', () => {
    expect(
      checkFigures({ [imagePath]: createSvg('') }, []).map(formatProblem),
    ).toEqual(['figures/a.svg: no question uses this figure']);
  });

  it.each([
    [
      'another width',
      createSvg('', '0 0 400 100'),
      ' viewBox: is "0 0 400 100"',
    ],
    [
      'a nested unsupported element',
      createSvg('<g><image/></g>'),
      ' line 2: element <image> is not one of',
    ],
    [
      'a style attribute',
      createSvg('<path style="fill:red"/>'),
      ' line 2: attribute "style" is not allowed on <path>',
    ],
    [
      'a character that the font lacks',
      createSvg('<text>&#x1F600;</text>'),
      ' line 2: the bundled font lacks "😀"',
    ],
    ['malformed XML', createSvg('<g>'), ': invalid XML'],
    ['another root element', '<html/>', ': the root element must be <svg>'],
  ])('rejects %s', (_, source, expected) => {
    expect(
      checkFigures({ [imagePath]: source }, [question]).map(formatProblem),
    ).toEqual([expect.stringContaining(`figures/a.svg R8-1-001${expected}`)]);
  });
});
