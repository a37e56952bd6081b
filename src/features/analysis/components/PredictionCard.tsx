import Gauge from 'lucide-react-native/icons/gauge';
import {
  Card,
  CardTitle,
  LabeledBar,
  ScoreGauge,
  Text,
} from '../../../shared/ui';
import { getPassMark, type Exam } from '../../question-bank';
import {
  MIN_PREDICTION_QUESTION_COUNT,
  type Prediction,
} from '../domain/predictScore';

interface PredictionCardProps {
  paper: Exam;
  prediction: Prediction | undefined;
  answeredCount: number;
}

export function PredictionCard({
  paper,
  prediction,
  answeredCount,
}: PredictionCardProps) {
  return (
    <Card className="gap-3">
      <CardTitle icon={Gauge} title="予想得点（目安）" />
      {prediction ? (
        <ScoreGauge
          score={Math.round(prediction.score)}
          maxScore={paper.requiredAnswerCount}
          passMark={getPassMark(paper)}
        />
      ) : (
        <LabeledBar
          label={`あと${
            MIN_PREDICTION_QUESTION_COUNT - answeredCount
          }問で表示します`}
          value={answeredCount}
          total={MIN_PREDICTION_QUESTION_COUNT}
        />
      )}
      <Text size="xs" color="muted-foreground">
        初めて解いたときの正誤をもとに、選択問題で得意なテーマを選んだ場合の点数を推定しています。
      </Text>
    </Card>
  );
}
