import { memo } from 'react';
import { View } from 'react-native';
import { Tag, Text } from '../../../shared/ui';
import { usePreferences } from '../../preferences';
import type { Question } from '../domain/Question';
import { FIELD_LABELS, TOPIC_LABELS } from '../domain/taxonomy';
import { useQuestionBank } from '../hooks/useQuestionBank';
import { DataTable } from './DataTable';
import { Figure } from './figure/Figure';
import { RichText } from './rich-text/RichText';

/** Everything above the choices: name, tags, stem, table and figure. */
export const QuestionStem = memo(({ question }: { question: Question }) => {
  const bank = useQuestionBank();
  const { isFuriganaOn } = usePreferences();
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Tag label={FIELD_LABELS[question.field]} tone="accent" />
        <Tag label={TOPIC_LABELS[question.topic]} />
        <Text
          role="heading"
          size="xs"
          color="muted-foreground"
          className="w-full"
        >
          {bank.getQuestionName(question.id)}
        </Text>
      </View>
      <RichText markup={question.stem} />
      {question.stemTable && (
        <DataTable
          key={`${question.id} ${isFuriganaOn}`}
          table={question.stemTable}
        />
      )}
      {question.imagePath !== undefined && (
        <Figure
          imagePath={question.imagePath}
          description={question.imageAlt ?? ''}
        />
      )}
    </View>
  );
});
