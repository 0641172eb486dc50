import type { HrSample } from '@/shared/domain/heartRate.types';

import { holdHeartRate, onHeartRate, useHeartRate } from '../store/connection.store';

/** No device measures this often, so the same value sooner than this is one notification repeated. */
const REPEAT_MS = 200;

export interface HeartRateRecording {
  /** Grows until `stop`. */
  samples: readonly HrSample[];
  stop(): HrSample[];
}

/** Collects samples timed from `startedAt` on the clock `now`, and keeps the connection until it is stopped. */
export function recordHeartRate(startedAt: number, now: () => number = Date.now): HeartRateRecording {
  const samples: HrSample[] = [];

  function add(bpm: number, ageMs: number): void {
    const last = samples[samples.length - 1];
    const t = Math.max(last?.t ?? 0, Math.round(now() - ageMs - startedAt));
    if (last?.bpm !== bpm || t - last.t >= REPEAT_MS) samples.push({ t, bpm });
  }

  const { bpm } = useHeartRate.getState();
  if (bpm) add(bpm, 0);
  const release = holdHeartRate();
  const stopListening = onHeartRate((reading) => add(reading.bpm, Date.now() - reading.t));

  return {
    samples,
    stop() {
      stopListening();
      release();
      return samples;
    },
  };
}
