import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import { Pressable, View } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation';
import { IconTile, Text } from '../../../shared/ui';
import { ProBadge, useIsPro } from '../../billing';

const ENTRIES = [
  { routeName: 'Drill', label: '分野別ドリル', icon: Target },
  { routeName: 'ReviewList', label: '復習リスト', icon: RotateCcw },
  { routeName: 'Simulator', label: '模擬試験', icon: Timer },
] as const;

export function ProEntries() {
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  return (
    <View className="flex-row gap-2">
      {ENTRIES.map(({ routeName, label, icon }) => (
        <Pressable
          key={routeName}
          role="button"
          aria-label={isPro ? label : `${label}、Pro限定`}
          onPress={() => navigation.navigate(routeName)}
          className="flex-1 items-center gap-1.5 rounded-xl border border-border bg-card px-1 py-3 active:opacity-70"
        >
          <IconTile glyph={icon} />
          <Text size="sm" isBold className="grow text-center">
            {label}
          </Text>
          {!isPro && <ProBadge />}
        </Pressable>
      ))}
    </View>
  );
}
