import { useState } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Button,
  Deferred,
  Screen,
  ScrollBody,
  StackHeader,
} from '../../../shared/ui';
import { Explanation } from '../../explanation';
import { FuriganaToggle } from '../../preferences';
import { ChoiceList, QuestionStem, useQuestion } from '../../question-bank';
import { BookmarkToggle } from '../components/BookmarkToggle';

/** Pages through the explanations of a list of questions. It records no answer. */
export function QuestionDetailScreen({ route }: ScreenProps<'QuestionDetail'>) {
  const { answers, initialIndex } = route.params;
  const [index, setIndex] = useState(initialIndex);
  const { questionId, chosenIndex } = answers[index];
  const question = useQuestion(questionId);
  return (
    <Screen
      header={
        <StackHeader
          title={`解説 ${index + 1}/${answers.length}`}
          action={<FuriganaToggle />}
        />
      }
      footer={
        <View className="flex-row gap-2">
          <BookmarkToggle questionId={questionId} />
          <Button
            label="前へ"
            variant="secondary"
            isDisabled={index === 0}
            onPress={() => setIndex(index - 1)}
            className="flex-1"
          />
          <Button
            label="次へ"
            isDisabled={index === answers.length - 1}
            onPress={() => setIndex(index + 1)}
            className="flex-1"
          />
        </View>
      }
    >
      <ScrollBody key={questionId}>
        <QuestionStem question={question} />
        <ChoiceList question={question} chosenIndex={chosenIndex} isRevealed />
        <Deferred>
          <Explanation question={question} chosenIndex={chosenIndex} />
        </Deferred>
      </ScrollBody>
    </Screen>
  );
}
