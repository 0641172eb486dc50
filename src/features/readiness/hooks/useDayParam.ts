import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { isDayKey, type DayKey } from '@/shared/domain/day';
import { useToday } from '@/shared/hooks/useNow';

/**
 * The day in the address: null if it is no day or has not come yet. Without one it is the day on which
 * the screen opened, so that a form which is open at midnight stays with its own day.
 */
export function useDayParam(): DayKey | null {
  const today = useToday();
  const [opened] = useState(today);
  const { day = opened } = useLocalSearchParams<{ day?: string }>();
  return isDayKey(day) && day <= today ? day : null;
}
