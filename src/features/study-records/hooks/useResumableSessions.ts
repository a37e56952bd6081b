import { useMemo } from 'react';
import { compareStrings } from '../../../shared/domain/collections';
import { useQuestionBank } from '../../question-bank';
import type { Session } from '../domain/records';
import { isSessionInBank } from '../domain/session';
import { useStudyValue } from './useStudyRecords';

/** The unfinished sessions that this device can continue, most recently used first. */
export function useResumableSessions(): Session[] {
  const bank = useQuestionBank();
  const activeSessions = useStudyValue(snapshot => snapshot.activeSessions);
  const ownedSimulatorSessionId = useStudyValue(
    snapshot => snapshot.ownedSimulatorSessionId,
  );
  return useMemo(
    () =>
      activeSessions
        .filter(
          session =>
            session.mode !== 'simulator' ||
            session.id === ownedSimulatorSessionId,
        )
        .filter(session => isSessionInBank(session, bank))
        .sort((left, right) => compareStrings(right.updatedAt, left.updatedAt)),
    [activeSessions, bank, ownedSimulatorSessionId],
  );
}
