import { toCsv, type Columns } from '@/shared/presentation/csv';

import type { SquadRow } from '../domain/squad';
import { fadeMetric } from './columns';
import type { Selection } from './squadReport';

/** Metric and in English, like every export. It reads back in as a roster. */
export function squadCsv({ rows, protocol }: Selection, decimalComma: boolean): string {
  const fade = fadeMetric(protocol);
  const columns: Columns<SquadRow> = {
    name: ({ athlete }) => athlete.alias,
    sex: ({ athlete }) => athlete.sex,
    birth_year: ({ athlete }) => athlete.birthYear,
    weight_kg: ({ athlete }) => athlete.weightKg,
    height_cm: ({ athlete }) => athlete.heightCm,
    leg_length_cm: ({ athlete }) => athlete.legLengthCm,
    protocol: () => protocol,
    day: ({ test }) => test && test.day,
    source: ({ test }) => test && test.source,
    flagged: ({ test }) => test && Number(test.flagged),
    total_kicks: ({ test }) => test && test.totalKicks,
    change_pct: ({ change }) => change && change.pct,
    change_verdict: ({ change }) => change && change.verdict,
    ...(fade && {
      [fade === 'fatigue' ? 'fatigue_index_pct' : 'decrement_pct']: (row: SquadRow) => row.fade,
    }),
    velocity_m_s: ({ velocity }) => velocity,
  };
  return toCsv(columns, rows, decimalComma);
}
