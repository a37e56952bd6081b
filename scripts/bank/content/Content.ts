import type { GlossaryTerm } from '../../../src/features/glossary/domain/GlossaryTerm';
import type {
  Exam,
  ExamFile,
} from '../../../src/features/question-bank/domain/Exam';
import { CELL_SEPARATOR, type Question } from '../../../src/features/question-bank/domain/Question';
import type { SectionId } from '../../../src/features/question-bank/domain/taxonomy';
import { createProblems, type ContentProblem, type Violation } from './ContentProblem';

export const EXAMS_DIRECTORY = 'exams';
export const FIGURES_DIRECTORY = 'figures';
export const GLOSSARY_FILE = 'glossary.json';
export const READINGS_FILE = 'readings.json';

export const CHOICE_COUNT = 4;

/**
 * An entry of readings.json. Characters of `text` other than kanji are context, and `reading`
 * repeats them. `#` stands for any number, and `〜` for the rest of a compound noun.
 */
export interface ReadingOverride {
  text: string;
  reading: string;
}

/** The source files of a content directory. */
export interface Content {
  exams: ExamFile[];
  /** SVG source by `imagePath`. */
  figures: Record<string, string>;
  glossary: GlossaryTerm[];
  readingOverrides: ReadingOverride[];
}

export function formatExamId({
  eraYear,
  sitting,
}: Pick<Exam, 'eraYear' | 'sitting'>): string {
  return `R${eraYear}-${sitting === 'first' ? 1 : 2}`;
}

export function formatQuestionId(examId: string, number: number): string {
  return `${examId}-${String(number).padStart(3, '0')}`;
}

export function getExamPath(examId: string): string {
  return `${EXAMS_DIRECTORY}/${examId}.json`;
}

export function serializeJson(value: unknown): string {
  return `${JSON.stringify(value, null, 2)}\n`;
}

export function splitCells(row: string): string[] {
  return row.split(CELL_SEPARATOR).map(cell => cell.trim());
}

type SectionMember = Pick<Question, 'sectionGroup'>;

export function countSectionQuestions(
  questions: readonly SectionMember[],
  sectionId: SectionId,
): number {
  return questions.filter(({ sectionGroup }) => sectionGroup === sectionId).length;
}

export function isOptionalSection(
  exam: { sections: Exam['sections']; questions: readonly SectionMember[] },
  sectionId: SectionId,
): boolean {
  return exam.sections.some(
    ({ id, requiredAnswerCount }) =>
      id === sectionId &&
      requiredAnswerCount < countSectionQuestions(exam.questions, id),
  );
}

export function createQuestionProblems(
  question: Question,
  violations: Iterable<Violation>,
): ContentProblem[] {
  return createProblems(
    { file: getExamPath(question.examId), questionId: question.id },
    violations,
  );
}
