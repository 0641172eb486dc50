import type { PoseFrame } from '../frame.types';
import type { CameraPhase } from './camera.types';

/** One axis of the stored pixels. Upright (x, y) lies at `at + x * perX + y * perY` along it. */
export interface Axis {
  at: number;
  perX: number;
  perY: number;
  length: number;
}

/** Four-byte pixels as the camera delivered them, with the axes that read them upright and unmirrored. */
export interface Picture {
  pixels: Int32Array;
  /** Pixels from one stored row to the next. */
  stride: number;
  column: Axis;
  row: Axis;
  width: number;
  height: number;
}

/** A turned square of the picture: its centre, and the vector from there to the middle of its top edge. */
export interface Crop {
  x: number;
  y: number;
  upX: number;
  upY: number;
}

/** Runs a model. What it returns is valid until its next run. */
export type Network = (input: Int32Array) => Float32Array[];

export interface Networks {
  /** Finds people: boxes, then scores. */
  people: Network;
  /** Finds one person's joints: landmarks, body probability, then heatmap. */
  landmarks: Network;
}

/** What tells one person from another: where the hips are, the body's size and the colours worn. */
export interface Identity {
  x: number;
  y: number;
  /** Half the side of the crop that holds the body: about 1.2 m. */
  reach: number;
  colours: Float32Array;
}

/** A body in one frame. It is also the crop in which to look for that body next. */
export interface Sighting extends Identity, Crop {
  points: Float32Array;
}

/** A place in the upright, unmirrored picture, as fractions of its width and height. */
export interface Spot {
  x: number;
  y: number;
}

export interface PoseDetector {
  /** `tap` asks for the lock to move to the person at that spot. The frame returned is reused. */
  detect(picture: Picture, t: number, phase: CameraPhase, tap: Spot | null): PoseFrame;
  /** The crop in which a frame taken at `t` will first be searched, or null when nobody is being followed. */
  cropFor(t: number): Crop | null;
}
