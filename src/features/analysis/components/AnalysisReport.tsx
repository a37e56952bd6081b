import { useLocalDate } from '../../../shared/hooks/useLocalDate';
import { useAppNavigation } from '../../../shared/navigation';
import {
  Deferred,
  EmptyState,
  LoadingState,
  ReadErrorState,
} from '../../../shared/ui';
import { useQuestionBank } from '../../question-bank';
import {
  getProgress,
  listFieldProgress,
  useQuestionStates,
} from '../../study-records';
import { listFirstAnswers, predictScore } from '../domain/predictScore';
import { listTrendPoints } from '../domain/studyLog';
import { useStudyLog } from '../hooks/useStudyLog';
import { FieldAccuracyCard } from './FieldAccuracyCard';
import { PredictionCard } from './PredictionCard';
import { StrategyCard } from './StrategyCard';
import { StudyLogCard } from './StudyLogCard';
import { TrendCard } from './TrendCard';
import { WeakFieldsCard } from './WeakFieldsCard';
import { YearProgressCard } from './YearProgressCard';

/** The cards that need the whole answer log. They load after the rest is shown. */
function HistoryCards() {
  const today = useLocalDate();
  const { data: log, isError, refetch } = useStudyLog();
  if (!log) {
    return isError ? <ReadErrorState onRetry={refetch} /> : <LoadingState />;
  }
  return (
    <>
      <TrendCard points={listTrendPoints(log, today)} />
      <StudyLogCard log={log} today={today} />
    </>
  );
}

export function AnalysisReport() {
  const navigation = useAppNavigation();
  const { exams, questions } = useQuestionBank();
  const states = useQuestionStates();
  const { answeredCount } = getProgress(questions, states);
  if (answeredCount === 0) {
    return (
      <EmptyState
        expression="thinking"
        title="まだ記録がありません"
        message="問題を解くと、苦手な分野が見えてきます。"
        action={{
          label: '年度を選ぶ',
          onPress: () => navigation.navigate('Tabs', { screen: 'Practice' }),
        }}
      />
    );
  }

  const [newestPaper] = exams;
  const prediction = predictScore(newestPaper, questions, states);
  const fields = listFieldProgress(questions, states);
  return (
    <>
      <PredictionCard
        paper={newestPaper}
        prediction={prediction}
        answeredCount={listFirstAnswers(questions, states).length}
      />
      <FieldAccuracyCard fields={fields} />
      <WeakFieldsCard fields={fields} />
      <Deferred>
        {prediction && <StrategyCard prediction={prediction} />}
        <HistoryCards />
        <YearProgressCard states={states} />
      </Deferred>
    </>
  );
}
