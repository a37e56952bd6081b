import { act } from '@testing-library/react-native';
import type { TestPhone } from './TestPhone';

/** Moves the phone's clock and runs the timers that become due. Needs `jest.useFakeTimers()`. */
export function advanceTime(
  phone: TestPhone,
  durationMs: number,
): Promise<void> {
  phone.device.clock.advanceTime(durationMs);
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
