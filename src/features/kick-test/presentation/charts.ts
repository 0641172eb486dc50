import { legLengthM } from '@/engine';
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

import { CADENCE_WINDOW_MS, kicksOfSet } from '../domain/evidence';
import { type PerSet, SET_MS, type SetIndex, SETS, setStart } from '../domain/protocol';
import type { Wording } from './wording.types';

export const MARKS = {
  left: { color: 'leftLeg', marker: 'up' },
  right: { color: 'rightLeg', marker: 'down' },
  tooLow: { color: 'secondary', marker: 'circle', hollow: true },
} as const satisfies Record<Leg | 'tooLow', Omit<LegendItem, 'label'>>;

const setName = ({ t }: Wording, set: SetIndex) => t('kickTest.set', { n: set + 1 });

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
  const slot = Math.min(84, width / 6);
  const y = linearScale([0, Math.max(1, ...sets.map(({ kicks }) => kicks))], [floor - 2, 22]);
  const bars = SETS.flatMap((set): Shape[] => {
    const centre = width - (SETS.length - set - 0.5) * slot;
    return [
      ...column(centre, slot - 10, y(sets[set].kicks), floor, String(sets[set].kicks), 16),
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
export function timelineDrawing({ kicks }: KickTest, words: Wording, width: number): Drawing {
  const fastest = Math.ceil(Math.max(1, ...kicks.map(({ velocityMs }) => velocityMs ?? 0)));
  const [x1, x2] = [STRIP.left, width - STRIP.right];
  const x = linearScale([0, SET_MS], [x1, x2]);

  const strips = SETS.flatMap((set): Shape[] => {
    const top = set * STRIP.height;
    const middle = top + STRIP.heading + STRIP.reach + 2;
    const attempts = kicksOfSet(kicks, set);
    const xOf = (kick: Kick) => x(kick.t - setStart(set));
    const yOf = (kick: Kick, length: number) => middle + (kick.leg === 'left' ? -length : length);
    const stem = (kick: Kick) => {
      const length = kick.velocityMs === null ? STRIP.unmeasured : (STRIP.reach * kick.velocityMs) / fastest;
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

  const bottom = SETS.length * STRIP.height;
  const seconds = Array.from({ length: SET_MS / CADENCE_WINDOW_MS + 1 }, (_, i): Shape => {
    const at = i * CADENCE_WINDOW_MS;
    return {
      kind: 'text',
      x: x(at),
      y: bottom + 10,
      text: `${at / 1000} s`,
      anchor: 'middle',
    };
  });
  const unit: Shape = { kind: 'text', x: x2, y: 12, text: 'm/s', anchor: 'end' };
  return { width, height: bottom + 14, shapes: [unit, ...strips, ...seconds] };
}

function markOf({ leg, tooLow }: Kick, x: number, y: number): Shape {
  const mark = MARKS[tooLow ? 'tooLow' : leg];
  return marker(mark.marker, [x, y], 2.3, mark.color, tooLow);
}

const PANEL_GAP_MS = 6000;
const panelStart = (set: SetIndex) => set * (SET_MS + PANEL_GAP_MS);

/** The three sets side by side without their rests. `at` places a time within a set. */
function setPanels(words: Wording, width: number, height: number, yTicks: number[]): Plot & { at: Scale[] } {
  const plot = plotFrame({ width, height, xSpan: [0, panelStart(2) + SET_MS], yTicks, yLabel: String });
  const names = SETS.map((set) => ({ at: panelStart(set) + SET_MS / 2, text: setName(words, set) }));
  const at = SETS.map((set) => (ms: number) => plot.x(panelStart(set) + ms));
  return { ...plot, at, grid: [...plot.grid, ...xLabels(plot, names)] };
}

export function heightsDrawing({ kicks, body }: KickTest, words: Wording, width: number): Drawing {
  const height = 170;
  const hipCm = 100 * legLengthM(body);
  const heights = [hipCm, ...kicks.flatMap(({ heightCm }) => heightCm ?? [])];
  const plot = setPanels(
    words,
    width,
    height,
    niceTicks(Math.min(...heights) - 3, Math.max(...heights) + 3, 4),
  );
  const marks = SETS.flatMap((set) =>
    kicksOfSet(kicks, set).flatMap((kick) =>
      kick.heightCm === null ? [] : markOf(kick, plot.at[set](kick.t - setStart(set)), plot.y(kick.heightCm)),
    ),
  );
  const y = plot.y(hipCm);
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

export function cadenceDrawing(cadences: PerSet<number[]>, words: Wording, width: number): Drawing {
  const height = 140;
  const plot = setPanels(words, width, height, niceTicks(0, Math.max(4, ...cadences.flat()) * 1.15, 4));
  const bars = SETS.flatMap((set) =>
    cadences[set].flatMap((count, i) => {
      const [from, to] = [i, i + 1].map((edge) => plot.at[set](edge * CADENCE_WINDOW_MS));
      return column((from + to) / 2, 0.82 * (to - from), plot.y(count), plot.bottom, String(count), 12);
    }),
  );
  return { width, height, shapes: [...plot.grid, ...bars] };
}
