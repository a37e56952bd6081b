import { ActivityIndicator, View } from 'react-native';
import { Button } from './Button';
import { Companion } from './companion/Companion';
import type { Expression } from './companion/CompanionFace';
import { Text } from './Text';
import { usePalette } from './theme/usePalette';

interface EmptyStateProps {
  title: string;
  message: string;
  expression?: Expression;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({
  title,
  message,
  expression,
  action,
}: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-2 py-6">
      <View className="mb-3 h-40 w-40 items-center justify-end overflow-hidden rounded-full bg-accent">
        <Companion expression={expression} size={140} />
      </View>
      <Text role="heading" size="lg" isBold className="text-center">
        {title}
      </Text>
      <Text size="sm" color="muted-foreground" className="text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-4 w-full max-w-72" />}
    </View>
  );
}

export function LoadingState() {
  const palette = usePalette();
  return (
    <View
      accessible
      aria-label="読み込み中"
      className="grow items-center justify-center p-6"
    >
      <ActivityIndicator size="large" color={palette.primary} />
    </View>
  );
}

export function ReadErrorState({ onRetry }: { onRetry: () => void }) {
  return (
    <EmptyState
      expression="worried"
      title="データを読み込めませんでした"
      message="保存した記録は消していません。"
      action={{ label: 'もう一度読み込む', onPress: onRetry }}
    />
  );
}
