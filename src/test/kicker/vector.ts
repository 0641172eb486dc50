/** In metres. In the world x is where the athlete kicks, y is up, and z is to the athlete's right. */
export type Vector = readonly [number, number, number];

// Looked up once: in Jest's sandbox each use of a global is slow, and these run millions of times.
const { cos, sin, hypot, PI } = Math;

export const UP: Vector = [0, 1, 0];
export const radians = (degrees: number) => (degrees * PI) / 180;

/** `from`, moved along each direction by its amount. */
export function step(from: Vector, ...moves: [Vector, number][]): Vector {
  const at: [number, number, number] = [from[0], from[1], from[2]];
  for (let i = 0; i < moves.length; i++) {
    for (let axis = 0; axis < 3; axis++) at[axis] += moves[i][0][axis] * moves[i][1];
  }
  return at;
}

export const minus = (a: Vector, b: Vector) => step(a, [b, -1]);
export const mix = (a: Vector, b: Vector, share = 0.5) => step(a, [minus(b, a), share]);
export const dot = (a: Vector, b: Vector) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const length = (a: Vector) => hypot(...a);
export const unit = (a: Vector) => step([0, 0, 0], [a, 1 / length(a)]);

export const cross = (a: Vector, b: Vector): Vector => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];

/** `a` turned toward `b`, which is at right angles to it. */
export const turn = (a: Vector, b: Vector, degrees: number) =>
  step([0, 0, 0], [a, cos(radians(degrees))], [b, sin(radians(degrees))]);

/** Level, and turned this far to the athlete's right. */
export const heading = (degrees: number) => turn([1, 0, 0], [0, 0, 1], degrees);
