import { useCallback, useEffect } from 'react';
import { useAppNavigation, type ScreenProps } from '../../../shared/navigation';
import { useToast } from '../../../shared/ui';
import { useStudyRecords, type SessionDetail } from '../../study-records';
import { GatedSessionLoader } from '../components/GatedSessionLoader';
import { SessionRunner } from '../components/SessionRunner';

function SessionContent({ detail }: { detail: SessionDetail }) {
  const navigation = useAppNavigation();
  const studyRecords = useStudyRecords();
  const { showWriteError } = useToast();
  const { session, answers } = detail;
  const unansweredIds = session.questionIds.filter(id => !answers.has(id));
  const isComplete = unansweredIds.length === 0;

  const openSummary = useCallback(
    () => navigation.replace('SessionSummary', { sessionId: session.id }),
    [navigation, session.id],
  );

  // Two devices can answer every question between them while the session is active on both.
  useEffect(() => {
    if (isComplete) {
      studyRecords
        .updateSession(session.id, { status: 'submitted' })
        .catch(showWriteError);
      openSummary();
    }
  }, [isComplete, openSummary, session.id, showWriteError, studyRecords]);

  return isComplete ? null : (
    <SessionRunner
      session={session}
      unansweredIds={unansweredIds}
      onFinished={openSummary}
    />
  );
}

export function QuestionSessionScreen({
  route,
}: ScreenProps<'QuestionSession'>) {
  return (
    <GatedSessionLoader
      sessionId={route.params.sessionId}
      content={SessionContent}
    />
  );
}
