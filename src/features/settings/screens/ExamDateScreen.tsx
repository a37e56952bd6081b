import { Pressable } from 'react-native';
import { formatLongDate } from '../../../shared/domain/calendar';
import type { LocalDate } from '../../../shared/domain/time';
import { useLocalDate } from '../../../shared/hooks/useLocalDate';
import {
  Button,
  Card,
  FontScaleLimit,
  MonthCalendar,
  Notice,
  Screen,
  ScrollBody,
  StackHeader,
  Text,
} from '../../../shared/ui';
import { useUpcomingExamDate, useUpdatePreferences } from '../../preferences';

interface DayOptionProps {
  date: LocalDate;
  dayOfMonth: number;
  isSelected: boolean;
  isPast: boolean;
  onPress: () => void;
}

function DayOption({
  date,
  dayOfMonth,
  isSelected,
  isPast,
  onPress,
}: DayOptionProps) {
  return (
    <Pressable
      role="radio"
      aria-label={formatLongDate(date)}
      aria-checked={isSelected}
      disabled={isPast}
      onPress={onPress}
      className={`h-12 items-center justify-center rounded-lg active:opacity-70 ${
        isSelected ? 'bg-primary' : 'bg-muted'
      } ${isPast ? 'opacity-30' : ''}`}
    >
      <Text
        size="sm"
        isBold={isSelected}
        color={isSelected ? 'primary-foreground' : 'foreground'}
      >
        {dayOfMonth}
      </Text>
    </Pressable>
  );
}

export function ExamDateScreen() {
  const today = useLocalDate();
  const updatePreferences = useUpdatePreferences();
  const upcomingDate = useUpcomingExamDate();
  return (
    <Screen header={<StackHeader title="試験日" />}>
      <ScrollBody>
        <Text isBold className="px-1">
          {upcomingDate
            ? `${formatLongDate(upcomingDate)}に受検`
            : '受検する日を選んでください'}
        </Text>
        <FontScaleLimit>
          <Card>
            <MonthCalendar
              initialDate={upcomingDate ?? today}
              minDate={today}
              renderDay={(date, dayOfMonth) => (
                <DayOption
                  date={date}
                  dayOfMonth={dayOfMonth}
                  isSelected={date === upcomingDate}
                  isPast={date < today}
                  onPress={() => updatePreferences({ examDate: date })}
                />
              )}
            />
          </Card>
        </FontScaleLimit>
        <Notice message="残りの日数をホームに表示します。正式な日程は、公式の案内で確かめてください。" />
        {upcomingDate !== undefined && (
          <Button
            label="試験日の設定を消す"
            variant="secondary"
            onPress={() => updatePreferences({ examDate: undefined })}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
