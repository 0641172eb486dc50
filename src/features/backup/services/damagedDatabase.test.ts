import { readFileSync } from 'node:fs';

import { shiftDay } from '@/shared/domain/day';
import { backUp, restore } from '@/test/backups';
import { aCheckIn, aKickTest, anAthlete, aSession, steadyHeartRate } from '@/test/records';
import { engine } from '@/test/sqlJsFiles';
import { everythingIn, saveRecords, sqlStorage } from '@/test/storedData';

const PAGE = 4096;
const KEYS = { profile: 'id', athletes: 'id', sessions: 'id', tests: 'id', checkIns: 'day' };
const dayOf = (n) => shiftDay('2025-01-01', n);
const times = (count, make) => Array.from({ length: count }, (_, n) => make(n));

const athlete = anAthlete();
const RECORDS = {
  athletes: [athlete],
  sessions: times(50, (n) =>
    aSession({ day: dayOf(n), hrSamples: steadyHeartRate(150, n === 7 ? 5000 : 20) }),
  ),
  tests: times(8, (n) => aKickTest({ day: dayOf(n), athleteId: n % 2 ? athlete.id : null })),
  checkIns: times(300, (n) => aCheckIn({ day: dayOf(n), sleepMin: 400 })),
};

let image;
let pulses;
beforeAll(async () => {
  const { files, repository } = sqlStorage();
  await saveRecords(repository, RECORDS);
  await repository.entitlement.save({ plan: 'annual', premiumUntil: 1 });
  pulses = new Map(
    JSON.parse((await backUp(repository)).text).sessions.map(({ id, hrSamples }) => [id, hrSamples]),
  );
  image = files.bytes();
});

const zeroed = (bytes, page) => Uint8Array.from(bytes).fill(0, page * PAGE, (page + 1) * PAGE);

/** The keys of the records that SQLite itself still finds, asked for one at a time. */
async function stillReadable(bytes) {
  const file = new (await engine).Database(Uint8Array.from(bytes));
  const keyAt = (query, place) => {
    try {
      return file.exec(query, [place])[0]?.values[0] ?? [];
    } catch {
      return [];
    }
  };
  const found = Object.entries(KEYS).map(([kind, key]) => {
    const [by, count] = [key === 'day' ? 'day' : 'rowid', RECORDS[kind]?.length ?? 1];
    const places = times(count, (n) => (by === 'day' ? dayOf(n) : n + 1));
    return [kind, places.flatMap((place) => keyAt(`SELECT ${key} FROM ${kind} WHERE ${by} = ?`, place))];
  });
  file.close();
  return Object.fromEntries(found);
}

it('keeps every record that SQLite can still read, and names the rest, with each page zeroed in turn', async () => {
  const extents = new Set();
  for (let page = 0; page < image.length / PAGE; page++) {
    const damaged = zeroed(image, page);
    const { files, repository } = sqlStorage(damaged);
    const losses = await repository.archive.rebuild();
    expect(Buffer.compare(files.setAsideImages[0], damaged)).toBe(0);

    const restored = sqlStorage().repository;
    const made = await backUp(repository);
    expect([made.losses, (await restore(restored, made.text)).previewed.losses]).toEqual([[], []]);
    const file = JSON.parse((await backUp(restored)).text);
    const readable = await stillReadable(damaged);
    for (const [kind, key] of Object.entries(KEYS)) {
      const keys = new Set(file[kind].map((record) => record[key]));
      expect({ page, kind, missed: readable[kind].filter((found) => !keys.has(found)) }).toEqual({
        page,
        kind,
        missed: [],
      });

      const lost = losses.filter((loss) => loss.kind === kind && loss.extent !== 'details');
      const gone = (RECORDS[kind] ?? []).filter((record) => !keys.has(record[key]));
      const covers = ({ day: from = '', until = '9' }, day = from) => day >= from && day <= until;
      if (lost.some(({ extent }) => extent === 'several'))
        expect(gone.every(({ day }) => lost.some((loss) => covers(loss, day)))).toBe(true);
      else if (key === 'id' && kind !== 'athletes' && kind !== 'profile')
        expect(lost.map(({ day }) => day).sort()).toEqual(gone.map(({ day }) => day).sort());
    }
    for (const { day, id, hrSamples } of file.sessions) {
      if (!losses.some((loss) => loss.day === day)) expect(hrSamples).toBe(pulses.get(id));
    }
    losses.forEach(({ extent }) => extents.add(extent));
  }
  expect([...extents].sort()).toEqual(['details', 'record', 'several']);
}, 240_000);

it('backs up straight from a damaged page of pulse samples, and names the session that lost them', async () => {
  const page = Math.floor(Buffer.from(image).indexOf('A'.repeat(4000)) / PAGE);
  const { text, losses } = await backUp(sqlStorage(zeroed(image, page)).repository);
  expect(losses).toEqual([{ kind: 'sessions', day: dayOf(7), extent: 'details' }]);
  const { repository } = sqlStorage();
  await restore(repository, text);
  expect(await repository.sessions.list()).toHaveLength(50);
});

it('rebuilds a file of format 1 that is too damaged to migrate', async () => {
  const frozen = readFileSync('src/test/format1/tracker.db');
  const file = new (await engine).Database(Uint8Array.from(frozen));
  const [[page]] = file.exec("SELECT rootpage - 1 FROM sqlite_schema WHERE name = 'testsBySubject'")[0]
    .values;
  const [[index]] = file.exec(
    "SELECT rootpage - 1 FROM sqlite_schema WHERE name = 'sqlite_autoindex_testDetails_1'",
  )[0].values;
  const { database, repository } = sqlStorage(zeroed(zeroed(frozen, page), index));
  await expect(database.open()).rejects.toMatchObject({ kind: 'damaged' });
  expect(await repository.archive.rebuild()).toEqual([]);
  expect(await everythingIn(repository)).toEqual(await everythingIn(sqlStorage(frozen).repository));
  expect(await repository.entitlement.get()).toMatchObject({ plan: 'annual' });
});

it('stays with the damaged file when the new one cannot be written', async () => {
  const { files, repository } = sqlStorage(zeroed(image, 20));
  files.before = (statement) => {
    if (statement.startsWith('INSERT INTO sessions')) throw new Error('database or disk is full');
  };
  await expect(repository.archive.rebuild()).rejects.toThrow('full');
  expect(files.setAsideImages).toEqual([]);
});

it('has no profile after a wipe, even when a full disk refuses a new database', async () => {
  const { files, repository } = sqlStorage(image);
  files.before = () => {
    throw new Error('database or disk is full');
  };
  await repository.archive.wipe();
  expect([await repository.profile.get(), await repository.entitlement.get()]).toEqual([null, null]);
});
