import { sum } from '@/shared/domain/numbers';

import { FileError, type StatedActivity, type Trackpoint } from './activity.types';
import { all, cutPoints, number, parse, text, type Node } from './xml';

const TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d)?)(?:[.,](\d+))? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;

/** Both formats keep UTC where a time names no zone. */
function timeOf(written: string): { at: number; utcOffsetMin?: number } {
  const match = TIME.exec(written);
  if (!match) return { at: NaN };
  const [, day, clock, fraction = '0', hours, minutes = '00'] = match;
  const shown = Date.parse(`${day}T${clock}Z`) + Math.round(1000 * Number(`0.${fraction}`));
  const utcOffsetMin = hours ? 60 * Number(hours) + Number(hours[0] + minutes) : 0;
  return { at: shown - utcOffsetMin * 60_000, utcOffsetMin };
}

/** The points of the elements at the end of a path. */
type PointsIn = (node: Node, ...path: string[]) => Trackpoint[];

function tcxActivity(activity: Node, pointsIn: PointsIn): StatedActivity {
  const laps = all(activity, 'lap');
  /** A lap whose total is zero leaves the sum unknown, unless it is an empty one. */
  const total = (name: string): number =>
    sum(
      laps.map(
        (lap) =>
          number(lap, name) || (pointsIn(lap, 'track').length > 2 && name === 'totaltimeseconds' ? NaN : 0),
      ),
    );
  const start = timeOf(text(laps[0], 'starttime') || text(activity, 'id'));
  return {
    sport: [text(activity, 'sport')],
    startedAt: start.at,
    utcOffsetMin: start.utcOffsetMin,
    timerMs: 1000 * total('totaltimeseconds'),
    distanceM: total('distancemeters'),
    points: pointsIn(activity, 'lap', 'track'),
  };
}

const tcxPoint = (point: Node): Trackpoint => ({
  at: timeOf(text(point, 'time')).at,
  lat: number(point, 'position', 'latitudedegrees'),
  lon: number(point, 'position', 'longitudedegrees'),
  bpm: number(point, 'heartratebpm', 'value') || number(point, 'heartratebpm'),
  metres: number(point, 'distancemeters'),
});

const gpxPoint = (point: Node): Trackpoint => ({
  ...timeOf(text(point, 'time')),
  lat: number(point, 'lat'),
  lon: number(point, 'lon'),
  bpm:
    number(point, 'extensions', 'trackpointextension', 'hr') ||
    number(point, 'extensions', 'hr') ||
    number(point, 'extensions', 'heartrate'),
});

/** Older Strava files give the sport as a number. */
const STRAVA_SPORTS: Partial<Record<string, string>> = {
  1: 'cycling',
  4: 'hiking',
  9: 'running',
  10: 'walking',
};

function gpxActivity(track: Node, creator: string, pointsIn: PointsIn): StatedActivity {
  const segments = all(track, 'trkseg')
    .map((segment) => pointsIn(segment))
    .filter((points) => points.length);
  const sport = text(track, 'type');
  return {
    sport: [(/strava/i.test(creator) && STRAVA_SPORTS[sport]) || sport],
    utcOffsetMin: segments[0]?.[0].utcOffsetMin,
    pauses: segments
      .slice(1)
      .map((points, index) => ({ start: segments[index].at(-1)!.at, end: points[0].at })),
    points: segments.flat(),
  };
}

/** Reads TCX and GPX. `breathe` is awaited between one piece of the work and the next. */
export async function readXml(bytes: Uint8Array, breathe: () => Promise<void>): Promise<StatedActivity[]> {
  const xml = new TextDecoder().decode(bytes);
  const root = /<(?:\w+:)?(gpx|TrainingCenterDatabase)[\s>]/i.exec(xml.slice(0, 4096))?.[1];
  if (!root) throw new FileError('otherKind');
  // The parser would take a file that was cut short for a shorter activity.
  if (!xml.slice(-4096).includes(root + '>')) throw new FileError('damaged');

  const { outline, pieces } = cutPoints(xml);
  const points: Trackpoint[][] = [];
  for (const piece of pieces) {
    const node = parse(piece);
    points.push([...all(node, 'trackpoint').map(tcxPoint), ...all(node, 'trkpt').map(gpxPoint)]);
    await breathe();
  }
  const pointsIn: PointsIn = (node, ...path) =>
    all(node, ...path, 'piece').flatMap((piece) => points[number(piece)]);

  const file = parse(outline);
  const [activities] = all(file, 'trainingcenterdatabase', 'activities');
  const parts = ['firstsport', 'nextsport'].flatMap((part) =>
    all(activities, 'multisportsession', part, 'activity'),
  );
  return [
    ...[...all(activities, 'activity'), ...parts].map((activity) => tcxActivity(activity, pointsIn)),
    ...all(file, 'gpx', 'trk').map((track) => gpxActivity(track, text(file, 'gpx', 'creator'), pointsIn)),
  ];
}
