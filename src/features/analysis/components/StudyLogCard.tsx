import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { View } from 'react-native';
import { formatLongDate } from '../../../shared/domain/calendar';
import { sumBy } from '../../../shared/domain/collections';
import type { LocalDate } from '../../../shared/domain/time';
import {
  Card,
  CardTitle,
  FontScaleLimit,
  MonthCalendar,
  Statistic,
  Text,
} from '../../../shared/ui';
import { countStreakDays, type StudyLog } from '../domain/studyLog';

interface DayCellProps {
  date: LocalDate;
  dayOfMonth: number;
  answerCount: number;
  isToday: boolean;
}

function DayCell({ date, dayOfMonth, answerCount, isToday }: DayCellProps) {
  const hasAnswers = answerCount > 0;
  return (
    <View
      accessible
      aria-label={`${formatLongDate(date)} ${answerCount}問`}
      className={`min-h-11 items-center rounded-lg border py-0.5 ${
        hasAnswers ? 'bg-accent' : 'bg-transparent'
      } ${isToday ? 'border-primary' : 'border-transparent'}`}
    >
      <Text size="xs" color="muted-foreground">
        {dayOfMonth}
      </Text>
      {hasAnswers && (
        <Text
          size="xs"
          isBold
          color="accent-foreground"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {answerCount}
        </Text>
      )}
    </View>
  );
}

export function StudyLogCard({
  log,
  today,
}: {
  log: StudyLog;
  today: LocalDate;
}) {
  const [firstDate] = [...log.keys(), today].sort();
  const answerCount = sumBy([...log.values()], totals => totals.answerCount);
  return (
    <Card className="gap-3">
      <CardTitle icon={CalendarDays} title="学習記録" />
      <View className="flex-row flex-wrap justify-between gap-3">
        <Statistic label="学習した日" value={log.size} unit="日" />
        <Statistic label="連続" value={countStreakDays(log, today)} unit="日" />
        <Statistic
          label="1日の平均"
          value={Math.round(answerCount / Math.max(1, log.size))}
          unit="問"
        />
      </View>
      <FontScaleLimit>
        <MonthCalendar
          initialDate={today}
          minDate={firstDate}
          maxDate={today}
          renderDay={(date, dayOfMonth) => (
            <DayCell
              date={date}
              dayOfMonth={dayOfMonth}
              answerCount={log.get(date)?.answerCount ?? 0}
              isToday={date === today}
            />
          )}
        />
      </FontScaleLimit>
      <Text size="xs" color="muted-foreground">
        日付の下の数字は、その日に解いた問題数です。
      </Text>
    </Card>
  );
}
