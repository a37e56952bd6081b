import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../shared/navigation';
import {
  EmptyState,
  ListCard,
  MenuRow,
  Screen,
  ScrollBody,
  Section,
  TabHeader,
} from '../../../shared/ui';
import { MissionBanner } from '../../mission';
import { useUpcomingExamDate } from '../../preferences';
import { formatExamName } from '../../question-bank';
import { ResumeCard } from '../../study-records';
import { ExamCountdown } from '../components/ExamCountdown';
import { OverallProgressCard } from '../components/OverallProgressCard';
import { useHome } from '../hooks/useHome';

export function HomeScreen({ signInPrompt }: { signInPrompt: ReactNode }) {
  const navigation = useAppNavigation();
  const examDate = useUpcomingExamDate();
  const { isEmpty, progress, fields, unfinishedSession, nextExam } = useHome();
  return (
    <Screen
      header={
        <TabHeader title="ドボトレ" subtitle="2級土木施工管理 第一次検定" />
      }
    >
      {isEmpty ? (
        <ScrollBody>
          {examDate !== undefined && <ExamCountdown examDate={examDate} />}
          <EmptyState
            title="年度を選んで始めましょう"
            message="電波のない現場でも、1問から解けます。"
            action={{
              label: '年度を選ぶ',
              onPress: () =>
                navigation.navigate('Tabs', { screen: 'Practice' }),
            }}
          />
        </ScrollBody>
      ) : (
        <ScrollBody>
          <MissionBanner />
          {unfinishedSession && <ResumeCard session={unfinishedSession} />}
          {!unfinishedSession && nextExam && (
            <ListCard>
              <MenuRow
                icon={BookOpen}
                label={`${formatExamName(nextExam)}を解く`}
                description="未解答の問題があります"
                onPress={() =>
                  navigation.navigate('SessionSetup', { examId: nextExam.id })
                }
              />
            </ListCard>
          )}
          <ExamCountdown examDate={examDate} />
          <Section title="学習の進み具合">
            <OverallProgressCard progress={progress} fields={fields} />
          </Section>
          {signInPrompt}
        </ScrollBody>
      )}
    </Screen>
  );
}
