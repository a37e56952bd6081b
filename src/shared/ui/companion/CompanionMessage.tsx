import { View } from 'react-native';
import { Text } from '../Text';
import { Companion } from './Companion';
import type { Expression } from './CompanionFace';

interface CompanionMessageProps {
  message: string;
  expression?: Expression;
}

/** The companion beside a speech bubble. */
export function CompanionMessage({
  message,
  expression,
}: CompanionMessageProps) {
  return (
    <View accessible className="flex-row items-start gap-3">
      <View className="h-16 w-16 items-center justify-end overflow-hidden rounded-full bg-accent">
        <Companion expression={expression} size={60} />
      </View>
      <View className="flex-1 rounded-2xl rounded-tl-sm bg-accent px-4 py-3">
        <Text size="xs" isBold color="accent-foreground">
          モグ監督
        </Text>
        <Text size="sm" color="accent-foreground">
          {message}
        </Text>
      </View>
    </View>
  );
}
