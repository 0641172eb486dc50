import type { DayKey } from '@/shared/domain/day';
import { MAIN_PROTOCOL } from '@/shared/domain/protocol';
import type { SessionSummary } from '@/shared/domain/session.types';
import type { CheckIn, HealthDay, ImportedWorkout } from '@/shared/domain/wellness.types';

import { EVER, type Topic } from '../changes';
import type { RecordKind } from '../records';
import { selectionOf } from './columns';
import type { Database } from './database';
import { CAN_BE_BASELINE, PROTOCOL_ID } from './kickTests';
import { select } from './rows';
import type { Sql } from './sql.types';

/** Everything that readiness is calculated from, oldest first. No Club test is in it. */
export interface ReadinessInputs {
  sessions: readonly Pick<
    SessionSummary,
    'day' | 'type' | 'startedAt' | 'endedAt' | 'hasStartTime' | 'load'
  >[];
  /** The retest date counts from the last test that `setsRetest`. */
  ownerTests: readonly { day: DayKey; load: number; setsRetest: boolean }[];
  checkIns: readonly CheckIn[];
  healthDays: readonly HealthDay[];
  importedWorkouts: readonly ImportedWorkout[];
}

type ReadFrom<Item> = (sql: Sql, from: DayKey) => Promise<readonly Item[]>;

const byDay =
  <Item>(kind: RecordKind, order = 'day', selection = selectionOf(kind)): ReadFrom<Item> =>
  (sql, from) =>
    select(sql, kind, `${selection} WHERE day >= ? ORDER BY ${order}`, [from]);

const ownerTests: ReadFrom<ReadinessInputs['ownerTests'][number]> = async (sql, from) => {
  const rows = await sql.query<{ day: DayKey; load: number; setsRetest: number }>(
    `SELECT day, load, ${PROTOCOL_ID} = ? AND ${CAN_BE_BASELINE} AS setsRetest
     FROM tests WHERE athleteId IS NULL AND day >= ? ORDER BY startedAt`,
    [MAIN_PROTOCOL.id, from],
  );
  return rows.map((row) => ({ ...row, setsRetest: row.setsRetest === 1 }));
};

/** Keeps what it has read, and after a write reads only the days from the first that changed. */
function remembered<Item extends { day: DayKey }>(
  database: Database,
  topic: Topic,
  read: ReadFrom<Item>,
): ReadFrom<Item> {
  let known: readonly Item[] = [];
  let staleFrom: DayKey | null = EVER;
  database.onChange(({ topics, from }) => {
    if (topics.includes(topic) && (staleFrom === null || from < staleFrom)) staleFrom = from;
  });
  return async (sql, from) => {
    if (from !== EVER) return read(sql, from);
    if (staleFrom === null) return known;
    const firstStale = staleFrom;
    known = [...known.filter(({ day }) => day < firstStale), ...(await read(sql, firstStale))];
    staleFrom = null;
    return known;
  };
}

export function readinessIn(database: Database) {
  const source = <Name extends keyof ReadinessInputs>(
    topic: Topic,
    read: ReadFrom<ReadinessInputs[Name][number]>,
  ) => remembered(database, topic, read);
  const sources = {
    sessions: source<'sessions'>(
      'loads',
      byDay('sessions', 'day, startedAt', 'day, type, startedAt, endedAt, hasStartTime, load FROM sessions'),
    ),
    ownerTests: source<'ownerTests'>('tests', ownerTests),
    checkIns: source<'checkIns'>('checkIns', byDay('checkIns')),
    healthDays: source<'healthDays'>('healthDays', byDay('healthDays')),
    importedWorkouts: source<'importedWorkouts'>(
      'importedWorkouts',
      byDay('importedWorkouts', 'day, startedAt'),
    ),
  };

  return {
    /**
     * A list that no write has touched is the same array as last time. `from` narrows all but the owner's tests,
     * the last of which sets the schedule however old it is.
     */
    inputs: ({ from = EVER }: { from?: DayKey } = {}): Promise<ReadinessInputs> =>
      database.read(async (sql) => ({
        sessions: await sources.sessions(sql, from),
        ownerTests: await sources.ownerTests(sql, EVER),
        checkIns: await sources.checkIns(sql, from),
        healthDays: await sources.healthDays(sql, from),
        importedWorkouts: await sources.importedWorkouts(sql, from),
      })),
  };
}
