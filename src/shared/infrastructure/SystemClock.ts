import type { Clock } from '../application/ports';

export class SystemClock implements Clock {
  getTime(): number {
    return Date.now();
  }

  getTimeZone(): string {
    return new Intl.DateTimeFormat().resolvedOptions().timeZone;
  }
}
