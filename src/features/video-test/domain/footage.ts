import { LANDMARK_STRIDE, type PoseFrame } from '@/engine';

/** Times are real ms from a clip's first frame, with any slow motion taken out. */
export interface Span {
  from: number;
  to: number;
}

/** The keypoints that have been read from one clip. */
export interface Footage {
  /** `whole` is the span of which these are all the frames. */
  add(frames: readonly PoseFrame[], whole?: Span): void;
  /** In time order. */
  frames(span?: Span): PoseFrame[];
  /** The parts of a span that have not been read whole. */
  unread(span: Span): Span[];
}

export function createFootage(): Footage {
  const byTime = new Map<number, PoseFrame>();
  const read: Span[] = [];
  return {
    add(frames, whole) {
      for (const frame of frames) byTime.set(frame.t, frame);
      if (whole) read.push(whole);
    },
    frames: ({ from, to } = { from: -Infinity, to: Infinity }) =>
      [...byTime.values()].filter(({ t }) => t >= from && t < to).sort((a, b) => a.t - b.t),
    unread({ from, to }) {
      const gaps: Span[] = [];
      let at = from;
      for (const span of read.sort((a, b) => a.from - b.from)) {
        gaps.push({ from: at, to: Math.min(to, span.from) });
        at = Math.max(at, span.to);
      }
      return [...gaps, { from: at, to }].filter((gap) => gap.to > gap.from);
    },
  };
}

/** The left one of each pair. The right one follows it. */
const [HIP, ANKLE] = [23, 27];
/** Of the hips' height over the lower foot. A step lifts a foot less than this. */
const RAISED = 0.25;

/** Whether one frame looks like part of a kick. It only decides what is worth reading whole. */
export function hasFootRaised({ points }: PoseFrame): boolean {
  if (!points) return false;
  const y = (landmark: number) => points[landmark * LANDMARK_STRIDE + 1];
  const legPx = Math.max(y(ANKLE), y(ANKLE + 1)) - (y(HIP) + y(HIP + 1)) / 2;
  return Math.abs(y(ANKLE) - y(ANKLE + 1)) > RAISED * legPx;
}
