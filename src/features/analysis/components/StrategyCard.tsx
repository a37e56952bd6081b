import Route from 'lucide-react-native/icons/route';
import { View } from 'react-native';
import { formatPercent, getPercent } from '../../../shared/domain/formatting';
import { Card, CardTitle, Text } from '../../../shared/ui';
import {
  formatSectionRule,
  SECTION_LABELS,
  TOPIC_LABELS,
} from '../../question-bank';
import type {
  Prediction,
  SectionPlan,
  TopicChoice,
} from '../domain/predictScore';
import { DrillLink } from './DrillLink';

function ChoiceRow({ choice }: { choice: TopicChoice }) {
  return (
    <View
      accessible
      className="flex-row flex-wrap items-baseline justify-between gap-x-2"
    >
      <Text size="sm" className="max-w-full">
        {`${TOPIC_LABELS[choice.topic]} ${choice.questionCount}問`}
      </Text>
      <Text size="xs" color="muted-foreground">
        {choice.answeredCount === 0
          ? '未学習'
          : `見込み ${formatPercent(getPercent(choice.accuracy, 1))}`}
      </Text>
    </View>
  );
}

function SectionStrategy({ plan }: { plan: SectionPlan }) {
  const label = SECTION_LABELS[plan.id];
  return (
    <View className="gap-1 border-t border-border pt-3">
      <View className="flex-row flex-wrap items-center gap-x-3 pb-1">
        <View accessible className="max-w-full grow">
          <Text isBold>{label}</Text>
          <Text size="xs" color="muted-foreground">
            {formatSectionRule(plan)}
          </Text>
        </View>
        <DrillLink
          subject={`${label}のおすすめテーマ`}
          field={plan.field}
          topics={plan.choices.map(choice => choice.topic)}
        />
      </View>
      {plan.choices.map(choice => (
        <ChoiceRow key={choice.topic} choice={choice} />
      ))}
    </View>
  );
}

export function StrategyCard({ prediction }: { prediction: Prediction }) {
  return (
    <Card className="gap-3">
      <CardTitle icon={Route} title="選択問題の作戦" />
      <Text size="sm" color="muted-foreground">
        今の成績なら、本番では次のテーマを選ぶのがおすすめです。
      </Text>
      {prediction.sectionPlans
        .filter(plan => plan.isOptional)
        .map(plan => (
          <SectionStrategy key={plan.id} plan={plan} />
        ))}
    </Card>
  );
}
