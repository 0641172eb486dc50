import { metresBetween } from '@/shared/domain/route';

import type { Fix, Stage } from './gps.types';

/** Nobody turns on the spot at this speed. */
const TURNING_MS = 6;
const SHARP_DETOUR = 2;

function isSpike(before: Fix, fix: Fix, after: Fix): boolean {
  const detour = metresBetween(before, fix) + metresBetween(fix, after);
  const seconds = (after.t - before.t) / 1000;
  return detour > SHARP_DETOUR * metresBetween(before, after) && detour > TURNING_MS * seconds;
}

/** Drops a single fix that darts off the track and straight back, as a reflection from a building does. */
export function spikeStage(emit: (fix: Fix) => void): Stage {
  let before: Fix | undefined;
  let held: Fix | undefined;
  return {
    push(fix) {
      if (held && !(before && isSpike(before, held, fix))) {
        before = held;
        emit(held);
      }
      held = fix;
    },
    flush() {
      if (held) emit(held);
      held = undefined;
    },
  };
}
