import { useCallback, useEffect } from 'react';
import { useDevice } from '../../../shared/context/device';
import { useLocalDate } from '../../../shared/hooks/useLocalDate';
import { useToast } from '../../../shared/ui';
import { useIsPro } from '../../billing';
import { useQuestionBank } from '../../question-bank';
import {
  useStudyRecords,
  useStudyValue,
  type DailyMission,
} from '../../study-records';
import { selectMissionQuestions } from '../domain/selectMissionQuestions';

/** Undefined until today's mission is opened. */
export function useTodayMission(): DailyMission | undefined {
  const today = useLocalDate();
  const mission = useStudyValue(snapshot => snapshot.currentMission);
  return mission?.date === today ? mission : undefined;
}

/** Returns a function that loads today's mission, or generates it if there is none. */
export function useOpenTodayMission(): () => void {
  const today = useLocalDate();
  const { getRandom } = useDevice();
  const { questions } = useQuestionBank();
  const studyRecords = useStudyRecords();
  const { showWriteError } = useToast();
  return useCallback(() => {
    studyRecords
      .openMission(today, states =>
        selectMissionQuestions(questions, states, getRandom),
      )
      .catch(showWriteError);
  }, [getRandom, questions, showWriteError, studyRecords, today]);
}

/** For the app root: gives a Pro user a mission for each local date. */
export function useMissionGeneration(): void {
  const isPro = useIsPro();
  const hasMission = useTodayMission() !== undefined;
  const openTodayMission = useOpenTodayMission();
  useEffect(() => {
    if (isPro && !hasMission) {
      openTodayMission();
    }
  }, [hasMission, isPro, openTodayMission]);
}
