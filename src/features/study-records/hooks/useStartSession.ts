import { useRef } from 'react';
import { useToast } from '../../../shared/ui';
import type { SessionPlan } from '../application/StartSessionUseCase';
import { useStudyRecords } from './useStudyRecords';

/** Returns a function that stores a new session and passes its id to `onStarted`. A double tap starts one. */
export function useStartSession(
  onStarted: (sessionId: string) => void,
): (plan: SessionPlan) => void {
  const { startSession } = useStudyRecords();
  const { showWriteError } = useToast();
  const isStarting = useRef(false);
  return plan => {
    if (isStarting.current) {
      return;
    }
    isStarting.current = true;
    void startSession
      .execute(plan)
      .then(session => onStarted(session.id), showWriteError)
      .finally(() => {
        isStarting.current = false;
      });
  };
}
