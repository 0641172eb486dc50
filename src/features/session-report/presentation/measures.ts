import { heldPulses } from '@/shared/domain/heartRate';
import type { ZoneSeconds } from '@/shared/domain/heartRate.types';
import { sum } from '@/shared/domain/numbers';
import { roundMs } from '@/shared/domain/rounds';
import type { Session, SessionSummary } from '@/shared/domain/session.types';

/** The fall in pulse is read over this much of each rest, so that long and short rests compare. */
export const ROUND_RECOVERY_SEC = 30;

export const durationMs = ({ startedAt, endedAt }: SessionSummary): number => endedAt - startedAt;

/** The share of the session that has heart rate. */
export const pulseCoverage = (session: SessionSummary): number =>
  Math.min(1, (sum(session.zoneSec) * 1000) / Math.max(1, durationMs(session)));

/** Whole numbers in the same proportions that add up to `total`. The largest remainders are rounded up. */
export function apportion(values: readonly number[], total: number): number[] {
  const exact = values.map((value) => (value * total) / (sum(values) || 1));
  const short = sum(values) && total - sum(exact.map(Math.floor));
  const roundedUp = [...exact.keys()].sort((a, b) => (exact[b] % 1) - (exact[a] % 1)).slice(0, short);
  return exact.map((value, index) => Math.floor(value) + Number(roundedUp.includes(index)));
}

/** Each zone was rounded by itself, so together they can outlast the session, or miss its last second. */
export function shownZones(session: SessionSummary): ZoneSeconds {
  const [measured, whole] = [sum(session.zoneSec), Math.floor(durationMs(session) / 1000)];
  return apportion(session.zoneSec, measured && measured >= whole - 1 ? whole : measured) as ZoneSeconds;
}

export interface RoundFigures {
  workSec: number;
  /** Until the next round. Null after the last. */
  restSec: number | null;
  peakBpm: number | null;
  /** Null when the rest was too short, or the pulse is not known at both ends. */
  recoveryBpm: number | null;
}

export function roundFigures(session: Session): RoundFigures[] {
  const held = heldPulses(session.hrSamples, durationMs(session));
  const pulseAt = (t: number): number | undefined => held.find(({ from, to }) => from <= t && t <= to)?.bpm;

  return session.roundSpans.map((round, index) => {
    const { start, end } = round;
    const next = session.roundSpans[index + 1]?.start;
    const recoveredAt = end + ROUND_RECOVERY_SEC * 1000;
    const [before, after] = [
      pulseAt(end),
      recoveredAt <= (next ?? Infinity) ? pulseAt(recoveredAt) : undefined,
    ];
    return {
      workSec: roundMs(round) / 1000,
      restSec: next === undefined ? null : (next - end) / 1000,
      peakBpm:
        held.reduce(
          (peak, { from, to, bpm }) => (to > start && from < end ? Math.max(peak, bpm) : peak),
          0,
        ) || null,
      recoveryBpm: before && after ? before - after : null,
    };
  });
}
