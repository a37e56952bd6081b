import type { Question, QuestionSummary } from './Question';
import type { Field, SectionId } from './taxonomy';

export interface ExamSection {
  id: SectionId;
  requiredAnswerCount: number;
}

/** One sitting, with its questions in paper order. */
export interface Exam {
  id: string;
  eraYear: number;
  sitting: 'first' | 'second';
  timeLimitMin: number;
  questionCount: number;
  requiredAnswerCount: number;
  contentSource: 'original' | 'official';
  sections: ExamSection[];
  questions: QuestionSummary[];
}

/** The content of `content/exams/<id>.json`. */
export interface ExamFile extends Exam {
  questions: Question[];
}

/** A section with its questions, which share one field. */
export interface PaperSection extends ExamSection {
  field: Field;
  isOptional: boolean;
  questions: QuestionSummary[];
}

export const PASS_PERCENT = 60;

export const SITTING_LABELS = { first: '前期', second: '後期' };

export function getPassMark(exam: Exam): number {
  return Math.ceil((exam.requiredAnswerCount * PASS_PERCENT) / 100);
}

export function listPaperSections(exam: Exam): PaperSection[] {
  return exam.sections.map(section => {
    const questions = exam.questions.filter(
      question => question.sectionGroup === section.id,
    );
    const [{ field, isOptional }] = questions;
    return { ...section, field, isOptional, questions };
  });
}

export function formatSectionRule(section: PaperSection): string {
  return section.isOptional
    ? `${section.questions.length}問から${section.requiredAnswerCount}問を選択`
    : `${section.questions.length}問すべて必須`;
}

export function formatEraYear(eraYear: number): string {
  return `令和${eraYear}年度`;
}

export function formatExamName(exam: Exam): string {
  return `${formatEraYear(exam.eraYear)} ${SITTING_LABELS[exam.sitting]}`;
}

export function formatQuestionName(
  exam: Exam,
  question: QuestionSummary,
): string {
  const name = `${formatExamName(exam)} No.${question.number}`;
  return exam.contentSource === 'original' ? `${name} 類題` : name;
}

export function formatContentCredit(exam: Exam): string {
  return exam.contentSource === 'original'
    ? '過去問の出題内容に沿ったオリジナル問題です'
    : `出典：一般財団法人 全国建設研修センター ${formatExamName(
        exam,
      )} 2級土木施工管理技術検定 第一次検定`;
}
