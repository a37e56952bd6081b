import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import {
  Card,
  Chip,
  IconButton,
  ListCard,
  Screen,
  ScrollBody,
  Section,
  StackHeader,
  SwitchRow,
  Text,
} from '../../../shared/ui';
import { addMinutes, formatReminderTime } from '../domain/reminders';
import { useReminderSettings } from '../hooks/useReminderSettings';

const STEP_MINUTES = 15;

const PRESETS = [
  { name: '朝礼前', time: { hour: 7, minute: 30 } },
  { name: '休憩', time: { hour: 10, minute: 0 } },
  { name: '昼休み', time: { hour: 12, minute: 15 } },
  { name: '休憩', time: { hour: 15, minute: 0 } },
  { name: '終業後', time: { hour: 18, minute: 0 } },
  { name: '夜', time: { hour: 21, minute: 0 } },
];

export function ReminderScreen() {
  const { settings, setEnabled, setTime } = useReminderSettings();
  const formattedTime = formatReminderTime(settings);
  useAnnouncement(formattedTime);
  return (
    <Screen header={<StackHeader title="リマインダー" />}>
      <ScrollBody>
        <ListCard>
          <SwitchRow
            label="ミッションを毎日知らせる"
            description="先に達成した日は通知しません"
            isOn={settings.isEnabled}
            onChange={setEnabled}
          />
        </ListCard>
        <Section title="知らせる時刻">
          <Card className="flex-row items-center">
            <IconButton
              icon={Minus}
              label={`${STEP_MINUTES}分早くする`}
              onPress={() => setTime(addMinutes(settings, -STEP_MINUTES))}
            />
            <Text size="2xl" isBold className="flex-1 text-center">
              {formattedTime}
            </Text>
            <IconButton
              icon={Plus}
              label={`${STEP_MINUTES}分遅くする`}
              onPress={() => setTime(addMinutes(settings, STEP_MINUTES))}
            />
          </Card>
          <View
            role="radiogroup"
            aria-label="よく使う時刻"
            className="flex-row flex-wrap gap-2"
          >
            {PRESETS.map(({ name, time }) => (
              <Chip
                key={time.hour}
                role="radio"
                label={`${name} ${formatReminderTime(time)}`}
                isSelected={formatReminderTime(time) === formattedTime}
                onPress={() => setTime(time)}
              />
            ))}
          </View>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
