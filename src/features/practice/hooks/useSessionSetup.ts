import { useState } from 'react';
import { useDevice } from '../../../shared/context/device';
import { useAppNavigation } from '../../../shared/navigation';
import type { Exam } from '../../question-bank';
import {
  getProgress,
  useQuestionStates,
  useStartSession,
} from '../../study-records';
import {
  filterQuestionIds,
  selectPracticeQuestions,
  type PracticeOptions,
} from '../domain/selectPracticeQuestions';

export function useSessionSetup(exam: Exam) {
  const navigation = useAppNavigation();
  const { getRandom } = useDevice();
  const states = useQuestionStates();
  const [options, setOptions] = useState<PracticeOptions>({
    order: 'paper',
    filter: 'all',
    maxCount: Infinity,
  });
  const startSession = useStartSession(sessionId =>
    navigation.replace('QuestionSession', { sessionId }),
  );
  const countQuestions = (filter: PracticeOptions['filter']) =>
    filterQuestionIds(exam, states, filter).length;

  return {
    options,
    changeOptions: (changes: Partial<PracticeOptions>) =>
      setOptions({ ...options, ...changes }),
    progress: getProgress(exam.questions, states),
    countQuestions,
    questionCount: Math.min(countQuestions(options.filter), options.maxCount),
    startPractice: () =>
      startSession({
        mode: 'practice',
        examId: exam.id,
        questionIds: selectPracticeQuestions(exam, states, options, getRandom),
      }),
  };
}
