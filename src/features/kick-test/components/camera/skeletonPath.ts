import { LANDMARK_STRIDE } from '../../domain/pose.types';

/** Runs of BlazePose landmarks: the arms through the shoulders, the trunk, and each leg down to its toes. */
const LIMBS = [
  [15, 13, 11, 12, 14, 16],
  [11, 23, 24, 12],
  [23, 25, 27, 31],
  [24, 26, 28, 32],
];
/** The shoulders, hips, knees and ankles. */
const JOINTS = [11, 12, 23, 24, 25, 26, 27, 28];

const place = (points: Float32Array, landmark: number) =>
  `${points[landmark * LANDMARK_STRIDE].toFixed(1)} ${points[landmark * LANDMARK_STRIDE + 1].toFixed(1)}`;

export const limbsPath = (points: Float32Array): string =>
  LIMBS.map((limb) => `M${limb.map((landmark) => place(points, landmark)).join('L')}`).join('');

/** Strokes too short to see, which round caps turn into dots. */
export const jointsPath = (points: Float32Array): string =>
  JOINTS.map((landmark) => `M${place(points, landmark)}h.1`).join('');
