import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { sumBy } from '../../../shared/domain/collections';
import { queryKeys } from '../../../shared/queryKeys';
import {
  useQuestionStates,
  useStudyRecords,
  useStudyValue,
} from '../../study-records';

export function useHasFinishedSession(): boolean {
  const studyRecords = useStudyRecords();
  const datasetId = useStudyValue(snapshot => snapshot.datasetId);
  // A session is finished by an answer, so a new count invalidates the result.
  const answerCount = sumBy(
    [...useQuestionStates().values()],
    state => state.attempts,
  );
  const { data } = useQuery({
    queryKey: queryKeys.studyRecords(
      datasetId,
      'hasFinishedSession',
      answerCount,
    ),
    queryFn: async () =>
      (await studyRecords.listSessions()).some(
        session => session.status === 'submitted',
      ),
    placeholderData: keepPreviousData,
  });
  return data === true;
}
