import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { addLocalDays, toLocalDate } from '../../../shared/domain/time';

const SCHEDULED_DAY_COUNT = 14;
const MINUTES_PER_DAY = 24 * 60;

export interface ReminderTime {
  hour: number;
  minute: number;
}

export interface ReminderSettings extends ReminderTime {
  isEnabled: boolean;
}

export interface Reminder {
  id: string;
  /** Milliseconds since the Unix epoch. */
  time: number;
  title: string;
  body: string;
}

/** Wraps around midnight. */
export function addMinutes(
  { hour, minute }: ReminderTime,
  minuteCount: number,
): ReminderTime {
  const minuteOfDay =
    (hour * 60 + minute + minuteCount + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return { hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60 };
}

export function formatReminderTime({ hour, minute }: ReminderTime): string {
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
