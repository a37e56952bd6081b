import { ManualClock } from '../../../__tests__/utils/createTestDevice';
import { Stopwatch } from '../application/Stopwatch';

describe('Stopwatch', () => {
  it('rounds the sum of its running intervals, not each interval', () => {
    const clock = new ManualClock();
    const stopwatch = new Stopwatch(clock);

    clock.advanceTime(1400);
    stopwatch.setRunning(false);
    clock.advanceTime(60_000);
    stopwatch.setRunning(true);
    clock.advanceTime(1400);

    expect(stopwatch.getElapsedSec()).toBe(3);
  });

  it('is not negative after the clock is set back', () => {
    const clock = new ManualClock();
    const stopwatch = new Stopwatch(clock);

    clock.advanceTime(-60_000);

    expect(stopwatch.getElapsedSec()).toBe(0);
  });
});
