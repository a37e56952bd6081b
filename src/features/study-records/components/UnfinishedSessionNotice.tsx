import { View } from 'react-native';
import { Text } from '../../../shared/ui';
import type { Session } from '../domain/records';
import { useResumableSessions } from '../hooks/useResumableSessions';
import { ResumeCard } from './ResumeCard';

/** Offers the session that starting a new one of this mode and sitting would end. */
export function UnfinishedSessionNotice({
  mode,
  examId,
}: Pick<Session, 'mode' | 'examId'>) {
  const session = useResumableSessions().find(
    candidate =>
      candidate.mode === mode &&
      candidate.examId === examId &&
      candidate.currentIndex > 0,
  );
  if (!session) {
    return null;
  }
  return (
    <View className="gap-2">
      <ResumeCard session={session} />
      <Text size="xs" color="muted-foreground" className="px-1">
        新しく始めると、この続きには戻れません。ここまでの解答は記録に残ります。
      </Text>
    </View>
  );
}
