import type { Camera } from './camera';
import type { Capsule, Colour } from './shapes';
import { dot, step, unit } from './vector';

const WALL: Colour = [168, 164, 142];
const MATS: Colour[] = [
  [58, 112, 96],
  [70, 92, 140],
];
const MAT_RADIUS_M = 6;
/** Toward the lamp: from above, to the left, and on the camera's side. */
const LIGHT = unit([-0.35, -0.55, 0.75]);

function emptyHall(camera: Camera, wall: Colour): Uint8Array {
  const { width, height, position } = camera;
  const pixels = new Uint8Array(width * height * 3);
  for (let i = 0; i < width * height; i++) {
    const ray = camera.rayThrough(i % width, Math.floor(i / width));
    const floor = step(position, [ray, -position[1] / ray[1]]);
    const onMat = ray[1] < 0 && dot(floor, floor) < MAT_RADIUS_M ** 2;
    pixels.set(onMat ? MATS[(Math.floor(floor[0]) + Math.floor(floor[2])) & 1] : wall, i * 3);
  }
  return pixels;
}

function paint(
  { from, to, radii, colour }: Capsule,
  camera: Camera,
  pixels: Uint8Array,
  depths: Float32Array,
  ambient: number,
) {
  const [[x0, y0, z0], [x1, y1, z1]] = [from, to].map(camera.project);
  const [r0, r1] = [(radii[0] * camera.focal) / z0, (radii[1] * camera.focal) / z1];
  const span = (x1 - x0) ** 2 + (y1 - y0) ** 2;
  const left = Math.max(0, Math.floor(Math.min(x0 - r0, x1 - r1)));
  const right = Math.min(camera.width - 1, Math.max(x0 + r0, x1 + r1));
  const bottom = Math.min(camera.height - 1, Math.max(y0 + r0, y1 + r1));

  for (let y = Math.max(0, Math.floor(Math.min(y0 - r0, y1 - r1))); y <= bottom; y++) {
    for (let x = left; x <= right; x++) {
      const along = span && Math.min(1, Math.max(0, ((x - x0) * (x1 - x0) + (y - y0) * (y1 - y0)) / span));
      const radius = r0 + (r1 - r0) * along;
      const nx = (x - x0 - (x1 - x0) * along) / radius;
      const ny = (y - y0 - (y1 - y0) * along) / radius;
      if (nx * nx + ny * ny >= 1) continue;
      const nz = Math.sqrt(1 - nx * nx - ny * ny);
      const depth = (z0 + (z1 - z0) * along) * (1 - (nz * radius) / camera.focal);
      const at = y * camera.width + x;
      if (depth >= depths[at]) continue;
      depths[at] = depth;
      const light = ambient + (1 - ambient) * Math.max(0, nx * LIGHT[0] + ny * LIGHT[1] + nz * LIGHT[2]);
      for (let channel = 0; channel < 3; channel++) pixels[at * 3 + channel] = colour[channel] * light;
    }
  }
}

/**
 * Returns a function that draws capsules in the hall, as RGB bytes in a buffer that it reuses.
 * `ambient` is the share of the light that casts no shade.
 */
export function createRenderer(camera: Camera, wall = WALL, ambient = 0.5) {
  const hall = emptyHall(camera, wall);
  const pixels = new Uint8Array(hall.length);
  const depths = new Float32Array(camera.width * camera.height);
  return (capsules: Capsule[]) => {
    pixels.set(hall);
    depths.fill(Infinity);
    for (const capsule of capsules) paint(capsule, camera, pixels, depths, ambient);
    return pixels;
  };
}
