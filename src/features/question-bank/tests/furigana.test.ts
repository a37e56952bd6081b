import { createQuestion } from '../../../../scripts/bank/tests/utils/fixtures';
import { addFurigana } from '../domain/furigana';

const QUESTION = createQuestion({
  stem: '<b>施工管理</b>はどれか。',
  choices: ['締める'],
  explanation: 'ダム',
  choiceExplanations: [],
});

describe('addFurigana', () => {
  it('puts each reading over the kanji of one word, and none over kana', () => {
    expect(addFurigana(QUESTION, '2せこう 2かんり 1し')).toMatchObject({
      stem: '<b><ruby>施工<rt>せこう</ruby><ruby>管理<rt>かんり</ruby></b>はどれか。',
      choices: ['<ruby>締<rt>し</ruby>める'],
      explanation: 'ダム',
    });
  });

  it('names the question and the word for which a reading is missing', () => {
    expect(() => addFurigana(QUESTION, '2せこう 2かんり')).toThrow(
      'Readings of R8-1-001 are stale at "締"',
    );
  });
});
