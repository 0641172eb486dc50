import { roundMs, workMs } from '@/shared/domain/rounds';
import type { Round } from '@/shared/domain/session.types';

export interface RoundPlan {
  rounds: number;
  workSec: number;
  restSec: number;
}

/** Kyorugi's clock. It holds only instants, in ms of the session, so no tick can be missed. */
export interface RoundClock {
  /** Null is the plain running clock. */
  plan: RoundPlan | null;
  done: Round[];
  open: { start: number; pausedMs: number; pausedAt: number | null } | null;
  /** When the next round starts by itself. */
  nextAt: number | null;
  /** How many rounds were done before this pass through the plan. */
  before: number;
}

export interface RoundReading {
  phase: 'ready' | 'work' | 'paused' | 'rest';
  /** The round under way counts. */
  rounds: number;
  /** The round with which the plan ends. */
  lastRound: number | null;
  workMs: number;
  /** From the end of the first round on. */
  restMs: number;
  /** Of the round or rest under way. */
  phaseMs: number;
  /** Null where nothing will end by itself. */
  leftMs: number | null;
}

/** Anything shorter was a slip of the finger, and leaves nothing. */
export const SLIP_MS = 3000;

export const idleClock = (plan: RoundPlan | null): RoundClock => ({
  plan,
  done: [],
  open: null,
  nextAt: null,
  before: 0,
});

const roundAt = ({ start, pausedMs, pausedAt }: NonNullable<RoundClock['open']>, t: number): Round => ({
  start,
  end: pausedAt ?? t,
  ...(pausedMs > 0 && { pausedMs }),
});

const hasRoundsLeft = ({ plan, done, before }: RoundClock): boolean =>
  plan !== null && done.length < before + plan.rounds;

function opened(clock: RoundClock, t: number): RoundClock {
  const before = hasRoundsLeft(clock) ? clock.before : clock.done.length;
  return { ...clock, before, nextAt: null, open: { start: t, pausedMs: 0, pausedAt: null } };
}

function closed(clock: RoundClock, t: number): RoundClock {
  if (!clock.open) return clock;
  const round = roundAt(clock.open, t);
  if (roundMs(round) < SLIP_MS) return { ...clock, open: null };
  const next = { ...clock, done: [...clock.done, round], open: null };
  return { ...next, nextAt: next.plan && hasRoundsLeft(next) ? t + next.plan.restSec * 1000 : null };
}

/** The clock after every round that started or ended by itself until `t`. */
function settled(clock: RoundClock, t: number): RoundClock {
  const { plan, open, nextAt } = clock;
  if (nextAt !== null && nextAt <= t) return settled(opened(clock, nextAt), t);
  if (!plan || !open || open.pausedAt !== null) return clock;
  const end = open.start + open.pausedMs + plan.workSec * 1000;
  return end <= t ? settled(closed(clock, end), t) : clock;
}

export type ClockAction = (clock: RoundClock, t: number) => RoundClock;

const action =
  (change: ClockAction): ClockAction =>
  (clock, t) =>
    change(settled(clock, t), t);

/** Start and Stop. Stop ends a plain round, and pauses a timed one. */
export const toggleClock = action((clock, t) => {
  const { plan, open } = clock;
  if (!open) return opened(clock, t);
  if (open.pausedAt !== null)
    return { ...clock, open: { ...open, pausedMs: open.pausedMs + t - open.pausedAt, pausedAt: null } };
  return plan ? { ...clock, open: { ...open, pausedAt: t } } : closed(clock, t);
});

/** Ends a round before its time. The rest follows. */
export const endRound = action(closed);

/** Ends the round under way, and starts no other. */
export const stopClock = action((clock, t) => ({ ...closed(clock, t), nextAt: null }));

/** Takes back the round under way, or else the last one, and waits. */
export const undoRound = action((clock) => {
  const done = clock.open ? clock.done : clock.done.slice(0, -1);
  return { ...clock, done, open: null, nextAt: null, before: Math.min(clock.before, done.length) };
});

/** A new plan applies at once, and never takes away work that was done. */
export const changePlan = (plan: RoundPlan | null): ClockAction =>
  action((clock, t) => {
    const { open, done, nextAt } = clock;
    const next = { ...clock, plan, before: hasRoundsLeft(clock) ? clock.before : done.length };
    if (open) return plan && roundMs(roundAt(open, t)) >= plan.workSec * 1000 ? closed(next, t) : next;
    if (nextAt === null || !plan || !clock.plan || !hasRoundsLeft(next)) return { ...next, nextAt: null };
    return { ...next, nextAt: Math.max(t, nextAt + (plan.restSec - clock.plan.restSec) * 1000) };
  });

export function readClock(clock: RoundClock, t: number): RoundReading {
  const { plan, done, open, nextAt, before } = settled(clock, t);
  const rounds = open ? [...done, roundAt(open, t)] : done;
  const last = rounds.at(-1);
  const planMs = plan && plan.workSec * 1000;
  const totals = { rounds: rounds.length, lastRound: plan && before + plan.rounds, workMs: workMs(rounds) };
  if (!last) return { ...totals, phase: 'ready', restMs: 0, phaseMs: 0, leftMs: planMs };

  const spannedMs = rounds.reduce((total, { start, end }) => total + end - start, 0);
  const restMs = (open ? last.end : t) - rounds[0].start - spannedMs;
  if (!open) return { ...totals, phase: 'rest', restMs, phaseMs: t - last.end, leftMs: nextAt && nextAt - t };
  const phaseMs = roundMs(last);
  const phase = open.pausedAt === null ? 'work' : 'paused';
  return { ...totals, phase, restMs, phaseMs, leftMs: planMs && planMs - phaseMs };
}
