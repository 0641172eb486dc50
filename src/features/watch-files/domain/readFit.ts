import FitParser, { type ParsedFit } from 'fit-file-parser';

import { MINUTE_MS } from '@/shared/domain/day';

import type { Span, StatedActivity, Trackpoint } from './activity.types';

const instant = (date: unknown): number => (date instanceof Date ? date.getTime() : NaN);

function timerPauses(events: NonNullable<ParsedFit['events']>): Span[] {
  const pauses: Span[] = [];
  let stoppedAt: number | undefined;
  for (const { event, event_type: kind, timestamp } of events) {
    if (event !== 'timer') continue;
    if (String(kind).startsWith('stop')) stoppedAt ??= instant(timestamp);
    else if (kind === 'start' && stoppedAt !== undefined) {
      pauses.push({ start: stoppedAt, end: instant(timestamp) });
      stoppedAt = undefined;
    }
  }
  return pauses;
}

function activitiesIn({
  file_ids: ids,
  sessions = [],
  records = [],
  events = [],
  sports,
  activity,
}: ParsedFit): StatedActivity[] {
  // A course to follow has records too.
  if (ids?.some(({ type }) => type !== undefined && type !== 'activity')) return [];
  const points = records.map((record): Trackpoint => ({
    at: instant(record.timestamp),
    lat: record.position_lat,
    lon: record.position_long,
    bpm: record.heart_rate,
    metres: record.distance,
  }));
  const shared = {
    pauses: timerPauses(events),
    utcOffsetMin: (instant(activity?.local_timestamp) - instant(activity?.timestamp)) / MINUTE_MS,
  };
  const words = (named?: { sport?: unknown; sub_sport?: unknown }): string[] =>
    [named?.sport, named?.sub_sport].filter((word) => typeof word === 'string');

  // A watch whose battery died wrote no summary.
  if (!sessions.length) return points.length ? [{ ...shared, sport: words(sports?.[0]), points }] : [];
  return sessions.flatMap((session) => {
    const [startedAt, elapsedMs] = [instant(session.start_time), 1000 * (session.total_elapsed_time ?? NaN)];
    const isItsOwn = ({ at }: Trackpoint): boolean => at >= startedAt && at <= startedAt + elapsedMs;
    return session.sport === 'transition'
      ? []
      : {
          ...shared,
          sport: words(session),
          startedAt,
          elapsedMs,
          timerMs: 1000 * (session.total_timer_time ?? NaN),
          distanceM: session.total_distance,
          points: sessions.length > 1 ? points.filter(isItsOwn) : points,
        };
  });
}

export async function readFit(bytes: Uint8Array): Promise<StatedActivity[]> {
  // `force` would skip the checksum.
  const files = await new FitParser({ force: false }).parseFilesAsync(new Uint8Array(bytes).buffer);
  return files.flatMap(activitiesIn);
}
