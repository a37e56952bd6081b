import {
  bank,
  getChoiceIndex,
  listQuestionIds,
} from '../../../../__tests__/utils/studyFixtures';
import { toTimestamp } from '../../../shared/domain/time';
import { listPaperSections, type SectionId } from '../../question-bank';
import type { SessionPlan, SessionResponse } from '../../study-records';

export const exam = bank.getExam('R8-2');

export const TIME_LIMIT_MS = 130 * 60_000;

export const EXAM_PLAN: SessionPlan = {
  mode: 'simulator',
  examId: exam.id,
  questionIds: listQuestionIds(exam.id),
  timeLimitMin: exam.timeLimitMin,
};

export function listSectionIds(sectionId: SectionId): string[] {
  return exam.questions
    .filter(question => question.sectionGroup === sectionId)
    .map(question => question.id);
}

/** The first questions of each section, as many as the section requires. */
export function listRequiredIds(paper = exam): string[] {
  return listPaperSections(paper)
    .flatMap(section => section.questions.slice(0, section.requiredAnswerCount))
    .map(question => question.id);
}

/** Selections in the order of `questionIds`, of which the first `wrongCount` are wrong. */
export function createResponses(
  questionIds: readonly string[],
  wrongCount = 0,
): SessionResponse[] {
  return questionIds.map((questionId, index) => ({
    questionId,
    chosenIndex: getChoiceIndex(questionId, index >= wrongCount),
    firstSelectedAt: toTimestamp(index),
    durationSec: 0,
  }));
}
