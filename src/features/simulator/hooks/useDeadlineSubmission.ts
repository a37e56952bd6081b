import { useEffect } from 'react';
import { subscribeToActivation } from '../../../shared/application/Store';
import { useDevice } from '../../../shared/context/device';
import { useAppNavigation } from '../../../shared/navigation';
import { useToast } from '../../../shared/ui';
import { useStudyValue } from '../../study-records';
import { findRunningExam } from '../application/Simulator';
import { getRemainingMs } from '../domain/ExamSession';
import { useSimulator } from './useSimulator';

/** For the app root: submits the running exam at its deadline, whichever screen is open. */
export function useDeadlineSubmission(): void {
  const navigation = useAppNavigation();
  const { clock, foreground } = useDevice();
  const simulator = useSimulator();
  const toast = useToast();
  const sessionId = useStudyValue(snapshot => findRunningExam(snapshot)?.id);
  const deadlineAt = useStudyValue(
    snapshot => findRunningExam(snapshot)?.deadlineAt,
  );

  useEffect(() => {
    if (sessionId === undefined || deadlineAt === undefined) {
      return;
    }
    const submitExam = async () => {
      if (await simulator.submitExam()) {
        toast.showToast({
          message: '時間になったため、模擬試験を提出しました。',
          action: {
            label: '結果を見る',
            onPress: () =>
              navigation.navigate('SimulatorResult', { sessionId }),
          },
        });
      }
    };

    let timer: ReturnType<typeof setTimeout>;
    const checkDeadline = () => {
      clearTimeout(timer);
      const remainingMs = getRemainingMs(deadlineAt, clock.getTime());
      if (remainingMs > 0) {
        timer = setTimeout(checkDeadline, remainingMs);
      } else {
        submitExam().catch(toast.showWriteError);
      }
    };
    checkDeadline();
    const unsubscribe = subscribeToActivation(foreground, checkDeadline);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, deadlineAt, foreground, navigation, sessionId, simulator, toast]);
}
