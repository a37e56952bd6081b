import { useDevice } from '../../../shared/context/device';
import { toLocalDate } from '../../../shared/domain/time';
import { useLocalDate } from '../../../shared/hooks/useLocalDate';
import { useQuestionBank } from '../../question-bank';
import {
  getProgress,
  listFieldProgress,
  useQuestionStates,
  useResumableSessions,
} from '../../study-records';

export function useHome() {
  const today = useLocalDate();
  const timeZone = useDevice().clock.getTimeZone();
  const { exams, questions } = useQuestionBank();
  const states = useQuestionStates();
  const progress = getProgress(questions, states);
  const sessions = useResumableSessions().filter(
    ({ mode, startedAt }) =>
      mode !== 'mission' || toLocalDate(startedAt, timeZone) === today,
  );
  // A running exam comes first, because its time keeps passing.
  const runningExam = sessions.find(session => session.mode === 'simulator');
  const [latestSession = undefined] = sessions;

  return {
    isEmpty: progress.answeredCount === 0 && !runningExam,
    progress,
    fields: listFieldProgress(questions, states),
    unfinishedSession: runningExam ?? latestSession,
    nextExam: exams.find(
      exam =>
        getProgress(exam.questions, states).answeredCount < exam.questionCount,
    ),
  };
}
