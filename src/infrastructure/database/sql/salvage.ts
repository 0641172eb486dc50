/** Reads every record that can still be read, from a file of any format, and names the rest. */
import { dayFromNumber } from '@/shared/domain/day';
import { resolvePhysiology } from '@/shared/domain/heartRate';
import type { Body } from '@/shared/domain/person.types';

import { RECORD_KINDS, shelfOf, type AnyRecord, type Batch, type RecordKind } from '../records';
import { labelOf, mend, type Loss } from '../records/mend';
import { COLUMNS, decodeValue } from './columns';
import { placeholders } from './rows';
import { scan, tryQuery, type Gap } from './scan';
import type { Row, Sql } from './sql.types';

const namesOf = async (sql: Sql, pragma: string, of: string): Promise<string[] | undefined> =>
  (await tryQuery<{ name: string }>(sql, `SELECT name FROM pragma_${pragma}(?)`, [of]))?.map(
    ({ name }) => name,
  );

/** Returns the function that finds these records' rows of details, with null for each value that is damaged. */
async function detailsReader(
  sql: Sql,
  table: string,
): Promise<(ids: string[]) => Promise<Map<unknown, Row>>> {
  // SQLite cannot tell that the last page of a long value was blanked. No stored text holds a zero byte.
  const columns = ((await namesOf(sql, 'table_info', table)) ?? []).map(
    (name) => `iif(instr(CAST("${name}" AS BLOB), x'00'), NULL, "${name}") AS "${name}"`,
  );
  let places: Map<unknown, Row['place']> | undefined;

  /** Without the index, and a value at a time. */
  async function pieceTogether(id: string): Promise<Row> {
    if (!places) {
      places = new Map();
      for await (const rows of scan(sql, table, 'id', 'rowid'))
        for (const row of rows) places.set(row.id, row.place);
    }
    const row: Row = {};
    for (const column of places.has(id) ? columns : []) {
      const values = await tryQuery(sql, `SELECT ${column} FROM ${table} WHERE rowid = ?`, [
        places.get(id) ?? null,
      ]);
      Object.assign(row, values?.[0]);
    }
    return row;
  }

  return async (ids) => {
    const rows = await tryQuery(
      sql,
      `SELECT ${columns.join()} FROM ${table} WHERE id IN ${placeholders(ids.length)}`,
      ids,
    );
    const found = new Map<unknown, Row>(rows?.map((row) => [row.id, row]));
    for (const id of ids) if (!found.has(id)) found.set(id, await pieceTogether(id));
    return found;
  };
}

/** An index still lists the rows of a lost page, and some hold their day. */
async function lostIn(sql: Sql, kind: RecordKind, { after, before }: Gap): Promise<Loss[]> {
  if (shelfOf(kind).key === 'day') {
    const [day, until] = [after && after + 1, before && before - 1].map((edge) =>
      edge ? dayFromNumber(edge) : undefined,
    );
    return [{ kind, extent: 'several', day, until }];
  }
  let best: Row[] | null = null;
  for (const index of (await namesOf(sql, 'index_list', kind)) ?? []) {
    const columns = (await namesOf(sql, 'index_info', index)) ?? [];
    if (!columns.length || (best && !columns.includes('day'))) continue;
    const listed = await tryQuery(
      sql,
      `SELECT ${columns.join()} FROM ${kind} INDEXED BY "${index}" WHERE +rowid > ? AND +rowid < ? ORDER BY ${columns[0]}`,
      [after ?? 0, before ?? Number.MAX_SAFE_INTEGER],
    );
    best = listed ?? best;
  }
  if (best) return best.map((row) => ({ ...labelOf(kind, row), extent: 'record' }));
  return [{ kind, extent: kind === 'profile' ? 'record' : 'several' }];
}

function decoded(kind: RecordKind, row: Row): Record<string, unknown> {
  const present = COLUMNS[kind].filter(({ name }) => name in row);
  return Object.fromEntries(
    present.map((column) => {
      try {
        return [column.name, decodeValue(column, row[column.name])];
      } catch {
        // The record's check names the field.
        return [column.name, Symbol('unreadable')];
      }
    }),
  );
}

/** Yields the records in the order of `RECORD_KINDS`, each of which has passed its check, and fills `losses`. */
export async function* salvage(sql: Sql, losses: Loss[]): AsyncGenerator<Batch> {
  const bodies = new Map<unknown, Body>();

  /** Where the measures that a record was calculated with are lost, its subject's present ones take their place. */
  function standIns({ athleteId = null, startedAt }: Record<string, unknown>): Record<string, unknown> {
    const body = bodies.get(athleteId);
    return body ? { body, physiology: resolvePhysiology(body, Number(startedAt)), poseModel: 'full' } : {};
  }

  function checked(kind: RecordKind, row: Row): AnyRecord[] {
    const given = decoded(kind, row);
    const { record, fault } = mend(kind, given, () => standIns(given));
    if (fault !== null) losses.push({ ...labelOf(kind, given), extent: record ? 'details' : 'record' });
    if (record && 'birthYear' in record) bodies.set(kind === 'profile' ? null : record.id, record);
    return record ? [record] : [];
  }

  for (const kind of RECORD_KINDS) {
    const { key, details } = shelfOf(kind);
    // An older format may lack the table.
    if ((await namesOf(sql, 'table_info', kind))?.length === 0) continue;
    const detailsOf = details ? await detailsReader(sql, details) : null;
    const gaps: Gap[] = [];
    for await (const rows of scan(sql, kind, '*', key === 'day' ? 'day' : 'rowid', gaps)) {
      const bulk = await detailsOf?.(rows.map(({ id }) => String(id)));
      yield { kind, records: rows.flatMap((row) => checked(kind, { ...bulk?.get(row.id), ...row })) };
    }
    for (const gap of gaps) for (const loss of await lostIn(sql, kind, gap)) losses.push(loss);
  }
}
