/** What can be followed from test to test, and how much of a change in each is a change. */
import { RESOLVED_CHANGE } from '@/engine';
import type { KickTestSummary } from '@/shared/domain/kickTest.types';
import { MAIN_PROTOCOL, type Protocol } from '@/shared/domain/protocol';

import { decrement, overall, USUAL_RECOVERY } from './metrics';

/** Two honest efforts differ by a few per cent, so less than this says nothing. */
const CLEAR_CHANGE_PCT = 5;
/** Nor does one kick, which can fall on either side of the stop signal. */
const OVER_ONE_KICK = 1.5;
/** As far as the estimate moves for 30 kicks. */
const CLEAR_VO2 = 1.5;

interface Measure {
  of(test: KickTestSummary): number | null;
  /** A change from this value is clear once it is this large. */
  margin(from: number): number;
  /** Whether a protocol has it. Without this, all do. */
  in?(protocol: Protocol): boolean;
  /** Such a figure is at its best in a lazy test, so it has no personal best either. */
  lowerIsBetter?: true;
  /** It compares only between tests of one counter version. */
  byCounter?: true;
}

const hasDecrement = ({ id }: Protocol) => id === 'fskt-mult';
const share = { margin: () => CLEAR_CHANGE_PCT, lowerIsBetter: true } as const;

const measures = {
  totalKicks: {
    of: (test) => test.totalKicks,
    margin: (from) => Math.max(OVER_ONE_KICK, (from * CLEAR_CHANGE_PCT) / 100),
  },
  fatigue: {
    ...share,
    of: (test) => test.fatigueIndexPct,
    in: (protocol) => protocol.sets > 1 && !hasDecrement(protocol),
  },
  decrement: {
    ...share,
    of: ({ sets, fatigueIndexPct }) =>
      fatigueIndexPct === null ? null : decrement(sets.map((set) => set.kicks)),
    in: hasDecrement,
  },
  asymmetry: { ...share, of: (test) => test.asymmetryPct },
  velocity: {
    of: ({ sets }) => overall(sets, 'avgVelocityMs'),
    margin: (from) => from * RESOLVED_CHANGE.avgVelocityMs,
    byCounter: true,
  },
  power: {
    of: ({ sets }) => overall(sets, 'avgPowerW'),
    margin: (from) => from * RESOLVED_CHANGE.avgPowerW,
    byCounter: true,
  },
  height: {
    of: ({ sets }) => overall(sets, 'impactHeightCm'),
    margin: () => RESOLVED_CHANGE.impactHeightCm,
    byCounter: true,
  },
  recovery: {
    of: (test) => test.hrRecovery,
    margin: () => USUAL_RECOVERY.spread,
    in: ({ recoveryMs }) => recoveryMs > 0,
  },
  vo2: { of: (test) => test.vo2Est, margin: () => CLEAR_VO2, in: ({ id }) => id === MAIN_PROTOCOL.id },
} satisfies Record<string, Measure>;

export type Metric = keyof typeof measures;
export const MEASURES: Record<Metric, Measure> = measures;

export const metricsOf = (protocol: Protocol): Metric[] =>
  (Object.keys(MEASURES) as Metric[]).filter((metric) => MEASURES[metric].in?.(protocol) ?? true);

/** Whether this figure means the same in both tests. */
export const areAlike = (metric: Metric, a: KickTestSummary, b: KickTestSummary): boolean =>
  a.protocol.id === b.protocol.id && (!MEASURES[metric].byCounter || a.counterVersion === b.counterVersion);
