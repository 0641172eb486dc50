import type { Kick } from '@/shared/domain/kickTest.types';
import type { Protocol } from '@/shared/domain/protocol';

import { isDuring, type Step } from './timetable';

const LONGEST_WINDOW_MS = 15_000;

/** A set's cadence is counted in two or more equal windows. */
const windowsIn = (setMs: number): number => Math.max(2, Math.ceil(setMs / LONGEST_WINDOW_MS));

export const cadenceWindowMs = ({ setMs }: Protocol): number => setMs / windowsIn(setMs);

export const kicksOfSet = <Timed extends Pick<Kick, 't'>>(kicks: readonly Timed[], set: Step): Timed[] =>
  kicks.filter(({ t }) => isDuring(t, set));

const counted = (kicks: readonly Kick[]): Kick[] => kicks.filter(({ tooLow }) => !tooLow);

/** The count in each window of a set. */
export function cadenceOf(kicks: readonly Kick[], set: Step): number[] {
  const setMs = set.end - set.start;
  const windows = new Array<number>(windowsIn(setMs)).fill(0);
  for (const { t } of counted(kicksOfSet(kicks, set)))
    windows[Math.floor(((t - set.start) * windows.length) / setMs)]++;
  return windows;
}
