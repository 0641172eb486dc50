import { repository } from '@/infrastructure/database';
import { protocolOf } from '@/shared/domain/protocol';
import { aKickTest, anAthlete, aTestSet } from '@/test/records';

import { arrange, FIRST_VIEW } from '../domain/squad';
import { squadCsv } from '../presentation/squadCsv';
import { readSquad } from './readSquad';

jest.mock('@/infrastructure/database', () => require('@/test/storedData').sqlStorage());
jest.mock('@/shared/hooks/useStored', () => ({}));
jest.mock('@/features/club', () => require('@/features/club/hooks/queries'));
jest.mock('@/features/kick-test', () => ({
  ...require('@/features/kick-test/domain/comparison'),
  ...require('@/features/kick-test/domain/measures'),
}));

const athletes = [
  anAthlete({ alias: 'JK', birthYear: 2012, createdAt: 1 }),
  anAthlete({ alias: 'JK', birthYear: 2012, createdAt: 2 }),
  anAthlete({ alias: 'jk', birthYear: 2013, sex: 'female' }),
  anAthlete({ alias: '=Đỗ Hà', birthYear: 2009, sex: 'female' }),
];
const taken = (at, day, kicks, flagged = false) =>
  aKickTest({ athleteId: athletes[at].id, day, sets: [0, 1, 2].map(() => aTestSet({ kicks, flagged })) });
let rows;

beforeAll(async () => {
  await repository.athletes.saveRoster(athletes, [
    taken(0, '2026-01-01', 20),
    taken(0, '2026-02-01', 50),
    taken(0, '2026-03-01', 10, true),
    taken(0, '2026-04-01', 55),
    aKickTest({
      athleteId: athletes[0].id,
      day: '2026-05-01',
      protocol: protocolOf('fskt-10'),
      sets: [aTestSet({ kicks: 20 })],
    }),
    taken(1, '2026-02-01', 60),
    taken(1, '2026-03-01', 30, true),
    taken(3, '2026-01-01', 70),
    aKickTest({ day: '2026-06-01' }),
  ]);
  rows = await readSquad('3x45', 'en');
});

const names = (view) =>
  arrange(rows, { ...FIRST_VIEW, ...view }, '2027-01-06').map(({ athlete }) => athlete.alias);

it('tells namesakes apart, and compares the latest test of the protocol with the last sound one', () => {
  expect(rows.map(({ athlete, test, change }) => [athlete.alias, test?.totalKicks, change?.pct])).toEqual([
    ['=Đỗ Hà', 210, undefined],
    ['JK (2012, 1)', 165, 10],
    ['JK (2012, 2)', 90, undefined],
    ['jk (2013)', undefined, undefined],
  ]);
});

it('sorts either way with the untested last', () => {
  expect(names({ sort: 'total' })).toEqual(['=Đỗ Hà', 'JK (2012, 1)', 'JK (2012, 2)', 'jk (2013)']);
  expect(names({ sort: 'total', reversed: true })).toEqual([
    'JK (2012, 2)',
    'JK (2012, 1)',
    '=Đỗ Hà',
    'jk (2013)',
  ]);
});

it('finds a name without its accents, and filters by sex and by the age reached this year', () => {
  expect(names({ search: 'ha do' })).toEqual(['=Đỗ Hà']);
  expect(names({ sex: 'female', band: 'cadet' })).toEqual(['jk (2013)']);
  expect([names({ band: 'junior' }).length, names({ band: 'senior' })]).toEqual([2, ['=Đỗ Hà']]);
});

it('writes a CSV in which a name stays text', () => {
  expect(squadCsv({ rows, protocol: '3x45', scope: '' }, false).split('\r\n')[1]).toMatch(
    /^"'=Đỗ Hà",female,2009,68,175,,3x45,2026-01-01,camera,0,210,,,/,
  );
});
