import type { KickTest } from '@/shared/domain/kickTest.types';
import type { Sex } from '@/shared/domain/person.types';
import type { ProtocolId } from '@/shared/domain/protocol';

import { ageIn } from './buildKickTest';
import { canBeBaseline } from './comparison';

const BANDS = ['excellent', 'good', 'regular', 'poor', 'veryPoor'] as const;
export type Band = (typeof BANDS)[number];

/**
 * The fewest kicks of each band, from the abstract of "Establishing frequency speed of kick test classificatory tables
 * in male and female taekwondo athletes" (Kinesiology). The women's FSKT-mult table was not at hand.
 */
const FEWEST_KICKS: Partial<Record<ProtocolId, Partial<Record<Sex, number[]>>>> = {
  'fskt-10': { male: [24, 22, 18, 17, 0], female: [22, 21, 17, 16, 0] },
  'fskt-mult': { male: [108, 97, 85, 80, 0] },
};

/** The tables are of athletes around 20, and would misjudge a child. */
const YOUNGEST_BANDED = 16;

export function bandOf(test: KickTest): Band | null {
  const fewest = FEWEST_KICKS[test.protocol.id]?.[test.body.sex];
  if (!fewest || ageIn(test) < YOUNGEST_BANDED || !canBeBaseline(test)) return null;
  return BANDS[fewest.findIndex((kicks) => test.totalKicks >= kicks)];
}
