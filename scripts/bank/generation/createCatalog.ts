import type {
  Exam,
  ExamFile,
} from '../../../src/features/question-bank/domain/Exam';
import type {
  Question,
  QuestionSummary,
} from '../../../src/features/question-bank/domain/Question';

function summarizeQuestion(question: Question): QuestionSummary {
  return {
    id: question.id,
    examId: question.examId,
    number: question.number,
    field: question.field,
    topic: question.topic,
    sectionGroup: question.sectionGroup,
    isOptional: question.isOptional,
    correctIndex: question.correctIndex,
    alternateCorrectIndex: question.alternateCorrectIndex,
  };
}

export function createCatalog(exams: readonly ExamFile[]): Exam[] {
  return exams.map(exam => ({
    ...exam,
    questions: exam.questions.map(summarizeQuestion),
  }));
}
