import { rgbaPicture } from '@/engine';
import { LEFT } from '@/test/kicker/figure';
import { createRandom, type Random } from '@/test/kicker/random';
import { createRenderer } from '@/test/kicker/render';
import { type Capsule, type Colour, NAVY, personOf, WHITE } from '@/test/kicker/shapes';
import { cross, dot, step, turn, UP, type Vector } from '@/test/kicker/vector';

import type { TimedPicture } from '../videoPictures';
import type { Case } from './cases';

const WALLS: Colour[] = [
  [168, 164, 142],
  [176, 184, 192],
  [132, 160, 146],
  [196, 176, 150],
];
const WHITE_WALL: Colour = [226, 226, 224];
const BAG: Colour = [176, 32, 38];
const BAG_RADIUS_M = 0.17;
/** The shutter's time, the share of the light that is left, and the grain in levels of 255. */
const EXPOSURE = { bright: { ms: 16, gain: 1, grain: 2 }, dim: { ms: 30, gain: 0.5, grain: 7 } };
const POST = { behindM: 4.5, radiusM: 0.04, colour: [130, 110, 90] } as const;
const MOMENTS = [-1 / 3, 0, 1 / 3];
const GRAINS = 100_003;

/** What shares the room with the athlete at each moment. */
function companyOf(
  { room, camera, legM, landmarksAt, kicks }: Case,
  random: Random,
): (t: number) => Capsule[] {
  const { towardCamera } = camera;
  const person = (points: Vector[]) => personOf(points, legM, WHITE, WHITE);
  if (room === 'bag') {
    const [x, y] = landmarksAt(kicks[0].t)[LEFT.ankle];
    const at = (up: number): Vector => [x + BAG_RADIUS_M + 0.02, up, 0];
    return () => [{ from: at(y - 0.45), to: at(y + 0.45), radii: [BAG_RADIUS_M, BAG_RADIUS_M], colour: BAG }];
  }
  if (room === 'mirror') {
    const wallM = random.between(0.8, 1.5);
    const normal = turn(towardCamera, cross(UP, towardCamera), random.within(22));
    return (t) =>
      person(landmarksAt(t).map((point) => step(point, [normal, -2 * (dot(point, normal) + wallM)])));
  }
  const classmates = (room === 'class' ? [-1.1, 0.2, 1.3] : []).map((across) => ({
    behindM: random.between(1.3, 3),
    acrossM: across + random.within(0.5),
    aheadMs: random.between(100, 1500),
  }));
  return (t) =>
    classmates.flatMap(({ behindM, acrossM, aheadMs }) =>
      person(
        landmarksAt(t + aheadMs).map((point) =>
          step(point, [towardCamera, -behindM], [cross(UP, towardCamera), acrossM]),
        ),
      ),
    );
}

/** Posts against the far wall, as door frames and corners stand in most halls. */
function postsOf({ camera: { towardCamera } }: Case, random: Random): Capsule[] {
  const count = random.pick([0, 2, 3, 4, 5]);
  return Array.from({ length: count }, (_, i) => {
    const acrossM = 7 * ((i + 0.5 + random.within(0.4)) / count - 0.5);
    const from = step([0, 0, 0], [towardCamera, -POST.behindM], [cross(UP, towardCamera), acrossM]);
    return {
      from,
      to: step(from, [UP, random.between(2, 4)]),
      radii: [POST.radiusM, POST.radiusM],
      colour: POST.colour,
    };
  });
}

/** A case as a camera would film it, with blur and grain. The picture's buffer is reused. */
export function* film(scene: Case): Generator<TimedPicture> {
  const { camera, room, legM, fps, durationMs, landmarksAt } = scene;
  const random = createRandom(scene.seed + 1);
  const draw = createRenderer(
    camera,
    room === 'baggy' ? WHITE_WALL : random.pick(WALLS),
    random.between(0.5, 0.78),
  );
  const trousers = room !== 'baggy' && random.chance(0.15) ? NAVY : WHITE;
  const cut = {
    looseness: room === 'baggy' ? 1.7 : random.between(1, 1.3),
    beltAt: random.between(0.08, 0.22),
  };
  const company = companyOf(scene, random);
  const { ms, gain, grain } = room === 'dim' ? EXPOSURE.dim : EXPOSURE.bright;
  const grains = Float32Array.from({ length: GRAINS }, () => random.normal(grain));
  const posts = postsOf(scene, random);
  const area = camera.width * camera.height;
  const light = new Uint16Array(3 * area);
  const bytes = new Uint8ClampedArray(4 * area);
  const picture = rgbaPicture(bytes.buffer, camera.width, camera.height);

  for (let t = 0; t < durationMs; t += 1000 / fps) {
    const others = [...posts, ...company(t)];
    light.fill(0);
    for (const [k, moment] of MOMENTS.entries()) {
      const rgb = draw([...personOf(landmarksAt(t + moment * ms), legM, WHITE, trousers, cut), ...others]);
      // Each moment lies a pixel off the others, which softens the edges as a lens does.
      const shift = 3 * [0, 1, camera.width][k];
      for (let i = shift; i < light.length; i++) light[i] += rgb[i - shift];
    }
    const firstGrain = Math.floor(random.between(0, GRAINS));
    for (let i = 0; i < area; i++) {
      const speck = grains[(firstGrain + i) % GRAINS];
      for (let channel = 0; channel < 3; channel++)
        bytes[4 * i + channel] = (light[3 * i + channel] * gain) / MOMENTS.length + speck;
    }
    yield { picture, t };
  }
}
