import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { addLocalDays, toLocalDate } from '../../../shared/domain/time';

const SCHEDULED_DAY_COUNT = 14;

export interface ReminderSettings {
  isEnabled: boolean;
  hour: number;
  minute: number;
}

export interface Reminder {
  id: string;
  /** Milliseconds since the Unix epoch. */
  time: number;
  title: string;
  body: string;
}

export function formatReminderTime({ hour, minute }: ReminderSettings): string {
  return [hour, minute].map(value => String(value).padStart(2, '0')).join(':');
}

/** One reminder a day from `now`, without today's once its mission is done. */
export function planReminders(
  settings: ReminderSettings,
  now: number,
  timeZone: string,
  isTodayDone: boolean,
): Reminder[] {
  const today = toLocalDate(now, timeZone);
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, dayOffset) =>
    addLocalDays(today, dayOffset),
  )
    .filter(date => date !== today || !isTodayDone)
    .map(date => ({
      id: `mission-${date}`,
      time: fromZonedTime(
        `${date}T${formatReminderTime(settings)}`,
        timeZone,
      ).getTime(),
      title: 'モグ監督から今日のミッション',
      body: '今日の10問を用意したよ。休憩のあいだに片づけよう！',
    }))
    .filter(reminder => reminder.time > now);
}
