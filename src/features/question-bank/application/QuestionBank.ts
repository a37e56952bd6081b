import { compareStrings, groupBy } from '../../../shared/domain/collections';
import { formatQuestionName, type Exam, type ExamFile } from '../domain/Exam';
import { addFurigana } from '../domain/furigana';
import type { Question, QuestionSummary } from '../domain/Question';

/** Bundled content. Only `catalog` is read at launch. */
export interface BankSource {
  catalog: Exam[];
  loadExam(examId: string): ExamFile;
  /** SVG source by `imagePath`. */
  loadFigures(): Record<string, string>;
  /** The `readings` argument of `addFurigana`, by question id. */
  loadReadings(examId: string): Record<string, string>;
}

export class QuestionBank {
  /** Newest sitting first. */
  readonly exams: readonly Exam[];
  /** Newest year first, each with its sittings in calendar order. */
  readonly years: readonly { eraYear: number; exams: Exam[] }[];
  /** In the order of `exams`, then paper order. */
  readonly questions: readonly QuestionSummary[];
  private readonly questionsById: Map<string, QuestionSummary>;

  constructor(private readonly source: BankSource) {
    this.exams = [...source.catalog].sort(
      (left, right) =>
        right.eraYear - left.eraYear || compareStrings(right.id, left.id),
    );
    this.years = Array.from(
      groupBy(this.exams, exam => exam.eraYear),
      ([eraYear, exams]) => ({ eraYear, exams: exams.reverse() }),
    );
    this.questions = this.exams.flatMap(exam => exam.questions);
    this.questionsById = new Map(
      this.questions.map(question => [question.id, question]),
    );
  }

  /** False for an id that was synced from a build with a larger bank. */
  hasQuestion(questionId: string): boolean {
    return this.questionsById.has(questionId);
  }

  getExam(examId: string): Exam {
    const exam = this.exams.find(candidate => candidate.id === examId);
    if (!exam) {
      throw new Error(`examId "${examId}" is not in the bank`);
    }
    return exam;
  }

  getSummary(questionId: string): QuestionSummary {
    const summary = this.questionsById.get(questionId);
    if (!summary) {
      throw new Error(`questionId "${questionId}" is not in the bank`);
    }
    return summary;
  }

  getQuestionName(questionId: string): string {
    const summary = this.getSummary(questionId);
    return formatQuestionName(this.getExam(summary.examId), summary);
  }

  getQuestion(questionId: string): Question {
    const { examId, number } = this.getSummary(questionId);
    return this.source.loadExam(examId).questions[number - 1];
  }

  getQuestionWithFurigana(questionId: string): Question {
    const question = this.getQuestion(questionId);
    return addFurigana(
      question,
      this.source.loadReadings(question.examId)[questionId],
    );
  }

  getFigureSvg(imagePath: string): string {
    return this.source.loadFigures()[imagePath];
  }
}
