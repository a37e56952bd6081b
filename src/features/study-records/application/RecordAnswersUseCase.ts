import type { Device } from '../../../shared/application/ports';
import { getNextTimestamp, type Timestamp } from '../../../shared/domain/time';
import { isCorrectChoice, type QuestionBank } from '../../question-bank';
import { appendAnswers, getNextEventTimestamp } from '../domain/questionState';
import type { AnswerRecord, Session } from '../domain/records';
import { changeSession, type SessionChanges } from '../domain/session';
import type { StudyDatabase } from './storage/StudyDatabase';
import type { StudyTransaction } from './storage/StudyTransaction';

export interface AnswerInput
  extends Pick<AnswerRecord, 'questionId' | 'chosenIndex' | 'durationSec'> {
  /** Defaults to now. */
  answeredAt?: Timestamp;
}

function getPosition(
  session: Session,
  answers: readonly AnswerRecord[],
): SessionChanges {
  const answeredIds = new Set(answers.map(answer => answer.questionId));
  const nextIndex = session.questionIds.findIndex(
    questionId => !answeredIds.has(questionId),
  );
  return nextIndex === -1
    ? { currentIndex: session.questionIds.length, status: 'submitted' }
    : { currentIndex: nextIndex };
}

/**
 * The one way to answer. Writes the answers, question states, session and mission progress
 * atomically. A device records at most one answer per session and question.
 */
export class RecordAnswersUseCase {
  constructor(
    private readonly database: StudyDatabase,
    private readonly bank: QuestionBank,
    private readonly device: Device,
  ) {}

  /**
   * Returns the records that were new. Without `sessionChanges`, the session moves to its first
   * unanswered question, or is submitted when there is none.
   */
  execute(
    sessionId: string,
    inputs: readonly AnswerInput[],
    sessionChanges?: SessionChanges,
  ): Promise<AnswerRecord[]> {
    return this.database.runTransaction(async transaction => {
      const time = this.device.clock.getTime();
      const session = await transaction.getSession(sessionId);
      const answers = inputs.map(input =>
        this.createAnswer(transaction, session, input, time),
      );
      const newAnswers = await transaction.addSessionAnswers(
        sessionId,
        answers,
      );

      for (const answer of newAnswers) {
        const state = transaction.getQuestionState(answer.questionId);
        const updatedAt = getNextTimestamp(time, state.updatedAt);
        await transaction.putQuestionState(
          appendAnswers({ ...state, updatedAt }, [answer]),
        );
      }

      const changes =
        sessionChanges ??
        getPosition(session, await transaction.listSessionAnswers(sessionId));
      await transaction.putSession(changeSession(session, changes, time));
      if (session.mode === 'mission') {
        await transaction.advanceCurrentMission(
          this.device.clock.getTimeZone(),
        );
      }
      return newAnswers;
    });
  }

  private createAnswer(
    transaction: StudyTransaction,
    session: Session,
    input: AnswerInput,
    time: number,
  ): AnswerRecord {
    const { questionId, chosenIndex, durationSec, answeredAt } = input;
    return {
      id: this.device.idGenerator.createNameBasedId(
        `${session.id}/${questionId}/${this.database.deviceId}`,
      ),
      sessionId: session.id,
      questionId,
      chosenIndex,
      correct: isCorrectChoice(this.bank.getSummary(questionId), chosenIndex),
      mode: session.mode,
      answeredAt: getNextEventTimestamp(
        transaction.getQuestionState(questionId),
        answeredAt ? Date.parse(answeredAt) : time,
      ),
      durationSec,
    };
  }
}
