import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';
import { formatPercent } from '../../../shared/domain/formatting';
import { useAppNavigation } from '../../../shared/navigation';
import { Icon, ProgressBar, Text } from '../../../shared/ui';
import { formatExamName, SITTING_LABELS, type Exam } from '../../question-bank';
import { getProgress, useQuestionStates } from '../../study-records';

export function SittingRow({ exam }: { exam: Exam }) {
  const navigation = useAppNavigation();
  const { answeredCount, questionCount, cumulativePercent } = getProgress(
    exam.questions,
    useQuestionStates(),
  );
  const accuracy = `正答率 ${formatPercent(cumulativePercent)}`;
  return (
    <Pressable
      role="button"
      aria-label={`${formatExamName(
        exam,
      )}、${questionCount}問中${answeredCount}問解答、${accuracy}`}
      onPress={() => navigation.navigate('SessionSetup', { examId: exam.id })}
      className="min-h-16 flex-row items-center gap-3 py-3 pl-4 pr-2 active:bg-muted"
    >
      <Text isBold>{SITTING_LABELS[exam.sitting]}</Text>
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text size="xs" color="muted-foreground">
            {`${answeredCount} / ${questionCount}問`}
          </Text>
          <Text size="xs" color="muted-foreground">
            {accuracy}
          </Text>
        </View>
        <ProgressBar value={answeredCount} total={questionCount} />
      </View>
      <Icon glyph={ChevronRight} />
    </Pressable>
  );
}
