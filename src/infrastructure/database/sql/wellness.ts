import type { DayKey } from '@/shared/domain/day';
import type { CheckIn, Competition } from '@/shared/domain/wellness.types';

import { selectionOf } from './columns';
import type { Database } from './database';
import { remove, save, select, selectByKey } from './rows';
import type { Sql } from './sql.types';

async function latestWeighIn(sql: Sql): Promise<{ day?: DayKey; weightKg?: number }> {
  const [latest = {}] = await sql.query<{ day: DayKey; weightKg: number }>(
    'SELECT day, weightKg FROM checkIns WHERE weightKg IS NOT NULL ORDER BY day DESC LIMIT 1',
  );
  return latest;
}

/** The profile's weight, which calories and power use, follows whenever the latest weigh-in changes. */
const changeCheckIn = (
  database: Database,
  day: DayKey,
  change: (sql: Sql) => Promise<unknown>,
): Promise<void> =>
  database.write(async (sql, changed) => {
    const before = await latestWeighIn(sql);
    await change(sql);
    changed(['checkIns'], day);
    const { day: weighed, weightKg } = await latestWeighIn(sql);
    if (!weightKg || (weighed === before.day && weightKg === before.weightKg)) return;
    await sql.query('UPDATE profile SET weightKg = ?, changedAt = ?', [weightKg, Date.now()]);
    changed(['profile']);
  });

export const checkInsIn = (database: Database) => ({
  get: (day: DayKey): Promise<CheckIn | null> => database.read((sql) => selectByKey(sql, 'checkIns', day)),

  save: (checkIn: CheckIn): Promise<void> =>
    changeCheckIn(database, checkIn.day, (sql) => save(sql, 'checkIns', [checkIn])),

  remove: (day: DayKey): Promise<void> =>
    changeCheckIn(database, day, (sql) => remove(sql, 'checkIns', [day])),
});

export const competitionsIn = (database: Database) => ({
  /** Earliest first. */
  list: (): Promise<Competition[]> =>
    database.read((sql) => select(sql, 'competitions', `${selectionOf('competitions')} ORDER BY day, id`)),

  save: (competition: Competition): Promise<void> =>
    database.write(async (sql, changed) => {
      await save(sql, 'competitions', [competition]);
      changed(['competitions']);
    }),

  remove: (id: string): Promise<void> =>
    database.write(async (sql, changed) => {
      await remove(sql, 'competitions', [id]);
      changed(['competitions']);
    }),
});
