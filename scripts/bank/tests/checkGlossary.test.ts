import type { GlossaryTerm } from '../../../src/features/glossary/domain/GlossaryTerm';
import { formatProblem } from '../content/ContentProblem';
import { checkGlossary } from '../validation/checkGlossary';
import {
  createGlossary,
  createQuestion,
  GLOSSARY_USAGE,
} from './utils/fixtures';

function listMessages(glossary: GlossaryTerm[]): string[] {
  const question = createQuestion({ explanation: GLOSSARY_USAGE });
  return checkGlossary(glossary, [question]).map(formatProblem);
}

describe('checkGlossary', () => {
  it('accepts 400 distinct terms that the bank uses', () => {
    expect(listMessages(createGlossary())).toEqual([]);
  });

  it('rejects 399 terms', () => {
    expect(listMessages(createGlossary().slice(1))).toEqual([
      'glossary.json: has 399 terms, expected at least 400',
    ]);
  });

  it.each<[string, Partial<GlossaryTerm>, string]>([
    ['a repeated id', { id: 'term-0' }, 'id: "term-0" is listed twice'],
    ['a repeated term', { term: 'T0' }, 'term: "T0" is listed twice'],
    ['an unused term', { term: '切羽' }, 'term: no question uses "切羽"'],
    [
      'a character that the font lacks',
      { definition: '😀' },
      'definition: the bundled font lacks "😀" (U+1F600)',
    ],
  ])('rejects %s', (_, overrides, expected) => {
    const glossary = createGlossary();
    Object.assign(glossary[1], overrides);
    expect(listMessages(glossary)).toEqual([`glossary.json [1].${expected}`]);
  });
});
