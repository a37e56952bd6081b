import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation';
import { IconButton, ProgressBar, Text } from '../../../shared/ui';
import { FuriganaToggle } from '../../preferences';

interface SessionHeaderProps {
  position: number;
  total: number;
}

export const SessionHeader = memo(({ position, total }: SessionHeaderProps) => {
  const navigation = useAppNavigation();
  return (
    <View className="min-h-14 flex-row items-center gap-2 pl-1 pr-2">
      <IconButton
        icon={X}
        label="中断する"
        onPress={() => navigation.goBack()}
      />
      <View
        accessible
        aria-label={`${total}問中${position}問目`}
        className="flex-1 gap-1"
      >
        <Text size="sm" isBold>
          {`${position} / ${total}問`}
        </Text>
        <ProgressBar value={position} total={total} />
      </View>
      <FuriganaToggle />
    </View>
  );
});
