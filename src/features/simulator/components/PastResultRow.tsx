import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';
import { useDevice } from '../../../shared/context/device';
import { formatLongDate } from '../../../shared/domain/calendar';
import { toLocalDate } from '../../../shared/domain/time';
import { useAppNavigation } from '../../../shared/navigation';
import { Icon, Tag, Text } from '../../../shared/ui';
import { formatExamName, useQuestionBank } from '../../question-bank';
import type { ExamSession } from '../domain/ExamSession';
import { scoreExam } from '../domain/scoreExam';

export function PastResultRow({ session }: { session: ExamSession }) {
  const navigation = useAppNavigation();
  const timeZone = useDevice().clock.getTimeZone();
  const exam = useQuestionBank().getExam(session.examId);
  const { score, maxScore, isPassed } = scoreExam(exam, session.responses);
  return (
    <Pressable
      role="button"
      onPress={() =>
        navigation.navigate('SimulatorResult', { sessionId: session.id })
      }
      className="flex-row items-center gap-1 py-3 pl-4 pr-2 active:bg-muted"
    >
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="max-w-full">
          <Text size="sm" isBold>
            {formatExamName(exam)}
          </Text>
          <Text size="xs" color="muted-foreground">
            {formatLongDate(toLocalDate(session.startedAt, timeZone))}
          </Text>
        </View>
        <Tag
          label={`${score}/${maxScore} ${isPassed ? '合格' : '不合格'}`}
          tone={isPassed ? 'success' : 'neutral'}
        />
      </View>
      <Icon glyph={ChevronRight} />
    </Pressable>
  );
}
