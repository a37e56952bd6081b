import { readFiles, writeFiles } from '../../../__tests__/utils/temporaryFiles';
import { bundledBankSource } from '../../../content/generated';
import { QuestionBank } from '../../../src/features/question-bank/application/QuestionBank';
import { listQuestionTexts } from '../content/listQuestionTexts';
import { buildBank, buildBankSource } from '../generation/buildBank';
import { createContentDirectory } from './utils/createContentDirectory';
import { createContent, createExam } from './utils/fixtures';

describe('buildBank', () => {
  it('keeps question text out of the catalog', async () => {
    const directory = createContentDirectory(createContent());
    await buildBank(directory);
    const catalog = readFiles(directory)['generated/catalog.json'];
    expect(catalog).toContain('R8-1-003');
    expect(catalog).not.toMatch(/\P{ASCII}/u);
  });

  it('generates lazy loaders for an added sitting', async () => {
    const content = createContent();
    content.exams.push(createExam({ eraYear: 9 }));
    const directory = createContentDirectory(content);
    await buildBank(directory);
    const index = readFiles(directory)['generated/index.ts'];
    expect(index).toContain("() => require('../exams/R9-1.json')");
    expect(index).toContain("() => require('./readings/R9-1.json')");
  });

  it('changes only the orphaned readings of a removed sitting', async () => {
    const directory = createContentDirectory(createContent());
    await buildBank(directory);
    const expectedFiles = readFiles(directory);
    writeFiles(directory, { 'generated/readings/R2-1.json': '{}' });
    expect(await buildBank(directory)).toEqual([
      'generated/readings/R2-1.json',
    ]);
    expect(readFiles(directory)).toEqual(expectedFiles);
  });
});

describe('buildBankSource', () => {
  it('serves the questions, figures and furigana of any content directory', async () => {
    const directory = createContentDirectory({
      ...createContent(),
      figures: { 'figures/a.svg': '<svg/>' },
    });
    const bank = new QuestionBank(await buildBankSource(directory));
    expect(bank.getFigureSvg('figures/a.svg')).toBe('<svg/>');
    expect(bank.getQuestionWithFurigana('R8-1-002').choices[0]).toBe(
      'スランプ<ruby>試験<rt>しけん</ruby>',
    );
  });
});

describe('bundledBankSource', () => {
  it('has exactly one reading for every kanji word', () => {
    const bank = new QuestionBank(bundledBankSource);
    for (const { id, examId } of bank.questions) {
      const markup = listQuestionTexts(bank.getQuestionWithFurigana(id))
        .map(text => text.markup)
        .join('');
      const entries = Array.from(
        markup.matchAll(/<ruby>([^<]+)<rt>([ぁ-ゖー]+)<\/ruby>/g),
        ([, word, reading]) => `${word.length}${reading}`,
      );
      expect(entries.join(' ')).toBe(
        bundledBankSource.loadReadings(examId)[id],
      );
    }
  });
});
