import type { Joint } from './skeleton';

/** In leg lengths from the lens: x to the right, y down, z along its axis. */
export interface Point {
  x: number;
  y: number;
  z: number;
}

/** Across the longer side of the picture, for a phone's main camera. Eight degrees off moves a speed by about 2%. */
const FIELD_OF_VIEW = (66 * Math.PI) / 180;
/** BlazePose's depths come out about twice as large as the body allows. */
const MODEL_DEPTH_GAIN = 2;

export const dot = (a: Point, b: Point): number => a.x * b.x + a.y * b.y + a.z * b.z;
export const scaled = ({ x, y, z }: Point, by: number): Point => ({ x: x * by, y: y * by, z: z * by });
export const between = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z);

export type View = ReturnType<typeof createView>;

/** A pinhole camera, placed by how many pixels the athlete's leg spans. */
export function createView({ width, height }: { width: number; height: number }, legPx: number) {
  const range = Math.max(width, height) / 2 / Math.tan(FIELD_OF_VIEW / 2) / legPx;
  return {
    legPx,
    range,
    /** Where the joint is if it is as far away as the athlete. */
    place: ({ x, y }: Joint): Point => ({
      x: (x - width / 2) / legPx,
      y: (y - height / 2) / legPx,
      z: range,
    }),
    /** The model's own rough guess at how much farther away `to` is than `from`. */
    guessDepth: (from: Joint, to: Joint): number => (to.z - from.z) / legPx / MODEL_DEPTH_GAIN,
  };
}
