import type { RandomSource } from '../../../shared/application/ports';

const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Runs one retry at a time, with exponential backoff. */
export class BackoffTimer {
  private delayMs = INITIAL_DELAY_MS;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly getRandom: RandomSource) {}

  scheduleRetry(retry: () => void): void {
    // Jitter spreads the devices that one server restart disconnected.
    const jitterFactor = 0.5 + this.getRandom() / 2;
    clearTimeout(this.timer);
    this.timer = setTimeout(retry, this.delayMs * jitterFactor);
    this.delayMs = Math.min(this.delayMs * 2, MAX_DELAY_MS);
  }

  /** Cancels the pending retry and restores the initial delay. */
  resetBackoff(): void {
    clearTimeout(this.timer);
    this.delayMs = INITIAL_DELAY_MS;
  }
}
