import { writeFiles } from '../../../__tests__/utils/temporaryFiles';
import { serializeJson } from '../content/Content';
import { buildBank } from '../generation/buildBank';
import { checkBank } from '../validation/checkBank';
import { createContentDirectory } from './utils/createContentDirectory';
import { createContent, createGlossary } from './utils/fixtures';

const EXAM_FILE = 'exams/R8-1.json';

/** Builds valid content, replaces `files` and checks the result. */
async function checkEditedBank(files: Record<string, string>) {
  const directory = createContentDirectory(createContent());
  await buildBank(directory);
  writeFiles(directory, files);
  return checkBank(directory);
}

function editFirstQuestion(overrides: object): Record<string, string> {
  const [exam] = createContent().exams;
  Object.assign(exam.questions[0], overrides);
  return { [EXAM_FILE]: serializeJson(exam) };
}

describe('checkBank', () => {
  it('accepts freshly built valid content', async () => {
    await expect(checkEditedBank({})).resolves.toEqual(createContent());
  });

  it.each([
    [{ stem: undefined }, 'stem: must be defined'],
    [{ explanation: '' }, 'explanation: must not be empty'],
    [{ correctIndex: 4 }, 'correctIndex: must be less than or equal to 3'],
    [{ correctIndex: '1' }, 'correctIndex: must be a `number` type'],
    [{ choices: ['a', 'b', 'c'] }, 'choices: must have 4 items'],
    [{ topic: 'cooking' }, 'topic: must be one of'],
    [{ choiceHeaders: ['a|b', 'c'] }, 'choiceHeaders[0]: must not contain'],
  ])('rejects the schema violation %p', async (overrides, expected) => {
    await expect(checkEditedBank(editFirstQuestion(overrides))).rejects.toThrow(
      `${EXAM_FILE} R8-1-001 ${expected}`,
    );
  });

  it('rejects an unknown property', async () => {
    await expect(
      checkEditedBank(editFirstQuestion({ citaton: '法' })),
    ).rejects.toThrow(/R8-1-001: .*citaton/);
  });

  it('reports the problems of every rule group in one run', async () => {
    const [exam] = createContent().exams;
    Object.assign(exam.questions[0], {
      isOptional: true,
      stem: '<b>鿃',
      imagePath: 'figures/a.svg',
      choices: ['あ。', 'いい。', 'うう。', 'ええ。'],
    });
    exam.questions[2] = { ...exam.questions[1], id: 'R8-1-003', number: 3 };
    await expect(
      checkEditedBank({ [EXAM_FILE]: serializeJson(exam) }),
    ).rejects.toThrow(
      /isOptional.*invalid markup.*duplicates.*shortest.*does not exist.*no question uses.*no reading/s,
    );
  });

  it.each([
    ['invalid JSON', { [EXAM_FILE]: '{' }, `${EXAM_FILE}: invalid JSON`],
    [
      'an id that differs from the file name',
      { 'exams/R9-1.json': serializeJson(createContent().exams[0]) },
      'exams/R9-1.json id: "R8-1" differs from the file name',
    ],
    [
      'a glossary reading in katakana',
      {
        'glossary.json': serializeJson([
          { ...createGlossary()[0], reading: 'ティー' },
        ]),
      },
      'glossary.json [0].reading: "ティー" is not hiragana',
    ],
    [
      'stale readings',
      editFirstQuestion({ explanation: '別の解説です。' }),
      'generated/readings/R8-1.json: is stale; run npm run bank:build',
    ],
    [
      'a stale catalog',
      editFirstQuestion({ correctIndex: 1 }),
      'generated/catalog.json: is stale',
    ],
    [
      'the readings of a removed sitting',
      { 'generated/readings/R2-1.json': '{}' },
      'generated/readings/R2-1.json: is stale',
    ],
  ])('rejects %s', async (_, files, expected) => {
    await expect(checkEditedBank(files)).rejects.toThrow(expected);
  });
});
