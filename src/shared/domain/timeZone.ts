/**
 * Hermes learns the time zone once, and React Native never tells it of another. So after a journey `Date` keeps the
 * old offset until the app is restarted, and offsets must be taken from the zone that the system names.
 */
const MINUTE_MS = 60_000;
/** Every zone changes its clocks on a quarter of an hour, so one answer serves that long. */
const QUARTER_MS = 15 * MINUTE_MS;

type Offsets = (instant: number) => number;

const engineOffsets: Offsets = (instant) => 0 - new Date(instant).getTimezoneOffset();

function offsetsIn(timeZone: string): Offsets {
  const digits = '2-digit';
  const clock = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: digits,
    day: digits,
    hour: digits,
    minute: digits,
  });
  const known = new Map<number, number>();
  return (instant) => {
    const start = Math.floor(instant / QUARTER_MS) * QUARTER_MS;
    let offset = known.get(start);
    if (offset === undefined) {
      const [month, day, year, hour, minute] = (clock.format(start).match(/\d+/g) ?? []).map(Number);
      // Some engines write midnight as 24.
      offset = (Date.UTC(year, month - 1, day, hour % 24, minute) - start) / MINUTE_MS;
      known.set(start, offset);
    }
    return offset;
  };
}

let currentOffsets = (): Offsets => engineOffsets;

/** Minutes east of UTC at an instant, where the device is now. Use it in place of `Date`'s local methods. */
export const utcOffsetAt: Offsets = (instant) => currentOffsets()(instant);

/** Call at launch. The engine's own offsets serve for as long as the zone is the one that it started in. */
export function followTimeZone(readZone: () => string | null, onError: (error: unknown) => void): void {
  let zone = readZone();
  let offsets = engineOffsets;
  currentOffsets = () => {
    const now = readZone();
    if (now && now !== zone) {
      zone = now;
      try {
        offsets = offsetsIn(now);
      } catch (error) {
        onError(error);
        // A zone that the engine cannot name must not stop the app from telling the day.
        offsets = engineOffsets;
      }
    }
    return offsets;
  };
}
