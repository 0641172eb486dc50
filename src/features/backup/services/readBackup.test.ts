import { BACKED_UP_AT, fileOf, restore } from '@/test/backups';
import { backupText } from '@/test/backupText';
import { aKickTest, anAthlete, aSession, steadyHeartRate } from '@/test/records';
import { sqlStorage } from '@/test/storedData';

import { BACKUP_LIMIT_BYTES } from './backupFormat';
import { readBackup } from './readBackup';

const athlete = anAthlete({ alias: 'Đỗ 민지' });
const strengthSets = [1, 2].map((reps) => ({ exercise: 'Squat', reps, kg: 80 }));
const SAMPLE = backupText(
  {
    athletes: [athlete],
    sessions: [
      aSession({ id: 'a', notes: 'With "quotes", {braces} and a \\' }),
      aSession({ id: 'b', day: '2026-03-01', hrSamples: steadyHeartRate(150, 20), strengthSets }),
      aSession({ id: 'c' }),
    ],
    tests: [aKickTest({ id: 't', athleteId: athlete.id })],
  },
  BACKED_UP_AT,
);

async function read(content, file = fileOf(content)) {
  const { batches, survey } = readBackup(file);
  const records = {};
  for await (const batch of batches) for (const record of batch.records) records[record.id] = record;
  return { ...survey, records };
}

function edited(change) {
  const file = JSON.parse(SAMPLE);
  change(file);
  return JSON.stringify(file);
}

const reversed = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

it.each([
  ['a byte-order mark', `\uFEFF${SAMPLE}`],
  ['CRLF', SAMPLE.replace(/\n/g, '\r\n')],
  ['a damaged format number', SAMPLE.replace('"format":2', '"format":x')],
  ['no line breaks', edited(() => {})],
  ['a line break inside a record', SAMPLE.replace(',"rpe"', ',\n"rpe"')],
  ['unknown keys', edited((file) => Object.assign(file, { note: { a: [1] }, tags: ['x', 2] }))],
  ['indentation and another key order', JSON.stringify(JSON.parse(SAMPLE), reversed, '\t')],
])('reads the same with %s', async (_, text) => {
  expect(await read(text)).toEqual(await read(SAMPLE));
});

it('reads the same wherever the pieces of a large file fall', async () => {
  const whole = await read(SAMPLE);
  const CHUNK = 256 * 1024;
  for (let back = 1; back < Buffer.byteLength(SAMPLE); back += 7) {
    expect(await read(' '.repeat(CHUNK - back) + SAMPLE)).toEqual(whole);
  }
});

it.each([
  ['empty', ' \n'],
  ['notBackup', 'date,load\n2026-01-01,36'],
  ['notBackup', 'null'],
  ['notBackup', '{"sessions":[]}'],
  ['notBackup', Buffer.from(SAMPLE, 'utf16le')],
  ['brokenText', SAMPLE.replace('"tests":[', 'tests:[')],
  ['brokenText', edited((file) => (file.sessions = Array(1_000_000).fill({})))],
  ['newer', edited((file) => Object.assign(file, { format: 3, sessions: 'another shape' }))],
  ['noProfile', edited((file) => (file.profile = []))],
  ['cutOff', SAMPLE.slice(0, 120)],
  ['pastLimit', edited((file) => (file.tests[0].sets = Array(1_000_000).fill({})))],
  ['pastLimit', SAMPLE.replace('"sets":[', `"sets":${'['.repeat(100_000)}`)],
  ['pastLimit', edited((file) => (file.sessions[0].notes = 'x'.repeat(9_000_000)))],
])('refuses a file as %s (%#)', async (reason, content) => {
  await expect(read(content)).rejects.toMatchObject({ reason });
});

it('refuses an oversized file without reading it', async () => {
  const slice = jest.fn();
  await expect(read('', { bytes: BACKUP_LIMIT_BYTES + 1, slice })).rejects.toMatchObject({
    reason: 'tooLarge',
  });
  expect(slice).not.toHaveBeenCalled();
});

it.each([
  ['sessions[1].rpe', (file) => (file.sessions[1].rpe = 11)],
  ['sessions[1].distanceM', (file) => (file.sessions[1].distanceM = 1e9)],
  ['sessions[1].endedAt', (file) => (file.sessions[1].endedAt = file.sessions[1].startedAt - 1)],
  ['sessions[1].day', (file) => (file.sessions[1].day = '2126-03-01')],
  ['sessions[1].day', (file) => (file.sessions[1].day = '2096-03-01')],
  ['sessions[1].load', (file) => (file.sessions[1].load = 1e8)],
  ['sessions[1].id', (file) => (file.sessions[1].id = 'a')],
  ['tests[0].totalKicks', (file) => file.tests[0].totalKicks++],
  ['tests[0].sets', (file) => file.tests[0].sets.pop()],
])('leaves out a record with an impossible %s, by name, and takes the others', async (place, change) => {
  const { losses, records } = await read(edited(change));
  expect(losses).toMatchObject([{ extent: 'record', place }]);
  expect(Object.keys(records)).toHaveLength(5);
});

it('keeps a session whose pulse is damaged, without the pulse', async () => {
  const { losses, records } = await read(edited((file) => (file.sessions[1].hrSamples += '!')));
  expect(losses).toEqual([
    { kind: 'sessions', day: '2026-03-01', extent: 'details', place: 'sessions[1].hrSamples' },
  ]);
  expect(records.b).toMatchObject({ hrSamples: '', rpe: 6, strengthSets });
});

it('loses no other record to a damaged byte, whichever it is and whatever it becomes', async () => {
  const { b: _, ...others } = (await read(SAMPLE)).records;
  const start = SAMPLE.indexOf('{"id":"b"');
  for (let at = start; at < SAMPLE.indexOf('\n', start); at++) {
    for (const byte of '"{}]\n\0') {
      const { records, losses, cutOff } = await read(SAMPLE.slice(0, at) + byte + SAMPLE.slice(at + 1));
      const kept = Object.keys(records).length > Object.keys(others).length;
      if (
        cutOff ||
        (!kept && !losses.length) ||
        JSON.stringify(Object.keys(others).map((id) => records[id])) !== JSON.stringify(Object.values(others))
      )
        throw new Error(
          `${JSON.stringify(byte)} in ${SAMPLE.slice(at - 20, at)}|${SAMPLE.slice(at, at + 20)}`,
        );
    }
  }
  expect(Object.keys(others)).toHaveLength(5);
});

it('takes the records before a cut, wherever it falls, and says that the file is cut', async () => {
  for (let length = SAMPLE.indexOf('"athletes"'); length < SAMPLE.trim().length; length += 5) {
    const { cutOff, records, losses } = await read(SAMPLE.slice(0, length));
    expect([cutOff, losses, 'a' in records || length < SAMPLE.indexOf('{"id":"b"')]).toEqual([
      true,
      [],
      true,
    ]);
  }
});

it("keeps a damaged athlete's tests, under a name to be corrected", async () => {
  const { repository } = sqlStorage();
  await restore(
    repository,
    edited((file) => (file.athletes[0].sex = '?')),
  );
  expect(await repository.athletes.list()).toMatchObject([{ id: athlete.id, alias: '? 1', testCount: 1 }]);
});

it('restores a file that lists tests before their athletes', async () => {
  const { repository } = sqlStorage();
  await restore(repository, JSON.stringify(JSON.parse(SAMPLE), reversed));
  expect(await repository.athletes.list()).toMatchObject([{ alias: athlete.alias, testCount: 1 }]);
});
