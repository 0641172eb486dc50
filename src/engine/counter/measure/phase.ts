import { clamp } from '@/shared/domain/numbers';

const { floor, round } = Math;

/** A kick's phase is 0 in the middle of its rise, and its path is worked out at evenly spaced nodes around that. */
export const NODES = 20;
const [FIRST_PHASE, LAST_PHASE] = [-0.85, 0.75];
export const NODE_STEP = (LAST_PHASE - FIRST_PHASE) / (NODES - 1);
/** About where a kick reaches its top. */
export const TOP_PHASE = 0.4;

export const phaseOf = (node: number): number => FIRST_PHASE + node * NODE_STEP;
export const nodeOf = (phase: number): number => (phase - FIRST_PHASE) / NODE_STEP;
export const nearestNode = (node: number): number => clamp(round(node), 0, NODES - 1);

const nodeBefore = (node: number) => (node < 1 ? 0 : node < NODES - 2 ? floor(node) : NODES - 2);

/** Between nodes, on the straight line through their values. */
export function valueAt(values: ArrayLike<number>, node: number): number {
  const at = nodeBefore(node);
  return values[at] + (values[at + 1] - values[at]) * (node - at);
}

/** For each unit of phase. */
export const slopeAt = (values: ArrayLike<number>, node: number): number =>
  (valueAt(values, node + 0.5) - valueAt(values, node - 0.5)) / NODE_STEP;
