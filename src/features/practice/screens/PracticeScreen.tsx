import {
  FontScaleLimit,
  ListCard,
  Screen,
  ScrollBody,
  TabHeader,
  Text,
} from '../../../shared/ui';
import { formatEraYear, useQuestionBank } from '../../question-bank';
import { ProEntries } from '../components/ProEntries';
import { SittingRow } from '../components/SittingRow';

export function PracticeScreen() {
  const bank = useQuestionBank();
  return (
    <Screen
      header={
        <TabHeader
          title="演習"
          subtitle={`${bank.exams.length}回分・全${bank.questions.length}問`}
        />
      }
    >
      <ScrollBody>
        <FontScaleLimit>
          <ProEntries />
        </FontScaleLimit>
        {bank.years.map(({ eraYear, exams }) => (
          <ListCard key={eraYear}>
            <Text role="heading" size="lg" isBold className="px-4 py-2.5">
              {formatEraYear(eraYear)}
            </Text>
            {exams.map(exam => (
              <SittingRow key={exam.id} exam={exam} />
            ))}
          </ListCard>
        ))}
      </ScrollBody>
    </Screen>
  );
}
