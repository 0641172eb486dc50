import { LEFT } from './figure';
import { cross, minus, mix, step, unit, type Vector } from './vector';

export type Colour = readonly [number, number, number];

/** A ball swept from one point to another, with its radius at each in metres. */
export interface Capsule {
  from: Vector;
  to: Vector;
  radii: [number, number];
  colour: Colour;
}

const SKIN: Colour = [222, 168, 132];
const HAIR: Colour = [40, 28, 22];
const LIPS: Colour = [165, 80, 78];
const BELT: Colour = [22, 22, 26];
export const WHITE: Colour = [244, 244, 246];
export const NAVY: Colour = [48, 62, 110];
const [NOSE, LEFT_EYE, RIGHT_EYE, LEFT_INDEX] = [0, 2, 5, 19];

/** A person in a dobok around BlazePose's landmarks. The model needs the face and the shading to see one. */
export function personOf(
  points: Vector[],
  legM: number,
  jacket: Colour,
  trousers: Colour,
  { looseness = 1, beltAt = 0.2 } = {},
): Capsule[] {
  const limb = (from: Vector, to: Vector, start: number, end: number, colour: Colour): Capsule => ({
    from,
    to,
    radii: [start * legM, end * legM],
    colour,
  });
  const ball = (at: Vector, radius: number, colour: Colour) => limb(at, at, radius, radius, colour);
  const middle = (part: number) => mix(points[part], points[part + 1]);
  const [head, chest, pelvis] = [LEFT.ear, LEFT.shoulder, LEFT.hip].map(middle);
  const forward = unit(minus(points[NOSE], head));
  const up = cross(unit(minus(points[LEFT.ear + 1], points[LEFT.ear])), forward);
  const onHead = (ahead: number, above: number) => step(head, [forward, ahead * legM], [up, above * legM]);

  const sides = [0, 1].flatMap((side) => {
    const at = (part: number) => points[part + side];
    const flank = (share: number) =>
      mix(mix(at(LEFT.hip), pelvis, 0.35), mix(at(LEFT.shoulder), chest, 0.5), share);
    const cuff = mix(at(LEFT.knee), at(LEFT.ankle), 0.82);
    return [
      limb(flank(0.1), flank(0.88), 0.105, 0.115, jacket),
      limb(flank(beltAt), flank(beltAt + 0.02), 0.111, 0.111, BELT),
      limb(chest, at(LEFT.shoulder), 0.06, 0.06, jacket),
      limb(at(LEFT.shoulder), at(LEFT.elbow), 0.06, 0.05, jacket),
      limb(at(LEFT.elbow), mix(at(LEFT.elbow), at(LEFT.wrist), 0.75), 0.05, 0.042, jacket),
      limb(at(LEFT.elbow), at(LEFT.wrist), 0.035, 0.028, SKIN),
      limb(at(LEFT.wrist), at(LEFT_INDEX), 0.03, 0.042, SKIN),
      limb(at(LEFT.hip), at(LEFT.knee), 0.098, 0.07 * looseness ** 0.6, trousers),
      limb(at(LEFT.knee), cuff, 0.07 * looseness ** 0.6, 0.052 * looseness, trousers),
      limb(cuff, at(LEFT.ankle), 0.04, 0.035, SKIN),
      limb(at(LEFT.ankle), at(LEFT.toe), 0.037, 0.02, SKIN),
      limb(at(LEFT.heel), at(LEFT.toe), 0.028, 0.022, SKIN),
      ball(at(LEFT.ear), 0.02, SKIN),
      ball(points[side ? RIGHT_EYE : LEFT_EYE], 0.015, HAIR),
    ];
  });

  return [
    ...sides,
    limb(chest, head, 0.055, 0.05, SKIN),
    limb(onHead(0, 0.02), onHead(0.025, -0.05), 0.103, 0.078, SKIN),
    ball(onHead(-0.022, 0.045), 0.105, HAIR),
    limb(onHead(0.1, 0.025), points[NOSE], 0.01, 0.017, SKIN),
    limb(points[LEFT.mouth], points[LEFT.mouth + 1], 0.011, 0.011, LIPS),
  ];
}
