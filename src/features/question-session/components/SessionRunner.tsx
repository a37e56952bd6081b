import { useEffect } from 'react';
import { View } from 'react-native';
import {
  Button,
  Deferred,
  DoubleTapGuard,
  Screen,
  ScrollBody,
} from '../../../shared/ui';
import { Explanation } from '../../explanation';
import { ChoiceList, QuestionStem, useQuestion } from '../../question-bank';
import type { Session } from '../../study-records';
import { useQuestionSession } from '../hooks/useQuestionSession';
import { useScrollToVerdict } from '../hooks/useScrollToVerdict';
import { BookmarkToggle } from './BookmarkToggle';
import { SessionHeader } from './SessionHeader';

interface SessionRunnerProps {
  session: Session;
  unansweredIds: string[];
  onFinished: () => void;
}

export function SessionRunner({
  session,
  unansweredIds,
  onFinished,
}: SessionRunnerProps) {
  const runner = useQuestionSession(session, unansweredIds);
  const { questionId, chosenIndex, isRevealed, isFinished } = runner;
  const question = useQuestion(questionId);
  const { scrollRef, scrollToVerdict } = useScrollToVerdict(questionId);

  useEffect(() => {
    if (isFinished) {
      onFinished();
    }
  }, [isFinished, onFinished]);

  const footer = isRevealed ? (
    <View className="flex-row gap-2">
      <DoubleTapGuard>
        <BookmarkToggle questionId={questionId} />
      </DoubleTapGuard>
      <Button
        label={runner.isLastQuestion ? '結果を見る' : '次へ'}
        onPress={runner.goToNext}
        className="flex-1"
      />
    </View>
  ) : (
    <Button
      label="解答する"
      isDisabled={chosenIndex === null}
      onPress={runner.confirmAnswer}
    />
  );

  return (
    <Screen
      header={
        <SessionHeader
          position={runner.position}
          total={session.questionIds.length}
        />
      }
      footer={footer}
    >
      <ScrollBody key={questionId} ref={scrollRef}>
        <QuestionStem question={question} />
        <ChoiceList
          question={question}
          chosenIndex={chosenIndex}
          isRevealed={isRevealed}
          onChoose={runner.chooseAnswer}
        />
        {isRevealed && (
          <Deferred>
            <View onLayout={scrollToVerdict}>
              <Explanation question={question} chosenIndex={chosenIndex} />
            </View>
          </Deferred>
        )}
      </ScrollBody>
    </Screen>
  );
}
