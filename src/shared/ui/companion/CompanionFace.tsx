import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { COMPANION_COLORS as COLORS } from '../theme/palette';

export type Expression =
  | 'smiling'
  | 'cheering'
  | 'determined'
  | 'thinking'
  | 'worried';

function FaceLine({ path }: { path: string }) {
  return (
    <Path
      d={path}
      fill="none"
      stroke={COLORS.line}
      strokeWidth={2.2}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function OpenEyes() {
  return (
    <G>
      <Ellipse cx={43} cy={63} rx={3.6} ry={4.2} fill={COLORS.line} />
      <Ellipse cx={77} cy={63} rx={3.6} ry={4.2} fill={COLORS.line} />
      <Circle cx={44.2} cy={61.5} r={1.3} fill={COLORS.highlight} />
      <Circle cx={78.2} cy={61.5} r={1.3} fill={COLORS.highlight} />
    </G>
  );
}

function OpenMouth() {
  return (
    <G>
      <Path d="M52 78h16c0 7-4 10-8 10s-8-3-8-10z" fill={COLORS.line} />
      <Ellipse cx={60} cy={85.4} rx={4} ry={2.4} fill={COLORS.nose} />
      <Path d="M56.5 78h7v3.2h-7z" fill={COLORS.highlight} />
    </G>
  );
}

export function CompanionFace({ expression }: { expression: Expression }) {
  switch (expression) {
    case 'smiling':
      return (
        <G>
          <OpenEyes />
          <FaceLine path="M51 79q4.5 5 9 0q4.5 5 9 0" />
        </G>
      );
    case 'cheering':
      return (
        <G>
          <FaceLine path="M38 64q5-7 10 0M72 64q5-7 10 0" />
          <OpenMouth />
          <Path
            d="M13 16l2 6 6 2-6 2-2 6-2-6-6-2 6-2zM105 12l2 5 5 2-5 2-2 5-2-5-5-2 5-2z"
            fill={COLORS.helmet}
          />
        </G>
      );
    case 'determined':
      return (
        <G>
          <OpenEyes />
          <FaceLine path="M38 55l10 3M82 55l-10 3" />
          <OpenMouth />
        </G>
      );
    case 'thinking':
      return (
        <G>
          <FaceLine path="M38 62q5 4 10 0M72 62q5 4 10 0M55 82l10-1" />
        </G>
      );
    case 'worried':
      return (
        <G>
          <OpenEyes />
          <FaceLine path="M37 58l9-3M83 58l-9-3M54 83q6-5 12 0" />
          <Path
            d="M101 54q6 9 4 12a4.5 4.5 0 0 1-8 0q-2-3 4-12z"
            fill={COLORS.sweat}
          />
        </G>
      );
  }
}
