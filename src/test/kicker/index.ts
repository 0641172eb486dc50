import type { KickerBody, PoseFrame } from '../../engine';
import type { Leg } from '../../shared/domain/kickTest.types';
import { type Camera, type CameraOptions, createCamera } from './camera';
import { type Faults, spoil } from './faults';
import { landmarksOf, LEFT } from './figure';
import { createRandom } from './random';
import { perform, type ScriptStep } from './script';
import { length, minus, mix, type Vector } from './vector';

export interface KickerOptions {
  script: ScriptStep[];
  seed?: number;
  body?: KickerBody;
  fps?: number;
  camera?: Partial<CameraOptions>;
  faults?: Faults;
}

interface TrueKick {
  t: number;
  leg: Leg;
  velocityMs: number;
  heightCm: number;
}

const ADULT: KickerBody = { heightCm: 175, weightKg: 68, legLengthCm: 92.8 };
const TRUTH_STEP_MS = 8;

/** As BlazePose gives them: depth is in pixels from the hips, and a joint outside the picture is barely seen. */
function keypointsOf(landmarks: Vector[], camera: Camera): Float32Array {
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
  const { durationMs, postureAt, kicks } = perform(script, camera.towardCamera, createRandom(seed));
  const landmarksAt = (t: number) => landmarksOf(postureAt(t), legM);

  function truthOf({ leg, top, halfMs }: (typeof kicks)[number]): TrueKick {
    const ankleAt = (t: number) => landmarksAt(t)[LEFT.ankle + (leg === 'left' ? 0 : 1)];
    const path = Array.from({ length: halfMs / TRUTH_STEP_MS }, (_, i) => ankleAt(top - i * TRUTH_STEP_MS));
    const longestStepM = Math.max(...path.slice(1).map((point, i) => length(minus(point, path[i]))));
    return { t: top, leg, velocityMs: (1000 * longestStepM) / TRUTH_STEP_MS, heightCm: 100 * path[0][1] };
  }

  function frames(): PoseFrame[] {
    const random = createRandom(seed + 1);
    const { width, height } = camera;
    return Array.from({ length: Math.round((durationMs * fps) / 1000) }).flatMap((_, i) => {
      if (random.chance(faults.dropped ?? 0)) return [];
      const t = (1000 * i) / fps + random.within(faults.jitterMs ?? 0);
      return { t, width, height, points: spoil(keypointsOf(landmarksAt(t), camera), faults, random) };
    });
  }

  return { body, legM, fps, camera, durationMs, landmarksAt, frames, kicks: kicks.map(truthOf) };
}
