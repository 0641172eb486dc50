/** What an import would do to Club. */
import { looseNameKey, nameKey } from '@/shared/domain/names';
import type { Body, ClubAthlete } from '@/shared/domain/person.types';

import type { Reading } from './entries';
import type { Entry, OldResult, Problem } from './roster.types';

export interface Arrival {
  row: number;
  alias: string;
  body: Body;
  results: OldResult[];
  /** Who this already is in Club. */
  known: ClubAthlete | null;
  status: 'new' | 'updated' | 'unchanged';
}

/** A row that may be someone who is in Club. It waits for the coach's word. */
export interface Lookalike {
  entry: Entry;
  candidates: ClubAthlete[];
}

export interface Plan {
  arrivals: Arrival[];
  lookalikes: Lookalike[];
  /** By row. */
  problems: Problem[];
}

export const SOMEONE_NEW = 'new';

/** For each lookalike's row: an athlete's id, or `SOMEONE_NEW`. */
export type Identities = Partial<Record<number, string>>;

const REQUIRED = { sex: 'sex', birthYear: 'birth', weightKg: 'weight', heightCm: 'height' } as const;

/** A table that was exported holds two decimals, and reading it back changes nobody. */
const isSame = (a: unknown, b: unknown): boolean => a === b || Math.abs(Number(a) - Number(b)) < 0.006;

function indexBy(
  club: readonly ClubAthlete[],
  keyOf: (name: string) => string,
): (name: string) => ClubAthlete[] {
  const index = new Map<string, ClubAthlete[]>();
  for (const athlete of club)
    for (const key of new Set([athlete.typedAlias, athlete.alias].map(keyOf)))
      index.set(key, [...(index.get(key) ?? []), athlete]);
  return (name) => index.get(keyOf(name)) ?? [];
}

export function planImport(reading: Reading, club: readonly ClubAthlete[], identities: Identities): Plan {
  const plan: Plan = { arrivals: [], lookalikes: [], problems: [...reading.problems] };
  const [named, namedAlike] = [indexBy(club, nameKey), indexBy(club, looseNameKey)];
  const rowOf = new Map<ClubAthlete, number>();

  function admit({ row, alias, body: given, results }: Entry, known: ClubAthlete | null): void {
    const refuse = (kind: Problem['kind'], role: Problem['role'], value = '') =>
      void plan.problems.push({ row, alias, kind, role, value, loses: 'row' });
    if (known && rowOf.has(known)) return refuse('repeated', 'name', String(rowOf.get(known)));
    if (known) rowOf.set(known, row);

    const { sex, birthYear, weightKg, heightCm, legLengthCm = null } = { ...known, ...given };
    const body = { sex, birthYear, weightKg, heightCm, legLengthCm };
    const fields = Object.keys(body) as (keyof Body)[];
    const missing = fields.filter((field) => body[field] === undefined) as (keyof typeof REQUIRED)[];
    if (missing.length) return missing.forEach((field) => refuse('missing', REQUIRED[field]));
    const changed = known && fields.some((field) => !isSame(body[field], known[field]));
    const status = !known ? 'new' : changed ? 'updated' : 'unchanged';
    plan.arrivals.push({ row, alias: known?.alias ?? alias, body: body as Body, results, known, status });
  }

  const agreeing = ({ alias, body }: Entry) =>
    named(alias).filter(
      ({ birthYear, sex }) => birthYear === (body.birthYear ?? birthYear) && sex === (body.sex ?? sex),
    );
  for (const entry of reading.entries) if (agreeing(entry).length === 1) admit(entry, agreeing(entry)[0]);

  const spokenFor = new Set(rowOf.keys());
  for (const entry of reading.entries.filter((each) => agreeing(each).length !== 1)) {
    const candidates = namedAlike(entry.alias).filter((athlete) => !spokenFor.has(athlete));
    const known = candidates.find(({ id }) => id === identities[entry.row]) ?? null;
    if (candidates.length) plan.lookalikes.push({ entry, candidates });
    if (!candidates.length || known || identities[entry.row] === SOMEONE_NEW) admit(entry, known);
  }

  for (const list of [plan.arrivals, plan.problems]) list.sort((a, b) => a.row - b.row);
  return plan;
}
