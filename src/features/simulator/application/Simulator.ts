import type { Clock, Unsubscribe } from '../../../shared/application/ports';
import { SerialQueue } from '../../../shared/application/SerialQueue';
import { toggleItem } from '../../../shared/domain/collections';
import type { QuestionBank } from '../../question-bank';
import type {
  SessionChanges,
  StudyRecords,
  StudySnapshot,
} from '../../study-records';
import {
  getRemainingMs,
  isExamSession,
  listSubmittedAnswers,
  type ExamSession,
} from '../domain/ExamSession';
import { addDuration, setChoice } from '../domain/responses';

/** The unsubmitted exam that this device started. No other device resumes or submits it. */
export function findRunningExam(
  snapshot: StudySnapshot,
): ExamSession | undefined {
  return snapshot.activeSessions
    .filter(isExamSession)
    .find(session => session.id === snapshot.ownedSimulatorSessionId);
}

/** The question on the screen, and its time that `recordVisit` has not stored yet. */
interface OpenVisit {
  questionId: string;
  durationSec: number;
}

/** Changes and submits the running exam, one operation at a time. */
export class Simulator {
  private readonly queue = new SerialQueue();
  private getOpenVisit: (() => OpenVisit) | undefined;

  constructor(
    private readonly studyRecords: StudyRecords,
    private readonly bank: QuestionBank,
    private readonly clock: Clock,
  ) {}

  setChoice(questionId: string, choiceIndex: number | null): Promise<void> {
    return this.changeExam(({ responses }, time) => ({
      responses: setChoice(responses, questionId, choiceIndex, time),
    }));
  }

  toggleFlag(questionId: string): Promise<void> {
    return this.changeExam(({ flags }) => ({
      flags: toggleItem(flags, questionId),
    }));
  }

  /** Adds the time spent on `questionId`, and stores where the exam resumes. */
  recordVisit(
    questionId: string,
    durationSec: number,
    currentIndex: number,
  ): Promise<void> {
    return this.changeExam(({ responses }) => ({
      responses: addDuration(responses, questionId, durationSec),
      currentIndex,
    }));
  }

  /** Makes every submission include the open visit, also one that the deadline triggers. */
  trackOpenVisit(getOpenVisit: () => OpenVisit): Unsubscribe {
    this.getOpenVisit = getOpenVisit;
    return () => {
      this.getOpenVisit = undefined;
    };
  }

  /** Resolves to false when there was nothing to submit. */
  submitExam(): Promise<boolean> {
    return this.queue.runTask(async () => {
      const session = findRunningExam(this.studyRecords.snapshots.getState());
      if (session) {
        await this.submitSession(session);
      }
      return session !== undefined;
    });
  }

  /** After the deadline, ignores the change and submits instead. */
  private changeExam(
    getChanges: (session: ExamSession, time: number) => SessionChanges,
  ): Promise<void> {
    const time = this.clock.getTime();
    return this.queue.runTask(async () => {
      const session = findRunningExam(this.studyRecords.snapshots.getState());
      if (session && getRemainingMs(session.deadlineAt, time) > 0) {
        await this.studyRecords.updateSession(
          session.id,
          getChanges(session, time),
        );
      } else if (session) {
        await this.submitSession(session);
      }
    });
  }

  private async submitSession(session: ExamSession): Promise<void> {
    const exam = this.bank.getExam(session.examId);
    const visit = this.getOpenVisit?.();
    const responses = visit
      ? addDuration(session.responses, visit.questionId, visit.durationSec)
      : session.responses;
    await this.studyRecords.recordAnswers.execute(
      session.id,
      listSubmittedAnswers(
        exam,
        { ...session, responses },
        this.clock.getTime(),
      ),
      { status: 'submitted', responses },
    );
  }
}
