import { LANDMARK_STRIDE, type PoseFrame } from '../../engine';

type Landmark = number[];

/** An edit of every landmark of every frame. */
export const eachLandmark =
  (change: (landmark: Landmark, index: number, frame: PoseFrame) => Landmark) => (frames: PoseFrame[]) =>
    frames.map((frame) => {
      const points = frame.points && frame.points.slice();
      for (let at = 0; points && at < points.length; at += LANDMARK_STRIDE) {
        points.set(change([...points.subarray(at, at + LANDMARK_STRIDE)], at / LANDMARK_STRIDE, frame), at);
      }
      return { ...frame, points };
    });

/** Left and right of the picture change places. The athlete's own left and right do not. */
export const mirrored = eachLandmark(([x, ...rest], _, { width }) => [width - x, ...rest]);

export const moved = (scale: number, byX: number, byY: number) =>
  eachLandmark(([x, y, z, seen], _, { width, height }) => [
    (x - width / 2) * scale + width / 2 + byX,
    (y - height / 2) * scale + height / 2 + byY,
    z * scale,
    seen,
  ]);

/** Spoils the frames from `from` up to `to`, in place. */
export const during =
  (from: number, to: number, spoil: (points: Float32Array) => void) => (frames: PoseFrame[]) => {
    for (const { t, points } of frames) if (points && t >= from && t < to) spoil(points);
    return frames;
  };
