import type { Change } from '@/features/kick-test';
import { dayNumber, type DayKey } from '@/shared/domain/day';
import type { KickTestSummary } from '@/shared/domain/kickTest.types';
import { nameSearch } from '@/shared/domain/names';
import type { ClubAthlete, Sex } from '@/shared/domain/person.types';

/** An athlete and their latest test of one protocol. */
export interface SquadRow {
  athlete: ClubAthlete;
  test: KickTestSummary | null;
  /** In total kicks, since the comparable test before. */
  change: Change | null;
  /** The fatigue index, or the decrement where the protocol has that. */
  fade: number | null;
  velocity: number | null;
}

/** The first age of each band. As in competition, the age is the one reached in this calendar year. */
const FIRST_AGES = { child: 0, cadet: 12, junior: 15, senior: 18 };
export type AgeBand = keyof typeof FIRST_AGES;
export const AGE_BANDS = Object.keys(FIRST_AGES) as AgeBand[];

const bandOf = (age: number): AgeBand => AGE_BANDS.filter((band) => age >= FIRST_AGES[band]).pop() ?? 'child';

/** Each column's value, such that the largest is the one that a coach wants to see first. */
const RANKS = {
  total: ({ test }) => test?.totalKicks,
  change: ({ change }) => change && (change.verdict === 'same' ? 0 : change.pct),
  fade: ({ fade }) => (fade === null ? null : -fade),
  velocity: ({ velocity }) => velocity,
  tested: ({ test }) => test && dayNumber(test.day),
} satisfies Record<string, (row: SquadRow) => number | null | undefined>;

export type FigureColumn = keyof typeof RANKS;

export interface SquadView {
  search: string;
  sex: Sex | 'all';
  band: AgeBand | 'all';
  sort: FigureColumn | 'name';
  reversed: boolean;
}

export const FIRST_VIEW: SquadView = { search: '', sex: 'all', band: 'all', sort: 'name', reversed: false };

/** `rows` are in the order of their names, which settles ties. A row without the figure stays last either way. */
export function arrange(rows: readonly SquadRow[], view: SquadView, today: DayKey): SquadRow[] {
  const { sex, band, sort, reversed } = view;
  const year = Number(today.slice(0, 4));
  const isSought = nameSearch(view.search);
  const kept = rows.filter(
    ({ athlete }) =>
      (sex === 'all' || athlete.sex === sex) &&
      (band === 'all' || bandOf(year - athlete.birthYear) === band) &&
      isSought(athlete.alias),
  );
  if (sort === 'name') return reversed ? kept.reverse() : kept;
  return kept
    .map((row, order) => ({ row, order, rank: RANKS[sort](row) ?? null }))
    .sort(
      (a, b) =>
        Number(a.rank === null) - Number(b.rank === null) ||
        (Number(b.rank) - Number(a.rank)) * (reversed ? -1 : 1) ||
        a.order - b.order,
    )
    .map(({ row }) => row);
}

/** A second tap on a column turns its order round. */
export const sortedBy = (view: SquadView, sort: SquadView['sort']): SquadView => ({
  ...view,
  sort,
  reversed: view.sort === sort && !view.reversed,
});
