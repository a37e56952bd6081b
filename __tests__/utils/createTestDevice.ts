import type { Clock, RandomSource } from '../../src/shared/application/ports';
import { Store } from '../../src/shared/application/Store';
import { UuidIdGenerator } from '../../src/shared/infrastructure/UuidIdGenerator';
import { InMemoryKeyValueStore } from './InMemoryKeyValueStore';

/** A clock that moves only when a test moves it. */
export class ManualClock implements Clock {
  time = Date.parse('2027-01-08T12:00:00+09:00');
  timeZone = 'Asia/Tokyo';

  getTime(): number {
    return this.time;
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  setTime(isoTime: string): void {
    this.time = Date.parse(isoTime);
  }

  advanceTime(durationMs: number): void {
    this.time += durationMs;
  }
}

/** The Park-Miller generator. `seed` is a positive integer. */
export function createSeededRandom(seed: number): RandomSource {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 48271) % modulus;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

export type TestDevice = ReturnType<typeof createTestDevice>;

export function createTestDevice(keyValueStore = new InMemoryKeyValueStore()) {
  return {
    appVersion: '1.0.0',
    clock: new ManualClock(),
    idGenerator: new UuidIdGenerator(),
    getRandom: createSeededRandom(1),
    keyValueStore,
    connectivity: new Store(true),
    foreground: new Store(true),
  };
}
