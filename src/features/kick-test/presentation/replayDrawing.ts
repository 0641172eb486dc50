import { legLengthM } from '@/engine';
import type { Kick } from '@/shared/domain/kickTest.types';
import type { Body } from '@/shared/domain/person.types';
import { type Drawing, linePath, type Point, type Shape } from '@/shared/presentation/charts/drawing';
import type { ColorName } from '@/theme/palette';

import { type Figure, type Joint, REPLAY_SPAN } from '../domain/replay';
import { MARKS } from './charts';

export const REPLAY_HEIGHT = 220;
const FLOOR = REPLAY_HEIGHT - 10;
/** The picture's height, and the head's radius, in leg lengths. */
const TALLEST = 2.05;
const HEAD = 0.11;
const PATH_STEP_MS = 15;

const BODY: Joint[][] = [
  ['leftHand', 'leftElbow', 'neck', 'rightElbow', 'rightHand'],
  ['head', 'neck', 'hip', 'otherKnee', 'otherFoot'],
];

interface Scene {
  figureAt(ms: number): Figure;
  kick: Kick;
  body: Body;
  hipLabel: string;
}

/** The kick at `ms` from its top, over the foot's way up and the line of the standing hip. */
export function replayDrawing({ figureAt, kick, body, hipLabel }: Scene, ms: number, width: number): Drawing {
  const scale = FLOOR / TALLEST;
  const place = ([x, y]: Point): Point => [width / 2 + x * scale, FLOOR - y * scale];
  const figure = figureAt(ms);
  const limb = (joints: Joint[], stroke: ColorName, strokeWidth: number): Shape => ({
    kind: 'path',
    d: linePath(joints.map((joint) => place(figure[joint]))),
    stroke,
    strokeWidth,
  });
  const dot = (joint: Joint, r: number, fill: ColorName): Shape => {
    const [cx, cy] = place(figure[joint]);
    return { kind: 'circle', cx, cy, r, fill };
  };

  const [topX, topY] = figureAt(0).foot;
  // The measured height knows the camera's angle, so the line keeps to it and the picture agrees with the figure.
  const hipY = FLOOR - scale * (kick.heightCm ? (topY * 100 * legLengthM(body)) / kick.heightCm : 1);
  const path = Array.from({ length: 1 - REPLAY_SPAN.from / PATH_STEP_MS }, (_, step) =>
    place(figureAt(-step * PATH_STEP_MS).foot),
  );
  const { color } = MARKS[kick.leg];
  const labelLeft = topX > 0;
  return {
    width,
    height: REPLAY_HEIGHT,
    shapes: [
      { kind: 'line', x1: 0, x2: width, y1: FLOOR, y2: FLOOR, stroke: 'inputBorder', strokeWidth: 2 },
      { kind: 'line', x1: 0, x2: width, y1: hipY, y2: hipY, stroke: 'secondary', dash: '4 4' },
      {
        kind: 'text',
        x: labelLeft ? 8 : width - 8,
        y: hipY - 6,
        text: hipLabel,
        anchor: labelLeft ? 'start' : 'end',
      },
      { kind: 'path', d: linePath(path), stroke: color, strokeWidth: 2, dash: '1 5' },
      ...BODY.map((joints) => limb(joints, 'ink', 5)),
      dot('head', HEAD * scale, 'ink'),
      limb(['hip', 'knee', 'foot'], color, 7),
      dot('foot', 6, color),
    ],
  };
}
