import type { ColorName } from '@/theme/palette';

import { linePath, type Drawing, type Point, type Shape } from './drawing';

/** Shapes tell apart what colours alone would not, for a colour-blind reader or a grey printout. */
export type MarkerKind = 'circle' | 'square' | 'diamond' | 'up' | 'down' | 'dash';

const CORNERS: Record<Exclude<MarkerKind, 'circle'>, Point[]> = {
  square: [
    [-0.9, -0.9],
    [0.9, -0.9],
    [0.9, 0.9],
    [-0.9, 0.9],
  ],
  dash: [
    [-1.5, -0.25],
    [1.5, -0.25],
    [1.5, 0.25],
    [-1.5, 0.25],
  ],
  diamond: [
    [0, -1.25],
    [1.25, 0],
    [0, 1.25],
    [-1.25, 0],
  ],
  up: [
    [0, -1.2],
    [1.2, 0.95],
    [-1.2, 0.95],
  ],
  down: [
    [0, 1.2],
    [1.2, -0.95],
    [-1.2, -0.95],
  ],
};

const polygon = (kind: keyof typeof CORNERS, [x, y]: Point, r: number): string =>
  `${linePath(CORNERS[kind].map(([dx, dy]) => [x + dx * r, y + dy * r]))}Z`;

const paintOf = (color: ColorName, hollow: boolean): Pick<Shape, 'fill' | 'stroke' | 'strokeWidth'> =>
  hollow ? { stroke: color, strokeWidth: 1.5 } : { fill: color };

export function marker(kind: MarkerKind, [x, y]: Point, r: number, color: ColorName, hollow = false): Shape {
  const paint = paintOf(color, hollow);
  return kind === 'circle'
    ? { kind, cx: x, cy: y, r, ...paint }
    : { kind: 'path', d: polygon(kind, [x, y], r), ...paint };
}

/** Many alike as one path, which a screen paints far sooner than a shape for each. */
export function markers(
  kind: MarkerKind,
  points: readonly Point[],
  r: number,
  color: ColorName,
  hollow = false,
): Shape {
  const halves = `a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;
  const outline = ([x, y]: Point): string =>
    kind === 'circle' ? linePath([[x - r, y]]) + halves : polygon(kind, [x, y], r);
  return { kind: 'path', d: points.map(outline).join(''), ...paintOf(color, hollow) };
}

export interface LegendItem {
  label: string;
  color: ColorName;
  marker?: MarkerKind;
  hollow?: boolean;
}

export const legendSwatch = ({ color, marker: kind = 'circle', hollow }: LegendItem): Drawing => ({
  width: 14,
  height: 14,
  shapes: [marker(kind, [7, 7], 4.5, color, hollow)],
});
