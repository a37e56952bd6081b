import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';
import { FONT_FAMILIES } from '../theme/fonts';
import type { ColorToken } from '../theme/palette';
import { usePalette } from '../theme/usePalette';

// A card's content width on the narrowest phone, used until the first layout.
const INITIAL_WIDTH = 254;

interface ChartProps {
  height: number;
  /** The text alternative. Omit it only when the same values are shown as text. */
  description?: string;
  children: (width: number) => ReactNode;
}

/** An SVG canvas in points that fills its parent's width, so labels keep their size. */
export function Chart({ height, description, children }: ChartProps) {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const hasDescription = description !== undefined;
  return (
    <View
      accessible={hasDescription}
      aria-hidden={!hasDescription}
      role="img"
      aria-label={description}
      // A hidden screen reports a width of 0.
      onLayout={event => setWidth(event.nativeEvent.layout.width || width)}
      className="pointer-events-none"
    >
      <Svg width="100%" height={height}>
        {children(width)}
      </Svg>
    </View>
  );
}

interface ChartLabelProps {
  x: number;
  y: number;
  text: string;
  anchor?: 'start' | 'middle' | 'end';
  color?: ColorToken;
}

export function ChartLabel({
  x,
  y,
  text,
  anchor = 'middle',
  color = 'muted-foreground',
}: ChartLabelProps) {
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor={anchor}
      fontSize={12}
      fontFamily={FONT_FAMILIES.regular}
      fill={usePalette()[color]}
    >
      {text}
    </SvgText>
  );
}
