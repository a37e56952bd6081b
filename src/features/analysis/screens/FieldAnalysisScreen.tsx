import ChartBar from 'lucide-react-native/icons/chart-bar';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Button,
  Card,
  CardTitle,
  Screen,
  ScrollBody,
  StackHeader,
  Text,
  ThresholdAxis,
} from '../../../shared/ui';
import {
  FIELD_COLORS,
  FIELD_LABELS,
  TOPIC_LABELS,
  useQuestionBank,
} from '../../question-bank';
import {
  getProgress,
  listTopicProgress,
  ProgressOverview,
  useQuestionStates,
} from '../../study-records';
import { ACCURACY_SCALE, AccuracyRow } from '../components/AccuracyRow';

export function FieldAnalysisScreen({
  navigation,
  route,
}: ScreenProps<'FieldAnalysis'>) {
  const { field } = route.params;
  const states = useQuestionStates();
  const questions = useQuestionBank().questions.filter(
    question => question.field === field,
  );
  const progress = getProgress(questions, states);
  return (
    <Screen
      header={<StackHeader title={FIELD_LABELS[field]} />}
      footer={
        <Button
          label="この分野をドリルで解く"
          onPress={() => navigation.navigate('Drill', { field })}
        />
      }
    >
      <ScrollBody>
        <Card>
          <ProgressOverview progress={progress} field={field} />
        </Card>
        <Card>
          <CardTitle icon={ChartBar} title="テーマ別の正答率" />
          <Text size="xs" color="muted-foreground" className="pt-1">
            タップすると、そのテーマをドリルで解けます。
          </Text>
          {listTopicProgress(questions, states).map(
            ({ topic, ...topicProgress }) => (
              <AccuracyRow
                key={topic}
                label={TOPIC_LABELS[topic]}
                progress={topicProgress}
                color={FIELD_COLORS[field]}
                hint="このテーマのドリルを開きます"
                onPress={() =>
                  navigation.navigate('Drill', { field, topics: [topic] })
                }
              />
            ),
          )}
          <ThresholdAxis scale={ACCURACY_SCALE} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
