import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {
  countDaysBetween,
  formatLongDate,
} from '../../../shared/domain/calendar';
import type { LocalDate } from '../../../shared/domain/time';
import { useLocalDate } from '../../../shared/hooks/useLocalDate';
import { useAppNavigation } from '../../../shared/navigation';
import { ListCard, MenuRow } from '../../../shared/ui';

function describeExamDate(examDate: LocalDate | undefined, today: LocalDate) {
  if (examDate === undefined) {
    return {
      label: '試験日を設定する',
      description: '残りの日数をここに表示します',
    };
  }
  const dayCount = countDaysBetween(today, examDate);
  return {
    label: dayCount === 0 ? '今日は試験日です' : `試験まであと${dayCount}日`,
    description: formatLongDate(examDate),
  };
}

export function ExamCountdown({
  examDate,
}: {
  examDate: LocalDate | undefined;
}) {
  const navigation = useAppNavigation();
  const today = useLocalDate();
  return (
    <ListCard>
      <MenuRow
        icon={CalendarClock}
        {...describeExamDate(examDate, today)}
        onPress={() => navigation.navigate('ExamDate')}
      />
    </ListCard>
  );
}
