import { View } from 'react-native';
import { ListCard, Text } from '../../../shared/ui';
import type { Clause } from '../domain/Clause';

export function ClauseList({ clauses }: { clauses: readonly Clause[] }) {
  return (
    <ListCard>
      {clauses.map(({ heading, body }) => (
        <View key={heading} className="gap-1 p-4">
          <Text role="heading" isBold>
            {heading}
          </Text>
          <Text selectable size="sm" color="muted-foreground">
            {body}
          </Text>
        </View>
      ))}
    </ListCard>
  );
}
