import Timer from 'lucide-react-native/icons/timer';
import type { ComponentType } from 'react';
import { View } from 'react-native';
import {
  CompanionMessage,
  Divider,
  Icon,
  LabeledBar,
  ProgressBar,
  ProgressRing,
  Statistic,
  Tag,
  Text,
} from '../../../../shared/ui';
import type { ProFeature } from '../../domain/proFeatures';

// Miniatures of the Pro screens. Their numbers are illustrations, never the user's data.

function DrillPreview() {
  return (
    <>
      <View className="flex-row flex-wrap gap-1.5">
        <Tag label="土工" tone="accent" />
        <Tag label="コンクリート" tone="accent" />
        <Tag label="基礎工" />
      </View>
      <LabeledBar label="土木一般" value={12} total={20} />
    </>
  );
}

function ReviewPreviewRow({ stem, streak }: { stem: string; streak: number }) {
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Text size="sm" numberOfLines={1} className="min-w-24 flex-1">
        {stem}
      </Text>
      <Tag
        label={`連続正解 ${streak}/2`}
        tone={streak > 0 ? 'success' : 'neutral'}
      />
    </View>
  );
}

function ReviewPreview() {
  return (
    <>
      <ReviewPreviewRow stem="盛土の締固め" streak={1} />
      <Divider />
      <ReviewPreviewRow stem="足場の安全基準" streak={0} />
      <Divider />
      <ReviewPreviewRow stem="工程表の種類" streak={1} />
    </>
  );
}

function AnalysisPreview() {
  return (
    <View className="flex-row items-center gap-4">
      <ProgressRing label="正答率" percent={68} size={104} />
      <View className="flex-1 gap-2">
        <Statistic label="予想得点" value={31} unit="点" />
        <ProgressBar value={8} total={10} color="chart-1" />
        <ProgressBar value={4} total={10} color="chart-2" />
        <ProgressBar value={7} total={10} color="chart-3" />
      </View>
    </View>
  );
}

function MissionPreview() {
  return (
    <>
      <CompanionMessage
        expression="determined"
        message="今日は法規を鍛えよう！"
      />
      <ProgressBar value={6} total={10} />
    </>
  );
}

function NumberRow({ first, filled }: { first: number; filled: number[] }) {
  const numbers = Array.from({ length: 7 }, (_, index) => first + index);
  return (
    <View className="flex-row gap-1">
      {numbers.map(number => {
        const isFilled = filled.includes(number);
        return (
          <View
            key={number}
            className={`flex-1 items-center rounded-md py-1.5 ${
              isFilled ? 'bg-primary' : 'bg-muted'
            }`}
          >
            <Text
              size="xs"
              isBold
              color={isFilled ? 'primary-foreground' : 'muted-foreground'}
            >
              {number}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

function SimulatorPreview() {
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Icon glyph={Timer} color="foreground" />
        <Text isBold className="grow">
          84:05
        </Text>
        <Tag label="専門土木 4/6" tone="accent" />
      </View>
      <NumberRow first={17} filled={[17, 19, 20, 22]} />
    </>
  );
}

function StudyLogPreview() {
  return (
    <>
      <View className="flex-row flex-wrap gap-x-6">
        <Statistic label="学習した日" value={24} unit="日" />
        <Statistic label="連続" value={4} unit="日" />
      </View>
      <NumberRow first={8} filled={[8, 9, 11, 12, 13, 14]} />
    </>
  );
}

export const FEATURE_PREVIEWS: Record<ProFeature, ComponentType> = {
  drill: DrillPreview,
  review: ReviewPreview,
  analysis: AnalysisPreview,
  mission: MissionPreview,
  simulator: SimulatorPreview,
  studyLog: StudyLogPreview,
};
