import { setBodyCrop } from './crop';
import type { Crop } from './tracking.types';

export const PEOPLE_INPUT_SIZE = 224;

/** The detector's anchors, as [cells a side, anchors a cell] for each of its three grids. */
const GRIDS = [
  [28, 2],
  [14, 2],
  [7, 6],
];
/** The face's box (x, y, width, height), then the hips, the top of the body's circle and two unused points. */
const BOX_STRIDE = 12;
/** A probability of 0.27. Side-on faces score low, and the landmark model checks every candidate anyway. */
const MIN_LOGIT = -1;

/** Coordinate `field` of an anchor's box, in -1..1 across the input. Even fields are x and odd fields y. */
function coordinate(boxes: Float32Array, anchor: number, field: number): number {
  'worklet';
  let index = anchor;
  let grid = 0;
  for (; index >= GRIDS[grid][0] ** 2 * GRIDS[grid][1]; grid++) index -= GRIDS[grid][0] ** 2 * GRIDS[grid][1];
  const cells = GRIDS[grid][0];
  const cell = Math.floor(index / GRIDS[grid][1]);
  const centre = ((field % 2 ? Math.floor(cell / cells) : cell % cells) + 0.5) / cells;
  return 2 * (centre + boxes[anchor * BOX_STRIDE + field] / PEOPLE_INPUT_SIZE) - 1;
}

/** Writes a crop for each person found into `people`, surest first, and returns their number. Spends the scores. */
export function decodePeople(outputs: Float32Array[], seenIn: Crop, people: Crop[]): number {
  'worklet';
  const boxes = outputs[0];
  const logits = outputs[1];
  let count = 0;
  for (; count < people.length; count++) {
    let best = 0;
    for (let anchor = 1; anchor < logits.length; anchor++) if (logits[anchor] > logits[best]) best = anchor;
    if (!(logits[best] > MIN_LOGIT)) break;

    // Several anchors fire on each face. Their weighted mean is steadier than the best of them.
    const faceX = coordinate(boxes, best, 0);
    const faceY = coordinate(boxes, best, 1);
    const faceRadius = Math.abs(boxes[best * BOX_STRIDE + 2]) / PEOPLE_INPUT_SIZE;
    let total = 0;
    let hipX = 0;
    let hipY = 0;
    let topX = 0;
    let topY = 0;
    for (let anchor = 0; anchor < logits.length; anchor++) {
      if (!(logits[anchor] > MIN_LOGIT)) continue;
      const apart = Math.hypot(coordinate(boxes, anchor, 0) - faceX, coordinate(boxes, anchor, 1) - faceY);
      if (apart > faceRadius) continue;
      const weight = 1 / (1 + Math.exp(-logits[anchor]));
      total += weight;
      hipX += weight * coordinate(boxes, anchor, 4);
      hipY += weight * coordinate(boxes, anchor, 5);
      topX += weight * coordinate(boxes, anchor, 6);
      topY += weight * coordinate(boxes, anchor, 7);
      logits[anchor] = -Infinity;
    }
    setBodyCrop(people[count], seenIn, hipX / total, hipY / total, topX / total, topY / total);
  }
  return count;
}
