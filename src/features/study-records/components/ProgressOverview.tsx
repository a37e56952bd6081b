import { View } from 'react-native';
import { ProgressRing, Statistic } from '../../../shared/ui';
import { FIELD_COLORS, type Field } from '../../question-bank';
import type { Progress } from '../domain/statistics';

interface ProgressOverviewProps {
  progress: Progress;
  /** A field's accuracy counts only the latest answer to each question. */
  field?: Field;
}

export function ProgressOverview({ progress, field }: ProgressOverviewProps) {
  const unit = ` / ${progress.questionCount}問`;
  const ring = field
    ? {
        label: '正答率',
        percent: progress.accuracyPercent,
        color: FIELD_COLORS[field],
      }
    : { label: '通算正答率', percent: progress.cumulativePercent };
  return (
    <View className="flex-row flex-wrap items-center justify-evenly gap-3">
      <ProgressRing {...ring} size={108} />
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
