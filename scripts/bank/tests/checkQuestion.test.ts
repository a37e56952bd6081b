import type { Question } from '../../../src/features/question-bank/domain/Question';
import { formatProblem } from '../content/ContentProblem';
import { checkQuestion } from '../validation/checkQuestion';
import { createQuestion } from './utils/fixtures';

const choiceHeaders = ['作業', '機械'];
const stemTable = { headers: ['測点', '標高'], rows: [['A', '1.0']] };
const figure = { imagePath: 'figures/a.svg', imageAlt: '断面図' };

describe('checkQuestion', () => {
  it.each<[string, Partial<Question>]>([
    [
      'every kind of markup',
      {
        stem: '<b>式</b><frac>V<sub>a</sub><over>m<sup>3</sup></frac>\n<bar>x</bar><blank>イ</blank>',
      },
    ],
    ['a reference to its figure', { stem: '下図の名称は。', ...figure }],
    ['a reference to its table', { stem: '下表の値は。', stemTable }],
    [
      'compounds that contain 図 or 表',
      { stem: '管理図に示す値、工程表のとおりの作業、次の表面処理、上下表面' },
    ],
  ])('accepts %s', (_, overrides) => {
    expect(checkQuestion(createQuestion(overrides))).toEqual([]);
  });

  it.each<[string, Partial<Question>, string]>([
    [
      'an unclosed tag',
      { explanation: '<b>重要' },
      'explanation: invalid markup: "<b>" is not closed',
    ],
    ['an unknown tag', { stem: '<i>土</i>' }, 'stem: invalid markup: "<i>"'],
    [
      'ruby markup',
      { stem: '<ruby>土<rt>つち</ruby>' },
      'stem: invalid markup: "<ruby>" is reserved',
    ],
    [
      'a tag that spans two cells',
      { choiceHeaders, choices: ['<b>a|b</b>', 'a|c', 'a|d', 'a|e'] },
      'choices[0]: invalid markup',
    ],
    [
      'a character that the font lacks',
      { citation: '規則😀' },
      'citation: the bundled font lacks "😀" (U+1F600)',
    ],
    [
      'a choice with too few cells',
      { choiceHeaders, choices: ['a|b', 'a', 'a|d', 'a|e'] },
      'choices[1]: cell count is 1, expected 2',
    ],
    [
      'cells without headers',
      { choices: ['a', 'b', 'c|d', 'e'] },
      'choices[2]: cell count is 2, expected 1',
    ],
    [
      'a table row with too many cells',
      { stemTable: { ...stemTable, rows: [['A', '1', '2']] } },
      'stemTable.rows[0]: cell count of row "A" is 3, expected 2',
    ],
    [
      'identical choices',
      { choices: ['a', 'b', 'c', 'b'] },
      'choices[3]: duplicates choice 2',
    ],
    [
      'a second answer equal to the first',
      { alternateCorrectIndex: 0 },
      'alternateCorrectIndex: equals the first answer',
    ],
    [
      'a reference to a missing figure',
      { stem: '下図の名称は。' },
      'stem: refers to "下図", but there is no figure',
    ],
    [
      'a reference to a missing table',
      { stem: '結果を表に示す。' },
      'stem: refers to "表に示す", but there is no table',
    ],
    [
      'a figure without alternative text',
      { imagePath: figure.imagePath },
      'imageAlt: is required with a figure',
    ],
    [
      'alternative text without a figure',
      { imageAlt: figure.imageAlt },
      'imageAlt: is set, but there is no figure',
    ],
  ])('rejects %s', (_, overrides, expected) => {
    expect(checkQuestion(createQuestion(overrides)).map(formatProblem)).toEqual(
      [expect.stringContaining(`exams/R8-1.json R8-1-001 ${expected}`)],
    );
  });
});
