/** Every time in this file is ms from the start of set 1, so the countdown is negative. Sets count from 0. */
import type { Protocol } from '@/shared/domain/protocol';

export const COUNTDOWN_MS = 5000;
/** With the athlete out of sight for this long in a set, coaching pauses and the set is flagged. */
export const LOST_AFTER_MS = 3000;

export interface Step {
  kind: 'countdown' | 'set' | 'rest';
  /** A rest belongs to the set before it. */
  set: number;
  start: number;
  end: number;
}

export const setsOf = ({ sets, setMs, restMs }: Protocol): Step[] =>
  Array.from({ length: sets }, (_, set) => {
    const start = set * (setMs + restMs);
    return { kind: 'set', set, start, end: start + setMs };
  });

export const lastSetEnd = ({ sets, setMs, restMs }: Protocol): number => sets * setMs + (sets - 1) * restMs;

export const testMs = (protocol: Protocol): number => lastSetEnd(protocol) + protocol.recoveryMs;

export function stepsOf(protocol: Protocol): Step[] {
  const steps = setsOf(protocol).flatMap((step): Step[] => {
    const restMs = step.set === protocol.sets - 1 ? protocol.recoveryMs : protocol.restMs;
    return restMs ? [step, { kind: 'rest', set: step.set, start: step.end, end: step.end + restMs }] : [step];
  });
  return [{ kind: 'countdown', set: 0, start: -COUNTDOWN_MS, end: 0 }, ...steps];
}

export const isDuring = (t: number, { start, end }: Step): boolean => t >= start && t < end;
