import { legLengthM } from '@/engine';
import type { Protocol } from '@/shared/domain/protocol';
import { type Drawing, linePath, type Shape } from '@/shared/presentation/charts/drawing';
import { type LegendItem, marker } from '@/shared/presentation/charts/marker';
import {
  linearScale,
  niceTicks,
  type Plot,
  plotFrame,
  type Scale,
  xLabels,
} from '@/shared/presentation/charts/scale';
import { type Kick, type KickTest, type Leg, LEGS } from '@/shared/domain/kickTest.types';

import { cadenceWindowMs, kicksOfSet } from '../domain/evidence';
import { setsOf } from '../domain/timetable';
import type { Wording } from './wording.types';

export const MARKS = {
  left: { color: 'leftLeg', marker: 'up' },
  right: { color: 'rightLeg', marker: 'down' },
  tooLow: { color: 'secondary', marker: 'circle', hollow: true },
} as const satisfies Record<Leg | 'tooLow', Omit<LegendItem, 'label'>>;

const setName = ({ t }: Wording, set: number) => t('kickTest.set', { n: set + 1 });

/** A bar with its figure on top. */
function column(
  centre: number,
  width: number,
  top: number,
  bottom: number,
  text: string,
  size: number,
): Shape[] {
  return [
    {
      kind: 'rect',
      x: centre - width / 2,
      y: top,
      width,
      height: bottom - top,
      rx: 3,
      fill: 'secondary',
    },
    { kind: 'text', x: centre, y: top - 5, text, size, bold: true, anchor: 'middle', fill: 'ink' },
  ];
}

/** The total in large figures, beside one bar a set. */
export function totalDrawing({ sets, totalKicks }: KickTest, words: Wording, width: number): Drawing {
  const floor = 84;
  const slot = Math.min(84, width / 2 / Math.max(3, sets.length));
  const y = linearScale([0, Math.max(1, ...sets.map(({ kicks }) => kicks))], [floor - 2, 22]);
  const bars = sets.flatMap(({ kicks }, set): Shape[] => {
    const centre = width - (sets.length - set - 0.5) * slot;
    return [
      ...column(centre, slot - 10, y(kicks), floor, String(kicks), 16),
      { kind: 'text', x: centre, y: floor + 16, text: setName(words, set), anchor: 'middle' },
    ];
  });
  const shapes: Shape[] = [
    { kind: 'text', x: 0, y: 15, text: words.t('kickTest.figure.totalKicks'), size: 13 },
    { kind: 'text', x: 0, y: floor, text: String(totalKicks), size: 68, bold: true, fill: 'ink' },
  ];
  return { width, height: floor + 20, shapes: [...shapes, ...bars] };
}

const STRIP = { height: 92, heading: 18, reach: 32, unmeasured: 4, left: 22, right: 14 };

/** A strip a set, with a stem for each kick: up for the left leg, down for the right, and as long as it was fast. */
export function timelineDrawing({ kicks, protocol }: KickTest, words: Wording, width: number): Drawing {
  const { size, symbol } = words.format.unit('kickSpeed');
  const fastest = Math.ceil(Math.max(1, ...kicks.map(({ velocityMs }) => (velocityMs ?? 0) / size)));
  const [x1, x2] = [STRIP.left, width - STRIP.right];
  const x = linearScale([0, protocol.setMs], [x1, x2]);

  const strips = setsOf(protocol).flatMap((step): Shape[] => {
    const { set, start } = step;
    const top = set * STRIP.height;
    const middle = top + STRIP.heading + STRIP.reach + 2;
    const attempts = kicksOfSet(kicks, step);
    const xOf = (kick: Kick) => x(kick.t - start);
    const yOf = (kick: Kick, length: number) => middle + (kick.leg === 'left' ? -length : length);
    const stem = (kick: Kick) => {
      const length =
        kick.velocityMs === null ? STRIP.unmeasured : (STRIP.reach * kick.velocityMs) / size / fastest;
      return linePath([
        [xOf(kick), yOf(kick, 1)],
        [xOf(kick), yOf(kick, length)],
      ]);
    };
    const rule = (y: number, value: number): Shape[] => [
      { kind: 'line', x1, x2, y1: y, y2: y, stroke: 'hairline' },
      { kind: 'text', x: x1 - 5, y: y + 4, text: String(value), anchor: 'end' },
    ];
    return [
      { kind: 'text', x: x1, y: top + 12, text: setName(words, set), bold: true, fill: 'ink' },
      ...rule(middle - STRIP.reach, fastest),
      ...rule(middle, 0),
      ...rule(middle + STRIP.reach, fastest),
      ...LEGS.map((leg): Shape => {
        const stems = attempts.filter((kick) => kick.leg === leg && !kick.tooLow).map(stem);
        return {
          kind: 'path',
          d: stems.join(''),
          stroke: MARKS[leg].color,
          strokeWidth: width > 500 ? 3 : 2,
        };
      }),
      ...attempts.filter(({ tooLow }) => tooLow).map((kick) => markOf(kick, xOf(kick), yOf(kick, 7))),
    ];
  });

  const bottom = protocol.sets * STRIP.height;
  const windowMs = cadenceWindowMs(protocol);
  const seconds = Array.from({ length: Math.round(protocol.setMs / windowMs) + 1 }, (_, i): Shape => {
    const at = i * windowMs;
    return {
      kind: 'text',
      x: x(at),
      y: bottom + 10,
      text: `${words.format.typed(at / 1000)} s`,
      anchor: 'middle',
    };
  });
  const unit: Shape = { kind: 'text', x: x2, y: 12, text: symbol, anchor: 'end' };
  return { width, height: bottom + 14, shapes: [unit, ...strips, ...seconds] };
}

function markOf({ leg, tooLow }: Kick, x: number, y: number): Shape {
  const mark = MARKS[tooLow ? 'tooLow' : leg];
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
  const names = starts.map((start, set) => ({ at: start + 0.5, text: setName(words, set) }));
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
