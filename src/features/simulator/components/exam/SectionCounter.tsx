import { View } from 'react-native';
import { Tag, Text, type Tone } from '../../../../shared/ui';
import { formatSectionRule, SECTION_LABELS } from '../../../question-bank';
import type { SectionResult } from '../../domain/scoreExam';

function getTone(excessCount: number): Tone {
  if (excessCount === 0) {
    return 'success';
  }
  return excessCount > 0 ? 'destructive' : 'neutral';
}

export function SectionCounter({ section }: { section: SectionResult }) {
  const { id, answeredCount, requiredAnswerCount } = section;
  const excessCount = answeredCount - requiredAnswerCount;
  return (
    <View
      accessible
      className="flex-row flex-wrap items-center justify-between gap-x-2"
    >
      <Tag
        label={`${SECTION_LABELS[id]} ${answeredCount}/${requiredAnswerCount}`}
        tone={getTone(excessCount)}
      />
      <Text
        size="xs"
        color={excessCount > 0 ? 'destructive' : 'muted-foreground'}
      >
        {excessCount > 0
          ? `${excessCount}問多すぎます`
          : formatSectionRule(section)}
      </Text>
    </View>
  );
}
