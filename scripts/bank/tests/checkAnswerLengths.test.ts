import { formatProblem } from '../content/ContentProblem';
import { checkAnswerLengths } from '../validation/checkAnswerLengths';
import { createExam, createQuestion } from './utils/fixtures';

const SENTENCES = ['あ。', 'ああ。', 'あああ。', 'ああああ。'];
const SHORTEST_INDEX = 0;
const LONGEST_INDEX = 3;

/** The first `biasedCount` of 25 questions have their answer at `correctIndex`. */
function createBiasedExam(
  biasedCount: number,
  correctIndex: number,
  choices = SENTENCES,
) {
  return createExam({
    questions: Array.from({ length: 25 }, (_, index) =>
      createQuestion({
        number: index + 1,
        choices,
        correctIndex: index < biasedCount ? correctIndex : 1,
      }),
    ),
  });
}

describe('checkAnswerLengths', () => {
  it('accepts exactly 32%', () => {
    expect(checkAnswerLengths(createBiasedExam(8, LONGEST_INDEX))).toEqual([]);
  });

  it.each([
    ['longest', LONGEST_INDEX],
    ['shortest', SHORTEST_INDEX],
  ])('rejects too many answers that are the %s choice', (name, index) => {
    expect(
      checkAnswerLengths(createBiasedExam(9, index)).map(formatProblem),
    ).toEqual([
      expect.stringContaining(`single ${name} choice in 9 of 25 questions`),
    ]);
  });

  it.each([
    [
      'a tie for the longest choice',
      ['あ。', 'ああ。', 'あああ。', 'いいい。'],
    ],
    [
      'length that is only markup',
      ['あ。', 'ああ。', 'あああ。', '<b>いい</b>。'],
    ],
    ['choices that are not sentences', ['あ', 'ああ', 'あああ', 'ああああ']],
  ])('does not count %s', (_, choices) => {
    expect(
      checkAnswerLengths(createBiasedExam(25, LONGEST_INDEX, choices)),
    ).toEqual([]);
  });

  it('does not apply to official text', () => {
    const exam = createBiasedExam(25, LONGEST_INDEX);
    expect(checkAnswerLengths({ ...exam, contentSource: 'official' })).toEqual(
      [],
    );
  });
});
