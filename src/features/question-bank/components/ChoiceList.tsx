import { Pressable, View } from 'react-native';
import { Text } from '../../../shared/ui';
import { stripMarkup } from '../domain/markup/parseMarkup';
import {
  CELL_SEPARATOR,
  isCorrectChoice,
  type Question,
} from '../domain/Question';
import { ChoiceNumber, type ChoiceStatus } from './ChoiceNumber';
import { ResultMark } from './ResultMark';
import { RichText } from './rich-text/RichText';

const CARD_CLASSES = {
  idle: 'border-border bg-card',
  selected: 'border-primary bg-accent',
  correct: 'border-success bg-success-surface',
  wrong: 'border-destructive bg-destructive-surface',
};

// Headers up to this length, such as （イ）, fit beside their cell.
const MAX_INLINE_HEADER_LENGTH = 3;

export function getRevealedStatus(
  question: Question,
  choiceIndex: number,
  chosenIndex: number | null,
): ChoiceStatus {
  if (isCorrectChoice(question, choiceIndex)) {
    return 'correct';
  }
  return choiceIndex === chosenIndex ? 'wrong' : 'idle';
}

function getResultLabel(
  status: ChoiceStatus,
  isChosen: boolean,
): string | undefined {
  if (status === 'correct') {
    return isChosen ? '正解・あなたの解答' : '正解の選択肢';
  }
  return status === 'wrong' ? 'あなたの解答' : undefined;
}

function describeChoice(choice: string, headers: string[] | undefined): string {
  const cells = choice.split(CELL_SEPARATOR);
  return stripMarkup(
    headers?.map((header, index) => `${header} ${cells[index]}`).join('、') ??
      choice,
  );
}

function ChoiceCells({
  choice,
  headers,
}: {
  choice: string;
  headers: string[];
}) {
  const isInline = headers.every(
    header => stripMarkup(header).length <= MAX_INLINE_HEADER_LENGTH,
  );
  return (
    <View className={isInline ? 'gap-0' : 'gap-1.5'}>
      {choice.split(CELL_SEPARATOR).map((cell, index) => (
        <View
          key={index}
          className={isInline ? 'flex-row items-center gap-2' : 'flex-col'}
        >
          <View className="opacity-70">
            <RichText markup={headers[index]} variant="detail" />
          </View>
          <View className={isInline ? 'flex-1' : '-mt-1'}>
            <RichText markup={cell} />
          </View>
        </View>
      ))}
    </View>
  );
}

interface ChoiceListProps {
  question: Question;
  chosenIndex: number | null;
  /** Marks the right choice and a wrong `chosenIndex`, and ignores taps. */
  isRevealed?: boolean;
  onChoose?: (choiceIndex: number) => void;
}

export function ChoiceList({
  question,
  chosenIndex,
  isRevealed = false,
  onChoose,
}: ChoiceListProps) {
  const headers = question.choiceHeaders;
  return (
    <View role="radiogroup" aria-label="選択肢" className="gap-2">
      {question.choices.map((choice, choiceIndex) => {
        const isChosen = choiceIndex === chosenIndex;
        const selectionStatus = isChosen ? 'selected' : 'idle';
        const status = isRevealed
          ? getRevealedStatus(question, choiceIndex, chosenIndex)
          : selectionStatus;
        const resultLabel = getResultLabel(status, isChosen);
        return (
          <Pressable
            key={choiceIndex}
            role="radio"
            aria-checked={isChosen}
            aria-label={[
              `選択肢${choiceIndex + 1}`,
              resultLabel,
              describeChoice(choice, headers),
            ]
              .filter(Boolean)
              .join('、')}
            disabled={isRevealed}
            onPress={() => onChoose?.(choiceIndex)}
            className={`min-h-14 flex-row gap-2.5 rounded-xl border-2 p-3 active:opacity-70 ${CARD_CLASSES[status]}`}
          >
            <ChoiceNumber choiceIndex={choiceIndex} status={status} />
            <View className="flex-1 gap-1">
              {headers ? (
                <ChoiceCells choice={choice} headers={headers} />
              ) : (
                <RichText markup={choice} />
              )}
              {resultLabel && (
                <View className="flex-row items-center gap-1.5">
                  <ResultMark isCorrect={status === 'correct'} size={16} />
                  <Text
                    size="sm"
                    isBold
                    color={status === 'correct' ? 'success' : 'destructive'}
                    className="flex-1"
                  >
                    {resultLabel}
                  </Text>
                </View>
              )}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
