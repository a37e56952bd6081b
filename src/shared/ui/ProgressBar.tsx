import { View } from 'react-native';
import { getPercent } from '../domain/formatting';
import type { ColorToken } from './theme/palette';
import { usePalette } from './theme/usePalette';

interface ProgressBarProps {
  value: number;
  total: number;
  color?: ColorToken;
}

/** Hidden from screen readers: the caller shows the same numbers as text. */
export function ProgressBar({
  value,
  total,
  color = 'primary',
}: ProgressBarProps) {
  const backgroundColor = usePalette()[color];
  const percent = getPercent(value, total) ?? 0;
  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-border">
      {value > 0 && (
        <View
          className="h-full min-w-2 rounded-full"
          style={{ backgroundColor, width: `${percent}%` }}
        />
      )}
    </View>
  );
}
