import { toTimestamp, type Timestamp } from '../../../shared/domain/time';
import type { Exam } from '../../question-bank';
import type { AnswerInput, Session } from '../../study-records';
import { getResponse } from './responses';

export interface ExamSession extends Session {
  examId: string;
  deadlineAt: Timestamp;
}

export function isExamSession(session: Session): session is ExamSession {
  return (
    session.mode === 'simulator' &&
    session.examId !== undefined &&
    session.deadlineAt !== undefined
  );
}

export function getRemainingMs(deadlineAt: Timestamp, time: number): number {
  return Math.max(0, Date.parse(deadlineAt) - time);
}

/** Every selection, and a blank for each mandatory question without one. */
export function listSubmittedAnswers(
  exam: Exam,
  session: ExamSession,
  submitTime: number,
): AnswerInput[] {
  const endedAt = toTimestamp(
    Math.min(submitTime, Date.parse(session.deadlineAt)),
  );
  return exam.questions.flatMap(({ id, isOptional }) => {
    const { firstSelectedAt, ...response } = getResponse(session.responses, id);
    return isOptional && response.chosenIndex === null
      ? []
      : { ...response, answeredAt: firstSelectedAt ?? endedAt };
  });
}
