import { useState } from 'react';
import { useDevice } from '../../../shared/context/device';
import { toggleItem } from '../../../shared/domain/collections';
import { useAppNavigation, type RouteParams } from '../../../shared/navigation';
import { useQuestionBank, type Field, type Topic } from '../../question-bank';
import {
  listFieldProgress,
  listTopicProgress,
  rankWeakFields,
  useQuestionStates,
  useStartSession,
} from '../../study-records';
import { selectDrillQuestions } from '../domain/selectDrillQuestions';

export function useDrillSetup(initialScope: RouteParams['Drill']) {
  const navigation = useAppNavigation();
  const { getRandom } = useDevice();
  const { questions } = useQuestionBank();
  const states = useQuestionStates();
  const fields = listFieldProgress(questions, states);
  const [defaultField] = [...rankWeakFields(fields), ...fields];

  const [field, setField] = useState(initialScope?.field ?? defaultField.field);
  // Empty selects every topic of the field.
  const [selectedTopics, setSelectedTopics] = useState(
    initialScope?.topics ?? [],
  );
  const [maxCount, setMaxCount] = useState(10);
  const startSession = useStartSession(sessionId =>
    navigation.navigate('QuestionSession', { sessionId }),
  );

  const fieldQuestions = questions.filter(question => question.field === field);
  const candidates = fieldQuestions.filter(
    ({ topic }) =>
      selectedTopics.length === 0 || selectedTopics.includes(topic),
  );

  return {
    fields,
    field,
    selectField: (nextField: Field) => {
      setField(nextField);
      setSelectedTopics([]);
    },
    topics: listTopicProgress(fieldQuestions, states),
    selectedTopics,
    selectAllTopics: () => setSelectedTopics([]),
    toggleTopic: (topic: Topic) =>
      setSelectedTopics(toggleItem(selectedTopics, topic)),
    maxCount,
    setMaxCount,
    questionCount: Math.min(candidates.length, maxCount),
    startDrill: () =>
      startSession({
        mode: 'drill',
        field,
        questionIds: selectDrillQuestions(
          candidates,
          states,
          maxCount,
          getRandom,
        ),
      }),
  };
}
