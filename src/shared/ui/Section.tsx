import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function Section({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <View className="gap-2">
      <Text
        role="heading"
        size="sm"
        color="muted-foreground"
        isBold
        className="px-1"
      >
        {title}
      </Text>
      {children}
    </View>
  );
}
