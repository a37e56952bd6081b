import { getNextTimestamp } from '../../../shared/domain/time';
import {
  FIELD_LABELS,
  formatExamName,
  type QuestionBank,
} from '../../question-bank';
import { sortAnswers } from './questionState';
import type { AnswerRecord, Session } from './records';

export type SessionChanges = Partial<
  Pick<Session, 'currentIndex' | 'flags' | 'responses' | 'status'>
>;

const MODE_LABELS = {
  practice: '年度別演習',
  drill: '分野別ドリル',
  review: '復習',
  mission: '今日のミッション',
  simulator: '模擬試験',
};

export function changeSession(
  session: Session,
  changes: SessionChanges,
  time: number,
): Session {
  return {
    ...session,
    ...changes,
    updatedAt: getNextTimestamp(time, session.updatedAt),
  };
}

/** False for a session that was synced from a build with a larger bank. */
export function isSessionInBank(session: Session, bank: QuestionBank): boolean {
  return session.questionIds.every(questionId => bank.hasQuestion(questionId));
}

/** One answer per question id. When two devices answered the same question, the later one. */
export function indexSessionAnswers(
  answers: readonly AnswerRecord[],
): Map<string, AnswerRecord> {
  return new Map(
    sortAnswers(answers).map(answer => [answer.questionId, answer]),
  );
}

export function formatSessionTitle(
  session: Session,
  bank: QuestionBank,
): string {
  const modeLabel = MODE_LABELS[session.mode];
  if (session.examId) {
    const examName = formatExamName(bank.getExam(session.examId));
    return session.mode === 'practice' ? examName : `${modeLabel} ${examName}`;
  }
  return session.field
    ? `${modeLabel} ${FIELD_LABELS[session.field]}`
    : modeLabel;
}
