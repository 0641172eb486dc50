import type { KickTestSummary } from '@/shared/domain/kickTest.types';

/** Two honest efforts differ by a few per cent, so less than this says nothing. */
const CLEAR_CHANGE_PCT = 5;

/** The subject's other tests that a result is held against. */
export interface References {
  baseline: KickTestSummary | null;
  previous: KickTestSummary | null;
}

export const canBeBaseline = ({ flagged, sets }: KickTestSummary): boolean =>
  !flagged && sets.every(({ kicks }) => kicks > 0);

export interface Change {
  pct: number;
  verdict: 'better' | 'same' | 'worse';
}

/** In total kicks. Null where a count cannot carry a verdict: it is zero, or the camera lost part of a test. */
function changeFrom(reference: KickTestSummary, test: KickTestSummary): Change | null {
  if (reference.flagged || test.flagged || reference.totalKicks === 0 || test.totalKicks === 0) return null;
  const kicks = test.totalKicks - reference.totalKicks;
  const pct = (100 * kicks) / reference.totalKicks;
  const verdict = Math.abs(pct) < CLEAR_CHANGE_PCT ? 'same' : kicks > 0 ? 'better' : 'worse';
  return { pct, verdict };
}

export interface Comparison {
  kind: keyof References;
  reference: KickTestSummary;
  change: Change | null;
}

/** The baseline first. A test is not compared with itself, nor twice with the same one. */
export function comparisonsOf(test: KickTestSummary, { baseline, previous }: References): Comparison[] {
  const references = { baseline, previous: previous?.id === baseline?.id ? null : previous };
  return (['baseline', 'previous'] as const).flatMap((kind) => {
    const reference = references[kind];
    return reference && reference.id !== test.id
      ? { kind, reference, change: changeFrom(reference, test) }
      : [];
  });
}
