import Target from 'lucide-react-native/icons/target';
import { View } from 'react-native';
import { Card, CardTitle, Text } from '../../../shared/ui';
import { FIELD_LABELS } from '../../question-bank';
import {
  MIN_RANKED_ATTEMPTS,
  rankWeakFields,
  type FieldProgress,
} from '../../study-records';
import { DrillLink } from './DrillLink';

const WEAK_FIELD_COUNT = 3;

export function WeakFieldsCard({
  fields,
}: {
  fields: readonly FieldProgress[];
}) {
  const weakFields = rankWeakFields(fields).slice(0, WEAK_FIELD_COUNT);
  return (
    <Card className="gap-3">
      <CardTitle icon={Target} title="苦手な分野" />
      {weakFields.length === 0 && (
        <Text size="sm" color="muted-foreground">
          {`${MIN_RANKED_ATTEMPTS}回以上解答した分野のうち、間違いの多いものをここに表示します。`}
        </Text>
      )}
      {weakFields.map(({ field, answeredCount, correctCount }, index) => (
        <View key={field} className="flex-row flex-wrap items-center gap-x-3">
          <View accessible className="max-w-full grow">
            <Text isBold>{`${index + 1}. ${FIELD_LABELS[field]}`}</Text>
            <Text size="xs" color="muted-foreground">
              {`${answeredCount}問中${answeredCount - correctCount}問が不正解`}
            </Text>
          </View>
          <DrillLink subject={FIELD_LABELS[field]} field={field} />
        </View>
      ))}
    </Card>
  );
}
