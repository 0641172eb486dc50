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
