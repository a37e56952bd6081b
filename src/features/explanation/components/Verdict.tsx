import { View } from 'react-native';
import { Companion, FontScaleLimit, Text } from '../../../shared/ui';
import {
  isCorrectChoice,
  listCorrectIndexes,
  ResultMark,
  type QuestionSummary,
} from '../../question-bank';

interface VerdictProps {
  question: QuestionSummary;
  chosenIndex: number;
}

export function Verdict({ question, chosenIndex }: VerdictProps) {
  const isCorrect = isCorrectChoice(question, chosenIndex);
  const color = isCorrect ? 'success' : 'destructive';
  const correctNumbers = listCorrectIndexes(question)
    .map(index => index + 1)
    .sort();
  return (
    <View
      accessible
      className={`flex-row items-center gap-3 overflow-hidden rounded-xl px-4 ${
        isCorrect ? 'bg-success-surface' : 'bg-destructive-surface'
      }`}
    >
      <ResultMark isCorrect={isCorrect} size={36} />
      <View className="flex-1 py-3">
        <FontScaleLimit>
          <Text size="2xl" isBold color={color}>
            {isCorrect ? '正解' : '不正解'}
          </Text>
          <Text size="sm" color={color}>
            {`答えは ${correctNumbers.join(' と ')} です`}
          </Text>
        </FontScaleLimit>
      </View>
      <View className="self-end">
        <Companion expression={isCorrect ? 'cheering' : 'thinking'} size={72} />
      </View>
    </View>
  );
}
