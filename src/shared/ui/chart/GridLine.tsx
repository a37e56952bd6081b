import { Line } from 'react-native-svg';
import { usePalette } from '../theme/usePalette';
import { ChartLabel } from './Chart';

interface GridLineProps {
  left: number;
  right: number;
  y: number;
  label: string;
  isThreshold?: boolean;
}

/** A horizontal line with its axis label to the left. */
export function GridLine({
  left,
  right,
  y,
  label,
  isThreshold = false,
}: GridLineProps) {
  const palette = usePalette();
  return (
    <>
      <Line
        x1={left}
        x2={right}
        y1={y}
        y2={y}
        stroke={isThreshold ? palette.foreground : palette.border}
        strokeDasharray={isThreshold ? [3, 3] : undefined}
      />
      <ChartLabel x={left - 6} y={y + 4} anchor="end" text={label} />
    </>
  );
}
