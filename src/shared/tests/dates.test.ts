import {
  countDaysBetween,
  formatLongDate,
  getMonthStart,
  listMonthWeeks,
} from '../domain/calendar';
import { addLocalDays, getLocalMidnight, toLocalDate } from '../domain/time';

describe('a local date', () => {
  it('starts at midnight in the given time zone', () => {
    const midnight = getLocalMidnight('2027-01-09', 'Asia/Tokyo');

    expect(midnight).toBe('2027-01-08T15:00:00.000Z');
    expect(toLocalDate(midnight, 'Asia/Tokyo')).toBe('2027-01-09');
    expect(toLocalDate(Date.parse(midnight) - 1, 'Asia/Tokyo')).toBe(
      '2027-01-08',
    );
  });

  it.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-02-28', 2, '2028-03-01'],
    ['2027-03-01', -1, '2027-02-28'],
  ])('%s plus %i days is %s', (start, dayCount, end) => {
    expect(addLocalDays(start, dayCount)).toBe(end);
    expect(countDaysBetween(start, end)).toBe(dayCount);
  });

  it('is shown with its weekday', () => {
    expect(formatLongDate('2027-06-06')).toBe('2027年6月6日（日）');
  });
});

describe('a calendar month', () => {
  it('is followed by the next month, also from its 31st day', () => {
    expect(getMonthStart('2027-01-31', 1)).toBe('2027-02-01');
  });

  it('has weeks from Sunday, padded outside the month', () => {
    const weeks = listMonthWeeks('2027-01-01').map(week =>
      week.map(date => date?.slice(8) ?? '--').join(' '),
    );

    expect(weeks).toEqual([
      '-- -- -- -- -- 01 02',
      '03 04 05 06 07 08 09',
      '10 11 12 13 14 15 16',
      '17 18 19 20 21 22 23',
      '24 25 26 27 28 29 30',
      '31 -- -- -- -- -- --',
    ]);
  });
});
