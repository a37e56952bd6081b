import { sumBy } from '../../../shared/domain/collections';
import { useStudyValue } from '../../study-records';

/** True once the unfinished sessions no longer account for every answer. Reads no stored session. */
export function useHasFinishedSession(): boolean {
  return useStudyValue(({ questionStates, activeSessions }) => {
    const answerCount = sumBy(
      [...questionStates.values()],
      state => state.attempts,
    );
    // A running exam has recorded no answer yet.
    const unfinishedAnswerCount = sumBy(activeSessions, session =>
      session.mode === 'simulator' ? 0 : session.currentIndex,
    );
    return answerCount > unfinishedAnswerCount;
  });
}
