import { View } from 'react-native';
import { formatDuration } from '../../../shared/domain/formatting';
import {
  Card,
  CompanionMessage,
  ProgressRing,
  Statistic,
  Text,
} from '../../../shared/ui';
import { PASS_PERCENT } from '../../question-bank';
import type { SessionSummary } from '../domain/summarizeSession';

function getComment(
  { wrongQuestionIds }: SessionSummary,
  isPassing: boolean,
): string {
  if (wrongQuestionIds.length === 0) {
    return '全問正解！文句なしの仕上がりだよ。';
  }
  return isPassing
    ? `合格ラインの${PASS_PERCENT}%に届いたね。間違えた問題も見直しておこう。`
    : 'おつかれさま！間違えた問題の解説を読めば、次は取れるよ。';
}

interface ScoreCardProps {
  title: string;
  summary: SessionSummary;
}

export function ScoreCard({ title, summary }: ScoreCardProps) {
  const isPassing = (summary.percent ?? 0) >= PASS_PERCENT;
  return (
    <Card className="gap-4">
      <Text role="heading" isBold className="text-center">
        {title}
      </Text>
      <View className="flex-row flex-wrap items-center justify-center gap-x-5 gap-y-3">
        <ProgressRing
          label="正答率"
          percent={summary.percent}
          color={isPassing ? 'success' : 'primary'}
        />
        <View className="gap-2">
          <Statistic
            label="正解数"
            value={summary.correctCount}
            unit={` / ${summary.answers.length}問`}
          />
          <Statistic
            label="解答時間"
            value={formatDuration(summary.durationSec)}
          />
        </View>
      </View>
      <CompanionMessage
        expression={isPassing ? 'cheering' : 'determined'}
        message={getComment(summary, isPassing)}
      />
    </Card>
  );
}
