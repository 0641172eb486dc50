import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { dayOf, type DayKey } from '@/shared/domain/day';

/** A value of the wall clock, read at each interval and on return to the foreground. It renders only on change. */
export function useClockValue<T>(read: (now: number) => T, everyMs: number): T {
  const [value, setValue] = useState(() => read(Date.now()));
  useEffect(() => {
    const update = (): void => setValue(read(Date.now()));
    const timer = setInterval(update, everyMs);
    const foreground = AppState.addEventListener('change', update);
    return () => {
      clearInterval(timer);
      foreground.remove();
    };
  }, [read, everyMs]);
  return value;
}

export const useNow = (everyMs: number): number => useClockValue(Number, everyMs);

export const useToday = (): DayKey => useClockValue(dayOf, 10_000);
