import type { Plumb } from '../frame.types';
import { pixelAt } from './picture';
import type { Identity, Picture } from './tracking.types';

/** An edge that runs down the picture: at `y` rows under the middle it is `x + slope * y` right of the middle. */
interface Upright {
  x: number;
  slope: number;
  /** As a share of the picture's height. */
  length: number;
}

/** Crossings of one edge with successive rows. `rising` is whether the picture gets lighter across it. */
interface Chain {
  xs: number[];
  ys: number[];
  rising: boolean;
}

const ROWS = 48;
/** The least step in brightness, of 255, that is an edge. */
const FAINTEST = 7;
/** No upright leans more in a picture that shows a whole athlete. */
const STEEPEST = 0.35;
/** In pixels: how far an edge may stray from one row to the next, and from its straight line on average. */
const STRAY = { row: 1.5, line: 0.45 };
const SHORTEST = 0.14;
/** Uprights agree when their slopes are this near, and count as two when this share of the width apart. */
const AGREED_SLOPE = 0.012;
const APART = 0.18;
/** Per picture height: the convergence of a camera that looks up or down by about 30°. The floor's lines pass it. */
const MOST_CONVERGENCE = 0.7;
/** In reaches from the hips: the athlete's own edges are left out, and so is the floor. */
const CLEAR_OF = { sides: 0.3, floor: 0.45 };

function straightened({ xs, ys }: Chain, picture: Picture): Upright | null {
  'worklet';
  const count = xs.length;
  const length = (ys[count - 1] - ys[0]) / picture.height;
  if (length < SHORTEST) return null;
  const meanX = xs.reduce((a, b) => a + b) / count;
  const meanY = ys.reduce((a, b) => a + b) / count;
  const slope =
    ys.reduce((total, y, i) => total + (y - meanY) * (xs[i] - meanX), 0) /
    ys.reduce((total, y) => total + (y - meanY) ** 2, 0);
  const stray = ys.reduce((total, y, i) => total + Math.abs(xs[i] - meanX - slope * (y - meanY)), 0) / count;
  const x = meanX + slope * (picture.height / 2 - meanY) - picture.width / 2;
  return stray < STRAY.line ? { x, slope, length } : null;
}

/** Adds a crossing to the chain that was heading for it, or starts one. A chain may miss a row or two. */
function link(chains: Chain[], x: number, y: number, rising: boolean, rowStep: number): void {
  'worklet';
  let best: Chain | null = null;
  let least = 1;
  for (const chain of chains) {
    const { xs, ys } = chain;
    const last = xs.length - 1;
    if (chain.rising !== rising || ys[last] === y || Math.abs(x - xs[last]) > 3 * STEEPEST * rowStep)
      continue;
    const slope = last ? (xs[last] - xs[0]) / (ys[last] - ys[0]) : 0;
    const off = Math.abs(x - xs[last] - slope * (y - ys[last]));
    const miss = last ? off / STRAY.row / 2 : 0.5 + off / (STEEPEST * rowStep) / 2;
    if (miss < least && (!last || off < STRAY.row)) {
      least = miss;
      best = chain;
    }
  }
  if (!best) chains.push({ xs: [x], ys: [y], rising });
  best?.xs.push(x);
  best?.ys.push(y);
}

function uprightsIn(picture: Picture, athlete: Identity): Upright[] {
  'worklet';
  const { width, height } = picture;
  const rowStep = Math.round(height / ROWS);
  const row = new Float32Array(width);
  const uprights: Upright[] = [];
  let chains: Chain[] = [];
  const close = (before: number) => {
    chains = chains.filter((chain) => {
      const open = chain.ys[chain.ys.length - 1] >= before + (chain.ys.length > 2 ? 0 : 2 * rowStep);
      const upright = open ? null : straightened(chain, picture);
      if (upright) uprights.push(upright);
      return open;
    });
  };
  for (
    let y = 2;
    rowStep && y < Math.min(height - 1, athlete.y + CLEAR_OF.floor * athlete.reach);
    y += rowStep
  ) {
    for (let x = 0; x < width; x++) row[x] = (pixelAt(picture, x, y) >> 8) & 255;
    const besideAthlete = y > athlete.y - athlete.reach;
    for (let x = 3; x < width - 3; x++) {
      const step = row[x + 1] - row[x - 1];
      if (step < FAINTEST && step > -FAINTEST) continue;
      const sign = step > 0 ? 1 : -1;
      const left = sign * (step - row[x] + row[x - 2]);
      const right = sign * (step - row[x + 2] + row[x]);
      if (left <= 0 || right < 0) continue;
      if (besideAthlete && Math.abs(x - athlete.x) < CLEAR_OF.sides * athlete.reach) continue;
      link(chains, x + (left - right) / (left + right) / 2, y, step > 0, rowStep);
    }
    close(y - 2 * rowStep);
  }
  close(Infinity);
  return uprights;
}

/** The least-squares line through the uprights' slopes. A longer edge gives its slope better. */
function plumbThrough(uprights: Upright[]): Plumb {
  'worklet';
  const total = (valueOf: (upright: Upright) => number) =>
    uprights.reduce((sum, upright) => sum + upright.length ** 2 * valueOf(upright), 0);
  const meanX = total(({ x }) => x) / total(() => 1);
  const convergence = total(({ x, slope }) => (x - meanX) * slope) / total(({ x }) => (x - meanX) ** 2);
  return { slope: total(({ slope }) => slope) / total(() => 1) - convergence * meanX, convergence };
}

/** Which way is down, by the door frames, corners and posts behind the athlete. Null without two that agree. */
export function findPlumb(picture: Picture, athlete: Identity): Plumb | null {
  'worklet';
  const uprights = uprightsIn(picture, athlete);
  const lengthOf = (some: Upright[]) => some.reduce((total, { length }) => total + length, 0);
  let best: Upright[] = [];
  for (const one of uprights) {
    for (const other of uprights) {
      if (other.x - one.x < APART * picture.width) continue;
      const convergence = (other.slope - one.slope) / (other.x - one.x);
      if (Math.abs(convergence) * picture.height > MOST_CONVERGENCE) continue;
      const agreeing = uprights.filter(
        ({ x, slope }) => Math.abs(slope - one.slope - convergence * (x - one.x)) < AGREED_SLOPE,
      );
      if (lengthOf(agreeing) > lengthOf(best)) best = agreeing;
    }
  }
  const enough = lengthOf(best) > Math.max(4 * SHORTEST, lengthOf(uprights) / 2);
  return enough ? plumbThrough(best) : null;
}
