import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { getPercent } from '../../../shared/domain/formatting';
import {
  addLocalDays,
  MS_PER_DAY,
  toTimestamp,
  type LocalDate,
} from '../../../shared/domain/time';
import type { AnswerRecord } from '../../study-records';

export const TREND_DAY_COUNT = 30;

interface DayTotals {
  answerCount: number;
  correctCount: number;
}

/** Only the dates that have answers. */
export type StudyLog = ReadonlyMap<LocalDate, DayTotals>;

export interface TrendPoint {
  date: LocalDate;
  /** Undefined for a day without answers. */
  percent: number | undefined;
}

/**
 * Totals by local date. A question left blank in the simulator was not studied, and is left out.
 *
 * Applies the UTC offset at `now` to every answer: converting each one through Intl is too slow
 * for a long history, and Japan has no daylight saving time.
 */
export function createStudyLog(
  answers: readonly AnswerRecord[],
  timeZone: string,
  now: number,
): StudyLog {
  const offsetMs = getTimezoneOffset(timeZone, now);
  const totalsByDayNumber = new Map<number, DayTotals>();
  for (const { answeredAt, chosenIndex, correct } of answers) {
    if (chosenIndex === null) {
      continue;
    }
    const dayNumber = Math.floor(
      (Date.parse(answeredAt) + offsetMs) / MS_PER_DAY,
    );
    const totals = totalsByDayNumber.get(dayNumber) ?? {
      answerCount: 0,
      correctCount: 0,
    };
    totals.answerCount += 1;
    totals.correctCount += correct ? 1 : 0;
    totalsByDayNumber.set(dayNumber, totals);
  }
  return new Map(
    Array.from(totalsByDayNumber, ([dayNumber, totals]) => [
      toTimestamp(dayNumber * MS_PER_DAY).slice(0, 10),
      totals,
    ]),
  );
}

/** Oldest first, ending with `today`. */
export function listTrendPoints(log: StudyLog, today: LocalDate): TrendPoint[] {
  return Array.from({ length: TREND_DAY_COUNT }, (_, index) => {
    const date = addLocalDays(today, index + 1 - TREND_DAY_COUNT);
    const totals = log.get(date);
    return {
      date,
      percent: totals && getPercent(totals.correctCount, totals.answerCount),
    };
  });
}

/** Consecutive study days up to `today`, or up to yesterday while today has no answer yet. */
export function countStreakDays(log: StudyLog, today: LocalDate): number {
  const lastDate = log.has(today) ? today : addLocalDays(today, -1);
  let dayCount = 0;
  while (log.has(addLocalDays(lastDate, -dayCount))) {
    dayCount += 1;
  }
  return dayCount;
}
