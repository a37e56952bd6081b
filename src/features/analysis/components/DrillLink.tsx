import { Pressable } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation';
import { Text } from '../../../shared/ui';
import type { Field, Topic } from '../../question-bank';

interface DrillLinkProps {
  /** Names the drill's scope for screen readers. */
  subject: string;
  field: Field;
  topics?: Topic[];
}

export function DrillLink({ subject, field, topics }: DrillLinkProps) {
  const navigation = useAppNavigation();
  return (
    <Pressable
      role="button"
      aria-label={`${subject}をドリルで解く`}
      onPress={() => navigation.navigate('Drill', { field, topics })}
      className="min-h-12 justify-center rounded-lg bg-accent px-4 active:opacity-70"
    >
      <Text size="sm" isBold color="accent-foreground">
        ドリル
      </Text>
    </Pressable>
  );
}
