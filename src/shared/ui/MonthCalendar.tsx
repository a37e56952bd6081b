import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  formatMonth,
  getMonthStart,
  listMonthWeeks,
  WEEKDAY_LABELS,
} from '../domain/calendar';
import type { LocalDate } from '../domain/time';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface MonthCalendarProps {
  initialDate: LocalDate;
  /** The months of `minDate` and `maxDate` are the first and the last that can be shown. */
  minDate: LocalDate;
  maxDate?: LocalDate;
  renderDay: (date: LocalDate, dayOfMonth: number) => ReactNode;
}

export function MonthCalendar({
  initialDate,
  minDate,
  maxDate,
  renderDay,
}: MonthCalendarProps) {
  const [monthStart, setMonthStart] = useState(getMonthStart(initialDate));
  const nextMonthStart = getMonthStart(monthStart, 1);
  return (
    <View className="gap-1">
      <View className="flex-row items-center">
        <IconButton
          icon={ChevronLeft}
          label="前の月"
          isDisabled={monthStart <= minDate}
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <Text role="heading" isBold className="flex-1 text-center">
          {formatMonth(monthStart)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="次の月"
          isDisabled={maxDate !== undefined && nextMonthStart > maxDate}
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </View>
      <View aria-hidden className="flex-row gap-1">
        {WEEKDAY_LABELS.map(label => (
          <Text
            key={label}
            size="xs"
            color="muted-foreground"
            className="flex-1 text-center"
          >
            {label}
          </Text>
        ))}
      </View>
      {listMonthWeeks(monthStart).map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row gap-1">
          {week.map((date, weekday) => (
            <View key={weekday} className="flex-1">
              {date !== undefined && renderDay(date, Number(date.slice(8)))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
