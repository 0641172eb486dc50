import { useLocalSearchParams } from 'expo-router';

import { isDayKey, type DayKey } from '@/shared/domain/day';
import { useToday } from '@/shared/hooks/useNow';

/** The day in the address: today if there is none, and null if it is no day or has not come yet. */
export function useDayParam(): DayKey | null {
  const today = useToday();
  const { day = today } = useLocalSearchParams<{ day?: string }>();
  return isDayKey(day) && day <= today ? day : null;
}
