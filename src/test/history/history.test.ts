import { checkFor, RECORD_KINDS } from '@/infrastructure/database/records';

import { archiveOf } from '../archiveOf';
import { generateHistory } from '.';

it('generates the same valid records each time, in proportion to the years', () => {
  const options = { years: 0.2, now: Date.UTC(2026, 5, 1, 12) };
  const archive = archiveOf(generateHistory(options));
  expect(archiveOf(generateHistory(options))).toEqual(archive);
  for (const kind of RECORD_KINDS)
    expect(checkFor(kind).array().parse(archive[kind])).toMatchObject(archive[kind]);

  const { sessions, athletes, tests } = archive;
  expect(
    [sessions, sessions.filter(({ route }) => route), athletes, tests].map(({ length }) => length),
  ).toEqual([80, 10, 2, 20]);
  expect([...sessions, ...tests].filter(({ startedAt }) => startedAt > options.now)).toEqual([]);
});
