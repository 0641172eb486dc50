/** Reads a table whose pages may be damaged, going round each stretch that SQLite cannot read. */
import { dayFromNumber, dayNumber } from '@/shared/domain/day';

import { isDamage } from '../storageFault';
import type { Row, Sql, SqlValue } from './sql.types';

/** About a megabyte of sessions: small enough to keep the screen moving and memory flat. */
export const BATCH = 100;

/** Null where the query met damage. */
export const tryQuery = <Result = Row>(
  sql: Sql,
  statement: string,
  params?: SqlValue[],
): Promise<Result[] | null> =>
  sql.query<Result>(statement, params).catch((error: unknown) => {
    if (isDamage(error)) return null;
    throw error;
  });

/** The order in which a table's rows lie in the file, as whole numbers. */
const ORDERS = {
  rowid: { last: 2 ** 31, toSql: (place: number): SqlValue => place, fromSql: Number },
  day: {
    last: dayNumber('2200-01-01'),
    toSql: dayFromNumber,
    fromSql: (day: SqlValue) => dayNumber(String(day)),
  },
};

/** The places of the readable rows on either side of an unreadable stretch. Null at an end of the table. */
export interface Gap {
  after: number | null;
  before: number | null;
}

/** Each probe for the far side of a gap reaches this much further than the last. */
const REACH = 1.1;

/** Yields every row that can be read, in order and with its `place`, and adds what lies between them to `gaps`. */
export async function* scan(
  sql: Sql,
  table: string,
  columns: string,
  by: keyof typeof ORDERS,
  gaps: Gap[] = [],
): AsyncGenerator<Row[]> {
  const { last, toSql, fromSql } = ORDERS[by];
  const placeOf = (row: Row): number => fromSql(row.place);
  const rows = (side: '>=' | '<', place: number, limit = 1) =>
    tryQuery(
      sql,
      `SELECT ${by} AS place, ${columns} FROM ${table} WHERE ${by} ${side} ? ORDER BY ${by} ${side === '<' ? 'DESC' : ''} LIMIT ${limit}`,
      [toSql(place)],
    );

  /** Probes on until a row answers, and from there walks back to the edge of the damage. */
  async function beyondGap(from: number): Promise<Row[]> {
    let found: Row[] | null = null;
    for (let step = 1; !found && from + step < last; step = Math.ceil(step * REACH))
      found = await rows('>=', from + step);
    const beyond = found ?? [];
    for (;;) {
      const [row] = (await rows('<', beyond.length ? placeOf(beyond[0]) : last)) ?? [];
      if (!row || !(placeOf(row) >= from)) return beyond;
      beyond.unshift(row);
    }
  }

  for (let from = 0, size = BATCH; ;) {
    let batch = await rows('>=', from, size);
    if (!batch && size > 1) {
      size = 1;
      continue;
    }
    if (!batch) {
      batch = await beyondGap(from);
      gaps.push({ after: from ? from - 1 : null, before: batch.length ? placeOf(batch[0]) : null });
      size = BATCH;
    }
    if (!batch.length) return;
    yield batch;
    const next = placeOf(batch[batch.length - 1]) + 1;
    // A damaged key could otherwise send the scan back over what it has read.
    from = next > from ? next : from + 1;
  }
}
