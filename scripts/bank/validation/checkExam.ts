import type { ExamFile } from '../../../src/features/question-bank/domain/Exam';
import { sumBy } from '../../../src/shared/domain/collections';
import {
  countSectionQuestions,
  formatExamId,
  formatQuestionId,
  getExamPath,
  isOptionalSection,
} from '../content/Content';
import {
  createProblems,
  type ContentProblem,
  type Violation,
} from '../content/ContentProblem';

function* checkTotals(exam: ExamFile): Iterable<Violation> {
  const expectedId = formatExamId(exam);
  if (exam.id !== expectedId) {
    yield [
      'id',
      `is "${exam.id}", but eraYear and sitting give "${expectedId}"`,
    ];
  }
  if (exam.questionCount !== exam.questions.length) {
    yield [
      'questionCount',
      `is ${exam.questionCount}, but the sitting has ${exam.questions.length} questions`,
    ];
  }
  const limitSum = sumBy(exam.sections, section => section.requiredAnswerCount);
  if (exam.requiredAnswerCount !== limitSum) {
    yield [
      'requiredAnswerCount',
      `is ${exam.requiredAnswerCount}, but the section limits sum to ${limitSum}`,
    ];
  }
}

function getSectionIndex(exam: ExamFile, sectionId: string): number {
  return exam.sections.findIndex(section => section.id === sectionId);
}

function* checkSections(exam: ExamFile): Iterable<Violation> {
  for (const [index, { id, requiredAnswerCount }] of exam.sections.entries()) {
    if (getSectionIndex(exam, id) !== index) {
      yield [`sections[${index}].id`, `section "${id}" is listed twice`];
    }
    const questionCount = countSectionQuestions(exam.questions, id);
    if (requiredAnswerCount > questionCount) {
      yield [
        `sections[${index}].requiredAnswerCount`,
        `is ${requiredAnswerCount}, but section "${id}" has ${questionCount} questions`,
      ];
    }
  }
}

function* checkQuestionInExam(
  exam: ExamFile,
  index: number,
): Iterable<Violation> {
  const question = exam.questions[index];
  const previous = index > 0 ? exam.questions[index - 1] : undefined;

  const expectedNumber = (previous?.number ?? 0) + 1;
  if (question.number !== expectedNumber) {
    yield [
      'number',
      `is ${question.number}, expected ${expectedNumber}; numbers must be consecutive from 1`,
    ];
  }
  const expectedId = formatQuestionId(exam.id, question.number);
  if (question.id !== expectedId) {
    yield ['id', `is "${question.id}", expected "${expectedId}"`];
  }
  if (question.examId !== exam.id) {
    yield ['examId', `is "${question.examId}", expected "${exam.id}"`];
  }

  const { sectionGroup, isOptional } = question;
  const sectionIndex = getSectionIndex(exam, sectionGroup);
  if (sectionIndex < 0) {
    yield ['sectionGroup', `"${sectionGroup}" is not a section of the sitting`];
  } else if (
    previous &&
    sectionIndex < getSectionIndex(exam, previous.sectionGroup)
  ) {
    yield [
      'sectionGroup',
      `"${sectionGroup}" follows "${previous.sectionGroup}", against the section order`,
    ];
  } else if (isOptional !== isOptionalSection(exam, sectionGroup)) {
    yield [
      'isOptional',
      `is ${isOptional}, which contradicts the limit of section "${sectionGroup}"`,
    ];
  }

  if (
    question.alternateCorrectIndex !== undefined &&
    exam.contentSource === 'original'
  ) {
    yield [
      'alternateCorrectIndex',
      'only an official question may accept two answers',
    ];
  }
}

export function checkExam(exam: ExamFile): ContentProblem[] {
  const file = getExamPath(exam.id);
  return [
    ...createProblems({ file }, [...checkTotals(exam), ...checkSections(exam)]),
    ...exam.questions.flatMap(({ id }, index) =>
      createProblems(
        { file, questionId: id },
        checkQuestionInExam(exam, index),
      ),
    ),
  ];
}
