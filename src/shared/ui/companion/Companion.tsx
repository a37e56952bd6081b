import { View } from 'react-native';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';
import { COMPANION_COLORS as COLORS } from '../theme/palette';
import { CompanionFace, type Expression } from './CompanionFace';

function Paw({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Path
        d="M-5.5-5l-1.5-6M0-6v-7M5.5-5l1.5-6"
        stroke={COLORS.muzzle}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Ellipse rx={10} ry={9} fill={COLORS.fur} />
      <Ellipse cy={1} rx={5} ry={4} fill={COLORS.nose} />
    </G>
  );
}

function Helmet() {
  return (
    <G>
      <Path d="M25 46c0-22 15-35 35-35s35 13 35 35z" fill={COLORS.helmet} />
      <Rect
        x={53}
        y={7}
        width={14}
        height={13}
        rx={4}
        fill={COLORS.helmetShade}
      />
      <Path
        d="M34 35q3-11 12-16"
        fill="none"
        stroke={COLORS.highlight}
        strokeOpacity={0.6}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Path
        d="M60 25v14M53 32h14"
        stroke={COLORS.helmetCross}
        strokeWidth={5}
      />
      <Rect
        x={17}
        y={43}
        width={86}
        height={9}
        rx={4.5}
        fill={COLORS.helmetShade}
      />
    </G>
  );
}

interface CompanionProps {
  expression?: Expression;
  size: number;
}

/** モグ監督, drawn from the chest up. Decorative, so hidden from screen readers. */
export function Companion({ expression = 'smiling', size }: CompanionProps) {
  const isLeftPawRaised = expression === 'cheering';
  const isRightPawRaised = isLeftPawRaised || expression === 'determined';
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Path d="M20 120c0-24 14-36 40-36s40 12 40 36z" fill={COLORS.jacket} />
        <Path d="M42 90v30M78 90v30" stroke={COLORS.helmet} strokeWidth={7} />
        <Ellipse cx={60} cy={65} rx={38} ry={32} fill={COLORS.fur} />
        <Ellipse cx={60} cy={78} rx={19} ry={14} fill={COLORS.muzzle} />
        <Path
          d="M35 73l-9-1M36 79l-8 3M85 73l9-1M84 79l8 3"
          stroke={COLORS.line}
          strokeWidth={1.4}
          strokeLinecap="round"
        />
        <Ellipse cx={60} cy={69} rx={8} ry={6} fill={COLORS.nose} />
        <Ellipse
          cx={57.5}
          cy={67}
          rx={2.4}
          ry={1.4}
          fill={COLORS.highlight}
          fillOpacity={0.7}
        />
        <Helmet />
        <CompanionFace expression={expression} />
        <Paw
          transform={
            isLeftPawRaised
              ? 'translate(17 90) rotate(-30)'
              : 'translate(31 109) rotate(30)'
          }
        />
        <Paw
          transform={
            isRightPawRaised
              ? 'translate(103 90) rotate(30)'
              : 'translate(89 109) rotate(-30)'
          }
        />
      </Svg>
    </View>
  );
}
