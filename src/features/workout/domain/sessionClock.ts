import { MINUTE_MS } from '@/shared/domain/day';

/** Two readings taken together differ by less than this. */
const JITTER_MS = 250;
/** With the app in front, a shorter leap is a doze, such as a laptop's, or a correction too small to matter. */
const LONGEST_DOZE_MS = 10 * MINUTE_MS;
const HOUR_MS = 60 * MINUTE_MS;

export interface SessionClock {
  /** Whole ms since it was made. It never runs back. */
  read(): number;
  setInFront(isInFront: boolean): void;
  /** How many leaps were taken for a change of the device's clock, and left out. */
  leapsLeftOut(): number;
}

/**
 * The steady clock stands still while a phone sleeps, and the wall clock can be set. So this follows the steady one,
 * and adds what the wall clock gains on it, unless that looks like a new setting: a phone cannot sleep with the app in
 * front, and behind it a clock is set on by whole hours, give or take the seconds that setting it drops.
 */
export function createSessionClock(wall: () => number, steady: () => number): SessionClock {
  const origin = steady();
  let lead = wall() - origin;
  let [sleptMs, leaps, inFront] = [0, 0, true];

  const isSetting = (gainMs: number): boolean =>
    gainMs >= LONGEST_DOZE_MS &&
    (inFront || Math.abs(gainMs - HOUR_MS * Math.round(gainMs / HOUR_MS)) <= MINUTE_MS);

  function read(): number {
    const now = steady();
    const gainMs = wall() - now - lead;
    if (Math.abs(gainMs) > JITTER_MS) {
      lead += gainMs;
      if (isSetting(gainMs)) leaps++;
      else sleptMs += Math.max(0, gainMs);
    }
    return Math.round(now - origin + sleptMs);
  }

  return {
    read,
    setInFront(isInFront) {
      read();
      inFront = isInFront;
    },
    leapsLeftOut: () => leaps,
  };
}
