import { LANDMARK_STRIDE } from '@/engine';

/** Runs of BlazePose landmarks: the arms through the shoulders, the trunk, and each leg down to its toes. */
const LIMBS = [
  [15, 13, 11, 12, 14, 16],
  [11, 23, 24, 12],
  [23, 25, 27, 31],
  [24, 26, 28, 32],
];
/** The shoulders, hips, knees and ankles. */
const JOINTS = [11, 12, 23, 24, 25, 26, 27, 28];
/** The left one of each pair. The right one follows it. */
const [EARS, SHOULDERS, HIPS] = [7, 11, 23];
const HEAD_OF_TRUNK = 0.22;

const place = (points: Float32Array, landmark: number) =>
  `${points[landmark * LANDMARK_STRIDE].toFixed(1)} ${points[landmark * LANDMARK_STRIDE + 1].toFixed(1)}`;

/** A ring between the ears, sized by the trunk. */
function headPath(points: Float32Array): string {
  const middle = (left: number, axis: number) =>
    (points[left * LANDMARK_STRIDE + axis] + points[(left + 1) * LANDMARK_STRIDE + axis]) / 2;
  const trunk = Math.hypot(middle(SHOULDERS, 0) - middle(HIPS, 0), middle(SHOULDERS, 1) - middle(HIPS, 1));
  const r = Math.round(trunk * HEAD_OF_TRUNK);
  const arc = `a${r} ${r} 0 0 0 0`;
  return `M${middle(EARS, 0).toFixed(1)} ${(middle(EARS, 1) - r).toFixed(1)}${arc} ${2 * r}${arc} ${-2 * r}`;
}

export const limbsPath = (points: Float32Array): string =>
  headPath(points) +
  LIMBS.map((limb) => `M${limb.map((landmark) => place(points, landmark)).join('L')}`).join('');

/** Strokes too short to see, which round caps turn into dots. */
export const jointsPath = (points: Float32Array): string =>
  JOINTS.map((landmark) => `M${place(points, landmark)}h.1`).join('');
