import { vertex } from '../curves';
import { FITTED } from './fitted';
import { AXES, gap, OUT, slot, UP } from './kickShape';
import { NODE_STEP, NODES, valueAt } from './phase';
import { ANKLE } from './take';

/** The fastest part of a path. Speeds are in leg lengths for each unit of phase. */
export interface Peak {
  node: number;
  speed: number;
  /** The best mean over a third of the kick: lower than the peak, and less moved by a misplaced foot. */
  sustained: number;
  /** The share of the speed that is upward. */
  upward: number;
  /** The first node that is as good as at the top. */
  topNode: number;
}

const SUSTAINED_NODES = 6;
const SCAN_NODES = 0.25;
/** In leg lengths. */
const NEAR_TOP = 0.03;

export function peakOf(values: Float64Array): Peak {
  // The sideways part of the path is the least well seen, and its errors can only add to a peak.
  const path = values.map((value, i) => (i % AXES === OUT ? FITTED.sidewaysSay * value : value));
  const heights = Array.from({ length: NODES }, (_, node) => path[slot(node, ANKLE) + UP]);
  const top = Math.max(...heights);
  const topNode = Math.max(
    1,
    heights.findIndex((height) => height > top - NEAR_TOP),
  );
  const steps = heights.slice(1).map((_, node) => gap(path, slot(node, ANKLE), slot(node + 1, ANKLE)));
  const node = steps.reduce((best, step, i) => (i < topNode && step > steps[best] ? i : best), 0);

  const travelled = [0];
  for (const step of steps) travelled.push(travelled[travelled.length - 1] + step);
  let farthest = 0;
  for (let from = 0; from + SUSTAINED_NODES < NODES - 1; from += SCAN_NODES)
    farthest = Math.max(farthest, valueAt(travelled, from + SUSTAINED_NODES) - valueAt(travelled, from));

  return {
    node,
    topNode,
    speed: vertex(steps[node - 1] ?? steps[node], steps[node], steps[node + 1] ?? steps[node]) / NODE_STEP,
    sustained: farthest / SUSTAINED_NODES / NODE_STEP,
    upward: (heights[node + 1] - heights[node]) / steps[node],
  };
}
