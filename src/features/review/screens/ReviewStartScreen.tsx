import { useEffect } from 'react';
import type { ScreenProps } from '../../../shared/navigation';
import { LoadingState, Screen, useToast } from '../../../shared/ui';
import { useStudyRecords } from '../../study-records';

/** Starts a review of the given questions. It is a route so that it can require Pro. */
export function ReviewStartScreen({
  navigation,
  route,
}: ScreenProps<'ReviewStart'>) {
  const { startSession } = useStudyRecords();
  const { showWriteError } = useToast();
  const { questionIds } = route.params;

  useEffect(() => {
    startSession.execute({ mode: 'review', questionIds }).then(
      session =>
        navigation.replace('QuestionSession', { sessionId: session.id }),
      () => {
        showWriteError();
        navigation.goBack();
      },
    );
  }, [navigation, questionIds, showWriteError, startSession]);

  return (
    <Screen>
      <LoadingState />
    </Screen>
  );
}
