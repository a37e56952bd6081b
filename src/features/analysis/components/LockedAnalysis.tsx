import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Gauge from 'lucide-react-native/icons/gauge';
import Route from 'lucide-react-native/icons/route';
import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { useVisualEffects } from '../../../shared/context/visualEffects';
import { useAppNavigation } from '../../../shared/navigation';
import {
  Button,
  InfoRow,
  ListCard,
  ProgressBar,
  Text,
  usePalette,
} from '../../../shared/ui';
import { ProBadge } from '../../billing';
import { FIELD_COLORS, FIELDS } from '../../question-bank';

const SAMPLE_PERCENTS = [78, 46, 64, 85, 57];
const SAMPLE_LINE_POINTS = '4,52 40,40 76,46 112,28 148,34 184,18 220,24 256,8';

const BENEFITS = [
  {
    icon: Gauge,
    label: '予想得点と弱点',
    description: '合格ラインとの差と、苦手な分野',
  },
  {
    icon: Route,
    label: '本番で選ぶテーマ',
    description: '選択問題で点を取りやすい組み合わせ',
  },
  {
    icon: CalendarDays,
    label: '毎日の記録',
    description: '正答率の推移と、学習カレンダー',
  },
];

function SampleCard() {
  const navigation = useAppNavigation();
  const palette = usePalette();
  const { Blur } = useVisualEffects();
  return (
    <View className="overflow-hidden rounded-xl border border-border bg-card">
      <View accessible role="img" aria-label="分析グラフの見本">
        <Blur>
          <View className="gap-3 px-6 pb-2 pt-6">
            {FIELDS.map((field, index) => (
              <ProgressBar
                key={field}
                value={SAMPLE_PERCENTS[index]}
                total={100}
                color={FIELD_COLORS[field]}
              />
            ))}
            <Svg
              width="100%"
              height={60}
              viewBox="0 0 260 60"
              preserveAspectRatio="none"
            >
              <Polyline
                points={SAMPLE_LINE_POINTS}
                fill="none"
                stroke={palette.primary}
                strokeWidth={4}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
          </View>
        </Blur>
      </View>
      <View className="items-center gap-2 p-4">
        <ProBadge />
        <Text role="heading" size="lg" isBold className="text-center">
          今受けたら、何点取れる？
        </Text>
        <Text size="sm" color="muted-foreground" className="text-center">
          これまでの解答から分析します。
        </Text>
        <Button
          label="Proの内容を見る"
          onPress={() =>
            navigation.navigate('Paywall', { feature: 'analysis' })
          }
          className="mt-2 w-full max-w-72"
        />
      </View>
    </View>
  );
}

/** Reads no study data: the shapes are fixed samples. */
export function LockedAnalysis() {
  return (
    <>
      <SampleCard />
      <ListCard>
        {BENEFITS.map(benefit => (
          <InfoRow key={benefit.label} {...benefit} />
        ))}
      </ListCard>
    </>
  );
}
