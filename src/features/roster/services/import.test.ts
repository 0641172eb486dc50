import { assert, asyncProperty, oneof } from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { toldApart } from '@/features/club/domain/toldApart';
import { repository } from '@/infrastructure/database';
import { damaged } from '@/test/damaged';
import { anAthlete } from '@/test/records';
import { rowsXml, workbook } from '@/test/workbook';

import { readEntries } from '../domain/entries';
import { planImport } from '../domain/plan';
import { RosterRefusal } from '../domain/roster.types';
import { tablesOf } from '../domain/table';
import { readSheets } from './readSheets';
import { saveRoster } from './saveRoster';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('@/features/kick-test', () => require('@/features/kick-test/domain/buildKickTest'));
jest.mock('@/infrastructure/database', () => require('@/test/storedData').sqlStorage());

const club = () => repository.athletes.list();
const emptyClub = async () => Promise.all((await club()).map(({ id }) => repository.athletes.remove(id)));
afterEach(emptyClub);

async function arrivalsIn(bytes) {
  const [table] = tablesOf(await readSheets(bytes));
  return planImport(readEntries(table, {}, '2027-01-06'), toldApart(await club()), {}).arrivals;
}
const importFile = async (bytes) => saveRoster(await arrivalsIn(bytes));

const HEAD = ['Nom', 'Sexe', 'Naissance', 'Poids', 'Taille', 'Date', 'Série 1', 'Série 2', 'Série 3'];
const csv = (weight = '58,5', third = 50) =>
  `${HEAD.join(';')}\r\nZoé;F;14/03/2008;${weight};1,72;21/09/2026;60;55;${third}\r\nLéo;H;02/11/2011;44;1,56\r\n`;
const ROWS = rowsXml([
  HEAD,
  ['Zoé', 'F', new Date('2008-03-14'), 58.5, 1.72, new Date('2026-09-21'), 60, 55, 50],
  ['Léo', 'H', new Date('2011-11-02'), 44, 1.56],
]);

it.each([
  ['UTF-8', strToU8(`\ufeff${csv()}`)],
  ['Windows-1252', Buffer.from(csv(), 'latin1')],
  ['UTF-16', Buffer.from(`\ufeff${csv()}`, 'utf16le')],
  ['a workbook’s second sheet', workbook({ Notes: rowsXml([['Fees'], [12]]), Club: ROWS })],
])('reads the same athletes from %s', async (_, bytes) => {
  expect(await arrivalsIn(bytes)).toMatchObject([
    {
      alias: 'Zoé',
      body: { birthYear: 2008, weightKg: 58.5, heightCm: 172 },
      results: [{ day: '2026-09-21' }],
    },
    { alias: 'Léo', body: { sex: 'male', birthYear: 2011 }, results: [] },
  ]);
});

it('reads Korean as Excel saves it', async () => {
  const bytes = Buffer.from(
    'c0ccb8a72cbcbabab02cbbfdb3e22cc3bcc1df2cbdc5c0e50ab1e8c7cfb3aa2cbfa92c323030382c35302c313630',
    'hex',
  );
  expect(await arrivalsIn(bytes)).toMatchObject([{ alias: '김하나', body: { sex: 'female' } }]);
});

it('doubles no athlete and no result, and takes corrections to both', async () => {
  for (const text of [csv(), csv(), csv('60', 45)]) await importFile(strToU8(text));
  const athletes = await club();
  const zoe = athletes.find(({ alias }) => alias === 'Zoé');
  expect([athletes.length, zoe.weightKg]).toEqual([2, 60]);
  expect(await repository.tests.list(zoe.id)).toMatchObject([
    { source: 'hand', day: '2026-09-21', totalKicks: 160, fatigueIndexPct: 25 },
  ]);
  expect(await repository.tests.list(null)).toEqual([]);
});

it('stores nobody when a later part of the roster cannot be stored', async () => {
  await expect(
    repository.athletes.saveRoster([anAthlete()], [{ kicks: [], hrSamples: [] }]),
  ).rejects.toThrow();
  expect(await club()).toEqual([]);
});

/** A zip whose headers say that it unpacks to almost nothing. */
function understated(zip) {
  const view = new DataView(zip.buffer);
  view.setUint32(22, 10, true);
  view.setUint32(view.getUint32(zip.length - 6, true) + 24, 10, true);
  return zip;
}

it.each([
  ['tooLarge', 'over 5 MB', () => new Uint8Array(5_000_001)],
  [
    'tooLarge',
    'that unpacks to far more than it says',
    () => understated(zipSync({ 'xl/workbook.xml': new Uint8Array(21e6) }, { level: 1 })),
  ],
  [
    'tooLarge',
    'with a value in the last cell',
    () => workbook({ A: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }),
  ],
  ['tooLarge', 'with a row beyond all', () => workbook({ A: '<row r="99999999999"></row>' })],
  ['damaged', 'that is cut off', () => workbook({ A: ROWS }).subarray(0, 700)],
  ['otherFormat', 'that is another kind of zip', () => zipSync({ 'content.xml': strToU8('<a/>') })],
  ['otherFormat', 'in the old Excel format', () => Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1)],
  ['empty', 'with nothing in it', () => new Uint8Array(0)],
])('refuses as %s a file %s', async (reason, _, make) => {
  await expect(arrivalsIn(make())).rejects.toMatchObject({ reason });
});

it('refuses a damaged file by name, or stores all that its preview showed', async () => {
  const sheets = damaged(strToU8(ROWS)).map((xml) => workbook({ A: Buffer.from(xml).toString() }, 0));
  const outcomes = new Set();
  await assert(
    asyncProperty(oneof(damaged(strToU8(csv())), damaged(workbook({ A: ROWS })), sheets), async (bytes) => {
      const arrivals = await arrivalsIn(bytes).catch((error) => {
        expect(error).toBeInstanceOf(RosterRefusal);
        return [];
      });
      await saveRoster(arrivals);
      const stored = (await club()).map(({ alias, testCount }) => [alias, testCount]);
      expect(stored.sort()).toEqual(arrivals.map(({ alias, results }) => [alias, results.length]).sort());
      outcomes.add(stored.length);
      await emptyClub();
    }),
    { seed: 1, numRuns: 150 },
  );
  expect([...outcomes]).toEqual(expect.arrayContaining([0, 1, 2]));
});
