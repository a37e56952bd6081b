import { Platform, View } from 'react-native';
import Svg, { Circle, Text as SvgText } from 'react-native-svg';
import { formatPercent } from '../domain/formatting';
import { FONT_FAMILIES } from './theme/fonts';
import type { ColorToken } from './theme/palette';
import { usePalette } from './theme/usePalette';

const RADIUS = 54;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface ProgressRingProps {
  label: string;
  percent: number | undefined;
  color?: ColorToken;
  size?: number;
}

export function ProgressRing({
  label,
  percent,
  color = 'primary',
  size = 120,
}: ProgressRingProps) {
  const palette = usePalette();
  const ring = { cx: 60, cy: 60, r: RADIUS, fill: 'none', strokeWidth: 10 };
  const arcLength = (CIRCUMFERENCE * (percent ?? 0)) / 100;
  return (
    <View
      accessible
      role="img"
      aria-label={`${label} ${formatPercent(percent)}`}
    >
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Circle {...ring} stroke={palette.border} />
        {arcLength > 0 && (
          <Circle
            {...ring}
            stroke={palette[color]}
            strokeLinecap="round"
            strokeDasharray={[arcLength, CIRCUMFERENCE]}
            transform="rotate(-90 60 60)"
          />
        )}
        <SvgText
          x={60}
          y={46}
          textAnchor="middle"
          fontSize={14}
          fontFamily={FONT_FAMILIES.regular}
          fill={palette['muted-foreground']}
        >
          {label}
        </SvgText>
        <SvgText
          x={60}
          y={77}
          textAnchor="middle"
          fontSize={26}
          fontFamily={FONT_FAMILIES.bold}
          // On iOS, SVG text selects the face by weight and not by name.
          fontWeight={Platform.select({ ios: 'bold' })}
          fill={palette.foreground}
        >
          {formatPercent(percent)}
        </SvgText>
      </Svg>
    </View>
  );
}
