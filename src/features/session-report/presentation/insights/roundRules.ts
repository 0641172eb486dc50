import { mean, median } from '@/shared/domain/numbers';

import { ROUND_RECOVERY_SEC, roundFigures } from '../measures';
import type { Insight, Rule } from './insight.types';

/** A match is two minutes of work to one of rest. */
const MATCH = { ratio: 2, from: 1.5, to: 3 };
const RECOVERY_FADE_BPM = 5;

/** The length that most of them had, to within a fifth. A break between two bouts does not spoil it. */
function usualLength(seconds: number[]): number | null {
  const usual = median(seconds) ?? 0;
  const near = seconds.filter((each) => Math.abs(each - usual) <= usual / 5);
  return 3 * near.length >= 2 * seconds.length ? usual : null;
}

export const workToRest: Rule = ({ session }): Insight | null => {
  const rounds = roundFigures(session);
  const [works, rests] = [
    rounds.map(({ workSec }) => workSec),
    rounds.flatMap(({ restSec }) => restSec ?? []),
  ];
  if (!rests.length) return null;
  const [work, rest] = [works, rests].map(usualLength);
  if (!work || !rest) return null;

  const ratio = work / rest;
  const figures = { work: { clock: work }, rest: { clock: rest }, ratio: { decimal: ratio } };
  if (ratio > MATCH.to) return { key: 'shortRests', figures, tone: 'info', weight: 60 };
  if (ratio >= MATCH.from) return { key: 'matchRests', figures, tone: 'good', weight: 60 };
  const step = { key: 'shortenRests', figures: { rest: { clock: work / MATCH.ratio } } } as const;
  return { key: 'longRests', figures, tone: 'info', weight: 60, step };
};

export const recoveryBetweenRounds: Rule = ({ session }): Insight | null => {
  // After the last round there is no rest between rounds.
  const rests = roundFigures(session)
    .slice(0, -1)
    .map(({ recoveryBpm }) => recoveryBpm);
  const half = rests.length >> 1;
  // An odd middle rest belongs to neither half.
  const [early, late, drop] = [rests.slice(0, half), rests.slice(rests.length - half), rests].map((drops) =>
    mean(drops.filter((each) => each !== null)),
  );
  if (early === null || late === null || drop === null) return null;
  const seconds = ROUND_RECOVERY_SEC;
  if (early - late < RECOVERY_FADE_BPM)
    return Math.min(early, late) < 1
      ? null
      : { key: 'recoveryHeld', figures: { drop, seconds }, tone: 'good', weight: 58 };
  if (early < RECOVERY_FADE_BPM) return null;
  const figures = { early, late: Math.max(0, late), seconds };
  return { key: 'recoveryFaded', figures, tone: 'fair', weight: 78, step: { key: 'breatheInRests' } };
};
