import type { Device } from '../../../shared/application/ports';
import { toTimestamp } from '../../../shared/domain/time';
import type { Session } from '../domain/records';
import { changeSession } from '../domain/session';
import type { StudySnapshot } from './storage/snapshot';
import type { StudyDatabase } from './storage/StudyDatabase';

export interface SessionPlan
  extends Pick<Session, 'mode' | 'examId' | 'field' | 'questionIds'> {
  timeLimitMin?: number;
}

function isReplacedBy(
  plan: SessionPlan,
  session: Session,
  snapshot: StudySnapshot,
): boolean {
  return plan.mode === 'simulator'
    ? session.id === snapshot.ownedSimulatorSessionId
    : session.mode === plan.mode && session.examId === plan.examId;
}

/** Starts a session, and abandons the unfinished one of the same mode and sitting. */
export class StartSessionUseCase {
  constructor(
    private readonly database: StudyDatabase,
    private readonly device: Device,
  ) {}

  execute(plan: SessionPlan): Promise<Session> {
    const { timeLimitMin, ...sessionFields } = plan;
    const time = this.device.clock.getTime();
    const session: Session = {
      ...sessionFields,
      id: this.device.idGenerator.createRandomId(),
      currentIndex: 0,
      flags: [],
      responses: [],
      startedAt: toTimestamp(time),
      deadlineAt:
        timeLimitMin === undefined
          ? undefined
          : toTimestamp(time + timeLimitMin * 60_000),
      status: 'active',
      updatedAt: toTimestamp(time),
    };

    return this.database.runTransaction(async transaction => {
      if (plan.questionIds.length === 0) {
        throw new Error('questionIds must not be empty');
      }
      const { snapshot } = transaction;
      for (const previous of snapshot.activeSessions.filter(active =>
        isReplacedBy(plan, active, snapshot),
      )) {
        await transaction.putSession(
          changeSession(previous, { status: 'abandoned' }, time),
        );
      }
      await transaction.putSession(session);
      if (plan.mode === 'simulator') {
        transaction.setOwnedSimulatorSession(session.id);
      }
      return session;
    });
  }
}
