import { useDevice } from '../../../shared/context/device';
import { useAppNavigation } from '../../../shared/navigation';
import { useQuestionBank } from '../../question-bank';
import {
  listRemainingQuestionIds,
  useQuestionStates,
  useResumableSessions,
  useStartSession,
  type DailyMission,
} from '../../study-records';
import { explainMissionQuestions } from '../domain/selectMissionQuestions';

export function useMissionBriefing(mission: DailyMission) {
  const navigation = useAppNavigation();
  const timeZone = useDevice().clock.getTimeZone();
  const bank = useQuestionBank();
  const states = useQuestionStates();
  const openSession = (sessionId: string) =>
    navigation.navigate('QuestionSession', { sessionId });
  const startSession = useStartSession(openSession);

  const remainingIds =
    mission.status === 'done'
      ? []
      : listRemainingQuestionIds(mission, states, timeZone).filter(id =>
          bank.hasQuestion(id),
        );
  const unfinishedSession = useResumableSessions().find(
    ({ mode, questionIds, currentIndex }) =>
      mode === 'mission' &&
      questionIds.slice(currentIndex).join() === remainingIds.join(),
  );

  return {
    remainingCount: remainingIds.length,
    sources: explainMissionQuestions(remainingIds, bank.questions, states),
    startMission: () =>
      unfinishedSession
        ? openSession(unfinishedSession.id)
        : startSession({ mode: 'mission', questionIds: remainingIds }),
  };
}
