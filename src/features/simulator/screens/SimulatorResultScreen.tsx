import { useAppNavigation, type ScreenProps } from '../../../shared/navigation';
import {
  Button,
  Card,
  CardList,
  CompanionMessage,
  Notice,
  ScoreGauge,
  Screen,
  Section,
  StackHeader,
  Text,
} from '../../../shared/ui';
import {
  FieldScoreList,
  formatExamName,
  PASS_PERCENT,
  useQuestionBank,
} from '../../question-bank';
import { SessionLoader } from '../../study-records';
import { ResultRow } from '../components/result/ResultRow';
import { TimeCard } from '../components/result/TimeCard';
import { isExamSession, type ExamSession } from '../domain/ExamSession';
import {
  listSlowestResults,
  scoreExam,
  type ExamResult,
} from '../domain/scoreExam';

function ScoreSummary({
  title,
  examResult,
}: {
  title: string;
  examResult: ExamResult;
}) {
  const { score, maxScore, passMark, isPassed, results } = examResult;
  const excessNumbers = results
    .filter(result => result.isExcess)
    .map(result => `No.${result.question.number}`);
  return (
    <Card className="gap-3">
      <Text role="heading" isBold>
        {title}
      </Text>
      <ScoreGauge score={score} maxScore={maxScore} passMark={passMark} />
      <CompanionMessage
        expression={isPassed ? 'cheering' : 'determined'}
        message={
          isPassed
            ? `得点${PASS_PERCENT}%以上で合格だよ！本番もこの調子でいこう。`
            : `合格には${PASS_PERCENT}%以上の得点が必要だよ。落とした問題の解説から見直そう。`
        }
      />
      {excessNumbers.length > 0 && (
        <Notice
          tone="warning"
          message={`${excessNumbers.join(
            '、',
          )}は、指定の数を超えたため採点していません。本番では減点されます。`}
        />
      )}
    </Card>
  );
}

function ResultContent({ session }: { session: ExamSession }) {
  const navigation = useAppNavigation();
  const exam = useQuestionBank().getExam(session.examId);
  const examResult = scoreExam(exam, session.responses);
  const { results, fieldScores } = examResult;
  const slowestResults = listSlowestResults(results);
  return (
    <Screen
      header={<StackHeader title="模擬試験の結果" />}
      footer={
        <Button label="終了" variant="secondary" onPress={navigation.goBack} />
      }
    >
      <CardList
        header={
          <>
            <ScoreSummary
              title={formatExamName(exam)}
              examResult={examResult}
            />
            <Section title="分野別の得点">
              <FieldScoreList scores={fieldScores} />
            </Section>
            <Section title="時間配分">
              <TimeCard
                examResult={examResult}
                slowestResults={slowestResults}
              />
            </Section>
            <Section title="問題ごとの結果と解説" />
          </>
        }
        items={results}
        getKey={result => result.questionId}
        renderRow={(result, initialIndex) => (
          <ResultRow
            result={result}
            isSlow={slowestResults.includes(result)}
            onPress={() =>
              navigation.navigate('QuestionDetail', {
                answers: results,
                initialIndex,
              })
            }
          />
        )}
      />
    </Screen>
  );
}

export function SimulatorResultScreen({
  route,
}: ScreenProps<'SimulatorResult'>) {
  return (
    <SessionLoader sessionId={route.params.sessionId}>
      {({ session }) =>
        isExamSession(session) && <ResultContent session={session} />
      }
    </SessionLoader>
  );
}
