import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View, type AccessibilityProps } from 'react-native';
import { Icon, Text } from '../../../shared/ui';
import { stripMarkup } from '../domain/markup/parseMarkup';
import { useQuestionBank } from '../hooks/useQuestionBank';

interface QuestionRowProps
  extends Pick<
    AccessibilityProps,
    'accessibilityActions' | 'onAccessibilityAction'
  > {
  questionId: string;
  /** What `mark` and `details` show, for screen readers. */
  statusLabel: string;
  mark?: ReactNode;
  details?: ReactNode;
  onPress: () => void;
}

/** A list row with a question's name and the start of its stem. */
export function QuestionRow({
  questionId,
  statusLabel,
  mark,
  details,
  onPress,
  ...accessibilityProps
}: QuestionRowProps) {
  const bank = useQuestionBank();
  const name = bank.getQuestionName(questionId);
  const [preview] = stripMarkup(bank.getQuestion(questionId).stem).split('\n');
  return (
    <Pressable
      role="button"
      aria-label={`${name}、${statusLabel}、${preview}`}
      onPress={onPress}
      className="flex-row items-center gap-3 bg-card py-3 pl-4 pr-2 active:bg-muted"
      {...accessibilityProps}
    >
      {mark}
      <View className="flex-1 gap-1">
        <Text size="xs" color="muted-foreground">
          {name}
        </Text>
        <Text size="sm" numberOfLines={2}>
          {preview}
        </Text>
        {details}
      </View>
      <Icon glyph={ChevronRight} />
    </Pressable>
  );
}
