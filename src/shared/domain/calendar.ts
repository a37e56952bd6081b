import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getWeeksInMonth } from 'date-fns/getWeeksInMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { splitIntoBatches } from './collections';
import { addLocalDays, type LocalDate } from './time';

export const WEEKDAY_LABELS = ['日', '月', '火', '水', '木', '金', '土'];

/** The first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  return lightFormat(addMonths(parseISO(date), monthOffset), 'yyyy-MM-01');
}

/** Weeks from Sunday to Saturday, with undefined for a day outside the month. */
export function listMonthWeeks(
  monthStart: LocalDate,
): (LocalDate | undefined)[][] {
  const firstDay = parseISO(monthStart);
  const dates = Array.from(
    { length: getWeeksInMonth(firstDay) * 7 },
    (_, index) => addLocalDays(monthStart, index - firstDay.getDay()),
  );
  const month = monthStart.slice(0, 7);
  return splitIntoBatches(
    dates.map(date => (date.startsWith(month) ? date : undefined)),
    7,
  );
}

export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start));
}

export function formatMonth(date: LocalDate): string {
  return lightFormat(parseISO(date), 'yyyy年M月');
}

export function formatLongDate(date: LocalDate): string {
  const day = parseISO(date);
  return `${lightFormat(day, 'yyyy年M月d日')}（${
    WEEKDAY_LABELS[day.getDay()]
  }）`;
}

export function formatShortDate(date: LocalDate): string {
  return lightFormat(parseISO(date), 'M/d');
}
