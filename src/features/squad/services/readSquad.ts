import { readAthletes } from '@/features/club';
import { canBeBaseline, changeIn, MEASURES } from '@/features/kick-test';
import { repository } from '@/infrastructure/database';
import type { KickTestSummary } from '@/shared/domain/kickTest.types';
import type { ProtocolId } from '@/shared/domain/protocol';

import type { SquadRow } from '../domain/squad';
import { fadeMetric } from '../presentation/columns';

/** Every athlete, in the order of their names. */
export async function readSquad(protocol: ProtocolId, language: string): Promise<SquadRow[]> {
  const [athletes, latest] = await Promise.all([
    readAthletes(language),
    repository.athletes.latestTests(protocol),
  ]);
  const testsOf = new Map<string | null, KickTestSummary[]>();
  for (const test of latest) testsOf.set(test.athleteId, [...(testsOf.get(test.athleteId) ?? []), test]);
  const fade = fadeMetric(protocol);

  return athletes.map((athlete) => {
    const [test = null, previous] = testsOf.get(athlete.id) ?? [];
    return {
      athlete,
      test,
      change: test && previous && canBeBaseline(test) ? changeIn('totalKicks', previous, test) : null,
      fade: test && fade ? MEASURES[fade].of(test) : null,
      velocity: test && MEASURES.velocity.of(test),
    };
  });
}
