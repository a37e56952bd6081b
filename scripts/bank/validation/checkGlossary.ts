import type { GlossaryTerm } from '../../../src/features/glossary/domain/GlossaryTerm';
import type { Question } from '../../../src/features/question-bank/domain/Question';
import { GLOSSARY_FILE } from '../content/Content';
import {
  createProblems,
  type ContentProblem,
  type Violation,
} from '../content/ContentProblem';
import { listQuestionTexts } from '../content/listQuestionTexts';
import { checkGlyphs } from './checkGlyphs';
import { convertToPlainText } from './markup';

const MIN_TERM_COUNT = 400;

function* checkTerms(
  glossary: readonly GlossaryTerm[],
  bankText: string,
): Iterable<Violation> {
  if (glossary.length < MIN_TERM_COUNT) {
    yield [
      '',
      `has ${glossary.length} terms, expected at least ${MIN_TERM_COUNT}`,
    ];
  }
  for (const [index, entry] of glossary.entries()) {
    for (const key of ['id', 'term'] as const) {
      if (glossary.findIndex(other => other[key] === entry[key]) !== index) {
        yield [`[${index}].${key}`, `"${entry[key]}" is listed twice`];
      }
    }
    if (!bankText.includes(entry.term)) {
      yield [`[${index}].term`, `no question uses "${entry.term}"`];
    }
    yield* checkGlyphs(`[${index}].definition`, entry.definition);
  }
}

export function checkGlossary(
  glossary: readonly GlossaryTerm[],
  questions: readonly Question[],
): ContentProblem[] {
  const bankText = questions
    .flatMap(listQuestionTexts)
    .map(({ markup }) => convertToPlainText(markup))
    .join('\n');
  return createProblems(
    { file: GLOSSARY_FILE },
    checkTerms(glossary, bankText),
  );
}
