import { useEffect } from 'react';
import type { ScreenProps } from '../../../shared/navigation';
import { LoadingState, Screen } from '../../../shared/ui';
import { useStudyValue } from '../../study-records';
import { findRunningExam } from '../application/Simulator';
import { ExamRunner } from '../components/exam/ExamRunner';

export function SimulatorExamScreen({
  navigation,
  route,
}: ScreenProps<'SimulatorExam'>) {
  const { sessionId } = route.params;
  const session = useStudyValue(findRunningExam);
  const isRunning = session?.id === sessionId;

  useEffect(() => {
    if (!isRunning) {
      navigation.replace('SimulatorResult', { sessionId });
    }
  }, [isRunning, navigation, sessionId]);

  return isRunning ? (
    <ExamRunner session={session} />
  ) : (
    <Screen>
      <LoadingState />
    </Screen>
  );
}
