/**
 * A kick as a stick figure in 74 characters, so that 200 of them fit in a saved test of 30 KB. Each joint is kept as
 * the bone from its parent, at a few instants around the top: two digits of base 64, in fiftieths of a leg length.
 */
import { LANDMARK_STRIDE } from '@/engine';
import { clamp, median } from '@/shared/domain/numbers';

/** The landmarks of one frame. */
export interface Sighted {
  t: number;
  points: Float32Array;
}

type Xy = readonly [x: number, y: number];

/** In ms from the top of the kick. */
export const REPLAY_SPAN = { from: -330, to: 250 };

const TOP = [0];
const TRUNK = [REPLAY_SPAN.from, 0, REPLAY_SPAN.to];
const SUPPORT = [REPLAY_SPAN.from, -180, 0, REPLAY_SPAN.to];
const SWING = [REPLAY_SPAN.from, -250, -180, -120, -60, 0, 70, 150, REPLAY_SPAN.to];

/** The stored order, with each parent before its children. Saved tests depend on it, and on the instants. */
const TRACKS = [
  { joint: 'hip', parent: null, instants: TRUNK },
  { joint: 'neck', parent: 'hip', instants: TRUNK },
  { joint: 'head', parent: 'neck', instants: TOP },
  { joint: 'knee', parent: 'hip', instants: SWING },
  { joint: 'foot', parent: 'knee', instants: SWING },
  { joint: 'otherKnee', parent: 'hip', instants: SUPPORT },
  { joint: 'otherFoot', parent: 'otherKnee', instants: SUPPORT },
  { joint: 'leftElbow', parent: 'neck', instants: TOP },
  { joint: 'leftHand', parent: 'leftElbow', instants: TOP },
  { joint: 'rightElbow', parent: 'neck', instants: TOP },
  { joint: 'rightHand', parent: 'rightElbow', instants: TOP },
] as const;

export type Joint = (typeof TRACKS)[number]['joint'];

/** In leg lengths, with y up from the floor. */
export type Figure = Record<Joint, Xy>;

const DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const STEP = 0.02;
const ZERO = DIGITS.length / 2;
const STANDING_HIP: Xy = [0, 1];

/** BlazePose's landmark on the left side. The right one follows it. */
const LEFT = { ear: 7, shoulder: 11, elbow: 13, wrist: 15, hip: 23, knee: 25, ankle: 27, heel: 29, toe: 31 };
/** With no frame this near its top, a kick cannot be shown. */
const NEAR_TOP_MS = 150;

const mix = (a: Xy, b: Xy, share: number): Xy => [a[0] + (b[0] - a[0]) * share, a[1] + (b[1] - a[1]) * share];
const apart = (a: Xy, b: Xy): number => Math.hypot(a[0] - b[0], a[1] - b[1]);

function straight(instants: readonly number[], values: readonly Xy[], ms: number): Xy {
  const next = instants.findIndex((instant) => instant > ms);
  if (next <= 0) return values[next === 0 ? 0 : values.length - 1];
  return mix(
    values[next - 1],
    values[next],
    (ms - instants[next - 1]) / (instants[next] - instants[next - 1]),
  );
}

/** A cubic through the values, so that the foot travels in an arc and turns no corner at an instant. */
function curved(instants: readonly number[], values: readonly Xy[], ms: number): Xy {
  const next = instants.findIndex((instant) => instant > ms);
  if (next <= 0) return straight(instants, values, ms);
  const span = instants[next] - instants[next - 1];
  const handle = (at: number, toward: number): Xy => {
    const [before, after] = [Math.max(0, at - 1), Math.min(values.length - 1, at + 1)];
    const reach = (toward * span) / 3 / (instants[after] - instants[before]);
    const along = (axis: number) => values[at][axis] + (values[after][axis] - values[before][axis]) * reach;
    return [along(0), along(1)];
  };
  let points = [values[next - 1], handle(next - 1, 1), handle(next, -1), values[next]];
  const share = (ms - instants[next - 1]) / span;
  while (points.length > 1) points = points.slice(1).map((point, at) => mix(points[at], point, share));
  return points[0];
}

/** Places the joints of as many tracks as there are bones for. */
function figureAt(bones: readonly Xy[][], ms: number): Figure {
  const figure = {} as Figure;
  bones.forEach((track, index) => {
    const { joint, parent, instants } = TRACKS[index];
    const [x, y] = parent ? figure[parent] : STANDING_HIP;
    const [dx, dy] = (parent ? curved : straight)(instants, track, ms);
    figure[joint] = [x + dx, y + dy];
  });
  return figure;
}

