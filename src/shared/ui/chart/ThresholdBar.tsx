import { Line, Rect } from 'react-native-svg';
import type { ColorToken } from '../theme/palette';
import { usePalette } from '../theme/usePalette';
import { Chart, ChartLabel } from './Chart';

const BAR = { x: 0, y: 4, height: 12, rx: 6 };
const HEIGHT = 20;

/** A scale from 0 to `max` with the pass line at `threshold`. */
interface ThresholdScale {
  threshold: number;
  max: number;
  unit: string;
}

interface ThresholdBarProps {
  value: number;
  scale: ThresholdScale;
  color: ColorToken;
}

export function ThresholdBar({ value, scale, color }: ThresholdBarProps) {
  const palette = usePalette();
  return (
    <Chart height={HEIGHT}>
      {width => {
        const thresholdX = (width * scale.threshold) / scale.max;
        return (
          <>
            <Rect {...BAR} width={width} fill={palette.border} />
            <Rect
              {...BAR}
              width={(width * value) / scale.max}
              fill={palette[color]}
            />
            <Line
              x1={thresholdX}
              x2={thresholdX}
              y1={0}
              y2={HEIGHT}
              stroke={palette.foreground}
              strokeWidth={1.5}
            />
          </>
        );
      }}
    </Chart>
  );
}

/** The labels under one or more `ThresholdBar`s. */
export function ThresholdAxis({ scale }: { scale: ThresholdScale }) {
  const { threshold, max, unit } = scale;
  const thresholdLabel = `合格ライン ${threshold}${unit}`;
  return (
    <Chart height={18} description={thresholdLabel}>
      {width => (
        <>
          <ChartLabel x={0} y={14} anchor="start" text="0" />
          <ChartLabel
            x={(width * threshold) / max}
            y={14}
            color="foreground"
            text={thresholdLabel}
          />
          <ChartLabel x={width} y={14} anchor="end" text={`${max}${unit}`} />
        </>
      )}
    </Chart>
  );
}
