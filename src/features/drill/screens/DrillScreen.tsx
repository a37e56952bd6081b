import { Pressable, View } from 'react-native';
import { formatPercent } from '../../../shared/domain/formatting';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Chip,
  ListCard,
  Notice,
  RadioMark,
  Screen,
  ScrollBody,
  Section,
  StackHeader,
  Text,
} from '../../../shared/ui';
import { FIELD_LABELS, TOPIC_LABELS } from '../../question-bank';
import {
  SessionLengthSection,
  StartSessionFooter,
  UnfinishedSessionNotice,
  type FieldProgress,
} from '../../study-records';
import { useDrillSetup } from '../hooks/useDrillSetup';

interface FieldOptionProps {
  progress: FieldProgress;
  isSelected: boolean;
  onPress: () => void;
}

function FieldOption({ progress, isSelected, onPress }: FieldOptionProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 px-4 py-2 active:bg-muted"
    >
      <RadioMark isSelected={isSelected} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text isBold={isSelected}>{FIELD_LABELS[progress.field]}</Text>
        <Text size="sm" color="muted-foreground">
          {`正答率 ${formatPercent(progress.accuracyPercent)}`}
        </Text>
      </View>
    </Pressable>
  );
}

export function DrillScreen({ route }: ScreenProps<'Drill'>) {
  const drill = useDrillSetup(route.params);
  return (
    <Screen
      header={<StackHeader title="分野別ドリル" />}
      footer={
        <StartSessionFooter
          questionCount={drill.questionCount}
          onStart={drill.startDrill}
        />
      }
    >
      <ScrollBody>
        <UnfinishedSessionNotice mode="drill" />
        <Section title="分野">
          <View role="radiogroup" aria-label="分野">
            <ListCard>
              {drill.fields.map(progress => (
                <FieldOption
                  key={progress.field}
                  progress={progress}
                  isSelected={progress.field === drill.field}
                  onPress={() => drill.selectField(progress.field)}
                />
              ))}
            </ListCard>
          </View>
        </Section>
        <SessionLengthSection
          maxCount={drill.maxCount}
          onChange={drill.setMaxCount}
        />
        <Section title="テーマ（いくつでも選べます）">
          <View className="flex-row flex-wrap gap-2">
            <Chip
              role="checkbox"
              label="全テーマ"
              isSelected={drill.selectedTopics.length === 0}
              onPress={drill.selectAllTopics}
            />
            {drill.topics.map(({ topic, questionCount }) => (
              <Chip
                key={topic}
                role="checkbox"
                label={TOPIC_LABELS[topic]}
                count={questionCount}
                isSelected={drill.selectedTopics.includes(topic)}
                onPress={() => drill.toggleTopic(topic)}
              />
            ))}
          </View>
        </Section>
        <Notice message="全年度から、間違えた問題、未解答の問題、しばらく解いていない問題の順に出題します。" />
      </ScrollBody>
    </Screen>
  );
}
