import type { DayKey } from '@/shared/domain/day';
import type { CheckIn, Competition } from '@/shared/domain/wellness.types';

import { selectionOf } from './columns';
import type { Database } from './database';
import { remove, save, select, selectByKey } from './rows';

export const checkInsIn = (database: Database) => ({
  get: (day: DayKey): Promise<CheckIn | null> => database.read((sql) => selectByKey(sql, 'checkIns', day)),

  save: (checkIn: CheckIn): Promise<void> =>
    database.write(async (sql, changed) => {
      await save(sql, 'checkIns', [checkIn]);
      changed(['checkIns'], checkIn.day);
    }),

  remove: (day: DayKey): Promise<void> =>
    database.write(async (sql, changed) => {
      await remove(sql, 'checkIns', [day]);
      changed(['checkIns'], day);
    }),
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
