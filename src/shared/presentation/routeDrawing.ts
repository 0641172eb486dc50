import { linePath, type Drawing, type Point, type Shape } from './charts/drawing';
import { marker } from './charts/marker';
import { EARTH_RADIUS_M, RADIANS } from '../domain/route';
import { breaksBefore, type Course } from '../domain/runLegs';
import type { RoutePoint } from '../domain/session.types';
import { unitOf, type UnitSystem } from '../domain/units';

export interface MapSize {
  width: number;
  height: number;
}

/** A Web Mercator map of the whole world, `worldPx` wide, seen through a window at `left` and `top`. */
export interface MapView extends MapSize {
  worldPx: number;
  left: number;
  top: number;
  metresPerPx: number;
}

export interface PlacedTile<Image> {
  key: string;
  image: Image;
  left: number;
  top: number;
  size: number;
}

const MARGIN = 16;
const SCALE_BAR_ROOM = 20;
/** The first steps of a run are not blown up to fill the map. */
const LEAST_SPAN_M = 150;
const LEAST_STEP_PX = 1.5;
const TILE_PX = 256;
/** Beyond this many levels of enlargement, a tile is only a blur. */
const ZOOM_FALLBACKS = 4;

/** From 0 to 1 across the world. Longitudes are taken from the side of `nearLon`, for a run over the date line. */
function project({ lat, lon }: RoutePoint, nearLon: number): Point {
  const unwrapped = lon - 360 * Math.round((lon - nearLon) / 360);
  return [unwrapped / 360 + 0.5, 0.5 - Math.asinh(Math.tan(lat * RADIANS)) / (2 * Math.PI)];
}

/** The view that holds a route of one point or more. */
export function fitRoute(route: readonly RoutePoint[], { width, height }: MapSize): MapView {
  let [west, east, north, south] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const point of route) {
    const [x, y] = project(point, route[0].lon);
    [west, east, north, south] = [
      Math.min(west, x),
      Math.max(east, x),
      Math.min(north, y),
      Math.max(south, y),
    ];
  }
  const worldM = 2 * Math.PI * EARTH_RADIUS_M * Math.cos(route[0].lat * RADIANS);
  const fit = (room: number, span: number): number =>
    (room - 2 * MARGIN) / Math.max(span, LEAST_SPAN_M / worldM);
  const worldPx = Math.min(fit(width, east - west), fit(height - SCALE_BAR_ROOM, south - north));
  return {
    width,
    height,
    worldPx,
    left: ((west + east) * worldPx - width) / 2,
    top: ((north + south) * worldPx - (height - SCALE_BAR_ROOM)) / 2,
    metresPerPx: worldM / worldPx,
  };
}

const SHORT_UNITS = { metric: { symbol: 'm', size: 1 }, imperial: { symbol: 'ft', size: 0.3048 } };

function scaleBar({ width, height, metresPerPx }: MapView, units: UnitSystem): Shape[] {
  const [roomM, long] = [(width / 3) * metresPerPx, unitOf('distance', units)];
  const { symbol, size } = roomM >= long.size ? long : SHORT_UNITS[units];
  const power = 10 ** Math.floor(Math.log10(roomM / size));
  const count = power * ([5, 2].find((step) => step * power * size <= roomM) ?? 1);
  const metres = count * size;
  const [start, end, y] = [MARGIN, MARGIN + metres / metresPerPx, height - 12];
  const bar: Point[] = [
    [start, y - 5],
    [start, y],
    [end, y],
    [end, y - 5],
  ];
  return [
    { kind: 'path', d: linePath(bar), stroke: 'ink', strokeWidth: 1.5 },
    {
      kind: 'text',
      x: end + 6,
      y: y + 1,
      text: `${count} ${symbol}`,
      fill: 'ink',
    },
  ];
}

/** North is up. The start is a circle and the end a square, and what was not measured is dashed. */
export function routeDrawing(course: Course, size: MapSize, units: UnitSystem): Drawing {
  const { route } = course;
  if (!route.length) return { ...size, shapes: [] };
  const view = fitRoute(route, size);
  const breaks = breaksBefore(course);
  const lines: Point[][] = [];
  route.forEach((point, index) => {
    const [worldX, worldY] = project(point, route[0].lon);
    const [x, y] = [worldX * view.worldPx - view.left, worldY * view.worldPx - view.top];
    if (!index || breaks[index].length) lines.push([]);
    const line = lines[lines.length - 1];
    const last = line.at(-1);
    if (!last || index === route.length - 1 || Math.hypot(x - last[0], y - last[1]) >= LEAST_STEP_PX)
      line.push([x, y]);
  });
  const ends = lines.map((line) => line[line.length - 1]);
  const gaps = lines.slice(1).map((line, index) => linePath([ends[index], line[0]]));
  return {
    ...size,
    shapes: [
      { kind: 'path', d: lines.map(linePath).join(''), stroke: 'accent', strokeWidth: 3 },
      ...gaps.map((d): Shape => ({ kind: 'path', d, stroke: 'secondary', strokeWidth: 2, dash: '4 5' })),
      marker('circle', lines[0][0], 7, 'good'),
      marker('square', ends[ends.length - 1], 5, 'ink'),
      ...scaleBar(view, units),
    ],
  };
}

/** The tiles at hand under a view, from the sharpest level that has any. `find` takes `z/x/y`. */
export function tilesUnder<Image>(
  view: MapView,
  find: (key: string) => Image | undefined,
): PlacedTile<Image>[] {
  const sharpest = Math.ceil(Math.log2(view.worldPx / TILE_PX));
  for (let zoom = sharpest; zoom >= Math.max(0, sharpest - ZOOM_FALLBACKS); zoom--) {
    const across = 2 ** zoom;
    const size = view.worldPx / across;
    const tiles: PlacedTile<Image>[] = [];
    for (let x = Math.floor(view.left / size); x * size < view.left + view.width; x++) {
      for (let y = Math.floor(view.top / size); y * size < view.top + view.height; y++) {
        const key = `${zoom}/${(x + across) % across}/${y}`;
        const image = find(key);
        if (image !== undefined)
          tiles.push({ key, image, left: x * size - view.left, top: y * size - view.top, size });
      }
    }
    if (tiles.length) return tiles;
  }
  return [];
}
