import { Card, Divider, LabeledBar } from '../../../shared/ui';
import { FIELD_COLORS, FIELD_LABELS } from '../../question-bank';
import {
  ProgressOverview,
  type FieldProgress,
  type Progress,
} from '../../study-records';

interface OverallProgressCardProps {
  progress: Progress;
  fields: readonly FieldProgress[];
}

export function OverallProgressCard({
  progress,
  fields,
}: OverallProgressCardProps) {
  return (
    <Card className="gap-3">
      <ProgressOverview progress={progress} />
      <Divider />
      {fields.map(({ field, answeredCount, questionCount }) => (
        <LabeledBar
          key={field}
          label={FIELD_LABELS[field]}
          value={answeredCount}
          total={questionCount}
          color={FIELD_COLORS[field]}
        />
      ))}
    </Card>
  );
}
