import Flag from 'lucide-react-native/icons/flag';
import { Pressable, View } from 'react-native';
import { FontScaleLimit, Icon, Text } from '../../../../shared/ui';
import type { QuestionResult, SectionResult } from '../../domain/scoreExam';
import { SectionCounter } from './SectionCounter';

const ANSWERED_CLASSES = 'border border-primary bg-primary';
const BLANK_CLASSES = 'border border-outline bg-card';

function FlagMark() {
  return (
    <View className="rounded-full border border-warning bg-warning-surface p-0.5">
      <Icon glyph={Flag} color="warning" size={12} isFilled />
    </View>
  );
}

function Legend() {
  const items = [
    {
      label: '解答済み',
      mark: <View className={`h-4 w-4 rounded ${ANSWERED_CLASSES}`} />,
    },
    {
      label: '未解答',
      mark: <View className={`h-4 w-4 rounded ${BLANK_CLASSES}`} />,
    },
    { label: '見直す', mark: <FlagMark /> },
  ];
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-4">
      {items.map(({ label, mark }) => (
        <View key={label} className="flex-row items-center gap-1.5">
          {mark}
          <Text size="xs" color="muted-foreground">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface GridCellProps {
  result: QuestionResult;
  isFlagged: boolean;
  onPress: () => void;
}

function GridCell({ result, isFlagged, onPress }: GridCellProps) {
  const { number } = result.question;
  const isAnswered = result.chosenIndex !== null;
  return (
    <Pressable
      role="button"
      aria-label={`No.${number}、${isAnswered ? '解答済み' : '未解答'}${
        isFlagged ? '、見直す' : ''
      }`}
      onPress={onPress}
      className={`h-12 w-12 items-center justify-center rounded-lg active:opacity-70 ${
        isAnswered ? ANSWERED_CLASSES : BLANK_CLASSES
      }`}
    >
      <FontScaleLimit>
        <Text
          size="sm"
          isBold={isAnswered}
          color={isAnswered ? 'primary-foreground' : 'foreground'}
        >
          {number}
        </Text>
      </FontScaleLimit>
      {isFlagged && (
        <View className="absolute -right-1 -top-1">
          <FlagMark />
        </View>
      )}
    </Pressable>
  );
}

interface QuestionGridProps {
  sections: readonly SectionResult[];
  flags: readonly string[];
  onSelect: (questionIndex: number) => void;
}

export function QuestionGrid({ sections, flags, onSelect }: QuestionGridProps) {
  return (
    <View className="gap-4">
      <Legend />
      {sections.map(section => (
        <View key={section.id} className="gap-2">
          <SectionCounter section={section} />
          <View className="flex-row flex-wrap gap-2">
            {section.results.map(result => (
              <GridCell
                key={result.questionId}
                result={result}
                isFlagged={flags.includes(result.questionId)}
                onPress={() => onSelect(result.question.number - 1)}
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}
