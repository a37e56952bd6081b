import { Card, LabeledBar } from '../../../shared/ui';
import { FIELD_LABELS, type Field } from '../domain/taxonomy';
import { FIELD_COLORS } from './fieldColors';

export interface FieldScore {
  field: Field;
  correctCount: number;
  total: number;
}

/** A bar for each field that had questions. */
export function FieldScoreList({ scores }: { scores: readonly FieldScore[] }) {
  return (
    <Card className="gap-3">
      {scores
        .filter(score => score.total > 0)
        .map(({ field, correctCount, total }) => (
          <LabeledBar
            key={field}
            label={FIELD_LABELS[field]}
            value={correctCount}
            total={total}
            color={FIELD_COLORS[field]}
          />
        ))}
    </Card>
  );
}
