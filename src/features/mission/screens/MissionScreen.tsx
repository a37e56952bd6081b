import { formatLongDate } from '../../../shared/domain/calendar';
import {
  Button,
  Card,
  EmptyState,
  LabeledBar,
  ListCard,
  Screen,
  ScrollBody,
  Section,
  StackHeader,
} from '../../../shared/ui';
import type { DailyMission } from '../../study-records';
import { MissionComment } from '../components/MissionComment';
import { MissionSourceList } from '../components/MissionSourceList';
import { ReminderRow } from '../components/ReminderRow';
import { useMissionBriefing } from '../hooks/useMissionBriefing';
import { useOpenTodayMission, useTodayMission } from '../hooks/useTodayMission';

const TITLE = '今日のミッション';

function MissionBriefing({ mission }: { mission: DailyMission }) {
  const { remainingCount, sources, startMission } = useMissionBriefing(mission);
  const isStarted = mission.completedCount > 0;
  const isDone = remainingCount === 0;
  return (
    <Screen
      header={<StackHeader title={TITLE} />}
      footer={
        !isDone && (
          <Button
            label={isStarted ? '続きから解く' : 'ミッションを始める'}
            onPress={startMission}
          />
        )
      }
    >
      <ScrollBody>
        <MissionComment remainingCount={remainingCount} sources={sources} />
        <Card>
          <LabeledBar
            label={formatLongDate(mission.date)}
            value={mission.completedCount}
            total={mission.questionIds.length}
            color={isDone ? 'success' : 'primary'}
          />
        </Card>
        {!isDone && (
          <Section title={isStarted ? '残りの内訳' : '今日の内訳'}>
            <MissionSourceList sources={sources} />
          </Section>
        )}
        <ListCard>
          <ReminderRow />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}

export function MissionScreen() {
  const mission = useTodayMission();
  const openTodayMission = useOpenTodayMission();
  if (mission) {
    return <MissionBriefing mission={mission} />;
  }
  return (
    <Screen header={<StackHeader title={TITLE} />}>
      <ScrollBody>
        <EmptyState
          expression="thinking"
          title="今日の問題を選んでいます"
          message="表示されないときは、もう一度読み込んでください。"
          action={{ label: 'もう一度読み込む', onPress: openTodayMission }}
        />
      </ScrollBody>
    </Screen>
  );
}
