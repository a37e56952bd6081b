import type { ExamFile } from '../../../src/features/question-bank/domain/Exam';
import type { Question } from '../../../src/features/question-bank/domain/Question';
import { createQuestionProblems } from '../content/Content';
import type { ContentProblem } from '../content/ContentProblem';
import { convertToPlainText } from './markup';

const NEAR_DUPLICATE_SIMILARITY = 0.6;
const DUPLICATE_SIMILARITY = 1;
const NGRAM_LENGTH = 3;

/** Ignores markup, character width, spacing and the order of the choices. */
function collectNgrams(question: Question): Set<string> {
  const { stem, stemTable, imageAlt = '', choices } = question;
  const text = [
    stem,
    ...(stemTable?.rows.flat() ?? []),
    imageAlt,
    ...[...choices].sort(),
  ]
    .map(convertToPlainText)
    .join('')
    .normalize('NFKC')
    .replace(/\s/g, '');
  return new Set(
    text.split('').map((_, index) => text.slice(index, index + NGRAM_LENGTH)),
  );
}

function createPairProblem(
  question: Question,
  other: Question,
  similarity: number,
): ContentProblem[] {
  const percent = Math.floor(similarity * 100);
  const cause =
    similarity === DUPLICATE_SIMILARITY
      ? `duplicates ${other.id}`
      : `nearly duplicates ${other.id} (${percent}% similar)`;
  return createQuestionProblems(question, [['stem', cause]]);
}

/** Reports both questions of each pair whose Jaccard index is at least `minSimilarity`. */
function checkSimilarity(
  questions: readonly Question[],
  minSimilarity: number,
): ContentProblem[] {
  const problems: ContentProblem[] = [];
  const ngramSets = questions.map(collectNgrams);
  // An inverted index avoids intersecting the sets of every pair.
  const indexesByNgram = new Map<string, number[]>();

  ngramSets.forEach((ngrams, index) => {
    const sharedCounts = new Array<number>(index).fill(0);
    for (const ngram of ngrams) {
      const indexes = indexesByNgram.get(ngram) ?? [];
      indexes.forEach(otherIndex => sharedCounts[otherIndex]++);
      indexes.push(index);
      indexesByNgram.set(ngram, indexes);
    }
    sharedCounts.forEach((sharedCount, otherIndex) => {
      const similarity =
        sharedCount / (ngrams.size + ngramSets[otherIndex].size - sharedCount);
      if (similarity >= minSimilarity) {
        const [earlier, later] = [questions[otherIndex], questions[index]];
        problems.push(
          ...createPairProblem(earlier, later, similarity),
          ...createPairProblem(later, earlier, similarity),
        );
      }
    });
  });
  return problems;
}

export function checkDuplicates(exams: readonly ExamFile[]): ContentProblem[] {
  const originalQuestions = exams
    .filter(exam => exam.contentSource === 'original')
    .flatMap(exam => exam.questions);
  return [
    ...checkSimilarity(originalQuestions, NEAR_DUPLICATE_SIMILARITY),
    // The exam body reuses questions across sittings, but never within one.
    ...exams
      .filter(exam => exam.contentSource === 'official')
      .flatMap(exam => checkSimilarity(exam.questions, DUPLICATE_SIMILARITY)),
  ];
}
