import { View } from 'react-native';
import { Text } from './Text';

interface StatisticProps {
  label: string;
  value: string | number;
  unit?: string;
}

export function Statistic({ label, value, unit = '' }: StatisticProps) {
  return (
    <View accessible aria-label={`${label} ${value}${unit}`}>
      <Text size="xs" color="muted-foreground">
        {label}
      </Text>
      <View className="flex-row items-baseline">
        <Text size="2xl" isBold>
          {value}
        </Text>
        <Text size="sm" color="muted-foreground" className="shrink">
          {unit}
        </Text>
      </View>
    </View>
  );
}
