import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { useAppNavigation, type ScreenProps } from '../../../shared/navigation';
import {
  Button,
  CardList,
  Screen,
  Section,
  StackHeader,
} from '../../../shared/ui';
import { useIsPro } from '../../billing';
import {
  FieldScoreList,
  QuestionRow,
  ResultMark,
  useQuestionBank,
} from '../../question-bank';
import { formatSessionTitle, type SessionDetail } from '../../study-records';
import { GatedSessionLoader } from '../components/GatedSessionLoader';
import { ScoreCard } from '../components/ScoreCard';
import { summarizeSession } from '../domain/summarizeSession';

function SummaryActions({ wrongQuestionIds }: { wrongQuestionIds: string[] }) {
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  if (wrongQuestionIds.length === 0) {
    return <Button label="終了" onPress={navigation.goBack} />;
  }
  return (
    <View className="flex-row flex-wrap-reverse gap-2">
      <Button
        label="終了"
        variant="secondary"
        onPress={navigation.goBack}
        className="grow"
      />
      <Button
        label="間違えた問題を復習"
        icon={isPro ? undefined : Lock}
        onPress={() =>
          navigation.navigate('ReviewStart', { questionIds: wrongQuestionIds })
        }
        className="max-w-full grow-[4]"
      />
    </View>
  );
}

function SummaryContent({ detail }: { detail: SessionDetail }) {
  const navigation = useAppNavigation();
  const bank = useQuestionBank();
  const summary = summarizeSession(detail, bank);
  const { answers } = summary;
  return (
    <Screen
      header={<StackHeader title="結果" />}
      footer={<SummaryActions wrongQuestionIds={summary.wrongQuestionIds} />}
    >
      <CardList
        header={
          <>
            <ScoreCard
              title={formatSessionTitle(detail.session, bank)}
              summary={summary}
            />
            <Section title="分野別の正解数">
              <FieldScoreList scores={summary.fieldScores} />
            </Section>
            <Section title="問題ごとの結果" />
          </>
        }
        items={answers}
        getKey={answer => answer.questionId}
        renderRow={(answer, initialIndex) => (
          <QuestionRow
            questionId={answer.questionId}
            statusLabel={answer.correct ? '正解' : '不正解'}
            mark={<ResultMark isCorrect={answer.correct} />}
            onPress={() =>
              navigation.navigate('QuestionDetail', { answers, initialIndex })
            }
          />
        )}
      />
    </Screen>
  );
}

export function SessionSummaryScreen({ route }: ScreenProps<'SessionSummary'>) {
  return (
    <GatedSessionLoader
      sessionId={route.params.sessionId}
      content={SummaryContent}
    />
  );
}
