import { View } from 'react-native';
import { Rect } from 'react-native-svg';
import { formatDuration } from '../../../../shared/domain/formatting';
import {
  Card,
  Chart,
  ChartLabel,
  GridLine,
  Statistic,
  Tag,
  Text,
  usePalette,
} from '../../../../shared/ui';
import type { ExamResult, QuestionResult } from '../../domain/scoreExam';

const PLOT = { left: 40, top: 10, bottom: 100 };
const NUMBER_LABEL_INTERVAL = 20;

interface TimeCardProps {
  examResult: ExamResult;
  slowestResults: readonly QuestionResult[];
}

function TimeChart({ examResult: { results }, slowestResults }: TimeCardProps) {
  const palette = usePalette();
  const maxMinutes =
    Math.ceil(Math.max(1, ...results.map(result => result.durationSec)) / 120) *
    2;
  const getY = (minutes: number) =>
    PLOT.bottom - ((PLOT.bottom - PLOT.top) * minutes) / maxMinutes;
  return (
    <Chart
      height={120}
      description="問題ごとの解答時間の棒グラフ。各問の時間は下の一覧にあります。"
    >
      {width => {
        const step = (width - PLOT.left) / results.length;
        const getX = (number: number) => PLOT.left + (number - 1) * step;
        return (
          <>
            {[0, maxMinutes / 2, maxMinutes].map(minutes => (
              <GridLine
                key={minutes}
                left={PLOT.left}
                right={width}
                y={getY(minutes)}
                label={`${minutes}分`}
              />
            ))}
            {results.map(result => (
              <Rect
                key={result.questionId}
                x={getX(result.question.number)}
                y={getY(result.durationSec / 60)}
                width={step * 0.7}
                height={PLOT.bottom - getY(result.durationSec / 60)}
                fill={
                  slowestResults.includes(result)
                    ? palette.warning
                    : palette['chart-1']
                }
              />
            ))}
            {results
              .map(result => result.question.number)
              .filter(number => number % NUMBER_LABEL_INTERVAL === 10)
              .map(number => (
                <ChartLabel
                  key={number}
                  x={getX(number)}
                  y={PLOT.bottom + 16}
                  text={`No.${number}`}
                />
              ))}
          </>
        );
      }}
    </Chart>
  );
}

export function TimeCard({ examResult, slowestResults }: TimeCardProps) {
  return (
    <Card className="gap-2">
      <Statistic
        label="解答にかけた時間"
        value={formatDuration(examResult.durationSec)}
      />
      <TimeChart examResult={examResult} slowestResults={slowestResults} />
      {slowestResults.length > 0 && (
        <View accessible className="flex-row flex-wrap gap-1.5">
          <Text size="xs" color="muted-foreground" className="w-full">
            時間がかかった問題
          </Text>
          {slowestResults.map(({ question, durationSec }) => (
            <Tag
              key={question.id}
              tone="warning"
              label={`No.${question.number}・${formatDuration(durationSec)}`}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
