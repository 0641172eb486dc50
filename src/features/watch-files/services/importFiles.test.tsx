import { repository } from '@/infrastructure/database';
import { dayOf, DAY_MS } from '@/shared/domain/day';
import { aPhysiology, aSession, steadyHeartRate } from '@/test/records';
import { paced } from '@/test/track';
import { FIT_SPORTS, fitFile, gpxText, pickedFile, tcxText } from '@/test/watchFiles';

import { withAnswer } from '../domain/found';
import { writeGpx } from '../domain/writeGpx';
import { importFiles, scanFiles } from './importFiles';

const startedAt = Date.parse('2026-03-09T15:30:00Z');
const fixes = paced([600, 3]);
const run = { startedAt, points: fixes.map((fix) => ({ ...fix, bpm: 150 })), distanceM: 1810 };
const aClass = (minutes, at = startedAt) =>
  fitFile({ startedAt: at, points: steadyHeartRate(150, 60 * minutes) }, FIT_SPORTS.martialArts);

/** `answer` stands for the user, who sees what was found. */
async function bringIn(contents, answer = (found) => found) {
  const sources = contents.map((content, index) => pickedFile(`${index}`, content));
  const { found } = await scanFiles(sources, () => {});
  const physiology = aPhysiology({ sex: 'male', hrRest: 60, hrMax: 190 });
  const imported = await importFiles(sources, answer(found), physiology, () => {});
  return { ...imported, effects: found.map(({ effect }) => effect) };
}
const stored = async () =>
  Promise.all((await repository.sessions.list()).map(({ id }) => repository.sessions.get(id)));

beforeEach(() => repository.archive.wipe());

it('stores a run on its own day, with the load of its pulse and no invented effort', async () => {
  expect(await bringIn([fitFile(run, undefined, 540)])).toEqual({ sessions: 1, pulses: 0, effects: ['new'] });
  expect(await stored()).toMatchObject([
    {
      type: 'run_outdoor',
      day: '2026-03-10',
      distanceM: 1810,
      activeSec: 600,
      rpe: null,
      hrSource: 'file',
      load: expect.closeTo(16.74),
    },
  ]);
  expect([
    await repository.health.pendingExports(),
    await repository.sessions.list({ unrated: true }),
  ]).toEqual([[], []]);
});

it('changes nothing when the same activity comes again, in any format', async () => {
  const later = { ...run, startedAt: startedAt + 2000 };
  expect(await bringIn([fitFile(run), tcxText(run), gpxText(later)])).toMatchObject({
    sessions: 1,
    pulses: 0,
  });
  const before = await stored();
  expect(await bringIn([fitFile(run), gpxText(later), writeGpx(before[0])])).toEqual({
    sessions: 0,
    pulses: 0,
    effects: ['known', 'known', 'known'],
  });
  expect(await stored()).toEqual(before);
});

it('takes the pulse from the twin of a file that has none', async () => {
  await bringIn([gpxText({ startedAt, points: fixes }), fitFile(run)]);
  expect(await stored()).toMatchObject([{ avgBpm: 150, distanceM: expect.closeTo(1800, 0) }]);
});

it('lets a session without a pulse or an effort wait, with no load', async () => {
  const silent = (days) => gpxText({ startedAt: startedAt + days * DAY_MS, points: fixes });
  await bringIn([silent(0), silent(1)], (found) =>
    withAnswer(found, found[0], { type: 'run_outdoor', rpe: 5 }),
  );
  expect(await stored()).toMatchObject([
    { rpe: 5, load: 5 },
    { rpe: null, load: 0, hrSource: 'none' },
  ]);
  expect(await repository.sessions.list({ unrated: true })).toMatchObject([{ startedAt }]);
});

it('leaves out what has no type, and gives one answer to all of that sport', async () => {
  const contents = [
    aClass(10),
    aClass(10, startedAt + DAY_MS),
    fitFile({ ...run, startedAt: startedAt - DAY_MS }, FIT_SPORTS.cycling),
  ];
  expect(await bringIn(contents)).toMatchObject({ sessions: 0 });
  await bringIn(contents, (found) => withAnswer(found, found[0], { type: 'kyorugi', rpe: 8 }));
  expect(await stored()).toMatchObject([
    { type: 'kyorugi', rpe: 8 },
    { type: 'kyorugi', rpe: null },
  ]);
});

it('adds its pulse to each logged session that it covers, once, and keeps a strap’s own', async () => {
  const physiology = aPhysiology({ sex: 'male', hrRest: 60, hrMax: 190 });
  const part = (fromMin, more) =>
    aSession({ startedAt: startedAt + fromMin * 60_000, activeSec: 600, physiology, ...more });
  await repository.sessions.saveMany([
    part(2, { notes: 'Kibon' }),
    part(12, { hrSource: 'strap', hrSamples: steadyHeartRate(170, 300) }),
  ]);

  expect(await bringIn([aClass(25)])).toEqual({ sessions: 0, pulses: 2, effects: ['pulse'] });
  const after = await stored();
  expect(after).toMatchObject([
    { hrSource: 'strap', peakBpm: 170, avgBpm: 160 },
    { hrSource: 'file', notes: 'Kibon', rpe: 6, zoneSec: [0, 600, 0, 0, 0], load: expect.closeTo(16.74) },
  ]);
  expect((await bringIn([aClass(25)])).effects).toEqual(['known']);
  expect(await stored()).toEqual(after);
});

it('knows a class that was logged without a time by its day, kind and length, and gives it the file’s time', async () => {
  const noon = startedAt - 3.5 * 3_600_000;
  const part = (type, fromMin) =>
    aSession({
      type,
      startedAt: noon + fromMin * 60_000,
      activeSec: 600,
      hasStartTime: false,
      classId: 'class',
    });
  const parts = [part('kibon', 0), part('kyorugi', 10)].map((session) => ({
    ...session,
    day: dayOf(startedAt),
  }));
  await repository.sessions.saveMany(parts);
  const others = [fitFile({ ...run, startedAt: noon }), aClass(60, startedAt - 2 * 3_600_000)];
  expect((await bringIn(others, () => [])).effects).toEqual(['new', 'new']);

  expect(await bringIn([aClass(22), aClass(22, startedAt + 1_500_000)])).toEqual({
    sessions: 0,
    pulses: 2,
    effects: ['new', 'pulse'],
  });
  expect(await stored()).toMatchObject([
    { type: 'kyorugi', startedAt: startedAt + 600_000, hasStartTime: true, avgBpm: 150 },
    { type: 'kibon', startedAt, hasStartTime: true, avgBpm: 150 },
  ]);
});

it('takes a run that only touches a logged session as a session of its own', async () => {
  await repository.sessions.save(aSession({ startedAt: startedAt + 540_000 }));
  expect(await bringIn([fitFile(run)])).toMatchObject({ sessions: 1, pulses: 0 });
});

it('exports a run as GPX that gives back its route, its pause and its pulse', async () => {
  await bringIn([fitFile({ ...run, distanceM: 0, pause: [200_000, 320_000] })]);
  const [first] = await stored();
  await repository.archive.wipe();
  await bringIn([writeGpx(first)]);
  expect(await stored()).toMatchObject([
    {
      startedAt,
      distanceM: expect.closeTo(1440, 0),
      activeSec: 480,
      avgBpm: 150,
      routeBreaks: [{ cause: 'pause', start: 200_000, end: 320_000 }],
    },
  ]);
});
