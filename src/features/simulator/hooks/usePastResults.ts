import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from '@react-navigation/native';
import { compareStrings } from '../../../shared/domain/collections';
import { queryKeys } from '../../../shared/queryKeys';
import { useStudyRecords, useStudyValue } from '../../study-records';
import { isExamSession } from '../domain/ExamSession';

/** Submitted exams, newest first. Read again each time the screen gains focus. */
export function usePastResults() {
  const studyRecords = useStudyRecords();
  const datasetId = useStudyValue(snapshot => snapshot.datasetId);
  // Changes when the running exam ends while this screen is open.
  const activeCount = useStudyValue(snapshot => snapshot.activeSessions.length);
  return useQuery({
    queryKey: queryKeys.studyRecords(datasetId, 'submittedExams', activeCount),
    queryFn: async () =>
      (await studyRecords.listSessions())
        .filter(isExamSession)
        .filter(session => session.status === 'submitted')
        .sort((left, right) => compareStrings(right.startedAt, left.startedAt)),
    enabled: useIsFocused(),
  });
}
