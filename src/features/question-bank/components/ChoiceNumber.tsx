import { View } from 'react-native';
import { Text } from '../../../shared/ui';

const BADGE_CLASSES = {
  idle: 'bg-muted',
  selected: 'bg-primary',
  correct: 'bg-success',
  wrong: 'bg-destructive',
};

export type ChoiceStatus = keyof typeof BADGE_CLASSES;

/** A rounded square, so that it is not read as the ①–④ of a statement list. */
export function ChoiceNumber({
  choiceIndex,
  status,
}: {
  choiceIndex: number;
  status: ChoiceStatus;
}) {
  return (
    <View
      className={`min-h-7 min-w-7 items-center justify-center self-start rounded-lg px-1 ${BADGE_CLASSES[status]}`}
    >
      <Text
        size="sm"
        isBold
        color={status === 'idle' ? 'muted-foreground' : 'primary-foreground'}
      >
        {choiceIndex + 1}
      </Text>
    </View>
  );
}
