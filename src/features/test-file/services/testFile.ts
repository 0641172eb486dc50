/** One test as a file, for an athlete to hand to their coach. */
import { checkFor, FORMAT } from '@/infrastructure/database/records';
import { packTest, unpackTest } from '@/infrastructure/database/records/kickTest';
import { DAY_MS } from '@/shared/domain/day';
import { resolvePhysiology } from '@/shared/domain/heartRate';
import type { KickTest } from '@/shared/domain/kickTest.types';
import { countLimit, protocolOf, type Protocol } from '@/shared/domain/protocol';

const KIND = 'taekwondo-training-tracker/test';
/** Over five times the largest test. */
export const TEST_FILE_BYTES = 200_000;

export class TestFileRefusal extends Error {
  constructor(readonly reason: 'notTest' | 'damaged' | 'newer' | 'future') {
    super(reason);
  }
}

/** The notes stay behind, and so do the pulse limits and the VO₂ max, with all that was worked out from them. */
export function testFileText(test: KickTest): string {
  const physiology = resolvePhysiology(test.body, test.startedAt);
  const bare = { ...test, athleteId: null, notes: null, physiology, kcal: null, trimp: null, load: 0 };
  return `${JSON.stringify({ app: KIND, format: FORMAT, test: packTest(bare) })}\n`;
}

function parsed(text: string): { app?: unknown; format?: unknown; test?: unknown } | null {
  try {
    return JSON.parse(text);
  } catch {
    throw new TestFileRefusal(text.includes(KIND) ? 'damaged' : 'notTest');
  }
}

/** Whether it ran by the protocol that it names, with counts that a person can reach. */
function isPossible({ protocol, sets }: KickTest): boolean {
  const named = protocolOf(protocol.id);
  const timings = Object.keys(named) as (keyof Protocol)[];
  return (
    timings.every((key) => protocol[key] === named[key]) &&
    sets.every(({ kicks }) => kicks <= countLimit(named).max)
  );
}

/** The test, or a `TestFileRefusal`. */
export function readTestFile(bytes: Uint8Array, now: number): KickTest {
  const file = bytes.length > TEST_FILE_BYTES ? null : parsed(new TextDecoder().decode(bytes));
  if (file?.app !== KIND) throw new TestFileRefusal('notTest');
  if (typeof file.format === 'number' && file.format > FORMAT) throw new TestFileRefusal('newer');
  const { data } = checkFor('tests').safeParse(file.test);
  const test = data && unpackTest(data);
  if (!test || !isPossible(test)) throw new TestFileRefusal('damaged');
  // It would stand as the athlete's latest until that day came.
  if (Math.max(test.startedAt, Date.parse(test.day)) > now + DAY_MS) throw new TestFileRefusal('future');
  return { ...test, notes: null };
}
