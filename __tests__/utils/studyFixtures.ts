import { bundledBankSource } from '../../content/generated';
import { QuestionBank } from '../../src/features/question-bank';
import {
  StudyRecords,
  type AnswerInput,
  type AnswerRecord,
  type LocalQuestionState,
  type QuestionStates,
  type Session,
  type StudyMode,
} from '../../src/features/study-records';
import { createQuestionState } from '../../src/features/study-records/domain/questionState';
import type { Device } from '../../src/shared/application/ports';

export const bank = new QuestionBank(bundledBankSource);

export function openStudyRecords(device: Device): Promise<StudyRecords> {
  return StudyRecords.open(device, bank);
}

export function listQuestionIds(examId: string): string[] {
  return bank.getExam(examId).questions.map(question => question.id);
}

export function getChoiceIndex(questionId: string, isCorrect: boolean): number {
  const { correctIndex } = bank.getSummary(questionId);
  return isCorrect ? correctIndex : (correctIndex + 1) % 4;
}

export function createAnswerInput(
  questionId: string,
  isCorrect: boolean,
): AnswerInput {
  return {
    questionId,
    chosenIndex: getChoiceIndex(questionId, isCorrect),
    durationSec: 30,
  };
}

/** Completes a new session. `results` maps each question id to whether its answer is correct. */
export async function answerQuestions(
  studyRecords: StudyRecords,
  results: Record<string, boolean>,
  mode: StudyMode = 'practice',
): Promise<Session> {
  const session = await studyRecords.startSession.execute({
    mode,
    questionIds: Object.keys(results),
  });
  const inputs = Object.entries(results).map(([questionId, isCorrect]) =>
    createAnswerInput(questionId, isCorrect),
  );
  await studyRecords.recordAnswers.execute(session.id, inputs);
  return session;
}

export function createAnswerRecord(
  overrides: Partial<AnswerRecord> = {},
): AnswerRecord {
  return {
    id: 'answer-1',
    sessionId: 'session-1',
    questionId: 'R8-2-001',
    chosenIndex: 0,
    correct: true,
    mode: 'practice',
    answeredAt: '2027-01-08T03:00:00.000Z',
    durationSec: 30,
    ...overrides,
  };
}

/** States of questions that were answered correctly once, unless overridden. */
export function createQuestionStates(
  overridesById: Record<string, Partial<LocalQuestionState>>,
): QuestionStates {
  const answeredOnce = {
    attempts: 1,
    correctCount: 1,
    lastCorrect: true,
    isFirstAnswerCorrect: true,
  };
  return new Map(
    Object.entries(overridesById).map(([questionId, overrides]) => [
      questionId,
      { ...createQuestionState(questionId), ...answeredOnce, ...overrides },
    ]),
  );
}
