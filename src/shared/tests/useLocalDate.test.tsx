import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { createTestDevice } from '../../../__tests__/utils/createTestDevice';
import { DeviceProvider } from '../context/device';
import { useLocalDate } from '../hooks/useLocalDate';

function renderLocalDate(isoTime: string) {
  const device = createTestDevice();
  device.clock.setTime(isoTime);
  const { result } = renderHook(useLocalDate, {
    wrapper: ({ children }: PropsWithChildren) => (
      <DeviceProvider service={device}>{children}</DeviceProvider>
    ),
  });
  return { device, result };
}

describe('useLocalDate', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('changes at local midnight', () => {
    const { device, result } = renderLocalDate('2027-01-08T23:59:00+09:00');
    expect(result.current).toBe('2027-01-08');

    device.clock.advanceTime(60_000);
    act(() => jest.advanceTimersByTime(60_000));

    expect(result.current).toBe('2027-01-09');
  });

  it('changes on return to the foreground, although no timer has fired', () => {
    const { device, result } = renderLocalDate('2027-01-08T12:00:00+09:00');

    device.foreground.setState(false);
    device.clock.setTime('2027-01-11T07:00:00+09:00');
    act(() => device.foreground.setState(true));

    expect(result.current).toBe('2027-01-11');
  });
});
