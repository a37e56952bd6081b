import {
  formatDuration,
  formatPercent,
  getPercent,
} from '../domain/formatting';

describe('a percent', () => {
  it.each([
    [23, 40, '58%'],
    [1, 3, '33%'],
    [0, 5, '0%'],
    [0, 0, '—'],
  ])('of %i in %i is shown as %s', (count, total, expected) => {
    expect(formatPercent(getPercent(count, total))).toBe(expected);
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '0秒'],
    [60, '1分0秒'],
    [3599, '59分59秒'],
    [7800, '2時間10分'],
  ])('shows %i seconds as %s', (durationSec, expected) => {
    expect(formatDuration(durationSec)).toBe(expected);
  });
});
