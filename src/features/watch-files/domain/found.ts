import type { Dated } from '@/shared/domain/day';
import type { SessionType } from '@/shared/domain/session.types';

import type { Activity, FileFault } from './activity.types';

/** An activity without its samples, so that a thousand take next to no memory. */
export interface Found extends Dated, Pick<Activity, 'sport' | 'distanceM' | 'timerMs'> {
  place: string;
  endedAt: number;
  hasPulse: boolean;
  /** `pulse`: it adds its pulse to a logged session. `known`: it adds nothing. */
  effect: 'new' | 'pulse' | 'known';
  /** Without a type, a new one is left out. */
  type: SessionType | null;
  rpe: number | null;
  /** The file gave no type, and the user has not answered yet. */
  isUnanswered: boolean;
}

export interface Scan {
  found: Found[];
  faults: { name: string; fault: FileFault }[];
}

export type Answer = Pick<Found, 'type' | 'rpe'>;

export const isWanted = ({ effect, type }: Found): boolean =>
  effect === 'pulse' || (effect === 'new' && type !== null);

/** The others that take their type from the answer about this one. */
export const alike = (found: readonly Found[], one: Found): Found[] =>
  one.isUnanswered
    ? found.filter((other) => other !== one && other.isUnanswered && other.sport === one.sport)
    : [];

export function withAnswer(found: readonly Found[], one: Found, { type, rpe }: Answer): Found[] {
  const others = new Set(alike(found, one));
  return found.map((each) => {
    if (each === one) return { ...each, type, rpe, isUnanswered: false };
    return others.has(each) ? { ...each, type, isUnanswered: false } : each;
  });
}
