import { cross, heading, minus, step, turn, unit, UP, type Vector } from './vector';

/** In degrees. */
export interface LegAngles {
  /** The thigh, forward from hanging. */
  hip: number;
  knee: number;
  /** The thigh's heading, outward from straight ahead. */
  out: number;
  /** How far the shin folds sideways and not downward: 0 in a front kick, 90 in a roundhouse. */
  roll: number;
}

export interface Posture {
  left: LegAngles;
  right: LegAngles;
  /** The trunk's turn to the right and lean backward, in degrees. */
  twist: number;
  lean: number;
  /** Where the lower sole is. */
  place: Vector;
}

/** BlazePose's landmark on the left side. The right one follows it. */
export const LEFT = {
  ear: 7,
  mouth: 9,
  shoulder: 11,
  elbow: 13,
  wrist: 15,
  hip: 23,
  knee: 25,
  ankle: 27,
  heel: 29,
  toe: 31,
};

/** In leg lengths. */
const BONE = {
  thigh: 0.462,
  shin: 0.464,
  ankle: 0.074,
  trunk: 0.56,
  neck: 0.22,
  upperArm: 0.33,
  forearm: 0.28,
};
const DOWN: Vector = [0, -1, 0];
const SIDES = [-1, 1];

function legPoints(hip: Vector, { hip: flexion, knee: bend, out, roll }: LegAngles, side: number) {
  const ahead = heading(side * out);
  const thigh = turn(DOWN, ahead, flexion);
  const fold = turn(turn(DOWN, ahead, flexion - 90), heading(side * (out + 90)), roll);
  const shin = turn(thigh, fold, bend);
  const knee = step(hip, [thigh, BONE.thigh]);
  const ankle = step(knee, [shin, BONE.shin]);
  // The foot points as the leg rises, as in a kick with the instep.
  const pointing = Math.min(55, Math.max(0, flexion - 20));
  const foot = turn(thigh, fold, bend - 90 + pointing);
  const sole = turn(thigh, fold, bend + pointing);
  return [
    hip,
    knee,
    ankle,
    step(ankle, [sole, 0.05], [foot, -0.05]),
    step(ankle, [sole, 0.055], [foot, 0.19]),
  ];
}

function armPoints(shoulder: Vector, forward: Vector, outward: Vector) {
  const elbow = step(shoulder, [unit(step(DOWN, [forward, 0.3], [outward, 0.35])), BONE.upperArm]);
  const forearm = unit(step(forward, [UP, 0.7]));
  const wrist = step(elbow, [forearm, BONE.forearm]);
  const finger = (across: number, along: number) => step(wrist, [forearm, along], [outward, across]);
  return [shoulder, elbow, wrist, finger(0.03, 0.08), finger(0, 0.09), finger(-0.03, 0.06)];
}

function facePoints(centre: Vector, forward: Vector): Vector[] {
  const at = (ahead: number, up: number, right: number) =>
    step(centre, [forward, ahead], [UP, up], [cross(forward, UP), right]);
  const eyes = SIDES.flatMap((side) => [0.02, 0.038, 0.055].map((across) => at(0.098, 0.025, side * across)));
  const pairs = [
    SIDES.map((side) => at(0, 0, side * 0.1)),
    SIDES.map((side) => at(0.095, -0.06, side * 0.028)),
  ];
  return [at(0.12, -0.015, 0), ...eyes, ...pairs.flat()];
}

const interleaved = ([left, right]: Vector[][]) => left.flatMap((point, i) => [point, right[i]]);

/** BlazePose's 33 landmarks, from the head's centre and heading and each side's arm and leg. */
export const bodyLandmarks = (head: Vector, forward: Vector, arms: Vector[][], legs: Vector[][]) => [
  ...facePoints(head, forward),
  ...interleaved(arms),
  ...interleaved(legs),
];

/** BlazePose's 33 landmarks in the world, for a body whose hip joints stand `legM` above the floor. */
export function landmarksOf(posture: Posture, legM: number): Vector[] {
  const forward = heading(posture.twist);
  const right = heading(posture.twist + 90);
  const chest = step([0, 0, 0], [turn(UP, heading(180), posture.lean), BONE.trunk]);
  const legs = SIDES.map((side) =>
    legPoints(step([0, 0, 0], [right, side * 0.1]), side < 0 ? posture.left : posture.right, side),
  );
  const arms = SIDES.map((side) =>
    armPoints(step(chest, [right, side * 0.19]), forward, heading(posture.twist + side * 90)),
  );
  const body = bodyLandmarks(step(chest, [UP, BONE.neck]), heading(posture.twist / 4), arms, legs);

  const sole: Vector = [0, Math.min(legs[0][2][1], legs[1][2][1]) - BONE.ankle, 0];
  return body.map((point) => step(posture.place, [minus(point, sole), legM]));
}
