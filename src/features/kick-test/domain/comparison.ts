import type { KickTestSummary } from '@/shared/domain/kickTest.types';

import { areAlike, MEASURES, type Metric } from './measures';

/** One subject's saved tests of one protocol, oldest first. */
export interface TestFile {
  tests: KickTestSummary[];
  baseline: KickTestSummary | null;
}

/** Only such a test gets a verdict, or is held against another. */
export const canBeBaseline = ({ flagged, sets }: KickTestSummary): boolean =>
  !flagged && sets.every(({ kicks }) => kicks > 0);

/** In the database's order. */
export const isEarlier = (a: KickTestSummary, b: KickTestSummary): boolean =>
  a.id !== b.id && (a.startedAt === b.startedAt ? a.id < b.id : a.startedAt < b.startedAt);

export interface Change {
  from: number;
  pct: number;
  verdict: 'better' | 'same' | 'worse';
}

/** Null where either test lacks the figure, or the two cannot be compared in it. */
export function changeIn(metric: Metric, reference: KickTestSummary, test: KickTestSummary): Change | null {
  const { of, margin, lowerIsBetter = false } = MEASURES[metric];
  const [from, to] = [of(reference), of(test)];
  if (!from || to === null || !areAlike(metric, reference, test)) return null;
  const verdict =
    Math.abs(to - from) < margin(from) ? 'same' : to < from === lowerIsBetter ? 'better' : 'worse';
  return { from, pct: (100 * (to - from)) / from, verdict };
}

export interface Comparison {
  kind: 'baseline' | 'previous';
  reference: KickTestSummary;
  /** In total kicks. */
  change: Change;
}

export interface Standing {
  /** With earlier tests only, the baseline first, and never twice with the same one. */
  comparisons: Comparison[];
  /** Where the subject's baseline is, seen from this test. */
  baseline: 'none' | 'earlier' | 'this' | 'later';
  /** Whether it had more kicks than every earlier test, and whether a later one has had more. */
  best: 'holds' | 'beaten' | null;
}

/** The comparison that the verdict follows: the first, unless only the test before shows a fall. */
export const leadOf = (comparisons: Comparison[]): Comparison | undefined =>
  comparisons.find(({ change }) => change.verdict === 'worse') ?? comparisons.at(0);

export function standingOf(test: KickTestSummary, { tests, baseline }: TestFile): Standing {
  const peers = canBeBaseline(test)
    ? tests.filter(
        (other) => other.id !== test.id && canBeBaseline(other) && areAlike('totalKicks', other, test),
      )
    : [];
  const earlier = peers.filter((other) => isEarlier(other, test));
  const previous = earlier.at(-1);
  const references = {
    baseline: earlier.find(({ id }) => id === baseline?.id),
    previous: previous?.id === baseline?.id ? undefined : previous,
  };
  const comparisons = (['baseline', 'previous'] as const).flatMap((kind) => {
    const reference = references[kind];
    const change = reference && changeIn('totalKicks', reference, test);
    return reference && change ? { kind, reference, change } : [];
  });
  const wasBest = earlier.length > 0 && earlier.every(({ totalKicks }) => totalKicks < test.totalKicks);
  const beaten = peers.some(({ totalKicks }) => totalKicks > test.totalKicks);
  return {
    comparisons,
    baseline: placeOf(baseline, test),
    best: wasBest ? (beaten ? 'beaten' : 'holds') : null,
  };
}

function placeOf(baseline: KickTestSummary | null, test: KickTestSummary): Standing['baseline'] {
  if (!baseline) return 'none';
  if (baseline.id === test.id) return 'this';
  return isEarlier(baseline, test) ? 'earlier' : 'later';
}
