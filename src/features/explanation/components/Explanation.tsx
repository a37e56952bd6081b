import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Scale from 'lucide-react-native/icons/scale';
import { memo } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation';
import {
  Card,
  CardTitle,
  Divider,
  Text,
  TextLinkButton,
} from '../../../shared/ui';
import { AnswerRateCard } from '../../answer-rates';
import { TermSheet } from '../../glossary';
import {
  ChoiceNumber,
  getRevealedStatus,
  listCorrectIndexes,
  RichText,
  type Question,
} from '../../question-bank';
import { useTermLinks } from '../hooks/useTermLinks';
import { Verdict } from './Verdict';

interface ExplanationProps {
  question: Question;
  /** Null omits the verdict. */
  chosenIndex: number | null;
}

export const Explanation = memo(
  ({ question, chosenIndex }: ExplanationProps) => {
    const navigation = useAppNavigation();
    const { explanationLinks, choiceLinks, openTerm, closeTerm } =
      useTermLinks(question);
    return (
      <View className="gap-3">
        {chosenIndex !== null && (
          <Verdict question={question} chosenIndex={chosenIndex} />
        )}
        <Card className="gap-2">
          <CardTitle icon={Lightbulb} title="ポイント" />
          <RichText markup={question.explanation} links={explanationLinks} />
        </Card>
        {question.lawChangeNote !== undefined && (
          <Card className="gap-2">
            <CardTitle icon={Scale} title="法令・基準の改正" color="warning" />
            <RichText markup={question.lawChangeNote} variant="detail" />
          </Card>
        )}
        <Card className="gap-3">
          <CardTitle icon={ListOrdered} title="選択肢ごとの解説" />
          {question.choiceExplanations.map((markup, choiceIndex) => (
            <View key={choiceIndex} className="flex-row gap-2.5">
              <ChoiceNumber
                choiceIndex={choiceIndex}
                status={getRevealedStatus(question, choiceIndex, chosenIndex)}
              />
              <View className="flex-1">
                <RichText
                  markup={markup}
                  variant="detail"
                  links={choiceLinks[choiceIndex]}
                />
              </View>
            </View>
          ))}
          {question.citation !== undefined && (
            <View className="rounded-lg bg-muted px-3 py-2">
              <Text size="xs" isBold color="muted-foreground">
                根拠
              </Text>
              <RichText markup={question.citation} variant="detail" />
            </View>
          )}
          <View className="-mb-4">
            <Divider />
            <TextLinkButton
              label="この問題の誤りを報告"
              onPress={() =>
                navigation.navigate('Contact', { questionId: question.id })
              }
            />
          </View>
        </Card>
        {/* Last, so that a rate that arrives late moves nothing. */}
        <AnswerRateCard
          questionId={question.id}
          correctIndexes={listCorrectIndexes(question)}
        />
        {openTerm && <TermSheet term={openTerm} onClose={closeTerm} />}
      </View>
    );
  },
);
