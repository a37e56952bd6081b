import type { ComponentType } from 'react';
import { View } from 'react-native';
import type { ColorToken } from './theme/palette';
import { usePalette } from './theme/usePalette';

/** The default export of `lucide-react-native/icons/<name>`. */
export type IconGlyph = ComponentType<{
  size?: number;
  color?: string;
  fill?: string;
  strokeWidth?: number;
}>;

interface IconProps {
  glyph: IconGlyph;
  color?: ColorToken;
  size?: number;
  strokeWidth?: number;
  isFilled?: boolean;
}

export function Icon({
  glyph: Glyph,
  color = 'muted-foreground',
  size = 20,
  strokeWidth = 2,
  isFilled = false,
}: IconProps) {
  const hexColor = usePalette()[color];
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={hexColor}
        strokeWidth={strokeWidth}
        fill={isFilled ? hexColor : 'none'}
      />
    </View>
  );
}

export function IconTile({ glyph }: { glyph: IconGlyph }) {
  return (
    <View className="rounded-lg bg-primary/10 p-2">
      <Icon glyph={glyph} color="primary" />
    </View>
  );
}
