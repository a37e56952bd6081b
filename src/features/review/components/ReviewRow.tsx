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
  getAnswerStatus,
  REVIEW_STREAK_TARGET,
  type LocalQuestionState,
} from '../../study-records';

const ACCESSIBILITY_ACTIONS = [{ name: 'remove', label: 'リストから外す' }];

const ANSWER_STATUS_LABELS = {
  unanswered: '未解答',
  correct: '前回は正解',
  wrong: '前回は不正解',
};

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

/** A saved question that is not being reviewed has no streak, and shows its latest result. */
function formatStatus(state: LocalQuestionState): string {
  return state.inReview || state.reviewStreak > 0
    ? `連続正解 ${state.reviewStreak}/${REVIEW_STREAK_TARGET}`
    : ANSWER_STATUS_LABELS[getAnswerStatus(state)];
}

interface ReviewRowProps {
  state: LocalQuestionState;
  onPress: () => void;
  onRemove: () => void;
}

export function ReviewRow({ state, onPress, onRemove }: ReviewRowProps) {
  const { topic } = useQuestionBank().getSummary(state.questionId);
  const statusLabel = formatStatus(state);
  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderRemoveAction}
      onSwipeableWillOpen={onRemove}
    >
      <QuestionRow
        questionId={state.questionId}
        statusLabel={statusLabel}
        details={
          <View className="flex-row flex-wrap gap-1.5">
            <Tag label={TOPIC_LABELS[topic]} tone="accent" />
            <Tag
              label={statusLabel}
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
