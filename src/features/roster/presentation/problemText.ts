import type { TFunction } from 'i18next';

import { TEXT_LIMITS } from '@/shared/domain/limits';

import { ROSTER_LIMITS, type Problem, type Question, type RosterRefusal } from '../domain/roster.types';

export interface RowProblems {
  row: number;
  title: string;
  text: string;
}

/** One message for each row: what is wrong, then what that leaves out. */
export function problemsByRow(problems: readonly Problem[], t: TFunction): RowProblems[] {
  const rows = new Map<number, Problem[]>();
  for (const problem of problems) rows.set(problem.row, [...(rows.get(problem.row) ?? []), problem]);
  return [...rows].map(([row, ofRow]) => {
    const faults = ofRow.map(({ kind, role, value }) =>
      t(`club.roster.problem.${kind}`, {
        field: t(`club.roster.role.${role}`),
        value,
        max: TEXT_LIMITS.alias,
      }),
    );
    const losses = ofRow.some(({ loses }) => loses === 'row')
      ? ['row' as const]
      : ofRow.map(({ loses }) => loses);
    return {
      row,
      title: [t('club.roster.row', { row }), ofRow[0].alias].filter(Boolean).join(' · '),
      text: [...faults, ...[...new Set(losses)].map((loss) => t(`club.roster.loses.${loss}`))].join(' '),
    };
  });
}

export const refusalText = ({ reason }: RosterRefusal, t: TFunction): string =>
  t(`club.roster.refused.${reason}`, { rows: ROSTER_LIMITS.rows, megabytes: ROSTER_LIMITS.bytes / 1e6 });

export const questionText = ({ topic, sample }: Question, t: TFunction): string =>
  t(`club.roster.ask.${topic === 'letterG' ? 'letterM' : topic}`, { sample });
