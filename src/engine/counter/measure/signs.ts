import { mean } from '@/shared/domain/numbers';

import { slot, UP } from './kickShape';
import type { Measured } from './pathInSpace';
import { HEADING } from './reading';
import { ANKLE, middle } from './take';

/** Nodes on each side that bear on the peak's speed, and on the top's height. */
const AROUND = { peak: 3, top: 2 };

export type Signs = ReturnType<typeof signsOf>;

/** What the footage shows of its own quality. Lengths are in leg lengths. */
export function signsOf({ footage, path, peak }: Measured) {
  const around = (node: number, reach: number) => (values: Float64Array) =>
    mean([...values.subarray(Math.max(0, node - reach), node + reach + 1)]) ?? 0;
  const nearPeak = around(peak.node, AROUND.peak);
  const toward = Math.sin(path.values[HEADING]);
  const top = path.values[slot(peak.topNode, ANKLE) + UP];
  const takes = footage.legs.flatMap((leg) => leg.takes);
  const frameMs = middle(takes, (take) => take.frameMs);
  const scatter = Math.min(...footage.legs.map(({ tracks }) => nearPeak(tracks[ANKLE].scatter)));
  const discord = Math.sqrt(mean(path.ankleMisses.map(nearPeak)) ?? 0);
  return {
    /** How far the foot goes between two frames at its fastest. */
    stride: (peak.speed * frameMs) / footage.unitMs,
    /** The share of the kicks' reach that points at the camera. */
    toward,
    /** By how much an error in the kicks' reach changes their height. */
    steepness: Math.abs((toward * (top - path.lens.up)) / path.lens.range),
    /** How far the better leg's frames lie from its own track. */
    scatter,
    /** How far the two legs' tracks lie from any one path. */
    discord,
    topDiscord: Math.sqrt(mean(path.ankleMisses.map(around(peak.topNode + 1, AROUND.top))) ?? 0),
    /** A foot that the model holds back and then lets go makes a sharp peak, as a true whip does in clean footage. */
    suspectPeak: Math.log(peak.speed / peak.sustained) * (scatter + discord),
  };
}
