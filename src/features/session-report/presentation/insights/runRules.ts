import { KM } from '@/shared/domain/route';
import { runLegs, totalOf } from '@/shared/domain/runLegs';
import type { SessionSummary } from '@/shared/domain/session.types';
import { pacingOf } from '@/shared/domain/splits';

import type { Insight, Rule } from './insight.types';

const PACE_CHANGE_PCT = 3;
/** A best means little against one or two earlier runs. */
const FEWEST_FOR_BEST = 3;
/** A hundredth is within what GPS can tell. */
const CLEARLY = 1.01;

export const paceFade: Rule = ({ session }): Insight | null => {
  const pacing = pacingOf(session);
  if (!pacing) return null;
  const { firstHalf: first, secondHalf: second } = pacing;
  const fadePct = (100 * (second - first)) / first;
  const figures = {
    first: { pace: first },
    second: { pace: second },
    change: { percent: Math.abs(fadePct) },
  };
  if (Math.abs(fadePct) < PACE_CHANGE_PCT) return { key: 'paceEven', figures, tone: 'good', weight: 55 };
  if (fadePct < 0) return { key: 'paceRose', figures, tone: 'good', weight: 62 };
  const step = { key: 'startSlower', figures: { pace: { pace: (first + second) / 2 } } } as const;
  return { key: 'paceFaded', figures, tone: 'fair', weight: 72, step };
};

export const longestRun: Rule = ({ session, bests }): Insight | null => {
  const distances = bests.flatMap(({ distanceM }) => distanceM || []);
  const [metres, previous] = [session.distanceM ?? 0, Math.max(...distances)];
  if (distances.length < FEWEST_FOR_BEST || metres <= CLEARLY * previous) return null;
  const figures = { distance: { distance: metres }, previous: { distance: previous } };
  return { key: 'longestRun', figures, tone: 'good', weight: 85 };
};

export const fastestRun: Rule = ({ session, bests }): Insight | null => {
  const metres = session.distanceM ?? 0;
  const paceOf = ({ activeSec, distanceM }: SessionSummary): number =>
    Math.round((activeSec * KM) / (distanceM ?? 0));
  const asLong = bests.filter(({ distanceM }) => (distanceM ?? 0) >= 0.9 * metres);
  if (metres < KM || asLong.length < FEWEST_FOR_BEST) return null;
  const { legs, isCorrected } = runLegs(session);
  if (totalOf(legs, 'lost').seconds && !isCorrected) return null;
  const [pace, previous] = [paceOf(session), Math.min(...asLong.map(paceOf))];
  const figures = { pace: { pace }, previous: { pace: previous } };
  return pace < previous ? { key: 'fastestRun', figures, tone: 'good', weight: 90 } : null;
};
