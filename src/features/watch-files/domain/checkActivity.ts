import { MINUTE_MS } from '@/shared/domain/day';
import { SAMPLE_HOLD_MS } from '@/shared/domain/heartRate';
import { LIMITS } from '@/shared/domain/limits';
import { sum } from '@/shared/domain/numbers';
import type { SessionType } from '@/shared/domain/session.types';

import { FileError, type Activity, type Span, type StatedActivity, type Trackpoint } from './activity.types';

/** A watch that has never been told the time counts from 1989. */
const EARLIEST = Date.UTC(2000, 0);
const WIDEST_OFFSET_MIN = 14 * 60;
const PULSE = { min: 20, max: 250 };
/** Totals are rounded, and a watch goes on for a moment after its last reading. */
const SLACK_MS = 5000;

const positive = (value: number | undefined): number | null =>
  value !== undefined && value > 0 ? value : null;
const lengthOf = (spans: Span[]): number => sum(spans.map(({ start, end }) => end - start));

/** Martial arts could be any of three types, so that too is left to the user. */
function typeOf(sport: string, hasRoute: boolean): SessionType | null {
  if (/treadmill/.test(sport)) return 'run_treadmill';
  if (/\b(run|running|jog|jogging)\b/.test(sport))
    return hasRoute && !/indoor|virtual/.test(sport) ? 'run_outdoor' : 'run_treadmill';
  return /strength|weight/.test(sport) ? 'strength' : null;
}

/** Many apps write 0 or nonsense where they do not know the offset. */
function offsetOf(minutes = NaN): number | null {
  const quarters = Math.round(minutes / 15);
  return quarters && Math.abs(minutes - 15 * quarters) < 1 && Math.abs(minutes) <= WIDEST_OFFSET_MIN
    ? 15 * quarters
    : null;
}

/** Where a file gives only the time that its timer stood, that is laid on its longest silences. */
function silences(points: Trackpoint[], stoodMs: number): Span[] {
  const holes = points.flatMap(({ at }, index) =>
    index && at - points[index - 1].at > SAMPLE_HOLD_MS ? { start: points[index - 1].at, end: at } : [],
  );
  let leftMs = stoodMs;
  return holes
    .sort((a, b) => lengthOf([b]) - lengthOf([a]))
    .filter(
      ({ start, end }) => end - start <= leftMs + SAMPLE_HOLD_MS && (leftMs -= end - start) > -SAMPLE_HOLD_MS,
    )
    .sort((a, b) => a.start - b.start);
}

/** In order, apart from each other and within the activity, in ms from its start. */
function tidy(pauses: Span[], startedAt: number, durationMs: number): Span[] {
  let last = 0;
  return pauses.flatMap(({ start, end }) => {
    const span = { start: Math.max(last, start - startedAt), end: Math.min(durationMs, end - startedAt) };
    if (!(span.end - span.start > SLACK_MS)) return [];
    last = span.end;
    return span;
  });
}

/** Takes the file's own totals where it has them, and its readings' where it has not. */
export function checkActivity(stated: StatedActivity, now: number): Activity {
  const dated = stated.points.filter(({ at }) => at >= EARLIEST).sort((a, b) => a.at - b.at);
  const claimedAt = stated.startedAt ?? NaN;
  const firstAt = dated[0]?.at ?? claimedAt;
  // A start in local time marked as UTC lies hours from the readings, which come from the satellites.
  const startedAt =
    claimedAt <= firstAt + SLACK_MS && firstAt - claimedAt < 30 * MINUTE_MS ? claimedAt : firstAt;
  if (!(startedAt >= EARLIEST && startedAt <= now + 10 * MINUTE_MS)) throw new FileError('noDate');

  const readMs = (dated.at(-1)?.at ?? startedAt) - startedAt;
  const durationMs = Math.round(
    Math.max(positive(stated.elapsedMs) ?? readMs, positive(stated.timerMs) ?? 0),
  );
  if (durationMs < 1000) throw new FileError('noActivity');
  if (durationMs > LIMITS.sessionMin.max * MINUTE_MS) throw new FileError('tooLong');

  const points = dated.filter(({ at }) => at >= startedAt && at <= startedAt + durationMs);
  const stoodMs = durationMs - (positive(stated.timerMs) ?? durationMs);
  const pauses = tidy(stated.pauses ?? silences(points, stoodMs), startedAt, durationMs);
  const fixes = points.flatMap(({ at, lat = NaN, lon = NaN }) =>
    Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat || lon) ? { t: at - startedAt, lat, lon } : [],
  );
  const odometer = points.flatMap(({ metres }) => positive(metres) ?? []);
  const distanceM = positive(stated.distanceM) ?? odometer.at(-1) ?? null;
  const words = stated.sport.map((word) =>
    word
      .toLowerCase()
      .replace(/[_\s]+/g, ' ')
      .trim(),
  );

  return {
    startedAt,
    utcOffsetMin: offsetOf(stated.utcOffsetMin),
    durationMs,
    timerMs: positive(stated.timerMs) ?? durationMs - lengthOf(pauses),
    type: typeOf(words.join(' '), fixes.length > 1),
    sport:
      words.find((word) => !/^(\d*|generic|other|training|fitness equipment)$/.test(word))?.slice(0, 40) ??
      '',
    distanceM: distanceM !== null && distanceM <= LIMITS.distanceM.max ? distanceM : null,
    pauses,
    fixes,
    hrSamples: points.flatMap(({ at, bpm = 0 }) =>
      bpm >= PULSE.min && bpm <= PULSE.max ? { t: at - startedAt, bpm: Math.round(bpm) } : [],
    ),
  };
}
