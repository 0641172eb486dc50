import { LANDMARK_STRIDE } from '../frame.types';
import { pixelAt } from './picture';
import type { Identity, Picture, Sighting } from './tracking.types';

/** Pairs of landmarks between which clothes are sampled: across the trunk, down the thighs, down the shins. */
const SWATCHES = [
  [11, 24, 12, 23],
  [23, 25, 24, 26],
  [25, 27, 26, 28],
];
const SAMPLES_A_LINE = 8;

// The weights of `mismatch`. One unit is a step of about 1.2 m, a body 65% larger, or a quarter of black to white.
const SIZE_WEIGHT = 2;
const COLOUR_WEIGHT = 4;
/** Beyond this, farther says no more, so that clothes can outweigh place when two people change sides. */
const MAX_DISTANCE = 1.5;

export function createIdentity(): Identity {
  'worklet';
  return { x: 0, y: 0, reach: 1, colours: new Float32Array(SWATCHES.length * 3) };
}

/** Sets the body's mean colours, in 0..1. They are only ever compared, so the channels' order does not matter. */
export function sampleColours(body: Sighting, picture: Picture): void {
  'worklet';
  const { points, colours } = body;
  const share = 1 / (255 * 2 * SAMPLES_A_LINE);
  colours.fill(0);
  for (let swatch = 0; swatch < SWATCHES.length; swatch++) {
    for (let line = 0; line < 4; line += 2) {
      const from = SWATCHES[swatch][line] * LANDMARK_STRIDE;
      const to = SWATCHES[swatch][line + 1] * LANDMARK_STRIDE;
      for (let sample = 1; sample <= SAMPLES_A_LINE; sample++) {
        const along = sample / (SAMPLES_A_LINE + 1);
        const x = points[from] + along * (points[to] - points[from]);
        const y = points[from + 1] + along * (points[to + 1] - points[from + 1]);
        const pixel = pixelAt(picture, x, y);
        colours[swatch * 3] += (pixel & 255) * share;
        colours[swatch * 3 + 1] += ((pixel >> 8) & 255) * share;
        colours[swatch * 3 + 2] += ((pixel >> 16) & 255) * share;
      }
    }
  }
}

/** How far a place is from a person's hips, in units of that person's reach. */
export function distance(person: Identity, place: { x: number; y: number }): number {
  'worklet';
  return Math.hypot(place.x - person.x, place.y - person.y) / person.reach;
}

/** 0 for the same body in the same place. */
export function mismatch(known: Identity, seen: Identity): number {
  'worklet';
  let colour = 0;
  for (let i = 0; i < known.colours.length; i++) colour += Math.abs(known.colours[i] - seen.colours[i]);
  return (
    Math.min(MAX_DISTANCE, distance(known, seen)) +
    SIZE_WEIGHT * Math.abs(Math.log(seen.reach / known.reach)) +
    (COLOUR_WEIGHT * colour) / known.colours.length
  );
}

/** Moves what is known toward what was seen. A `share` of 1 copies it. */
export function blendIdentity(known: Identity, seen: Identity, share: number): void {
  'worklet';
  known.x += share * (seen.x - known.x);
  known.y += share * (seen.y - known.y);
  known.reach += share * (seen.reach - known.reach);
  for (let i = 0; i < known.colours.length; i++)
    known.colours[i] += share * (seen.colours[i] - known.colours[i]);
}
