import type { ColorName, Palette } from '@/theme/palette';

interface Paint {
  fill?: ColorName;
  stroke?: ColorName;
  strokeWidth?: number;
  /** Lengths of dash and gap, such as "4 4". */
  dash?: string;
  opacity?: number;
}

export type Shape = Paint &
  (
    | { kind: 'path'; d: string }
    | { kind: 'line'; x1: number; y1: number; x2: number; y2: number }
    | { kind: 'rect'; x: number; y: number; width: number; height: number; rx?: number }
    | { kind: 'circle'; cx: number; cy: number; r: number }
    | {
        kind: 'text';
        x: number;
        y: number;
        text: string;
        size?: number;
        bold?: boolean;
        anchor?: 'start' | 'middle' | 'end';
      }
  );

/** A picture as plain data, which the screen and the PDF both paint. */
export interface Drawing {
  width: number;
  height: number;
  shapes: Shape[];
}

export type Point = readonly [x: number, y: number];

export const linePath = (points: readonly Point[]): string =>
  points.map(([x, y], index) => `${index ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`).join('');

/** A rectangle as part of a path, so that many bars are one shape. */
export const barPath = (left: number, right: number, top: number, bottom: number): string =>
  `${linePath([
    [left, bottom],
    [left, top],
    [right, top],
    [right, bottom],
  ])}Z`;

/** A shape's SVG attributes, in camel case. Text is 11 px and grey unless it says otherwise. */
export function svgAttributes(
  shape: Shape,
  palette: Palette,
  font: { regular: string; bold: string },
): Record<string, string | number | undefined> {
  const { kind, fill = kind === 'text' ? 'secondary' : undefined, stroke, dash, ...geometry } = shape;
  const paint = { fill: fill ? palette[fill] : 'none' };
  if (shape.kind === 'text') {
    const { x, y, opacity, size = 11, bold, anchor } = shape;
    return {
      ...paint,
      x,
      y,
      opacity,
      fontSize: size,
      fontFamily: bold ? font.bold : font.regular,
      textAnchor: anchor,
    };
  }
  const outline = stroke && {
    stroke: palette[stroke],
    strokeDasharray: dash,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
  return { ...(geometry as Record<string, string | number>), ...paint, ...outline };
}
