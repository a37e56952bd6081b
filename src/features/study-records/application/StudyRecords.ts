import type { Device, ReadableStore } from '../../../shared/application/ports';
import type { LocalDate } from '../../../shared/domain/time';
import type { QuestionBank } from '../../question-bank';
import { removeFromReview, setBookmark } from '../domain/questionState';
import type {
  AnswerRecord,
  DailyMission,
  LocalQuestionState,
  QuestionStates,
  Session,
} from '../domain/records';
import {
  changeSession,
  indexSessionAnswers,
  isSessionInBank,
  type SessionChanges,
} from '../domain/session';
import { RecordAnswersUseCase } from './RecordAnswersUseCase';
import { StudyReplica } from './replication/StudyReplica';
import { StartSessionUseCase } from './StartSessionUseCase';
import type { StudySnapshot } from './storage/snapshot';
import { StudyDatabase } from './storage/StudyDatabase';

export interface SessionDetail {
  session: Session;
  /** By question id. */
  answers: ReadonlyMap<string, AnswerRecord>;
}

/** Every read and write of study data. The lists omit records that refer outside the bank. */
export class StudyRecords {
  readonly snapshots: ReadableStore<StudySnapshot>;
  readonly startSession: StartSessionUseCase;
  readonly recordAnswers: RecordAnswersUseCase;
  readonly replica: StudyReplica;

  private constructor(
    private readonly database: StudyDatabase,
    private readonly bank: QuestionBank,
    private readonly device: Device,
  ) {
    this.snapshots = database.snapshots;
    this.startSession = new StartSessionUseCase(database, device);
    this.recordAnswers = new RecordAnswersUseCase(database, bank, device);
    this.replica = new StudyReplica(database, device.clock);
  }

  static async open(device: Device, bank: QuestionBank): Promise<StudyRecords> {
    return new StudyRecords(await StudyDatabase.open(device), bank, device);
  }

  setBookmark(questionId: string, isBookmarked: boolean): Promise<void> {
    return this.changeQuestionState(questionId, (state, time) =>
      setBookmark(state, isBookmarked, time),
    );
  }

  removeFromReview(questionId: string): Promise<void> {
    return this.changeQuestionState(questionId, removeFromReview);
  }

  /** Does nothing to a session that has ended. */
  updateSession(sessionId: string, changes: SessionChanges): Promise<void> {
    return this.database.runTransaction(async transaction => {
      const session = await transaction.getSession(sessionId);
      if (session.status === 'active') {
        await transaction.putSession(
          changeSession(session, changes, this.device.clock.getTime()),
        );
      }
    });
  }

  /** Makes the mission of `date` current. Calls `selectQuestionIds` only if that date has none. */
  openMission(
    date: LocalDate,
    selectQuestionIds: (states: QuestionStates) => string[],
  ): Promise<void> {
    return this.database.runTransaction(async transaction => {
      let mission: DailyMission | undefined = await transaction.findMission(
        date,
      );
      if (!mission) {
        const questionIds = selectQuestionIds(
          transaction.snapshot.questionStates,
        );
        mission = { date, questionIds, completedCount: 0, status: 'pending' };
        await transaction.putMission(mission);
      }
      transaction.setCurrentMission(mission);
      await transaction.advanceCurrentMission(this.device.clock.getTimeZone());
    });
  }

  findSessionDetail(sessionId: string): Promise<SessionDetail | null> {
    return this.database.runTransaction(async transaction => {
      const session = await transaction.findSession(sessionId);
      if (!session || !isSessionInBank(session, this.bank)) {
        return null;
      }
      return {
        session,
        answers: indexSessionAnswers(
          await transaction.listSessionAnswers(sessionId),
        ),
      };
    });
  }

  /** Reads the whole answer log, in no particular order. */
  async listAnswers(): Promise<AnswerRecord[]> {
    const answers = await this.database.listRecords('answerRecords');
    return answers.filter(answer => this.bank.hasQuestion(answer.questionId));
  }

  /** Reads every session, in no particular order. */
  async listSessions(): Promise<Session[]> {
    const sessions = await this.database.listRecords('sessions');
    return sessions.filter(session => isSessionInBank(session, this.bank));
  }

  private changeQuestionState(
    questionId: string,
    getNextState: (
      state: LocalQuestionState,
      time: number,
    ) => LocalQuestionState,
  ): Promise<void> {
    return this.database.runTransaction(transaction =>
      transaction.putQuestionState(
        getNextState(
          transaction.getQuestionState(questionId),
          this.device.clock.getTime(),
        ),
      ),
    );
  }
}
