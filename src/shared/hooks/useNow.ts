import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { dayOf, type DayKey } from '@/shared/domain/day';

function createTicker(everyMs: number): (onTick: () => void) => () => void {
  return (onTick) => {
    const timer = setInterval(onTick, everyMs);
    const foreground = AppState.addEventListener('change', onTick);
    return () => {
      clearInterval(timer);
      foreground.remove();
    };
  };
}

const slowTicker = createTicker(10_000);

/** Something that the wall clock changes rarely, such as the day. It renders only when the answer changes. */
export function useClockValue<T extends string | boolean>(read: (now: number) => T): T {
  return useSyncExternalStore(slowTicker, () => read(Date.now()));
}

export const useToday = (): DayKey => useClockValue(dayOf);

/** The wall clock, read at each interval and on return to the foreground. */
export function useNow(everyMs: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => createTicker(everyMs)(() => setNow(Date.now())), [everyMs]);
  return now;
}
