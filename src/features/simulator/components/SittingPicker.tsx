import { Pressable, View } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation';
import { ListCard, Text } from '../../../shared/ui';
import {
  formatEraYear,
  formatExamName,
  SITTING_LABELS,
  useQuestionBank,
} from '../../question-bank';

export function SittingPicker() {
  const navigation = useAppNavigation();
  return (
    <ListCard>
      {useQuestionBank().years.map(({ eraYear, exams }) => (
        <View
          key={eraYear}
          className="flex-row flex-wrap items-center gap-2 py-2 pl-4 pr-2"
        >
          <Text isBold className="grow">
            {formatEraYear(eraYear)}
          </Text>
          <View className="flex-row gap-2">
            {exams.map(exam => (
              <Pressable
                key={exam.id}
                role="button"
                aria-label={formatExamName(exam)}
                onPress={() =>
                  navigation.navigate('SimulatorInstructions', {
                    examId: exam.id,
                  })
                }
                className="min-h-12 justify-center rounded-lg bg-accent px-5 active:opacity-70"
              >
                <Text size="sm" isBold color="accent-foreground">
                  {SITTING_LABELS[exam.sitting]}
                </Text>
              </Pressable>
            ))}
          </View>
        </View>
      ))}
    </ListCard>
  );
}
