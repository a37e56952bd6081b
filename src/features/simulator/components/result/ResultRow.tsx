import Hourglass from 'lucide-react-native/icons/hourglass';
import Minus from 'lucide-react-native/icons/minus';
import { View } from 'react-native';
import { formatDuration } from '../../../../shared/domain/formatting';
import { Icon, Tag } from '../../../../shared/ui';
import { QuestionRow, ResultMark } from '../../../question-bank';
import type { QuestionResult } from '../../domain/scoreExam';

function getRemark({
  chosenIndex,
  isExcess,
  question,
}: QuestionResult): string | undefined {
  if (chosenIndex === null) {
    return question.isOptional ? '選択せず' : '未解答';
  }
  return isExcess ? '採点対象外' : undefined;
}

interface ResultRowProps {
  result: QuestionResult;
  isSlow: boolean;
  onPress: () => void;
}

export function ResultRow({ result, isSlow, onPress }: ResultRowProps) {
  const { question, chosenIndex, isCorrect } = result;
  const isSkipped = question.isOptional && chosenIndex === null;
  const verdict = isCorrect ? '正解' : '不正解';
  const remark = getRemark(result);
  const duration = formatDuration(result.durationSec);
  return (
    <QuestionRow
      questionId={question.id}
      statusLabel={[!isSkipped && verdict, remark, duration]
        .filter(Boolean)
        .join('、')}
      mark={
        isSkipped ? (
          <Icon glyph={Minus} size={22} />
        ) : (
          <ResultMark isCorrect={isCorrect} />
        )
      }
      details={
        <View className="flex-row flex-wrap gap-1.5">
          {isSlow ? (
            <Tag label={duration} tone="warning" icon={Hourglass} />
          ) : (
            <Tag label={duration} />
          )}
          {remark !== undefined && (
            <Tag label={remark} tone={isSkipped ? 'neutral' : 'destructive'} />
          )}
        </View>
      }
      onPress={onPress}
    />
  );
}
