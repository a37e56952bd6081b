import { Pressable, View } from 'react-native';
import { useVisualEffects } from '../../../shared/context/visualEffects';
import { useAppNavigation } from '../../../shared/navigation';
import {
  Companion,
  FontScaleLimit,
  Text,
  usePalette,
} from '../../../shared/ui';
import { ProBadge, useIsPro } from '../../billing';
import { MISSION_QUESTION_COUNT } from '../domain/missionSources';
import { useTodayMission } from '../hooks/useTodayMission';

const LOCKED_CONTENT = {
  headline: `毎日${MISSION_QUESTION_COUNT}問`,
  caption: '復習5・苦手3・新しい問題2',
  expression: 'smiling',
} as const;

function getContent(completedCount: number) {
  const remainingCount = MISSION_QUESTION_COUNT - completedCount;
  if (remainingCount === 0) {
    return {
      headline: '達成！',
      caption: 'また明日、待ってるよ',
      expression: 'cheering',
    } as const;
  }
  return {
    headline: `あと${remainingCount}問`,
    caption:
      completedCount === 0 ? '休憩のあいだに片づけよう' : 'その調子で続けよう',
    expression: 'determined',
  } as const;
}

export function MissionBanner() {
  const navigation = useAppNavigation();
  const palette = usePalette();
  const { Gradient } = useVisualEffects();
  const isPro = useIsPro();
  const mission = useTodayMission();
  const { headline, caption, expression } = isPro
    ? getContent(mission?.completedCount ?? 0)
    : LOCKED_CONTENT;
  const color = isPro ? 'primary-foreground' : 'accent-foreground';
  return (
    <Pressable
      role="button"
      aria-label={`今日のミッション、${isPro ? headline : 'Pro限定'}`}
      onPress={() => navigation.navigate('Mission')}
      className={`flex-row items-end overflow-hidden rounded-2xl border pl-5 pr-2 active:opacity-70 ${
        isPro ? 'border-primary bg-primary' : 'border-border bg-card'
      }`}
    >
      {!isPro && <Gradient colors={[palette.accent, palette.card]} />}
      <View className="flex-1 gap-0.5 py-4">
        <FontScaleLimit>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text size="sm" isBold color={color}>
              今日のミッション
            </Text>
            {!isPro && <ProBadge />}
          </View>
          <Text size="3xl" isBold color={color}>
            {headline}
          </Text>

          <Text size="sm" color={color}>
            {caption}
          </Text>
        </FontScaleLimit>
      </View>
      <Companion expression={expression} size={84} />
    </Pressable>
  );
}
