import { MINUTE_MS, type Dated } from '@/shared/domain/day';
import type { KickTestSummary } from '@/shared/domain/kickTest.types';
import { MAIN_PROTOCOL } from '@/shared/domain/protocol';
import type { SessionSummary } from '@/shared/domain/session.types';
import type { DailyMetric } from '@/shared/domain/wellness.types';
import type { Columns } from '@/shared/presentation/csv';

const WHEN: Columns<Dated> = {
  date: ({ day }) => day,
  start: ({ startedAt, utcOffsetMin }) =>
    new Date(startedAt + utcOffsetMin * MINUTE_MS).toISOString().slice(11, 16),
};

const repeated = <Item>(times: number, columnsOf: (index: number) => Columns<Item>): Columns<Item> =>
  Object.assign({}, ...Array.from({ length: times }, (_, index) => columnsOf(index)));

export const SESSION_COLUMNS: Columns<SessionSummary> = {
  ...WHEN,
  start: (session) => (session.hasStartTime ? WHEN.start(session) : null),
  type: (session) => session.type,
  duration_min: (session) => (session.endedAt - session.startedAt) / MINUTE_MS,
  active_min: (session) => session.activeSec / 60,
  rpe: (session) => session.rpe,
  load: (session) => session.load,
  load_source: (session) => session.loadSource,
  trimp: (session) => session.trimp,
  kcal: (session) => session.kcal,
  avg_bpm: (session) => session.avgBpm,
  peak_bpm: (session) => session.peakBpm,
  ...repeated<SessionSummary>(5, (zone) => ({
    [`z${zone + 1}_min`]: (session) => (session.trimp === null ? null : session.zoneSec[zone] / 60),
  })),
  rounds: (session) => session.rounds,
  distance_m: (session) => session.distanceM,
  volume_kg: (session) => session.volumeKg,
  notes: (session) => session.notes,
};

export const DAY_COLUMNS: Columns<DailyMetric> = {
  date: (metric) => metric.day,
  recovery: (metric) => metric.recovery,
  sleep_min: (metric) => metric.sleepMin,
  hrv_ms: (metric) => metric.hrvMs,
  resting_bpm: (metric) => metric.restingHr,
  vo2max: (metric) => metric.vo2,
  load: (metric) => metric.load,
  other_apps_load: (metric) => metric.externalLoad,
  atl: (metric) => metric.atl,
  ctl: (metric) => metric.ctl,
  tsb: (metric) => metric.tsb,
};

/** `alias` is null for the owner's own test. */
export type NamedTest = KickTestSummary & { alias: string | null };

/** A count by hand says nothing of the legs. */
const filmedSet = ({ source, sets }: NamedTest, set: number) => (source === 'hand' ? undefined : sets[set]);

/** With as many sets as the longest protocol among these tests has, and never fewer than the main one's. */
export const testColumns = (tests: readonly NamedTest[]): Columns<NamedTest> => ({
  ...WHEN,
  // A test from a video or by hand is given only its day.
  start: (test) => (test.source === 'camera' ? WHEN.start(test) : null),
  subject: (test) => (test.athleteId === null ? 'owner' : 'athlete'),
  athlete: (test) => test.alias,
  total_kicks: (test) => test.totalKicks,
  fatigue_index_pct: (test) => test.fatigueIndexPct,
  asymmetry_pct: (test) => test.asymmetryPct,
  ...repeated<NamedTest>(
    tests.reduce((most, { sets }) => Math.max(most, sets.length), MAIN_PROTOCOL.sets),
    (set) => ({
      [`set${set + 1}_kicks`]: ({ sets }) => sets[set]?.kicks ?? null,
      [`set${set + 1}_left`]: (test) => filmedSet(test, set)?.leftKicks ?? null,
      [`set${set + 1}_right`]: (test) => filmedSet(test, set)?.rightKicks ?? null,
      [`set${set + 1}_velocity_m_s`]: ({ sets }) => sets[set]?.avgVelocityMs ?? null,
      [`set${set + 1}_power_w`]: ({ sets }) => sets[set]?.avgPowerW ?? null,
      [`set${set + 1}_height_cm`]: ({ sets }) => sets[set]?.impactHeightCm ?? null,
    }),
  ),
  end_set3_bpm: (test) => test.hrEndSet3,
  end_rest3_bpm: (test) => test.hrEndRest3,
  hr_recovery_bpm: (test) => test.hrRecovery,
  vo2_estimate: (test) => test.vo2Est,
  kcal: (test) => test.kcal,
  load: (test) => test.load,
  poor_tracking: (test) => Number(test.flagged),
  notes: (test) => test.notes,
  protocol: (test) => test.protocol.id,
  source: (test) => test.source,
});
