import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDevice } from '../../../shared/context/device';
import { queryKeys } from '../../../shared/queryKeys';
import { useQuestionBank } from '../../question-bank';
import {
  getProgress,
  useQuestionStates,
  useStudyRecords,
  useStudyValue,
} from '../../study-records';
import { createStudyLog } from '../domain/studyLog';

export function useStudyLog() {
  const { clock } = useDevice();
  const studyRecords = useStudyRecords();
  const datasetId = useStudyValue(snapshot => snapshot.datasetId);
  // The answer log only grows, so its length identifies its content.
  const { attempts } = getProgress(
    useQuestionBank().questions,
    useQuestionStates(),
  );
  const timeZone = clock.getTimeZone();
  return useQuery({
    queryKey: queryKeys.studyRecords(datasetId, 'studyLog', attempts, timeZone),
    queryFn: async () =>
      createStudyLog(
        await studyRecords.listAnswers(),
        timeZone,
        clock.getTime(),
      ),
    placeholderData: keepPreviousData,
  });
}
