// Files are read twice, once to show what they hold and once to store it, so that only one is in memory at a time.
import { repository } from '@/infrastructure/database';
import { logError } from '@/infrastructure/errorLog';
import { shiftDay } from '@/shared/domain/day';
import type { Physiology } from '@/shared/domain/heartRate.types';
import type { Session } from '@/shared/domain/session.types';

import type { Activity } from '../domain/activity.types';
import { isWanted, type Found, type Scan } from '../domain/found';
import { readFiles, type Source } from '../domain/readFiles';
import { overlaps, sameTraining, whenOf } from '../domain/sameTraining';
import { idOf, newSession, withPulse } from '../domain/toSession';

/** Gets the share that is done, 0 to 1. It may throw to stop the work. */
type OnProgress = (done: number) => void;

export interface Imported {
  sessions: number;
  pulses: number;
}

/** Each write makes the open screens read again, so sessions are stored about this many samples at a time. */
const BATCH_SAMPLES = 50_000;

const LONGEST_TURN_MS = 30;
let breathedAt = 0;

/** Lets the screen draw and take a tap, once the work has held it for a while. */
async function breathe(): Promise<void> {
  if (performance.now() - breathedAt < LONGEST_TURN_MS) return;
  await new Promise((resolve) => setTimeout(resolve));
  breathedAt = performance.now();
}

/**
 * Null if the log has no session of this training. Otherwise those that gain from its pulse, with that pulse.
 * `taken` gathers the sessions that were matched, so that one without a time of its own is not given to two files.
 */
async function gainers(activity: Activity, taken: Set<string>): Promise<Session[] | null> {
  // An earlier import may have been given another date or length since.
  const earlier = await repository.sessions.get(idOf(activity));
  if (earlier?.hrSamples.length) return [];
  const { day } = whenOf(activity);
  // Two days, because a session keeps the day of the place where it was.
  const near = await repository.sessions.list({ from: shiftDay(day, -2), to: shiftDay(day, 2) });
  const same = sameTraining(
    activity,
    near.filter(({ id, hasStartTime }) => hasStartTime || !taken.has(id)),
  );
  if (!same.length) return earlier && [];

  const gained: Session[] = [];
  for (const placed of same) {
    taken.add(placed.id);
    const session = await repository.sessions.get(placed.id);
    const richer = session && withPulse({ ...session, ...placed, hasStartTime: true }, activity);
    if (richer) gained.push(richer);
  }
  return gained;
}

/** Says what importing would do, and stores nothing. */
export async function scanFiles(sources: readonly Source[], onProgress: OnProgress): Promise<Scan> {
  const { found, faults }: Scan = { found: [], faults: [] };
  const taken = new Set<string>();

  async function effectOf(activity: Activity): Promise<Found['effect']> {
    // The same activity may have been picked twice, or in two formats.
    const when = whenOf(activity);
    const twin = found.find((other) => overlaps(other, when));
    const logged = await gainers(activity, taken);
    if (logged) return logged.length ? 'pulse' : 'known';
    if (!twin) return 'new';
    return !twin.hasPulse && activity.hrSamples.length ? 'pulse' : 'known';
  }

  await readFiles(
    sources,
    Date.now(),
    async ({ name, place, done, ...result }) => {
      if ('fault' in result) {
        if (result.fault === 'damaged') logError('watchFiles.read', result.error);
        faults.push({ name, fault: result.fault });
      } else {
        const { activity } = result;
        const { type, sport, distanceM, timerMs, hrSamples } = activity;
        const effect = await effectOf(activity);
        const shown = { type, sport, distanceM, timerMs, hasPulse: hrSamples.length > 0 };
        found.push({
          place,
          effect,
          ...shown,
          ...whenOf(activity),
          rpe: null,
          isUnanswered: effect === 'new' && !type,
        });
      }
      onProgress(done);
      await breathe();
    },
    breathe,
  );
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
  const taken = new Set<string>();
  let batch: Session[] = [];
  let samples = 0;

  async function store(): Promise<void> {
    if (batch.length) await repository.sessions.saveMany(batch);
    [batch, samples] = [[], 0];
  }

  async function take(activity: Activity, { effect, type, rpe }: Found): Promise<void> {
    if (effect === 'pulse') await store();
    const logged = await gainers(activity, taken);
    const sessions =
      logged ?? (type && effect === 'new' ? [newSession(activity, type, rpe, physiology)] : []);
    imported[logged ? 'pulses' : 'sessions'] += sessions.length;
    batch.push(...sessions);
    samples += 1000 + activity.hrSamples.length + activity.fixes.length;
    if (logged?.length || samples >= BATCH_SAMPLES) await store();
  }

  await readFiles(
    sources,
    Date.now(),
    async (finding) => {
      const choice = wanted.get(finding.place);
      await breathe();
      if (choice && 'activity' in finding) await take(finding.activity, choice);
      onProgress(finding.done);
      await breathe();
    },
    breathe,
  );
  await store();
  return imported;
}
