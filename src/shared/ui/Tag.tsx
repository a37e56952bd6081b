import { View } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './theme/tones';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconGlyph;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps) {
  const { surfaceClass, color } = TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-md px-2 py-0.5 ${surfaceClass}`}
    >
      {icon && <Icon glyph={icon} color={color} size={12} strokeWidth={2.5} />}
      <Text size="xs" isBold color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
