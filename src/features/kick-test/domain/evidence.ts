import { setFigures } from '@/engine';
import type { Kick, Leg } from '@/shared/domain/kickTest.types';

import { isInSet, SET_MS, type SetIndex, setStart } from './protocol';

export const CADENCE_WINDOW_MS = 15_000;

export const kicksOfSet = (kicks: readonly Kick[], set: SetIndex): Kick[] =>
  kicks.filter(({ t }) => isInSet(t, set));

const counted = (kicks: readonly Kick[]): Kick[] => kicks.filter(({ tooLow }) => !tooLow);

/** The camera's count in each third of a set. */
export function cadenceOf(kicks: readonly Kick[], set: SetIndex): number[] {
  const windows = new Array<number>(SET_MS / CADENCE_WINDOW_MS).fill(0);
  for (const { t } of counted(kicksOfSet(kicks, set)))
    windows[Math.floor((t - setStart(set)) / CADENCE_WINDOW_MS)]++;
  return windows;
}

export function legFigures(
  kicks: readonly Kick[],
  leg: Leg,
): ReturnType<typeof setFigures> & { kicks: number; tooLow: number } {
  const attempts = kicks.filter((kick) => kick.leg === leg);
  const count = counted(attempts).length;
  return { ...setFigures(attempts), kicks: count, tooLow: attempts.length - count };
}
