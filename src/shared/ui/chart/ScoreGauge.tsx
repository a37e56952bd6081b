import { View } from 'react-native';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { ThresholdAxis, ThresholdBar } from './ThresholdBar';

interface ScoreGaugeProps {
  score: number;
  maxScore: number;
  passMark: number;
}

/** An exam score against the pass mark. */
export function ScoreGauge({ score, maxScore, passMark }: ScoreGaugeProps) {
  const scale = { threshold: passMark, max: maxScore, unit: '点' };
  const isPassing = score >= passMark;
  return (
    <View>
      <View
        accessible
        className="flex-row flex-wrap items-center justify-between gap-x-2 pb-1"
      >
        <Text size="3xl" isBold>
          {score}
          {/* Android gives a line the height of its last fragment. */}
          <Text
            color="muted-foreground"
            className="leading-[2.375rem]"
          >{` / ${maxScore}点`}</Text>
        </Text>
        <Tag
          label={
            isPassing ? '合格ライン到達' : `合格まであと${passMark - score}点`
          }
          tone={isPassing ? 'success' : 'warning'}
        />
      </View>
      <ThresholdBar
        value={score}
        scale={scale}
        color={isPassing ? 'success' : 'primary'}
      />
      <ThresholdAxis scale={scale} />
    </View>
  );
}
