import {
  CardList,
  LoadingState,
  Notice,
  ReadErrorState,
  Screen,
  Section,
  StackHeader,
} from '../../../shared/ui';
import { ResumeCard, useStudyValue } from '../../study-records';
import { findRunningExam } from '../application/Simulator';
import { PastResultRow } from '../components/PastResultRow';
import { SittingPicker } from '../components/SittingPicker';
import { usePastResults } from '../hooks/usePastResults';

export function SimulatorScreen() {
  const runningExam = useStudyValue(findRunningExam);
  const { data: sessions = [], status, refetch } = usePastResults();
  const emptyStates = {
    pending: <LoadingState />,
    error: <ReadErrorState onRetry={refetch} />,
    success: <Notice message="受験すると、ここから結果を見返せます。" />,
  };
  return (
    <Screen header={<StackHeader title="模擬試験" />}>
      <CardList
        header={
          <>
            {runningExam && <ResumeCard session={runningExam} />}
            <Section title="受験する回を選ぶ">
              <SittingPicker />
            </Section>
            <Section title="これまでの結果" />
          </>
        }
        items={sessions}
        getKey={session => session.id}
        renderRow={session => <PastResultRow session={session} />}
        emptyState={emptyStates[status]}
      />
    </Screen>
  );
}
