import { datedAt, DAY_MS, instantAt, isDayKey, shiftDay, weekStart } from '@/shared/domain/day';

import { workletSample } from './workletSample';

/** Every day of a leap year, with both clock changes. */
const days = (): unknown =>
  Array.from({ length: 366 }, (_, index) => {
    const day = shiftDay('2028-01-01', index);
    const midnight = instantAt(day);
    const moments = [midnight - 1, midnight, instantAt(day, 150), midnight + DAY_MS];
    return [weekStart(day), isDayKey(`${day.slice(0, 8)}31`), moments.map((instant) => datedAt(instant))];
  });

const SAMPLES: Record<string, () => unknown> = { worklets: workletSample, days };

async function runAll(): Promise<void> {
  const results: Record<string, unknown> = {};
  for (const [name, sample] of Object.entries(SAMPLES)) results[name] = await sample();
  console.log(JSON.stringify(results));
}

// Hermes says nothing of a rejection that nobody handles.
runAll().catch((error: unknown) =>
  setTimeout(() => {
    throw error;
  }),
);
