import ChartBar from 'lucide-react-native/icons/chart-bar';
import { useAppNavigation } from '../../../shared/navigation';
import { Card, CardTitle, ThresholdAxis } from '../../../shared/ui';
import { FIELD_COLORS, FIELD_LABELS } from '../../question-bank';
import type { FieldProgress } from '../../study-records';
import { ACCURACY_SCALE, AccuracyRow } from './AccuracyRow';

export function FieldAccuracyCard({
  fields,
}: {
  fields: readonly FieldProgress[];
}) {
  const navigation = useAppNavigation();
  return (
    <Card>
      <CardTitle icon={ChartBar} title="分野別の正答率" />
      {fields.map(({ field, ...progress }) => (
        <AccuracyRow
          key={field}
          label={FIELD_LABELS[field]}
          progress={progress}
          color={FIELD_COLORS[field]}
          hint="テーマ別の正答率を開きます"
          onPress={() => navigation.navigate('FieldAnalysis', { field })}
        />
      ))}
      <ThresholdAxis scale={ACCURACY_SCALE} />
    </Card>
  );
}
