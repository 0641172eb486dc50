import type { KickerBody, PoseFrame } from '../../engine';
import { type Camera, type CameraOptions, createCamera } from './camera';
import { type Faults, spoil } from './faults';
import { landmarksOf, LEFT } from './figure';
import { squareStance, stance } from './moves';
import { createRandom } from './random';
import { perform, type ScriptStep } from './script';
import { trueKick } from './truth';
import { mix, type Vector } from './vector';

export interface KickerOptions {
  script: ScriptStep[];
  seed?: number;
  body?: KickerBody;
  fps?: number;
  camera?: Partial<CameraOptions>;
  /** Whether the frames tell the camera's tilt and field of view, as a phone's do. */
  sensors?: boolean;
  /** By default the left leg leads, and kicks an eighth slower for it. */
  equalLegs?: boolean;
  faults?: Faults;
}

const ADULT: KickerBody = { heightCm: 175, weightKg: 68, legLengthCm: 92.8 };

/** As BlazePose gives them: depth is in pixels from the hips, and a joint outside the picture is barely seen. */
export function keypointsOf(landmarks: Vector[], camera: Camera): Float32Array {
  const hipDepth = camera.project(mix(landmarks[LEFT.hip], landmarks[LEFT.hip + 1]))[2];
  return Float32Array.from(
    landmarks.flatMap((landmark) => {
      const [x, y, depth] = camera.project(landmark);
      const inside = x >= 0 && x <= camera.width && y >= 0 && y <= camera.height;
      return [x, y, ((depth - hipDepth) * camera.focal) / hipDepth, inside ? 0.98 : 0.05];
    }),
  );
}

/** A seeded figure that performs a script in front of a camera, and the kicks that it really made. */
export function createKicker({
  script,
  seed = 1,
  body = ADULT,
  fps = 30,
  faults = {},
  ...options
}: KickerOptions) {
  const legM = (body.legLengthCm ?? 0.53 * body.heightCm) / 100;
  const camera = createCamera(legM, options.camera);
  const { durationMs, postureAt, kicks } = perform(
    script,
    camera.towardCamera,
    createRandom(seed),
    options.equalLegs ? squareStance : stance,
  );
  const landmarksAt = (t: number) => landmarksOf(postureAt(t), legM);

  function frames(): PoseFrame[] {
    const random = createRandom(seed + 1);
    const { width, height } = camera;
    return Array.from({ length: Math.round((durationMs * fps) / 1000) }).flatMap((_, i) => {
      if (random.chance(faults.dropped ?? 0)) return [];
      const t = (1000 * i) / fps + random.within(faults.jitterMs ?? 0);
      const points = spoil(keypointsOf(landmarksAt(t), camera), faults, random);
      return { t, width, height, points, ...(options.sensors && { lens: camera.lens }) };
    });
  }

  const truth = kicks.map(({ leg, top, halfMs }) => trueKick(landmarksAt, leg, top, halfMs));
  return { body, legM, fps, camera, durationMs, landmarksAt, frames, kicks: truth };
}
