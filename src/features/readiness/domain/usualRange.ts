export const BASELINE_DAYS = 28;
export const BASELINE_READINGS = 7;

export interface Usual {
  median: number;
  deviation: number;
}

/** For each day, the readings of the 28 days before it. One window slides along, since ten years hold 3,650 of them. */
export function usualBefore(readings: readonly (number | null)[]): (Usual | null)[] {
  const sorted: number[] = [];
  let total = 0;
  let squares = 0;

  function describe(count: number): Usual {
    return {
      median: (sorted[(count - 1) >> 1] + sorted[count >> 1]) / 2,
      deviation: Math.sqrt(Math.max(0, squares - (total * total) / count) / (count - 1)),
    };
  }

  return readings.map((reading, index) => {
    const usual = sorted.length >= BASELINE_READINGS ? describe(sorted.length) : null;
    const leaving = index >= BASELINE_DAYS ? readings[index - BASELINE_DAYS] : null;
    if (leaving !== null) {
      sorted.splice(sorted.indexOf(leaving), 1);
      total -= leaving;
      squares -= leaving * leaving;
    }
    if (reading !== null) {
      let place = sorted.length;
      for (; place > 0 && sorted[place - 1] > reading; place--) sorted[place] = sorted[place - 1];
      sorted[place] = reading;
      total += reading;
      squares += reading * reading;
    }
    return usual;
  });
}
