import { linePath, type Drawing, type Point, type Shape } from './charts/drawing';
import { marker } from './charts/marker';
import { EARTH_RADIUS_M, KM, RADIANS } from '../domain/route';
import type { RoutePoint } from '../domain/session.types';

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

function scaleBar({ width, height, metresPerPx }: MapView): Shape[] {
  const longest = (width / 3) * metresPerPx;
  const power = 10 ** Math.floor(Math.log10(longest));
  const metres = power * ([5, 2].find((step) => step * power <= longest) ?? 1);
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
      text: metres < KM ? `${metres} m` : `${metres / KM} km`,
      fill: 'ink',
    },
  ];
}

/** North is up. The start is a circle, and the end a square. */
export function routeDrawing(route: readonly RoutePoint[], size: MapSize): Drawing {
  if (!route.length) return { ...size, shapes: [] };
  const view = fitRoute(route, size);
  const line: Point[] = [];
  route.forEach((point, index) => {
    const [worldX, worldY] = project(point, route[0].lon);
    const [x, y] = [worldX * view.worldPx - view.left, worldY * view.worldPx - view.top];
    const last = line.at(-1);
    if (!last || index === route.length - 1 || Math.hypot(x - last[0], y - last[1]) >= LEAST_STEP_PX)
      line.push([x, y]);
  });
  return {
    ...size,
    shapes: [
      { kind: 'path', d: linePath(line), stroke: 'accent', strokeWidth: 3 },
      marker('circle', line[0], 7, 'good'),
      marker('square', line[line.length - 1], 5, 'ink'),
      ...scaleBar(view),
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
