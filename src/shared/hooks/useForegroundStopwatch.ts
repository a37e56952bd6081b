import { useEffect, useState } from 'react';
import { Stopwatch } from '../application/Stopwatch';
import { useDevice } from '../context/device';

/** A stopwatch that starts on mount and pauses while the app is in the background. */
export function useForegroundStopwatch(): Stopwatch {
  const { clock, foreground } = useDevice();
  const [stopwatch] = useState(() => new Stopwatch(clock));
  useEffect(
    () =>
      foreground.subscribe(() => stopwatch.setRunning(foreground.getState())),
    [foreground, stopwatch],
  );
  return stopwatch;
}
