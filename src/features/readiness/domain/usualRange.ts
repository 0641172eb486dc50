export const BASELINE_DAYS = 28;
export const BASELINE_READINGS = 7;

/** By day, and NaN where there are too few readings. Plain columns, since ten years hold 3,650 days. */
export interface Usuals {
  median: Float64Array;
  deviation: Float64Array;
}

/** For each day, the readings of the 28 days before it. One sorted window slides along. */
export function usualBefore(readings: readonly (number | null)[]): Usuals {
  const median = new Float64Array(readings.length).fill(NaN);
  const deviation = median.slice();
  const sorted = new Float64Array(BASELINE_DAYS);
  let count = 0;
  let total = 0;
  let squares = 0;

  for (let day = 0; day < readings.length; day++) {
    if (count >= BASELINE_READINGS) {
      median[day] = (sorted[(count - 1) >> 1] + sorted[count >> 1]) / 2;
      deviation[day] = Math.sqrt(Math.max(0, squares - (total * total) / count) / (count - 1));
    }
    const leaving = day >= BASELINE_DAYS ? readings[day - BASELINE_DAYS] : null;
    if (leaving !== null) {
      const place = sorted.indexOf(leaving);
      sorted.copyWithin(place, place + 1, count--);
      total -= leaving;
      squares -= leaving * leaving;
    }
    const reading = readings[day];
    if (reading === null) continue;
    let low = 0;
    for (let high = count; low < high;) {
      const middle = (low + high) >> 1;
      if (sorted[middle] < reading) low = middle + 1;
      else high = middle;
    }
    sorted.copyWithin(low + 1, low, count++)[low] = reading;
    total += reading;
    squares += reading * reading;
  }
  return { median, deviation };
}
