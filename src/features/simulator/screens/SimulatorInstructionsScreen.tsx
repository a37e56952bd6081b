import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Button,
  Card,
  InfoRow,
  ListCard,
  Notice,
  Screen,
  ScrollBody,
  Section,
  StackHeader,
  Statistic,
  Tag,
  Text,
} from '../../../shared/ui';
import {
  formatContentCredit,
  formatExamName,
  formatSectionRule,
  getPassMark,
  listPaperSections,
  SECTION_LABELS,
  useQuestionBank,
  type PaperSection,
} from '../../question-bank';
import { useStartSession, useStudyValue } from '../../study-records';
import { findRunningExam } from '../application/Simulator';

const RULES = [
  {
    icon: Timer,
    label: '時間は止まりません',
    description: '閉じても進み、時間切れで自動提出',
  },
  {
    icon: ListChecks,
    label: '選択問題は決まった数だけ',
    description: '超えたら、先に解いた分だけ採点',
  },
  {
    icon: LayoutGrid,
    label: '提出は右上の問題一覧から',
    description: '正解と解説は、提出したあとに表示',
  },
];

function SectionRuleRow({ section }: { section: PaperSection }) {
  const firstNumber = section.questions[0].number;
  return (
    <View
      accessible
      className="flex-row flex-wrap items-center justify-between gap-x-2 px-4 py-2"
    >
      <View>
        <Text size="sm" isBold>
          {SECTION_LABELS[section.id]}
        </Text>
        <Text size="xs" color="muted-foreground">
          {`No.${firstNumber}～${firstNumber + section.questions.length - 1}`}
        </Text>
      </View>
      <Tag
        label={formatSectionRule(section)}
        tone={section.isOptional ? 'accent' : 'neutral'}
      />
    </View>
  );
}

export function SimulatorInstructionsScreen({
  navigation,
  route,
}: ScreenProps<'SimulatorInstructions'>) {
  const exam = useQuestionBank().getExam(route.params.examId);
  const hasRunningExam = useStudyValue(findRunningExam) !== undefined;
  const startSession = useStartSession(sessionId =>
    navigation.replace('SimulatorExam', { sessionId }),
  );
  const startExam = () =>
    startSession({
      mode: 'simulator',
      examId: exam.id,
      questionIds: exam.questions.map(question => question.id),
      timeLimitMin: exam.timeLimitMin,
    });

  return (
    <Screen
      header={<StackHeader title={formatExamName(exam)} />}
      footer={
        hasRunningExam ? (
          <Button
            label="破棄して開始する"
            variant="destructive"
            onPress={startExam}
          />
        ) : (
          <Button label="試験を開始する" onPress={startExam} />
        )
      }
    >
      <ScrollBody>
        {hasRunningExam && (
          <Notice
            tone="warning"
            message="受験中の模擬試験があります。新しく始めると、その解答は採点せずに破棄します。"
          />
        )}
        <Card className="flex-row flex-wrap justify-between gap-3">
          <Statistic label="制限時間" value={exam.timeLimitMin} unit="分" />
          <Statistic
            label="解答する数"
            value={exam.requiredAnswerCount}
            unit="問"
          />
          <Statistic label="合格ライン" value={getPassMark(exam)} unit="点" />
        </Card>
        <ListCard>
          {RULES.map(rule => (
            <InfoRow key={rule.label} {...rule} />
          ))}
        </ListCard>
        <Section title={`出題の構成（全${exam.questionCount}問）`}>
          <ListCard>
            {listPaperSections(exam).map(section => (
              <SectionRuleRow key={section.id} section={section} />
            ))}
          </ListCard>
        </Section>
        <Notice message={formatContentCredit(exam)} />
      </ScrollBody>
    </Screen>
  );
}
