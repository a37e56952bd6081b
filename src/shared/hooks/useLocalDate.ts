import { useEffect, useState } from 'react';
import { subscribeToActivation } from '../application/Store';
import { useDevice } from '../context/device';
import {
  addLocalDays,
  getLocalMidnight,
  toLocalDate,
  type LocalDate,
} from '../domain/time';

/** Today's date. Updates at local midnight and on return to the foreground. */
export function useLocalDate(): LocalDate {
  const { clock, foreground } = useDevice();
  const [date, setDate] = useState(() =>
    toLocalDate(clock.getTime(), clock.getTimeZone()),
  );

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function refreshDate() {
      const timeZone = clock.getTimeZone();
      const today = toLocalDate(clock.getTime(), timeZone);
      const nextMidnight = getLocalMidnight(addLocalDays(today, 1), timeZone);
      setDate(today);
      clearTimeout(timer);
      timer = setTimeout(
        refreshDate,
        Date.parse(nextMidnight) - clock.getTime(),
      );
    }
    refreshDate();
    const unsubscribe = subscribeToActivation(foreground, refreshDate);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, foreground]);

  return date;
}