const landmark = (points: Float32Array, index: number): Xy => [
  points[index * LANDMARK_STRIDE],
  points[index * LANDMARK_STRIDE + 1],
];

/** In pixels. `side` is the kicking leg's: 0 for the model's left, 1 for its right. */
function pixelsOf(points: Float32Array, side: number): Figure {
  const middle = (left: number) => mix(landmark(points, left), landmark(points, left + 1), 0.5);
  return {
    hip: middle(LEFT.hip),
    neck: middle(LEFT.shoulder),
    head: middle(LEFT.ear),
    knee: landmark(points, LEFT.knee + side),
    foot: landmark(points, LEFT.ankle + side),
    otherKnee: landmark(points, LEFT.knee + 1 - side),
    otherFoot: landmark(points, LEFT.ankle + 1 - side),
    leftElbow: landmark(points, LEFT.elbow),
    leftHand: landmark(points, LEFT.wrist),
    rightElbow: landmark(points, LEFT.elbow + 1),
    rightHand: landmark(points, LEFT.wrist + 1),
  };
}

/** The model may swap the legs' names in mid-kick, so from the top outward each frame follows the one beside it. */
function followLegs(poses: readonly Sighted[], top: number, side: number): Figure[] {
  const figures: Figure[] = [];
  figures[top] = pixelsOf(poses[top].points, side);
  for (const step of [-1, 1]) {
    for (let at = top + step; poses[at]; at += step) {
      const moved = (figure: Figure) =>
        (['knee', 'foot', 'otherKnee', 'otherFoot'] as const).reduce(
          (total, joint) => total + apart(figure[joint], figures[at - step][joint]),
          0,
        );
      const [named, swapped] = [side, 1 - side].map((leg) => pixelsOf(poses[at].points, leg));
      figures[at] = 2 * moved(swapped) < moved(named) ? swapped : named;
    }
  }
  return figures;
}

/** The replay of the kick whose top is at `topAt`, or null if the frames do not show it. */
export function packReplay(all: readonly Sighted[], topAt: number): string | null {
  const poses = all.filter(
    ({ t }) => t > topAt + REPLAY_SPAN.from - NEAR_TOP_MS && t < topAt + REPLAY_SPAN.to + NEAR_TOP_MS,
  );
  const times = poses.map(({ t }) => t - topAt);
  const offsets = times.map(Math.abs);
  const top = offsets.indexOf(Math.min(...offsets));
  if (!(offsets[top] < NEAR_TOP_MS)) return null;

  const yOf = (index: number) => landmark(poses[top].points, index)[1];
  const side = yOf(LEFT.ankle) < yOf(LEFT.ankle + 1) ? 0 : 1;
  const seen = followLegs(poses, top, side);
  const floor = Math.max(...[LEFT.ankle, LEFT.heel, LEFT.toe].map((left) => yOf(left + 1 - side)));
  const toAnkle = seen.map(
    ({ hip, otherKnee, otherFoot }) => apart(hip, otherKnee) + apart(otherKnee, otherFoot),
  );
  const legPx = (median(toAnkle) ?? 0) + floor - seen[top].otherFoot[1];
  if (!(legPx > 0)) return null;

  const bones: Xy[][] = [];
  let text = '';
  for (const { joint, parent, instants } of TRACKS) {
    const path = seen.map((figure) => figure[joint]);
    const track = instants.map((ms): Xy => {
      const [x, y] = straight(times, path, ms);
      // From where the parent will be drawn, so that roundings do not add up along a limb.
      const from = parent ? figureAt(bones, ms)[parent] : STANDING_HIP;
      const [dx, dy] = [(x - seen[top].hip[0]) / legPx - from[0], (floor - y) / legPx - from[1]].map(
        (offset) => clamp(Math.round(offset / STEP) || 0, -ZERO, ZERO - 1),
      );
      text += DIGITS[dx + ZERO] + DIGITS[dy + ZERO];
      return [dx * STEP, dy * STEP];
    });
    bones.push(track);
  }
  return text;
}

/** The figure at any ms from the top, or null for a text that is no whole replay. */
export function unpackReplay(text: string): ((ms: number) => Figure) | null {
  const digits = [...text].map((digit) => DIGITS.indexOf(digit));
  let read = 0;
  const next = () => (digits[read++] - ZERO) * STEP;
  const bones = TRACKS.map(({ instants }) => instants.map((): Xy => [next(), next()]));
  return read === digits.length && !digits.includes(-1) ? (ms) => figureAt(bones, ms) : null;
}
