import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './theme/tones';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconGlyph;
}

export function Notice({
  message,
  tone = 'neutral',
  icon = Info,
}: NoticeProps) {
  const { surfaceClass, color } = TONES[tone];
  return (
    <View className={`flex-row gap-2 rounded-xl p-3 ${surfaceClass}`}>
      <View className="pt-0.5">
        <Icon glyph={icon} color={color} size={18} />
      </View>
      <Text size="sm" color={color} className="flex-1">
        {message}
      </Text>
    </View>
  );
}
