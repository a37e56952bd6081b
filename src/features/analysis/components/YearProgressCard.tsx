import Layers from 'lucide-react-native/icons/layers';
import { Card, CardTitle, LabeledBar } from '../../../shared/ui';
import { formatEraYear, useQuestionBank } from '../../question-bank';
import { getProgress, type QuestionStates } from '../../study-records';

export function YearProgressCard({ states }: { states: QuestionStates }) {
  return (
    <Card className="gap-3">
      <CardTitle icon={Layers} title="年度別の進み具合" />
      {useQuestionBank().years.map(({ eraYear, exams }) => {
        const progress = getProgress(
          exams.flatMap(exam => exam.questions),
          states,
        );
        return (
          <LabeledBar
            key={eraYear}
            label={formatEraYear(eraYear)}
            value={progress.answeredCount}
            total={progress.questionCount}
          />
        );
      })}
    </Card>
  );
}
