import type { Clock } from './ports';

export class Stopwatch {
  private accumulatedMs = 0;
  private isRunning = true;
  private intervalStart: number;

  constructor(private readonly clock: Clock) {
    this.intervalStart = clock.getTime();
  }

  getElapsedSec(): number {
    return Math.round(this.getElapsedMs() / 1000);
  }

  setRunning(isRunning: boolean): void {
    this.accumulatedMs = this.getElapsedMs();
    this.intervalStart = this.clock.getTime();
    this.isRunning = isRunning;
  }

  reset(): void {
    this.accumulatedMs = 0;
    this.intervalStart = this.clock.getTime();
  }

  private getElapsedMs(): number {
    const intervalMs = Math.max(0, this.clock.getTime() - this.intervalStart);
    return this.accumulatedMs + (this.isRunning ? intervalMs : 0);
  }
}
