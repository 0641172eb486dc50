import type { RoutePoint } from '@/shared/domain/session.types';

import type { Fix, Stage } from './gps.types';
import { jumpStage } from './jumpStage';
import { spikeStage } from './spikeStage';
import { strideStage } from './strideStage';

/** Anything vaguer comes from Wi-Fi or a mast, not from satellites. */
const WORST_ACCURACY_M = 35;

/** Receivers report (0, 0), or a negative accuracy, when they have no position. */
export function isUsableFix({ t, lat, lon, accuracyM }: Fix): boolean {
  const onEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  const accuracy = accuracyM ?? 0;
  return onEarth && t >= 0 && accuracy >= 0 && accuracy <= WORST_ACCURACY_M;
}

/** Turns raw fixes into the points of a route, with bounded work and memory for each fix. */
export function createFixFilter(emit: (point: RoutePoint) => void): Stage {
  const strides = strideStage(({ t, lat, lon }) => emit({ t, lat, lon }));
  const spikes = spikeStage(strides.push);
  const jumps = jumpStage(spikes.push);
  let latest = 0;
  return {
    push(fix) {
      if (!isUsableFix(fix) || fix.t < latest) return;
      latest = fix.t;
      jumps.push(fix);
    },
    flush: () => [jumps, spikes, strides].forEach((stage) => stage.flush()),
  };
}
