import { View } from 'react-native';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import type { ColorToken } from './theme/palette';

interface LabeledBarProps {
  label: string;
  value: number;
  total: number;
  color?: ColorToken;
}

/** A progress bar under its label and "value / total". */
export function LabeledBar({ label, value, total, color }: LabeledBarProps) {
  return (
    <View
      accessible
      aria-label={`${label} ${total}問中${value}問`}
      className="gap-1.5"
    >
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text size="sm">{label}</Text>
        <Text size="sm" color="muted-foreground">
          <Text size="sm" isBold>
            {value}
          </Text>
          {` / ${total}問`}
        </Text>
      </View>
      <ProgressBar value={value} total={total} color={color} />
    </View>
  );
}
