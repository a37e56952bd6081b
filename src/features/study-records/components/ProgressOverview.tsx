import { View } from 'react-native';
import { ProgressRing, Statistic, type ColorToken } from '../../../shared/ui';
import type { Progress } from '../domain/statistics';

interface ProgressOverviewProps {
  progress: Progress;
  color?: ColorToken;
}

export function ProgressOverview({ progress, color }: ProgressOverviewProps) {
  const unit = ` / ${progress.questionCount}問`;
  return (
    <View className="flex-row flex-wrap items-center justify-evenly gap-3">
      <ProgressRing
        label="正答率"
        percent={progress.accuracyPercent}
        color={color}
        size={108}
      />
      <View className="max-w-full gap-2">
        <Statistic
          label="解答した問題"
          value={progress.answeredCount}
          unit={unit}
        />
        <Statistic
          label="正解した問題"
          value={progress.correctCount}
          unit={unit}
        />
      </View>
    </View>
  );
}
