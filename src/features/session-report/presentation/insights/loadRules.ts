import { reserveFraction } from '@/shared/domain/heartRate';
import { median, sum } from '@/shared/domain/numbers';
import type { SessionSummary } from '@/shared/domain/session.types';
import { FULL_COVERAGE } from '@/shared/domain/sessionLoad';

import { pulseCoverage } from '../measures';
import type { Insight, Rule } from './insight.types';

const USUAL = { sessions: 10, atLeast: 3, changePct: 15 };
const SIMILAR_BPM = 5;
const WEEK = { changePct: 15, spikePct: 50 };
const HARD_SHARE = 0.25;

const changePct = (value: number, from: number): number => (100 * (value - from)) / from;

function usualOf(sessions: SessionSummary[], key: 'load' | 'rpe'): number | null {
  return sessions.length < USUAL.atLeast
    ? null
    : median(sessions.slice(0, USUAL.sessions).flatMap((session) => session[key] ?? []));
}

export const againstUsual: Rule = ({
  session: { load, loadSource, rpe, trimp },
  earlier,
}): Insight | null => {
  if (rpe === null && trimp === null) return null;
  // TRIMP and the effort load are on different scales.
  const alike = earlier.filter(
    (other) => other.loadSource === loadSource && (other.rpe ?? other.trimp) !== null,
  );
  const usual = usualOf(alike, 'load');
  if (!usual) {
    const last = alike[0]?.load;
    if (last) return { key: 'againstLast', figures: { load, last }, tone: 'info', weight: 25 };
    return { key: earlier.length ? 'noComparison' : 'first', figures: { load }, tone: 'info', weight: 20 };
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
  // A lift is hard long before it raises the average pulse.
  if (rpe === null || avgBpm === null || type === 'strength' || pulseCoverage(session) < FULL_COVERAGE)
    return null;

  const atThisPulse = earlier.filter(
    (other) =>
      other.avgBpm !== null &&
      Math.abs(other.avgBpm - avgBpm) <= SIMILAR_BPM &&
      pulseCoverage(other) >= FULL_COVERAGE,
  );
  const own = usualOf(atThisPulse, 'rpe');
  // Until the athlete has a usual effort at this pulse, a rule of thumb stands in, with a wider margin.
  const expected = Math.round(own ?? Math.max(1, 10 * reserveFraction(avgBpm, physiology) - 1));
  if (Math.abs(rpe - expected) < (own === null ? 3 : 2)) return null;

  const figures = { rpe, expected, bpm: avgBpm };
  return rpe > expected
    ? { key: 'feltHarder', figures, tone: 'fair', weight: 80, step: { key: 'sleepAndFuel' } }
    : { key: 'feltEasier', figures, tone: own === null ? 'info' : 'good', weight: 55 };
};

export const hardTime: Rule = ({ session: { zoneSec } }): Insight | null => {
  const hardSec = zoneSec[3] + zoneSec[4];
  if (hardSec < 60 || hardSec < HARD_SHARE * sum(zoneSec)) return null;
  return {
    key: 'hardTime',
    figures: { time: { duration: hardSec }, share: { percent: (100 * hardSec) / sum(zoneSec) } },
    tone: 'info',
    weight: 50,
  };
};

export const weekLoad: Rule = ({
  session,
  training: { weekLoad: week, previousWeekLoad: previous },
}): Insight | null => {
  if (previous < 1) {
    return week >= session.load + 1
      ? {
          key: 'weekSoFar',
          figures: { week, share: { percent: (100 * session.load) / week } },
          tone: 'info',
          weight: 30,
        }
      : null;
  }
  const change = changePct(week, previous);
  const figures = { week, previous, change: { percent: Math.abs(change) } };
  if (change >= WEEK.spikePct)
    return { key: 'weekUp', figures, tone: 'fair', weight: 75, step: { key: 'holdWeek', figures: { week } } };
  if (Math.abs(change) < WEEK.changePct) return { key: 'weekSteady', figures, tone: 'good', weight: 30 };
  return { key: change > 0 ? 'weekUp' : 'weekDown', figures, tone: 'info', weight: 35 };
};
