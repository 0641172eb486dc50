import { sessionOf, type Recording } from '../../features/workout/domain/recording';
import { datedAt, MINUTE_MS } from '../../shared/domain/day';
import type { Physiology } from '../../shared/domain/heartRate.types';
import { clamp } from '../../shared/domain/numbers';
import { SYLLABUS } from '../../shared/domain/practice';
import { EARTH_RADIUS_M, RADIANS } from '../../shared/domain/route';
import type { RoutePoint, Session, SessionType } from '../../shared/domain/session.types';
import { createRandom, type Random } from '../kicker/random';
import { pulseTrace } from './pulse';

/** One turn of the training plan: the type, its minutes, and its effort as a share of heart-rate reserve. */
const PLAN: [SessionType, number, number][] = [
  ['kibon', 60, 0.6],
  ['strength', 45, 0.45],
  ['kyorugi', 50, 0.9],
  ['poomsae', 55, 0.52],
  ['run_treadmill', 30, 0.7],
  ['kibon', 45, 0.66],
  ['run_outdoor', 40, 0.7],
  ['kyorugi', 40, 0.92],
];
const LIFTS = { 'Back squat': 80, 'Romanian deadlift': 70, 'Split squat': 30 };
const NOTES = [
  'Sharp on the front leg.',
  'Heavy legs after yesterday.',
  'Worked on the cut kick and counters.',
];
const WARM_UP_MS = 8 * MINUTE_MS;
const ROUND_MS = 2 * MINUTE_MS;
const ROUND_EVERY_MS = 4 * MINUTE_MS;

/** One winding lap of a park at about 5:50 a kilometre, with a fix each second. */
function lap(random: Random, durationMs: number): RoutePoint[] {
  const [lat, lon] = [37.52, 127.12];
  const degrees = ((2.7 + random.within(0.2)) * durationMs) / 1000 / (2 * Math.PI * EARTH_RADIUS_M * RADIANS);
  const twist = random.within(Math.PI);
  return Array.from({ length: durationMs / 1000 }, (_, second) => {
    const angle = (2 * Math.PI * second * 1000) / durationMs;
    const radius = degrees * (1 + 0.2 * Math.sin(3 * angle + twist) + 0.04 * Math.sin(7 * angle));
    return {
      t: second * 1000,
      lat: lat + radius * Math.sin(angle) + random.within(2e-6),
      lon: lon + (radius * Math.cos(angle)) / Math.cos(lat * RADIANS) + random.within(2e-6),
    };
  });
}

function detailsOf(n: number, type: SessionType, random: Random, durationMs: number): Partial<Recording> {
  switch (type) {
    case 'kyorugi':
      return {
        roundSpans: Array.from(
          { length: Math.floor((durationMs - WARM_UP_MS) / ROUND_EVERY_MS) },
          (_, round) => {
            const start = WARM_UP_MS + round * ROUND_EVERY_MS;
            return { start, end: start + ROUND_MS };
          },
        ),
      };
    case 'strength':
      return {
        strengthSets: Object.entries(LIFTS).flatMap(([exercise, usual]) => {
          const kg = usual + 2.5 * Math.round(random.within(2));
          return [8, 6, 6].map((reps) => ({ exercise, reps, kg }));
        }),
      };
    case 'run_outdoor':
      return { route: lap(random, durationMs) };
    case 'run_treadmill':
      return { speedEntries: [9, 11.5, 12.5].map((kmh, step) => ({ t: step * WARM_UP_MS, kmh })) };
    default: {
      // Three at a time, working round the syllabus.
      const items = SYLLABUS[type].slice(0, 10);
      const repeats = type === 'kibon' ? 40 : 4;
      return {
        practice: [0, 1, 2].map((place) => ({ item: items[(3 * (n >> 3) + place) % items.length], repeats })),
      };
    }
  }
}

/** The nth session of the plan. `volume` scales its length. */
export function plannedSession(
  n: number,
  startedAt: number,
  volume: number,
  physiology: Physiology,
): Session {
  const random = createRandom(n);
  const [type, minutes, usualEffort] = PLAN[n % PLAN.length];
  const durationMs = Math.round(minutes * 60 * (volume + random.within(0.12))) * 1000;
  const effort = usualEffort + random.within(0.04);
  const details = detailsOf(n, type, random, durationMs);

  function effortAt(t: number): number {
    if (t < WARM_UP_MS) return 0.35 + (0.2 * t) / WARM_UP_MS;
    if (details.roundSpans)
      return details.roundSpans.some(({ start, end }) => t >= start && t < end) ? effort : 0.4;
    return effort + (type.startsWith('run') ? (0.08 * t) / durationMs : 0.13 * Math.sin(t / 50_000));
  }

  const hrSamples = pulseTrace(random, physiology, durationMs, effortAt);
  const session = sessionOf(
    {
      id: `sample-session-${n}`,
      type,
      ...datedAt(startedAt),
      durationMs,
      hrSource: 'strap',
      hrSamples,
      ...details,
    },
    {
      rpe: clamp(Math.round(effort * 9 + random.within(1)), 1, 10),
      notes: random.chance(0.15) ? NOTES[n % NOTES.length] : null,
      typedDistanceM: null,
    },
    physiology,
  );
  return { ...session, healthExported: true };
}
