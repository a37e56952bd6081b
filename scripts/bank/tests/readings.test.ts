import { addFurigana } from '../../../src/features/question-bank/domain/furigana';
import type { Content } from '../content/Content';
import { assertNoProblems } from '../content/ContentProblem';
import { generateReadings } from '../readings/generateReadings';
import { listReadingPairs } from '../readings/listReadingPairs';
import { createExam, createQuestion } from './utils/fixtures';

type ReadingsByText = Record<string, string>;

function createStemContent(
  stem: string,
  overrides: ReadingsByText = {},
  terms: ReadingsByText = {},
): Content {
  return {
    exams: [createExam({ questions: [createQuestion({ stem })] })],
    figures: {},
    glossary: Object.entries(terms).map(([term, reading]) => ({
      id: term,
      term,
      reading,
      definition: '説明',
    })),
    readingOverrides: Object.entries(overrides).map(([text, reading]) => ({
      text,
      reading,
    })),
  };
}

/** Returns the stem with each reading in parentheses after its word. */
async function annotateStem(
  ...parameters: Parameters<typeof createStemContent>
): Promise<string> {
  const content = createStemContent(...parameters);
  const { readings, problems } = await generateReadings(content);
  assertNoProblems(problems);
  const [question] = content.exams[0].questions;
  const { stem } = addFurigana(question, readings['R8-1'][question.id]);
  return stem.replace(/<ruby>(.+?)<rt>(.+?)<\/ruby>/g, '$1($2)');
}

describe('generateReadings', () => {
  it('annotates kanji and leaves okurigana bare', async () => {
    expect(await annotateStem('砂を取り除く')).toBe(
      '砂(すな)を取(と)り除(のぞ)く',
    );
  });

  it('splits a word at a tag between its kanji', async () => {
    expect(await annotateStem('安全<b>管理</b>を行<b>う</b>')).toBe(
      '安全(あんぜん)<b>管理(かんり)</b>を行(おこな)<b>う</b>',
    );
  });

  it('prefers the glossary to the analyser', async () => {
    expect(await annotateStem('法面', {}, { 法面: 'のりめん' })).toBe(
      '法面(のりめん)',
    );
  });

  it('prefers readings.json to the glossary', async () => {
    expect(
      await annotateStem('盛土', { 盛土: 'もりど' }, { 盛土: 'もりつち' }),
    ).toBe('盛土(もりど)');
  });

  it('does not apply an override across a dictionary word', async () => {
    expect(await annotateStem('工法面で', { 法面: 'のりめん' })).toBe(
      '工法(こうほう)面(めん)で',
    );
  });

  it('applies an override to a noun that is used as a verb', async () => {
    expect(await annotateStem('砂を転圧した', { 転圧: 'てんあつ' })).toBe(
      '砂(すな)を転圧(てんあつ)した',
    );
  });

  it('applies an override only in its context', async () => {
    expect(
      await annotateStem('土と粘性土', { 土: 'つち', '〜土': '〜ど' }),
    ).toBe('土(つち)と粘性(ねんせい)土(ど)');
  });

  it('splits a long term so that a line can wrap inside it', async () => {
    expect(
      await annotateStem(
        '労働安全衛生',
        {},
        { 労働安全衛生: 'ろうどうあんぜんえいせい' },
      ),
    ).toBe('労働(ろうどう)安全(あんぜん)衛生(えいせい)');
  });

  it.each([
    '1本(ぽん)',
    '2本(ほん)',
    '3本(ぼん)',
    '5分(ふん)',
    '30分(ぷん)',
    '7日(か)',
    '28日(にち)',
    '2人(り)',
    '12人(にん)',
  ])('reads the counter in %s by its number', async expected => {
    expect(await annotateStem(expected.replace(/\(.+/, ''))).toBe(expected);
  });

  it('reports a kanji without a reading', async () => {
    await expect(annotateStem('この鿃は')).rejects.toThrow(
      'exams/R8-1.json R8-1-001 stem: no reading for "この[鿃]は"; add the word to readings.json',
    );
  });

  it('rejects an override whose kana differ from its text', async () => {
    await expect(annotateStem('土', { 締固め: 'しまり' })).rejects.toThrow(
      'readings.json: reading "しまり" does not align with text "締固め"',
    );
  });
});

describe('listReadingPairs', () => {
  it('lists a repeated pair once, with its count and first context', async () => {
    const pairs = await listReadingPairs(createStemContent('河川と河川'));
    expect(pairs.filter(({ word }) => word === '河川')).toEqual([
      {
        word: '河川',
        reading: 'かせん',
        count: 2,
        questionId: 'R8-1-001',
        excerpt: '[河川]と河川',
      },
    ]);
  });
});
