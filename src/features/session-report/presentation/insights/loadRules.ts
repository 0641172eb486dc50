import { hardSeconds, sessionEffort } from '@/shared/domain/effort';
import { reserveFraction } from '@/shared/domain/heartRate';
import { median, sum } from '@/shared/domain/numbers';
import type { SessionSummary } from '@/shared/domain/session.types';
import { FULL_COVERAGE } from '@/shared/domain/sessionLoad';

import { pulseCoverage, shownZones } from '../measures';
import type { Insight, Rule } from './insight.types';

const USUAL = { sessions: 10, atLeast: 3, changePct: 15 };
const SIMILAR_BPM = 5;
/** A rise on a week with next to no training says nothing. */
const WEEK = { changePct: 15, spikePct: 50, leastLoad: 50 };
const HARD_SHARE = 0.25;

const changePct = (value: number, from: number): number => Math.round((100 * (value - from)) / from);

function usualOf(sessions: SessionSummary[], key: 'load' | 'rpe'): number | null {
  return sessions.length < USUAL.atLeast
    ? null
    : median(sessions.slice(0, USUAL.sessions).flatMap((session) => session[key] ?? []));
}

export const againstUsual: Rule = ({ session, earlier }): Insight | null => {
  const { load, loadSource, classId } = session;
  if (!load) return null;
  // TRIMP and the effort load are on different scales, and a part of a class is shorter than a session of its own.
  const alike = earlier.filter(
    (other) => other.load && other.loadSource === loadSource && !other.classId === !classId,
  );
  const usual = usualOf(alike, 'load');
  if (!usual) {
    if (alike.length)
      return { key: 'againstLast', figures: { load, last: alike[0].load }, tone: 'info', weight: 25 };
    return earlier.length || classId ? null : { key: 'first', figures: { load }, tone: 'info', weight: 0 };
  }
  const change = changePct(load, usual);
  const figures = { load, usual, change: { percent: Math.abs(change) } };
  if (Math.abs(change) < USUAL.changePct) return { key: 'usual', figures, tone: 'good', weight: 25 };
  return change > 0
    ? { key: 'heavier', figures, tone: 'info', weight: 65 }
    : { key: 'lighter', figures, tone: 'info', weight: 45 };
};

export const feltAgainstMeasured: Rule = ({ session, earlier }): Insight | null => {
  const { rpe, avgBpm, physiology, type } = session;
  if (rpe !== null && sessionEffort(session) > rpe) {
    const figures = { rpe, time: { duration: hardSeconds(session.zoneSec) } };
    return { key: 'harderThanRated', figures, tone: 'fair', weight: 88 };
  }
  // A lift is hard long before it raises the average pulse.
  if (rpe === null || avgBpm === null || type === 'strength' || pulseCoverage(session) < FULL_COVERAGE)
    return null;

  const atThisPulse = earlier.filter(
    (other) =>
      other.rpe !== null &&
      other.avgBpm !== null &&
      Math.abs(other.avgBpm - avgBpm) <= SIMILAR_BPM &&
      pulseCoverage(other) >= FULL_COVERAGE,
  );
  const own = usualOf(atThisPulse, 'rpe');
  // The rests in sparring lower the average pulse and not the effort, so no rule of thumb fits it.
  if (own === null && type === 'kyorugi') return null;
  // Until the athlete has a usual effort at this pulse, a rule of thumb stands in, with a wider margin.
  const expected = Math.round(own ?? Math.max(1, 10 * reserveFraction(avgBpm, physiology) - 1));
  if (Math.abs(rpe - expected) < (own === null ? 3 : 2)) return null;

  const figures = { rpe, expected, bpm: avgBpm };
  return rpe > expected
    ? { key: 'feltHarder', figures, tone: 'fair', weight: 80, step: { key: 'sleepAndFuel' } }
    : { key: 'feltEasier', figures, tone: own === null ? 'info' : 'good', weight: 55 };
};

export const hardTime: Rule = ({ session }): Insight | null => {
  const zoneSec = shownZones(session);
  const hardSec = hardSeconds(zoneSec);
  // Sparring has it in its headline.
  if (session.type === 'kyorugi' || hardSec < 60 || hardSec < HARD_SHARE * sum(zoneSec)) return null;
  return {
    key: 'hardTime',
    figures: { time: { duration: hardSec }, share: { percent: (100 * hardSec) / sum(zoneSec) } },
    tone: 'info',
    weight: 50,
  };
};

export const weekLoad: Rule = ({ weeks: { week, previous } }): Insight | null => {
  if (previous < WEEK.leastLoad) return null;
  const change = changePct(week, previous);
  const figures = { week, previous, change: { percent: Math.abs(change) } };
  if (change >= WEEK.spikePct)
    return { key: 'weekUp', figures, tone: 'fair', weight: 75, step: { key: 'holdWeek', figures: { week } } };
  if (Math.abs(change) < WEEK.changePct) return { key: 'weekSteady', figures, tone: 'good', weight: 30 };
  return { key: change > 0 ? 'weekUp' : 'weekDown', figures, tone: 'info', weight: 35 };
};
