import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder';

/** What a made-up watch recorded. Each point's `t` is ms from the start. */
export interface Recorded {
  startedAt: number;
  points: { t: number; lat?: number; lon?: number; bpm?: number }[];
  distanceM?: number;
  /** The timer stood from one point's `t` to another's. */
  pause?: [start: number, end: number];
}

const iso = (instant: number) => new Date(instant).toISOString();
const timerSec = ({ points, pause = [0, 0] }: Recorded) => (points.at(-1)!.t - pause[1] + pause[0]) / 1000;
const kept = ({ points, pause = [0, 0] }: Recorded) =>
  points.filter(({ t }) => t <= pause[0] || t >= pause[1]);

export const FIT_SPORTS = {
  running: [1, 0],
  treadmill: [1, 1],
  cycling: [2, 0],
  strength: [10, 20],
  martialArts: [80, 0],
};

export function fitFile(
  recorded: Recorded,
  [sport, subSport] = FIT_SPORTS.running,
  utcOffsetMin = 0,
): Uint8Array {
  const { Enum, Uint8, Uint32, Sint32 } = FitBaseType;
  const field = (number: number, baseType: FitBaseType, value?: number) =>
    value === undefined ? [] : [{ number, baseType, size: baseType > 128 ? 4 : 1, value: Math.round(value) }];
  const time = (number: number, t: number) =>
    field(number, Uint32, FitEncoder.toFitTimestamp(new Date(recorded.startedAt + t)));
  const angle = (number: number, degrees?: number) =>
    field(number, Sint32, degrees && (degrees * 2 ** 31) / 180);
  const endMs = recorded.points.at(-1)!.t;

  const file = new FitEncoder().writeMessage(0, field(0, Enum, 4));
  for (const { t, lat, lon, bpm } of kept(recorded))
    file.writeMessage(20, [time(253, t), angle(0, lat), angle(1, lon), field(3, Uint8, bpm)].flat());
  recorded.pause?.forEach((t, index) =>
    file.writeMessage(21, [time(253, t), field(0, Enum, 0), field(1, Enum, index ? 0 : 4)].flat()),
  );
  const totals = [
    field(7, Uint32, endMs),
    field(8, Uint32, 1000 * timerSec(recorded)),
    field(9, Uint32, 100 * (recorded.distanceM ?? 0)),
  ];
  return file
    .writeMessage(18, [time(2, 0), field(5, Enum, sport), field(6, Enum, subSport), ...totals].flat())
    .writeMessage(34, [time(253, endMs), time(5, endMs + utcOffsetMin * 60_000)].flat())
    .close();
}

export function tcxText(recorded: Recorded, sport = 'Running'): string {
  const { startedAt, distanceM = 0 } = recorded;
  const points = kept(recorded).map(
    ({ t, lat, lon, bpm }) =>
      `<Trackpoint><Time>${iso(startedAt + t)}</Time>` +
      (lat
        ? `<Position><LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>${lon}</LongitudeDegrees></Position>`
        : '') +
      `<DistanceMeters>${(distanceM * t) / recorded.points.at(-1)!.t}</DistanceMeters>` +
      (bpm ? `<HeartRateBpm><Value>${bpm}</Value></HeartRateBpm>` : '') +
      '</Trackpoint>',
  );
  return `<?xml version="1.0"?>
<TrainingCenterDatabase><Activities><Activity Sport="${sport}"><Id>${iso(startedAt)}</Id>
<Lap StartTime="${iso(startedAt)}"><TotalTimeSeconds>${timerSec(recorded)}</TotalTimeSeconds><DistanceMeters>${distanceM}</DistanceMeters>
<Track>${points.join('\n')}</Track></Lap></Activity></Activities></TrainingCenterDatabase>`;
}

export function gpxText(recorded: Recorded, sport = 'running'): string {
  const points = kept(recorded).map(
    ({ t, lat, lon, bpm }) =>
      (t === recorded.pause?.[1] ? '</trkseg><trkseg>' : '') +
      `<trkpt lat="${lat}" lon="${lon}"><time>${iso(recorded.startedAt + t)}</time>` +
      (bpm
        ? `<extensions><x:TrackPointExtension><x:hr>${bpm}</x:hr></x:TrackPointExtension></extensions>`
        : '') +
      '</trkpt>',
  );
  return `<?xml version="1.0"?>\n<gpx creator="Test"><trk><type>${sport}</type><trkseg>${points.join('\n')}</trkseg></trk></gpx>`;
}

/** A file as the picker hands it over. */
export function pickedFile(name: string, content: string | Uint8Array) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, bytes: bytes.length, read: async () => bytes };
}
