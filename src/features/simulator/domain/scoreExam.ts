import { compareStrings, sumBy } from '../../../shared/domain/collections';
import {
  FIELDS,
  getPassMark,
  isCorrectChoice,
  listPaperSections,
  type Exam,
  type FieldScore,
  type PaperSection,
  type QuestionSummary,
} from '../../question-bank';
import type { SessionResponse } from '../../study-records';
import { getResponse } from './responses';

export interface QuestionResult extends SessionResponse {
  question: QuestionSummary;
  isCorrect: boolean;
  /** Answered after its section's limit was reached, and so not scored. */
  isExcess: boolean;
}

export interface SectionResult extends PaperSection {
  results: QuestionResult[];
  answeredCount: number;
  score: number;
}

export interface ExamResult {
  score: number;
  maxScore: number;
  passMark: number;
  isPassed: boolean;
  durationSec: number;
  sections: SectionResult[];
  fieldScores: FieldScore[];
  /** In paper order. */
  results: QuestionResult[];
}

function scoreSection(
  section: PaperSection,
  allResponses: readonly SessionResponse[],
): SectionResult {
  const responses = section.questions.map(({ id }) =>
    getResponse(allResponses, id),
  );
  const selections = responses
    .filter(response => response.chosenIndex !== null)
    .sort((left, right) =>
      compareStrings(left.firstSelectedAt ?? '', right.firstSelectedAt ?? ''),
    );
  const results = section.questions.map((question, index) => ({
    ...responses[index],
    question,
    isCorrect: isCorrectChoice(question, responses[index].chosenIndex),
    isExcess:
      selections.indexOf(responses[index]) >= section.requiredAnswerCount,
  }));
  return {
    ...section,
    results,
    answeredCount: selections.length,
    score: results.filter(result => result.isCorrect && !result.isExcess)
      .length,
  };
}

/** Each section scores its first selections up to its limit. A shortfall scores as wrong. */
export function scoreExam(
  exam: Exam,
  responses: readonly SessionResponse[],
): ExamResult {
  const sections = listPaperSections(exam).map(section =>
    scoreSection(section, responses),
  );
  const score = sumBy(sections, section => section.score);
  const passMark = getPassMark(exam);
  return {
    score,
    maxScore: exam.requiredAnswerCount,
    passMark,
    isPassed: score >= passMark,
    durationSec: sumBy(responses, response => response.durationSec),
    sections,
    fieldScores: FIELDS.map(field => {
      const fieldSections = sections.filter(section => section.field === field);
      return {
        field,
        correctCount: sumBy(fieldSections, section => section.score),
        total: sumBy(fieldSections, section => section.requiredAnswerCount),
      };
    }),
    results: sections.flatMap(section => section.results),
  };
}

const SLOWEST_QUESTION_COUNT = 3;

export function listSlowestResults(
  results: readonly QuestionResult[],
): QuestionResult[] {
  return results
    .filter(result => result.durationSec > 0)
    .sort((left, right) => right.durationSec - left.durationSec)
    .slice(0, SLOWEST_QUESTION_COUNT);
}
