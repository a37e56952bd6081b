import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';
import { formatPercent } from '../../../shared/domain/formatting';
import {
  Icon,
  Tag,
  Text,
  ThresholdBar,
  type ColorToken,
} from '../../../shared/ui';
import { PASS_PERCENT } from '../../question-bank';
import { MIN_RANKED_ATTEMPTS, type Progress } from '../../study-records';

export const ACCURACY_SCALE = { threshold: PASS_PERCENT, max: 100, unit: '%' };

interface AccuracyRowProps {
  label: string;
  progress: Progress;
  color: ColorToken;
  /** What a tap does, for screen readers. */
  hint: string;
  onPress: () => void;
}

/** One bar of a horizontal accuracy chart. */
export function AccuracyRow({
  label,
  progress,
  color,
  hint,
  onPress,
}: AccuracyRowProps) {
  const percent = formatPercent(progress.accuracyPercent);
  const hasEnoughData = progress.attempts >= MIN_RANKED_ATTEMPTS;
  return (
    <Pressable
      role="button"
      aria-label={`${label}、正答率 ${percent}${
        hasEnoughData ? '' : '、データ不足'
      }`}
      accessibilityHint={hint}
      onPress={onPress}
      className="min-h-12 justify-center pt-2 active:opacity-70"
    >
      <View className="flex-row items-center gap-1">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text size="sm" className="max-w-full">
            {label}
          </Text>
          {!hasEnoughData && <Tag label="データ不足" />}
        </View>
        <Text isBold>{percent}</Text>
        <Icon glyph={ChevronRight} size={16} />
      </View>
      <ThresholdBar
        value={progress.accuracyPercent ?? 0}
        scale={ACCURACY_SCALE}
        color={hasEnoughData ? color : 'outline'}
      />
    </Pressable>
  );
}
