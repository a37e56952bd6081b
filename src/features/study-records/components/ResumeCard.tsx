import Play from 'lucide-react-native/icons/play';
import { Pressable, View } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation';
import { Icon, Text } from '../../../shared/ui';
import { useQuestionBank } from '../../question-bank';
import type { Session } from '../domain/records';
import { formatSessionTitle } from '../domain/session';

export function ResumeCard({ session }: { session: Session }) {
  const navigation = useAppNavigation();
  const title = formatSessionTitle(session, useQuestionBank());
  const isSimulator = session.mode === 'simulator';
  const status = isSimulator
    ? '試験時間が進んでいます'
    : `${session.questionIds.length}問中 ${session.currentIndex + 1}問目から`;
  return (
    <Pressable
      role="button"
      aria-label={`続きから、${title}、${status}`}
      onPress={() =>
        navigation.navigate(isSimulator ? 'SimulatorExam' : 'QuestionSession', {
          sessionId: session.id,
        })
      }
      className="flex-row items-center gap-3 rounded-xl border border-border bg-card p-4 active:opacity-70"
    >
      <View className="flex-1">
        <Text size="xs" isBold color="primary">
          続きから
        </Text>
        <Text size="lg" isBold>
          {title}
        </Text>
        <Text size="sm" color={isSimulator ? 'warning' : 'muted-foreground'}>
          {status}
        </Text>
      </View>
      <View className="h-12 w-12 items-center justify-center rounded-full bg-primary">
        <Icon glyph={Play} color="primary-foreground" isFilled />
      </View>
    </Pressable>
  );
}
