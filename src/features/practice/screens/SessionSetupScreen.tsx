import type { ScreenProps } from '../../../shared/navigation';
import {
  Card,
  ChipGroup,
  Notice,
  Screen,
  ScrollBody,
  Section,
  StackHeader,
} from '../../../shared/ui';
import {
  formatContentCredit,
  formatExamName,
  useQuestionBank,
} from '../../question-bank';
import {
  ProgressOverview,
  SessionLengthSection,
  StartSessionFooter,
  UnfinishedSessionNotice,
} from '../../study-records';
import { useSessionSetup } from '../hooks/useSessionSetup';

const ORDER_OPTIONS = [
  { value: 'paper', label: '出題順' },
  { value: 'shuffled', label: 'シャッフル' },
] as const;

const FILTER_OPTIONS = [
  { value: 'all', label: 'すべて' },
  { value: 'unanswered', label: '未解答' },
  { value: 'wrong', label: '間違えた問題' },
] as const;

export function SessionSetupScreen({ route }: ScreenProps<'SessionSetup'>) {
  const exam = useQuestionBank().getExam(route.params.examId);
  const setup = useSessionSetup(exam);
  const { options, changeOptions } = setup;
  return (
    <Screen
      header={<StackHeader title={formatExamName(exam)} />}
      footer={
        <StartSessionFooter
          questionCount={setup.questionCount}
          onStart={setup.startPractice}
        />
      }
    >
      <ScrollBody>
        <UnfinishedSessionNotice mode="practice" examId={exam.id} />
        <Section title="順番">
          <ChipGroup
            label="順番"
            options={ORDER_OPTIONS}
            value={options.order}
            onChange={order => changeOptions({ order })}
          />
        </Section>
        <Section title="出題する問題">
          <ChipGroup
            label="出題する問題"
            options={FILTER_OPTIONS.map(option => ({
              ...option,
              count: setup.countQuestions(option.value),
            }))}
            value={options.filter}
            onChange={filter => changeOptions({ filter })}
          />
        </Section>
        <SessionLengthSection
          maxCount={options.maxCount}
          onChange={maxCount => changeOptions({ maxCount })}
        />
        <Notice message={formatContentCredit(exam)} />
        <Section title="この回の成績">
          <Card>
            <ProgressOverview progress={setup.progress} />
          </Card>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
