export const BASELINE_DAYS = 28;
export const BASELINE_READINGS = 7;

export interface Usual {
  median: number;
  deviation: number;
}

function usualOf(sorted: readonly number[]): Usual {
  const count = sorted.length;
  let total = 0;
  let squares = 0;
  for (let i = 0; i < count; i++) total += sorted[i];
  for (let i = 0; i < count; i++) squares += (sorted[i] - total / count) ** 2;
  return {
    median: (sorted[(count - 1) >> 1] + sorted[count >> 1]) / 2,
    deviation: Math.sqrt(squares / (count - 1)),
  };
}

/** For each day, the readings of the 28 days before it. The window is kept sorted, since ten years hold 3,650 of them. */
export function usualBefore(readings: readonly (number | null)[]): (Usual | null)[] {
  const window: number[] = [];
  return readings.map((reading, index) => {
    const usual = window.length >= BASELINE_READINGS ? usualOf(window) : null;
    const leaving = index >= BASELINE_DAYS ? readings[index - BASELINE_DAYS] : null;
    if (leaving !== null) window.splice(window.indexOf(leaving), 1);
    if (reading !== null) {
      let place = window.length;
      for (; place > 0 && window[place - 1] > reading; place--) window[place] = window[place - 1];
      window[place] = reading;
    }
    return usual;
  });
}
