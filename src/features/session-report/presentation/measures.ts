import { heldPulses } from '@/shared/domain/heartRate';
import { sum } from '@/shared/domain/numbers';
import type { Session, SessionSummary } from '@/shared/domain/session.types';

/** The fall in pulse is read over this much of each rest, so that long and short rests compare. */
export const ROUND_RECOVERY_SEC = 30;

export const durationMs = ({ startedAt, endedAt }: SessionSummary): number => endedAt - startedAt;

/** The share of the session that has heart rate. */
export const pulseCoverage = (session: SessionSummary): number =>
  Math.min(1, (sum(session.zoneSec) * 1000) / Math.max(1, durationMs(session)));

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

  return session.roundSpans.map(({ start, end }, index) => {
    const next = session.roundSpans[index + 1]?.start;
    const recoveredAt = end + ROUND_RECOVERY_SEC * 1000;
    const [before, after] = [
      pulseAt(end),
      recoveredAt <= (next ?? Infinity) ? pulseAt(recoveredAt) : undefined,
    ];
    return {
      workSec: (end - start) / 1000,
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
