import ChartLine from 'lucide-react-native/icons/chart-line';
import { Fragment } from 'react';
import { Circle, Line } from 'react-native-svg';
import { formatShortDate } from '../../../shared/domain/calendar';
import { formatPercent } from '../../../shared/domain/formatting';
import {
  Card,
  CardTitle,
  Chart,
  ChartLabel,
  GridLine,
  Text,
  usePalette,
} from '../../../shared/ui';
import { PASS_PERCENT } from '../../question-bank';
import { TREND_DAY_COUNT, type TrendPoint } from '../domain/studyLog';

const PLOT = { left: 46, top: 10, bottom: 140, inset: 14 };
const GRID_PERCENTS = [0, 30, PASS_PERCENT, 100];
const LABELED_INDEXES = [0, 10, 20];

function getY(percent: number): number {
  return PLOT.bottom - ((PLOT.bottom - PLOT.top) * percent) / 100;
}

function describeTrend(points: readonly TrendPoint[]): string {
  const values = points
    .filter(point => point.percent !== undefined)
    .map(
      ({ date, percent }) =>
        `${formatShortDate(date)} ${formatPercent(percent)}`,
    );
  return `日ごとの正答率の折れ線グラフ。${
    values.join('、') || '解答はありません'
  }`;
}

function TrendPlot({
  points,
  width,
}: {
  points: readonly TrendPoint[];
  width: number;
}) {
  const { primary } = usePalette();
  const lastIndex = points.length - 1;
  const getX = (index: number) =>
    PLOT.left +
    PLOT.inset +
    ((width - PLOT.left - 2 * PLOT.inset) * index) / lastIndex;
  const labelY = PLOT.bottom + 18;
  return (
    <>
      {GRID_PERCENTS.map(percent => (
        <GridLine
          key={percent}
          left={PLOT.left}
          right={width}
          y={getY(percent)}
          label={formatPercent(percent)}
          isThreshold={percent === PASS_PERCENT}
        />
      ))}
      {LABELED_INDEXES.map(index => (
        <ChartLabel
          key={index}
          x={getX(index)}
          y={labelY}
          text={formatShortDate(points[index].date)}
        />
      ))}
      <ChartLabel x={getX(lastIndex)} y={labelY} text="今日" />
      {points.map(({ date, percent }, index) => {
        const previousPercent = points[index - 1]?.percent;
        return percent === undefined ? null : (
          <Fragment key={date}>
            {previousPercent !== undefined && (
              <Line
                x1={getX(index - 1)}
                y1={getY(previousPercent)}
                x2={getX(index)}
                y2={getY(percent)}
                stroke={primary}
                strokeWidth={2}
              />
            )}
            <Circle cx={getX(index)} cy={getY(percent)} r={3} fill={primary} />
          </Fragment>
        );
      })}
    </>
  );
}

export function TrendCard({ points }: { points: readonly TrendPoint[] }) {
  return (
    <Card className="gap-3">
      <CardTitle icon={ChartLine} title={`${TREND_DAY_COUNT}日間の正答率`} />
      <Chart height={162} description={describeTrend(points)}>
        {width => <TrendPlot points={points} width={width} />}
      </Chart>
      <Text size="xs" color="muted-foreground">
        点線は合格ラインです。解答のない日は線が途切れます。
      </Text>
    </Card>
  );
}
