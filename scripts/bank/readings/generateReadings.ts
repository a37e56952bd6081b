import { KANJI_RUN_PATTERN } from '../../../src/features/question-bank/domain/furigana';
import type { Question } from '../../../src/features/question-bank/domain/Question';
import {
  createQuestionProblems,
  READINGS_FILE,
  type Content,
} from '../content/Content';
import type { ContentProblem } from '../content/ContentProblem';
import { listQuestionTexts } from '../content/listQuestionTexts';
import { createRubyAnnotator, type Annotation } from './RubyAnnotator';

// `addFurigana` reads a word's length from one digit.
const MAX_WORD_LENGTH = 9;
const CONTEXT_LENGTH = 6;

/** The `readings` argument of `addFurigana`, by exam id and question id. */
export type BankReadings = Record<string, Record<string, string>>;

/** Returns `word` in brackets, with the text around it. */
export function formatExcerpt(
  text: string,
  offset: number,
  word: string,
): string {
  const end = offset + word.length;
  const before = text.slice(Math.max(0, offset - CONTEXT_LENGTH), offset);
  const after = text.slice(end, end + CONTEXT_LENGTH);
  return `${before}[${word}]${after}`.replaceAll('\n', ' ');
}

function listAnnotationErrors({ text, words }: Annotation): string[] {
  const unreadCharacters = text.split('');
  for (const { offset, word } of words) {
    unreadCharacters.fill(' ', offset, offset + word.length);
  }
  return [
    ...Array.from(
      unreadCharacters.join('').matchAll(KANJI_RUN_PATTERN),
      run => {
        const excerpt = formatExcerpt(text, run.index, run[0]);
        return `no reading for "${excerpt}"; add the word to ${READINGS_FILE}`;
      },
    ),
    ...words
      .filter(({ word }) => word.length > MAX_WORD_LENGTH)
      .map(
        ({ word }) =>
          `"${word}" has over ${MAX_WORD_LENGTH} kanji under one ruby; add its first or last component to ${READINGS_FILE}`,
      ),
  ];
}

export async function generateReadings(
  content: Content,
): Promise<{ readings: BankReadings; problems: ContentProblem[] }> {
  const annotator = await createRubyAnnotator(content);
  const problems: ContentProblem[] = [];

  function encodeReadings(question: Question): string {
    return listQuestionTexts(question)
      .flatMap(({ propertyPath, markup }) => {
        const annotation = annotator.annotateMarkup(markup);
        problems.push(
          ...createQuestionProblems(
            question,
            listAnnotationErrors(annotation).map(cause => [
              propertyPath,
              cause,
            ]),
          ),
        );
        return annotation.words;
      })
      .map(({ word, reading }) => `${word.length}${reading}`)
      .join(' ');
  }

  const readings = Object.fromEntries(
    content.exams.map(exam => [
      exam.id,
      Object.fromEntries(
        exam.questions.map(question => [question.id, encodeReadings(question)]),
      ),
    ]),
  );
  return { readings, problems };
}
