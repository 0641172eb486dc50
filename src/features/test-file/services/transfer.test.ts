import { assert, asyncProperty } from 'fast-check';
import { strToU8 } from 'fflate';

import { repository } from '@/infrastructure/database';
import { backupText } from '@/test/backupText';
import { builtKickTest } from '@/test/builtKickTest';
import { damaged } from '@/test/damaged';
import { anAthlete, aPhysiology, steadyHeartRate } from '@/test/records';

import { readTestFile, testFileText, TestFileRefusal } from './testFile';
import { receiveTest } from './transfer';

jest.mock('@/features/kick-test', () => ({
  ...require('@/features/kick-test/domain/buildKickTest'),
  ...require('@/features/kick-test/domain/review'),
}));
jest.mock('@/infrastructure/database', () => require('@/test/storedData').sqlStorage());
jest.mock('@/infrastructure/files', () => ({}));
jest.mock('@/infrastructure/errorLog', () => ({}));

const physiology = aPhysiology({ hrRest: 43, hrMax: 207, vo2Max: 61.75 });
const own = { ...builtKickTest({ physiology, hrSamples: steadyHeartRate(170, 225) }), notes: 'Sore knee' };
const text = testFileText(own);
const NOW = own.startedAt + 1000;
const open = (content, now = NOW) => readTestFile(strToU8(content), now);
const [first, second] = [anAthlete({ weightKg: 90, heightCm: 190 }), anAthlete()];

beforeAll(() => repository.athletes.saveRoster([first, second], []));
afterEach(() => repository.tests.remove(own.id));

it('holds the test, and neither its notes nor the athlete’s health figures', () => {
  expect(text).not.toMatch(/Sore|"hrRest":43|"hrMax":207|61\.75/);
  expect(open(`\ufeff${text}`)).toMatchObject({ sets: own.sets, kicks: own.kicks, kcal: null, trimp: null });
});

it('counts once, as it was measured, however often and for whomever it is opened', async () => {
  for (const athlete of [first, first, second]) await receiveTest({ test: open(text), athlete });
  expect(await repository.tests.list(first.id)).toMatchObject([{ totalKicks: 53, sets: own.sets }]);
  expect([await repository.tests.list(second.id), await repository.tests.list(null)]).toEqual([[], []]);
});

it('never takes the owner’s own test from them', async () => {
  await repository.tests.save(own);
  await receiveTest({ test: open(text), athlete: first });
  expect(await repository.tests.get(own.id)).toMatchObject({ athleteId: null, notes: 'Sore knee' });
});

it.each([
  ['notTest', () => open(backupText({}, NOW))],
  ['notTest', () => open(text + ' '.repeat(200_000))],
  ['damaged', () => open(text.slice(0, 500))],
  ['damaged', () => open(text.replace('"setMs":45000', '"setMs":90000'))],
  ['newer', () => open(text.replace(/"format":\d+/, '"format":99'))],
  ['future', () => open(text, NOW - 3 * 86_400_000)],
])('refuses a file as %s', (reason, read) => expect(read).toThrow(reason));

it('refuses a damaged file by name, or stores one whole test of the athlete’s', async () => {
  let accepted = 0;
  await assert(
    asyncProperty(damaged(strToU8(text)), async (bytes) => {
      let test;
      try {
        test = readTestFile(bytes, NOW);
      } catch (error) {
        return void expect(error).toBeInstanceOf(TestFileRefusal);
      }
      accepted++;
      await receiveTest({ test, athlete: first });
      expect(await repository.tests.get(test.id)).toMatchObject({ athleteId: first.id, totalKicks: 53 });
      await repository.tests.remove(test.id);
    }),
    { seed: 1, numRuns: 600 },
  );
  expect(accepted).toBeGreaterThan(0);
});
