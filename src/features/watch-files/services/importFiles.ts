// Files are read twice, once to show what they hold and once to store it, so that only one is in memory at a time.
import { repository } from '@/infrastructure/database';
import { logError } from '@/infrastructure/errorLog';
import { datedAt, shiftDay } from '@/shared/domain/day';
import type { Physiology } from '@/shared/domain/heartRate.types';
import type { Session } from '@/shared/domain/session.types';

import type { Activity } from '../domain/activity.types';
import { isWanted, type Found, type Scan } from '../domain/found';
import { readFiles, type Source } from '../domain/readFiles';
import { idOf, newSession, overlaps, spanOf, withPulse } from '../domain/toSession';

/** Gets the share that is done, 0 to 1. It may throw to stop the work. */
type OnProgress = (done: number) => void;

export interface Imported {
  sessions: number;
  pulses: number;
}

/** Each write makes the open screens read again, so sessions are stored about this many samples at a time. */
const BATCH_SAMPLES = 100_000;

/** Lets the screen draw, and take a tap. */
const breathe = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** Null if the log has no session of this training. Otherwise those that gain from its pulse, with that pulse. */
async function gainers(activity: Activity): Promise<Session[] | null> {
  const { day } = datedAt(activity.startedAt);
  // Two days, because a session keeps the day of the place where it was.
  const near = await repository.sessions.list({ from: shiftDay(day, -2), to: shiftDay(day, 2) });
  // An earlier import may have been given another date or length since.
  const earlier = await repository.sessions.get(idOf(activity));
  if (earlier?.hrSamples.length) return [];
  const same = near.filter((session) => overlaps(session, spanOf(activity)));
  if (!same.length) return earlier && [];
  const sessions = await Promise.all(same.map(({ id }) => repository.sessions.get(id)));
  return sessions.flatMap((session) => (session && withPulse(session, activity)) ?? []);
}

/** Says what importing would do, and stores nothing. */
export async function scanFiles(sources: readonly Source[], onProgress: OnProgress): Promise<Scan> {
  const { found, faults }: Scan = { found: [], faults: [] };

  async function effectOf(activity: Activity): Promise<Found['effect']> {
    const logged = await gainers(activity);
    if (logged) return logged.length ? 'pulse' : 'known';
    // The same activity may have been picked twice, or in two formats.
    const twin = found.find((other) => other.effect === 'new' && overlaps(other, spanOf(activity)));
    if (!twin) return 'new';
    return !twin.hasPulse && activity.hrSamples.length ? 'pulse' : 'known';
  }

  await readFiles(sources, Date.now(), async ({ name, place, done, ...result }) => {
    if ('fault' in result) {
      if (result.fault === 'damaged') logError('watchFiles.read', result.error);
      faults.push({ name, fault: result.fault });
    } else {
      const { activity } = result;
      const { startedAt, utcOffsetMin, type, sport, distanceM, timerMs, hrSamples } = activity;
      const effect = await effectOf(activity);
      const shown = { type, sport, distanceM, timerMs, hasPulse: hrSamples.length > 0 };
      const when = { ...spanOf(activity), ...datedAt(startedAt, utcOffsetMin ?? undefined) };
      found.push({ place, effect, ...shown, ...when, rpe: null, isUnanswered: effect === 'new' && !type });
    }
    onProgress(done);
    await breathe();
  });
  found.sort((a, b) => Number(b.isUnanswered) - Number(a.isUnanswered) || b.startedAt - a.startedAt);
  return { found, faults };
}

/** What was stored before a failure stays, and the same call can be made again. */
export async function importFiles(
  sources: readonly Source[],
  found: readonly Found[],
  physiology: Physiology,
  onProgress: OnProgress,
): Promise<Imported> {
  const wanted = new Map(found.filter(isWanted).map((each) => [each.place, each]));
  const imported = { sessions: 0, pulses: 0 };
  let batch: Session[] = [];
  let samples = 0;

  async function store(): Promise<void> {
    if (batch.length) await repository.sessions.saveMany(batch);
    [batch, samples] = [[], 0];
  }

  async function take(activity: Activity, { effect, type, rpe }: Found): Promise<void> {
    if (effect === 'pulse') await store();
    const logged = await gainers(activity);
    const sessions =
      logged ?? (type && effect === 'new' ? [newSession(activity, type, rpe, physiology)] : []);
    imported[logged ? 'pulses' : 'sessions'] += sessions.length;
    batch.push(...sessions);
    samples += 1000 + activity.hrSamples.length + activity.fixes.length;
    if (logged?.length || samples >= BATCH_SAMPLES) await store();
  }

  await readFiles(sources, Date.now(), async (finding) => {
    const choice = wanted.get(finding.place);
    await breathe();
    if (choice && 'activity' in finding) await take(finding.activity, choice);
    onProgress(finding.done);
    await breathe();
  });
  await store();
  return imported;
}
