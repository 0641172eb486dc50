import { randomUUID } from 'expo-crypto';

import { athleteSubject, buildHandTest, datedOn } from '@/features/kick-test';
import { repository } from '@/infrastructure/database';
import type { KickTest } from '@/shared/domain/kickTest.types';
import type { Athlete } from '@/shared/domain/person.types';
import { protocolOf } from '@/shared/domain/protocol';

import type { Arrival } from '../domain/plan';
import type { OldResult } from '../domain/roster.types';

/** Begins the id of a test that came from a roster. */
const IMPORTED = 'roster-';

/** A result that the athlete already has is left alone. One that an earlier import had otherwise is corrected. */
async function testsOf(
  athlete: Athlete,
  results: OldResult[],
  isKnown: boolean,
  now: number,
): Promise<KickTest[]> {
  const stored = isKnown && results.length ? await repository.tests.list(athlete.id) : [];
  const unmatched = results.filter(({ protocol, day, counts }) => {
    const at = stored.findIndex(
      (test) =>
        test.protocol.id === protocol &&
        test.day === day &&
        `${test.sets.map((set) => set.kicks)}` === `${counts}`,
    );
    return at < 0 || !stored.splice(at, 1);
  });
  return unmatched.map(({ protocol, day, counts }, order) => {
    const at = stored.findIndex(
      (test) => test.id.startsWith(IMPORTED) && test.protocol.id === protocol && test.day === day,
    );
    const [earlier] = at < 0 ? [] : stored.splice(at, 1);
    const dated = datedOn(day, now - unmatched.length + order);
    const given = { id: earlier?.id ?? IMPORTED + randomUUID(), protocol: protocolOf(protocol), ...dated };
    const test = buildHandTest({ ...given, ...athleteSubject(athlete, dated.startedAt) }, counts);
    return { ...test, notes: earlier?.notes ?? null };
  });
}

export async function saveRoster(arrivals: readonly Arrival[]): Promise<void> {
  const now = Date.now();
  const athletes: Athlete[] = [];
  const tests: KickTest[] = [];
  for (const { alias, body, results, known, status } of arrivals) {
    const { id = randomUUID(), createdAt = now, typedAlias = alias } = known ?? {};
    const athlete = { id, createdAt, alias: typedAlias, ...body };
    if (status !== 'unchanged') athletes.push(athlete);
    tests.push(...(await testsOf(athlete, results, known !== null, now)));
  }
  await repository.athletes.saveRoster(athletes, tests);
}
