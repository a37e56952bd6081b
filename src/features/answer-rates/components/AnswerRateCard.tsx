import Circle from 'lucide-react-native/icons/circle';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import {
  formatCount,
  formatPercent,
  getPercent,
} from '../../../shared/domain/formatting';
import { Card, CardTitle, Icon, ProgressBar, Text } from '../../../shared/ui';
import type { RateSummary } from '../domain/summarizeRate';
import { useAnswerRate } from '../hooks/useAnswerRate';

const STATUS_MESSAGES = {
  loading: '読み込み中…',
  unavailable: 'オフラインのため表示できません',
  insufficient: 'まだデータが足りません',
};

interface RateDetailsProps {
  summary: RateSummary;
  correctIndexes: readonly number[];
}

function RateDetails({ summary, correctIndexes }: RateDetailsProps) {
  return (
    <>
      <View accessible className="flex-row flex-wrap items-baseline gap-x-3">
        <Text size="3xl" isBold>
          {formatPercent(summary.correctPercent)}
        </Text>
        <Text size="sm" color="muted-foreground">
          {`${formatCount(summary.sampleSize)}人が解答`}
        </Text>
      </View>
      {summary.choiceCounts.map((count, choiceIndex) => {
        const isCorrect = correctIndexes.includes(choiceIndex);
        const share = formatPercent(getPercent(count, summary.sampleSize));
        return (
          <View
            key={choiceIndex}
            accessible
            aria-label={`${isCorrect ? '正解の' : ''}${
              choiceIndex + 1
            }を選んだ人 ${share}`}
            className="flex-row items-center gap-2"
          >
            <View className="w-3.5">
              {isCorrect && (
                <Icon
                  glyph={Circle}
                  color="success"
                  size={14}
                  strokeWidth={3}
                />
              )}
            </View>
            <Text
              size="sm"
              isBold={isCorrect}
              className="min-w-3.5 text-center"
            >
              {choiceIndex + 1}
            </Text>
            <View className="flex-1">
              <ProgressBar
                value={count}
                total={summary.sampleSize}
                color={isCorrect ? 'success' : 'outline'}
              />
            </View>
            <Text size="sm" isBold={isCorrect} className="min-w-12 text-right">
              {share}
            </Text>
          </View>
        );
      })}
    </>
  );
}

interface AnswerRateCardProps {
  questionId: string;
  correctIndexes: readonly number[];
}

export function AnswerRateCard({
  questionId,
  correctIndexes,
}: AnswerRateCardProps) {
  const rate = useAnswerRate(questionId, correctIndexes);
  return (
    <Card className="gap-2">
      <CardTitle icon={Users} title="みんなの正答率" />
      {rate.status === 'available' ? (
        <RateDetails summary={rate.summary} correctIndexes={correctIndexes} />
      ) : (
        <Text size="sm" color="muted-foreground">
          {STATUS_MESSAGES[rate.status]}
        </Text>
      )}
    </Card>
  );
}
