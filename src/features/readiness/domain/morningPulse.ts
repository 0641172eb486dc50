import { LIMITS } from '@/shared/domain/limits';
import { clamp, mean, median, sum } from '@/shared/domain/numbers';

export const MEASURE_MS = 60_000;

/** A strap reports about once a second. After a longer silence, beats were lost. */
const SILENCE_MS = 2500;
const REPEAT_MS = 250;
const LEAST_HEARD_MS = 45_000;

const PLAUSIBLE_RR_MS = { min: 300, max: 2400 };
const NEIGHBOURS = 5;
/** The tolerance follows the athlete's own variation, because a trained heart swings widely with each breath. */
const TOLERANCE = { typicalTimes: 5, least: 0.15, most: 0.35 };
const LEAST_CLEAN_SHARE = 0.8;
const LEAST_PAIRS = 20;
/** A variation above this share of the beat is a heart's only if it has a rhythm. */
const WIDE_VARIATION = 0.07;
/** Slow waves make a beat resemble the next, and breathing makes it the opposite of the next but one. */
const RHYTHM = { leastWithNext: 0.35, mostWithNextButOne: -0.35 };

export interface PulsePacket {
  t: number;
  bpm: number;
  rrMs: readonly number[];
}

export type MorningPulse =
  | { outcome: 'done'; restingHr: number; hrvMs: number }
  | { outcome: 'noBeats' | 'noisy'; restingHr: number; hrvMs: null }
  | { outcome: 'tooShort' };

interface Beat {
  rrMs: number;
  /** It came straight after the beat before it. */
  follows: boolean;
}

/** After a reconnect a strap can deliver each packet several times. */
const isRepeat = (packet: PulsePacket, before: PulsePacket | undefined): boolean =>
  before !== undefined && packet.t - before.t < REPEAT_MS && String(packet.rrMs) === String(before.rrMs);

function beatsIn(packets: readonly PulsePacket[]): Beat[] {
  const beats: Beat[] = [];
  let follows = false;
  packets.forEach((packet, index) => {
    if (index && packet.t - packets[index - 1].t > SILENCE_MS) follows = false;
    for (const rrMs of packet.rrMs) {
      beats.push({ rrMs, follows });
      follows = true;
    }
  });
  return beats;
}

/** Missed, doubled and premature beats all stand out from the beats around them. */
function cleanFlags(intervals: readonly number[]): boolean[] {
  const departures = intervals.map((rrMs, index) => {
    const around = median(intervals.slice(Math.max(0, index - NEIGHBOURS), index + NEIGHBOURS + 1)) || rrMs;
    return Math.abs(rrMs / around - 1);
  });
  const tolerance = clamp(
    TOLERANCE.typicalTimes * (median(departures) ?? 0),
    TOLERANCE.least,
    TOLERANCE.most,
  );
  return intervals.map(
    (rrMs, index) =>
      rrMs >= PLAUSIBLE_RR_MS.min && rrMs <= PLAUSIBLE_RR_MS.max && departures[index] <= tolerance,
  );
}

/** A strap's errors are random, where a heart swings in waves. */
function hasRhythm(intervals: readonly number[]): boolean {
  const usual = mean(intervals) ?? 0;
  const swings = intervals.map((rrMs) => rrMs - usual);
  const likeness = (lag: number): number =>
    sum(swings.slice(lag).map((swing, index) => swing * swings[index]));
  return (
    likeness(1) >= RHYTHM.leastWithNext * likeness(0) ||
    likeness(2) <= RHYTHM.mostWithNextButOne * likeness(0)
  );
}

/** Only neighbours that are both clean are compared: bridging a dropped beat would inflate the result. */
function rmssd(beats: readonly Beat[]): number | null {
  const clean = cleanFlags(beats.map((beat) => beat.rrMs));
  const squares = beats.flatMap((beat, index) =>
    beat.follows && clean[index] && clean[index - 1] ? [(beat.rrMs - beats[index - 1].rrMs) ** 2] : [],
  );
  if (squares.length < LEAST_PAIRS || clean.filter(Boolean).length < LEAST_CLEAN_SHARE * beats.length)
    return null;
  const value = Math.round(Math.sqrt(mean(squares) ?? 0));
  const intervals = beats.flatMap(({ rrMs }, index) => (clean[index] ? rrMs : []));
  if (value > WIDE_VARIATION * (mean(intervals) ?? 0) && !hasRhythm(intervals)) return null;
  return value >= LIMITS.hrvMs.min && value <= LIMITS.hrvMs.max ? value : null;
}

/** Resting heart rate and RMSSD from one quiet minute. */
export function measureMorningPulse(received: readonly PulsePacket[]): MorningPulse {
  const packets = received.filter(
    (packet, index) => packet.bpm > 0 && !isRepeat(packet, received[index - 1]),
  );
  const heardMs = sum(
    packets.slice(1).map((packet, index) => Math.min(SILENCE_MS, packet.t - packets[index].t)),
  );
  const bpm = median(packets.map((packet) => packet.bpm));
  if (bpm === null || heardMs < LEAST_HEARD_MS) return { outcome: 'tooShort' };

  const restingHr = Math.round(bpm);
  const beats = beatsIn(packets);
  const hrvMs = rmssd(beats);
  if (hrvMs !== null) return { outcome: 'done', restingHr, hrvMs };
  return { outcome: beats.length ? 'noisy' : 'noBeats', restingHr, hrvMs };
}
