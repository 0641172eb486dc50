import { gzipSync, strToU8, zipSync } from 'fflate';

import { paced } from '@/test/track';
import { FIT_SPORTS, fitFile, gpxText, pickedFile, tcxText } from '@/test/watchFiles';

import { readFiles } from './readFiles';

const startedAt = Date.parse('2026-03-09T15:30:00Z');
const points = paced([600, 3]).map((fix) => ({ ...fix, bpm: 150 }));
const run = { startedAt, points, distanceM: 1810 };
const indoors = { ...run, points: points.map(({ t, bpm }) => ({ t, bpm })) };

async function read(files) {
  const findings = [];
  const sources = Object.entries(files).map(([name, content]) => pickedFile(name, content));
  await readFiles(sources, Date.parse('2027-01-01'), (finding) => void findings.push(finding));
  return findings;
}
const activityIn = async (content) => (await read({ file: content }))[0].activity;
const outcomes = async (files) => (await read(files)).map(({ name, fault }) => `${name}: ${fault ?? 'read'}`);

describe.each([
  ['FIT', fitFile, 1810],
  ['TCX', tcxText, 1810],
  ['GPX', gpxText, null],
])('%s', (_, write, distanceM) => {
  it('gives the totals, the route and the pulse', async () => {
    const { fixes, hrSamples, ...totals } = await activityIn(write(run));
    expect(totals).toEqual({
      startedAt,
      utcOffsetMin: null,
      durationMs: 600_000,
      timerMs: 600_000,
      type: 'run_outdoor',
      sport: 'running',
      distanceM,
      pauses: [],
    });
    expect(fixes.at(-1)).toEqual({
      t: 600_000,
      lat: expect.closeTo(points[600].lat, 6),
      lon: expect.closeTo(points[600].lon, 6),
    });
    expect([hrSamples.length, hrSamples[1]]).toEqual([601, { t: 1000, bpm: 150 }]);
  });

  it('knows where the timer stood', async () => {
    expect(await activityIn(write({ ...run, pause: [200_000, 320_000] }))).toMatchObject({
      durationMs: 600_000,
      timerMs: 480_000,
      pauses: [{ start: 200_000, end: 320_000 }],
    });
  });

  it('is refused when cut short', async () => {
    const whole = write(run);
    expect(await outcomes({ half: whole.slice(0, whole.length >> 1) })).toEqual(['half: damaged']);
  });
});

it.each([
  ['a run without GPS', fitFile(indoors), 'run_treadmill', 'running'],
  ['a treadmill run with stray fixes', fitFile(run, FIT_SPORTS.treadmill), 'run_treadmill', 'running'],
  ['strength', fitFile(indoors, FIT_SPORTS.strength), 'strength', 'strength training'],
  ['martial arts', fitFile(indoors, FIT_SPORTS.martialArts), null, 'mixed martial arts'],
  ['a sport that is only a number', fitFile(indoors, [200, 200]), null, ''],
  ['"Other"', tcxText(indoors, 'Other'), null, ''],
  ['a trail run', gpxText(run, 'trail_running'), 'run_outdoor', 'trail running'],
  ['Strava’s number for a run', gpxText(run, '9').replace('Test', 'StravaGPX'), 'run_outdoor', 'running'],
  ['another app’s number', gpxText(run, '9'), null, ''],
])('takes the type of %s only where the file says it', async (_, content, type, sport) => {
  expect(await activityIn(content)).toMatchObject({ type, sport });
});

it('believes a clock offset only when it is one', async () => {
  const offsetIn = async (minutes) => (await activityIn(fitFile(run, undefined, minutes))).utcOffsetMin;
  expect([await offsetIn(540), await offsetIn(0), await offsetIn(37), await offsetIn(-99_990)]).toEqual([
    540,
    null,
    null,
    null,
  ]);
  const local = gpxText({ ...run, startedAt: startedAt - 210 * 60_000 }).replaceAll('.000Z', '-03:30');
  expect(await activityIn(local)).toMatchObject({ startedAt, utcOffsetMin: -210 });
});

it('takes the totals from the readings when a lap’s are zero', async () => {
  const zeroed = tcxText(run).replace(/<TotalTimeSeconds>600<(.*?)>1810</, '<TotalTimeSeconds>0<$1>0<');
  expect(await activityIn(zeroed)).toMatchObject({ timerMs: 600_000, distanceM: 1810 });
});

it.each([
  ['a byte-order mark and blank lines before it', (text) => `\uFEFF\n  ${text}`],
  ['a point without a time', (text) => text.replace('</trkpt>\n', '</trkpt><trkpt lat="1" lon="1"/>')],
  ['a comment between points', (text) => text.replace('</trkpt>\n', '</trkpt><!-- <trkpt></trkpt> -->')],
  ['Windows line ends', (text) => text.replaceAll('\n', '\r\n')],
  ['decimal commas', (text) => text.replace(/(lat|lon)="(\d+)\./g, '$1="$2,')],
  ['times without a zone', (text) => text.replaceAll('.000Z', '')],
])('reads a GPX with %s like any other', async (_, change) => {
  expect(await activityIn(change(gpxText(run)))).toEqual(await activityIn(gpxText(run)));
});

it('names each file that cannot be used, and reads the others', async () => {
  const flipped = fitFile(run).map((byte, at) => (at === 500 ? byte ^ 1 : byte));
  expect(
    await outcomes({
      'flipped.fit': flipped,
      'empty.fit': '',
      'photo.gpx': 'JFIF',
      'plan.gpx': gpxText(run).replace(/<time>.*?<\/time>/g, ''),
      'course.tcx': tcxText(run).replaceAll('Activities', 'Courses'),
      'day.fit': fitFile({ startedAt, points: [{ t: 0 }, { t: 13 * 3_600_000 }] }),
      'next year.fit': fitFile({ ...run, startedAt: Date.parse('2028-01-01') }),
      'good.txt': tcxText(run),
    }),
  ).toEqual([
    'flipped.fit: damaged',
    'empty.fit: empty',
    'photo.gpx: otherKind',
    'plan.gpx: noDate',
    'course.tcx: noActivity',
    'day.fit: tooLong',
    'next year.fit: noDate',
    'good.txt: read',
  ]);
});

it('finds the files in an account’s export, however they are packed', async () => {
  const zip = zipSync({
    'activities/1.fit.gz': gzipSync(fitFile(run)),
    'activities/2.tcx.gz': gzipSync(strToU8(tcxText(run))).slice(0, 900),
    '__MACOSX/activities/._1.fit.gz': strToU8('x'),
    'profile.jpg': strToU8('x'),
    'uploads.zip': zipSync({ '3.GPX': strToU8(gpxText(run)) }),
  });
  expect(await outcomes({ 'export.zip': zip, 'photos.zip': zipSync({ 'a.jpg': strToU8('x') }) })).toEqual([
    '1.fit.gz: read',
    '2.tcx.gz: damaged',
    '3.GPX: read',
    'photos.zip: otherKind',
  ]);
  expect((await read({ zip })).map(({ done }) => done.toFixed(2))).toEqual(['0.33', '0.67', '1.00']);
});

it('refuses more than 50 MB, as it is or unpacked, without reading it', async () => {
  const large = new Uint8Array(50_000_001);
  const zip = zipSync({ 'large.gpx': large, 'small.fit': fitFile(run) }, { level: 1 });
  expect(await outcomes({ plain: large, gzip: require('node:zlib').gzipSync(large), zip })).toEqual([
    'plain: tooLarge',
    'gzip: tooLarge',
    'large.gpx: tooLarge',
    'small.fit: read',
  ]);
});
