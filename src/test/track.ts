import { createRandom } from './kicker/random';

const METRES_PER_DEGREE = 111_195.08;
const START = { lat: 37.52, lon: 127.12 };

/** The place so many metres north and east of where every test run starts. */
export const placeAt = (northM: number, eastM = 0) => ({
  lat: START.lat + northM / METRES_PER_DEGREE,
  lon: START.lon + eastM / (METRES_PER_DEGREE * Math.cos((START.lat * Math.PI) / 180)),
});

export const fixAt = (second: number, northM: number, eastM = 0) => ({
  t: second * 1000,
  ...placeAt(northM, eastM),
});

/** One fix a second, both ends included. `where` gives metres north, and east. */
export const track = (seconds: number, where: (second: number) => [north: number, east?: number]) =>
  Array.from({ length: seconds + 1 }, (_, second) => fixAt(second, ...where(second)));

/** Laps of a circle, from its southern end. */
export const laps = (seconds: number, speedMs: number, lapM: number) =>
  track(seconds, (second) => {
    const [radius, angle] = [lapM / (2 * Math.PI), (2 * Math.PI * second * speedMs) / lapM];
    return [radius * (1 - Math.cos(angle)), radius * Math.sin(angle)];
  });

/** Adds a receiver's error of this deviation along each axis. `memory` is the share that carries into the next fix. */
export function scattered(fixes: ReturnType<typeof track>, deviationM: number, memory = 0, seed = 1) {
  const { normal } = createRandom(seed);
  let error = [normal(deviationM), normal(deviationM)];
  return fixes.map(({ t, lat, lon }) => {
    error = error.map((last) => memory * last + normal(deviationM * Math.sqrt(1 - memory ** 2)));
    const off = placeAt(error[0], error[1]);
    return { t, lat: lat + off.lat - START.lat, lon: lon + off.lon - START.lon };
  });
}

/** Northward, in parts of so many seconds at so many m/s. */
export function paced(...parts: [seconds: number, speedMs: number][]) {
  const speeds = parts.flatMap(([seconds, speedMs]) => Array<number>(seconds).fill(speedMs));
  let north = 0;
  return track(speeds.length, (second) => [(north += speeds[second - 1] ?? 0)]);
}
