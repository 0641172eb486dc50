import { legLengthM } from '@/engine';
import type { Protocol } from '@/shared/domain/protocol';
import { type Drawing, type Shape } from '@/shared/presentation/charts/drawing';
import { type LegendItem, marker } from '@/shared/presentation/charts/marker';
import {
  linearScale,
  niceTicks,
  type Plot,
  plotFrame,
  type Scale,
  xLabels,
} from '@/shared/presentation/charts/scale';
import { type Kick, type KickTest, type Leg } from '@/shared/domain/kickTest.types';
import type { ColorName, Tone } from '@/theme/palette';

import { cadenceWindowMs, kicksOfSet } from '../domain/evidence';
import { setsOf } from '../domain/timetable';
import { setName } from './metricWording';
import type { Wording } from './wording.types';

export const MARKS = {
  left: { color: 'leftLeg', marker: 'up' },
  right: { color: 'rightLeg', marker: 'down' },
  counted: { color: 'ink', marker: 'circle' },
  tooLow: { color: 'secondary', marker: 'circle', hollow: true },
} as const satisfies Record<Leg | 'counted' | 'tooLow', Omit<LegendItem, 'label'>>;

/** A bar with its figure on top. */
function column(
  centre: number,
  width: number,
  top: number,
  bottom: number,
  text: string,
  size: number,
  fill: ColorName = 'secondary',
): Shape[] {
  return [
    {
      kind: 'rect',
      x: centre - width / 2,
      y: top,
      width,
      height: bottom - top,
      rx: 3,
      fill,
    },
    { kind: 'text', x: centre, y: top - 5, text, size, bold: true, anchor: 'middle', fill: 'ink' },
  ];
}

/** Under this width a bar has room for its set's number only. */
const NAMED_BAR = 48;

export function setBarsDrawing({ sets }: KickTest, tone: Tone, words: Wording, width: number): Drawing {
  const floor = 74;
  const slot = Math.min(64, width / sets.length);
  const y = linearScale([0, Math.max(1, ...sets.map(({ kicks }) => kicks))], [floor - 2, 20]);
  const shapes = sets.flatMap(({ kicks }, set): Shape[] => {
    const centre = width - (sets.length - set - 0.5) * slot;
    const text = slot < NAMED_BAR ? String(set + 1) : setName(set, words);
    return [
      ...column(centre, 0.8 * slot, y(kicks), floor, String(kicks), 16, tone),
      { kind: 'text', x: centre, y: floor + 15, text, anchor: 'middle' },
    ];
  });
  return { width, height: floor + 18, shapes };
}

/** Not by leg: the camera's side alone can lift one leg's heights over the other's. */
function markOf({ tooLow }: Kick, x: number, y: number): Shape {
  const mark = MARKS[tooLow ? 'tooLow' : 'counted'];
  return marker(mark.marker, [x, y], 2.3, mark.color, tooLow);
}

/** Between two panels, as a share of one. */
const PANEL_GAP = 0.13;

/** The sets side by side without their rests. `at` places a time within a set. */
function setPanels(
  protocol: Protocol,
  words: Wording,
  width: number,
  height: number,
  yTicks: number[],
): Plot & { at: Scale[] } {
  const starts = setsOf(protocol).map(({ set }) => set * (1 + PANEL_GAP));
  const plot = plotFrame({
    width,
    height,
    xSpan: [0, starts[starts.length - 1] + 1],
    yTicks,
    yLabel: String,
  });
  const names = starts.map((start, set) => ({ at: start + 0.5, text: setName(set, words) }));
  const at = starts.map((start) => (ms: number) => plot.x(start + ms / protocol.setMs));
  return { ...plot, at, grid: [...plot.grid, ...xLabels(plot, names)] };
}

export function heightsDrawing({ kicks, body, protocol }: KickTest, words: Wording, width: number): Drawing {
  const height = 170;
  const { size } = words.format.unit('length');
  const hipHeight = (100 * legLengthM(body)) / size;
  const heights = [hipHeight, ...kicks.flatMap(({ heightCm }) => (heightCm === null ? [] : heightCm / size))];
  const plot = setPanels(
    protocol,
    words,
    width,
    height,
    niceTicks(Math.min(...heights) - 3, Math.max(...heights) + 3, 4),
  );
  const marks = setsOf(protocol).flatMap((step) =>
    kicksOfSet(kicks, step).flatMap((kick) =>
      kick.heightCm === null
        ? []
        : markOf(kick, plot.at[step.set](kick.t - step.start), plot.y(kick.heightCm / size)),
    ),
  );
  const y = plot.y(hipHeight);
  const hip: Shape = {
    kind: 'line',
    x1: plot.left,
    x2: plot.right,
    y1: y,
    y2: y,
    stroke: 'ink',
    dash: '4 4',
  };
  return { width, height, shapes: [...plot.grid, hip, ...marks] };
}

export function cadenceDrawing(
  protocol: Protocol,
  cadences: number[][],
  words: Wording,
  width: number,
): Drawing {
  const height = 140;
  const plot = setPanels(
    protocol,
    words,
    width,
    height,
    niceTicks(0, Math.max(4, ...cadences.flat()) * 1.15, 4),
  );
  const bars = cadences.flatMap((counts, set) =>
    counts.flatMap((count, i) => {
      const [from, to] = [i, i + 1].map((edge) => plot.at[set](edge * cadenceWindowMs(protocol)));
      return column((from + to) / 2, 0.82 * (to - from), plot.y(count), plot.bottom, String(count), 12);
    }),
  );
  return { width, height, shapes: [...plot.grid, ...bars] };
}
