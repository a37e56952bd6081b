import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

export const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** A second tap within this interval is taken as part of a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 400;

/** RFC 3339 in UTC with milliseconds, so string order is time order. */
export type Timestamp = string;

/** A calendar date as yyyy-MM-dd. */
export type LocalDate = string;

export function toTimestamp(time: number): Timestamp {
  return new Date(time).toISOString();
}

/** max(`time`, `previous` + 1 ms): a clock that was set back cannot reorder records. */
export function getNextTimestamp(
  time: number,
  previous: Timestamp | undefined,
): Timestamp {
  return toTimestamp(
    previous ? Math.max(time, Date.parse(previous) + 1) : time,
  );
}

/** An absent timestamp is earlier than any other. */
export function isLater(
  left: Timestamp | undefined,
  right: Timestamp | undefined,
): boolean {
  return (left ?? '') > (right ?? '');
}

export function getLaterTimestamp<Value extends Timestamp | undefined>(
  left: Value,
  right: Value,
): Value {
  return isLater(left, right) ? left : right;
}

export function toLocalDate(
  time: number | Timestamp,
  timeZone: string,
): LocalDate {
  return formatInTimeZone(time, timeZone, 'yyyy-MM-dd');
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toTimestamp(Date.parse(date) + dayCount * MS_PER_DAY).slice(0, 10);
}

export function getLocalMidnight(date: LocalDate, timeZone: string): Timestamp {
  return fromZonedTime(`${date}T00:00:00`, timeZone).toISOString();
}
