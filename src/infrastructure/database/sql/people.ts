import { RECORD_SCHEMAS } from '../records/schemas';
import type { Repository } from '../repository.types';
import type { Database } from './database';
import { insert, OVERWRITE, putSingle, removeWhereIn, select, selectOne } from './rows';

export const profileIn = (database: Database): Repository['profile'] => ({
  get: () => database.read((sql) => selectOne(sql, 'SELECT * FROM profile')),
  save: (profile) =>
    database.write((sql) => putSingle(sql, 'profile', RECORD_SCHEMAS.profile.parse(profile))),
});

export const entitlementIn = (database: Database): Repository['entitlement'] => ({
  get: () => database.read((sql) => selectOne(sql, 'SELECT * FROM entitlement')),
  save: (given) =>
    database.write((sql) =>
      putSingle(sql, 'entitlement', given && { plan: given.plan, premiumUntil: given.premiumUntil }),
    ),
});

export const athletesIn = (database: Database): Repository['athletes'] => ({
  list: () =>
    database.read((sql) =>
      select(
        sql,
        `SELECT athletes.*, count(tests.id) AS testCount, max(tests.day) AS lastTestDay
         FROM athletes LEFT JOIN tests ON tests.athleteId = athletes.id
         GROUP BY athletes.id ORDER BY createdAt DESC, athletes.id DESC`,
      ),
    ),
  get: (id) => database.read((sql) => selectOne(sql, 'SELECT * FROM athletes WHERE id = ?', [id])),
  save: (athlete) =>
    database.write((sql) => insert(sql, 'athletes', [RECORD_SCHEMAS.athletes.parse(athlete)], OVERWRITE)),
  remove: (id) => database.write((sql) => removeWhereIn(sql, 'athletes', 'id', [id])),
});
