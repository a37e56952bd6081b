import {
  compareStrings,
  groupBy,
} from '../../../src/shared/domain/collections';
import type { Content } from '../content/Content';
import { listQuestionTexts } from '../content/listQuestionTexts';
import { formatExcerpt } from './generateReadings';
import { createRubyAnnotator } from './RubyAnnotator';

interface ReadingPair {
  word: string;
  reading: string;
  count: number;
  /** Of the first occurrence, as is `excerpt`. */
  questionId: string;
  excerpt: string;
}

/** Lists each distinct word and reading, sorted by word. */
export async function listReadingPairs(
  content: Content,
): Promise<ReadingPair[]> {
  const annotator = await createRubyAnnotator(content);
  const occurrences = content.exams
    .flatMap(exam => exam.questions)
    .flatMap(question =>
      listQuestionTexts(question).flatMap(({ markup }) => {
        const { text, words } = annotator.annotateMarkup(markup);
        return words.map(({ offset, word, reading }) => ({
          word,
          reading,
          questionId: question.id,
          excerpt: formatExcerpt(text, offset, word),
        }));
      }),
    );
  return [...groupBy(occurrences, ({ word, reading }) => `${word} ${reading}`)]
    .sort(([leftKey], [rightKey]) => compareStrings(leftKey, rightKey))
    .map(([, group]) => ({ ...group[0], count: group.length }));
}
