import ListX from 'lucide-react-native/icons/list-x';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, Tag, Text } from '../../../shared/ui';
import {
  QuestionRow,
  TOPIC_LABELS,
  useQuestionBank,
} from '../../question-bank';
import {
  REVIEW_STREAK_TARGET,
  type LocalQuestionState,
} from '../../study-records';

const ACCESSIBILITY_ACTIONS = [{ name: 'remove', label: 'リストから外す' }];

function renderRemoveAction() {
  return (
    <View
      aria-hidden
      className="w-28 items-center justify-center bg-destructive"
    >
      <Icon glyph={ListX} color="primary-foreground" />
      <Text size="sm" isBold color="primary-foreground">
        外す
      </Text>
    </View>
  );
}

interface ReviewRowProps {
  state: LocalQuestionState;
  onPress: () => void;
  onRemove: () => void;
}

export function ReviewRow({ state, onPress, onRemove }: ReviewRowProps) {
  const { topic } = useQuestionBank().getSummary(state.questionId);
  const streakLabel = `連続正解 ${state.reviewStreak}/${REVIEW_STREAK_TARGET}`;
  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderRemoveAction}
      onSwipeableWillOpen={onRemove}
    >
      <QuestionRow
        questionId={state.questionId}
        statusLabel={streakLabel}
        details={
          <View className="flex-row flex-wrap gap-1.5">
            <Tag label={TOPIC_LABELS[topic]} tone="accent" />
            <Tag
              label={streakLabel}
              tone={state.reviewStreak > 0 ? 'success' : 'neutral'}
            />
          </View>
        }
        onPress={onPress}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onRemove}
      />
    </Swipeable>
  );
}
