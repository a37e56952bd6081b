import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../navigation';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function TabHeader({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string;
}) {
  const navigation = useAppNavigation();
  return (
    <View className="flex-row items-center py-3 pl-5 pr-2">
      <View className="flex-1">
        <Text role="heading" size="2xl" isBold numberOfLines={1}>
          {title}
        </Text>
        <Text size="sm" color="muted-foreground" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
      <IconButton
        icon={Settings}
        label="設定"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

export function StackHeader({
  title,
  action,
}: {
  title: string;
  action?: ReactNode;
}) {
  const navigation = useAppNavigation();
  return (
    <View className="min-h-14 flex-row items-center gap-1 pl-1 pr-2">
      <IconButton
        icon={ChevronLeft}
        label="戻る"
        onPress={() => navigation.goBack()}
      />
      <Text
        role="heading"
        size="lg"
        isBold
        numberOfLines={2}
        className="flex-1"
      >
        {title}
      </Text>
      {action}
    </View>
  );
}
