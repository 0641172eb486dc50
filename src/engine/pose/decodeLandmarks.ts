import { LANDMARK_COUNT, LANDMARK_STRIDE } from '../frame.types';
import { pictureX, pictureY, setBodyCrop } from './crop';
import type { Crop, Sighting } from './tracking.types';

export const LANDMARKS_INPUT_SIZE = 256;

/** The model's points are the 33 landmarks, the two that align the next crop, and four more. */
const MODEL_POINTS = 39;
/** x, y, z, visibility logit, presence logit. */
const MODEL_STRIDE = 5;
const HIPS = 33 * MODEL_STRIDE;
const TOP = 34 * MODEL_STRIDE;
const HEATMAP_SIZE = 64;
const HEATMAP_REACH = 3;
const MIN_BODY_PROBABILITY = 0.5;
const MIN_HEAT = 0.5;
/** Heat under a thousandth is not worth its exponential. */
const COLD_LOGIT = -7;
/** In pixels. A smaller body is a collapsed crop, or too few pixels to follow. */
const MIN_REACH = 16;

/** Moves a point to the centre of the heat around it, if there is any, and rescales it to -1..1. */
function refine(raw: Float32Array, heatmap: Float32Array, point: number): void {
  'worklet';
  const at = point * MODEL_STRIDE;
  const column = Math.floor((raw[at] * HEATMAP_SIZE) / LANDMARKS_INPUT_SIZE);
  const row = Math.floor((raw[at + 1] * HEATMAP_SIZE) / LANDMARKS_INPUT_SIZE);
  const left = Math.max(0, column - HEATMAP_REACH);
  const right = Math.min(HEATMAP_SIZE - 1, column + HEATMAP_REACH);
  const bottom = Math.min(HEATMAP_SIZE - 1, row + HEATMAP_REACH);
  let total = 0;
  let peak = 0;
  let sumX = 0;
  let sumY = 0;
  for (let y = Math.max(0, row - HEATMAP_REACH); y <= bottom; y++) {
    for (let x = left; x <= right; x++) {
      const logit = heatmap[(y * HEATMAP_SIZE + x) * MODEL_POINTS + point];
      if (logit < COLD_LOGIT) continue;
      const heat = 1 / (1 + Math.exp(-logit));
      total += heat;
      sumX += heat * x;
      sumY += heat * y;
      if (heat > peak) peak = heat;
    }
  }
  const hot = peak >= MIN_HEAT;
  raw[at] = 2 * (hot ? sumX / total / HEATMAP_SIZE : raw[at] / LANDMARKS_INPUT_SIZE) - 1;
  raw[at + 1] = 2 * (hot ? sumY / total / HEATMAP_SIZE : raw[at + 1] / LANDMARKS_INPUT_SIZE) - 1;
}

/** Fills `body`, which must not be `seenIn`, and says whether there was one. Spends the landmarks. */
export function decodeLandmarks(outputs: Float32Array[], seenIn: Crop, body: Sighting): boolean {
  'worklet';
  const raw = outputs[0];
  if (!(outputs[1][0] >= MIN_BODY_PROBABILITY)) return false;
  for (let point = 0; point * MODEL_STRIDE <= TOP; point++) refine(raw, outputs[2], point);

  const depthScale = (2 * Math.hypot(seenIn.upX, seenIn.upY)) / LANDMARKS_INPUT_SIZE;
  for (let point = 0; point < LANDMARK_COUNT; point++) {
    const from = point * MODEL_STRIDE;
    const to = point * LANDMARK_STRIDE;
    body.points[to] = pictureX(seenIn, raw[from], raw[from + 1]);
    body.points[to + 1] = pictureY(seenIn, raw[from], raw[from + 1]);
    body.points[to + 2] = raw[from + 2] * depthScale;
    body.points[to + 3] = 1 / (1 + Math.exp(-raw[from + 3]));
  }
  setBodyCrop(body, seenIn, raw[HIPS], raw[HIPS + 1], raw[TOP], raw[TOP + 1]);
  body.reach = Math.hypot(body.upX, body.upY);
  return body.reach >= MIN_REACH;
}
