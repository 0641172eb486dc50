import type { Database } from './database';
import { insert, OVERWRITE } from './rows';

export type DraftKind = 'session' | 'test';

/** Finished work that is not saved yet, one of each kind. It is in no list, no figure and no backup. */
export const draftsIn = (database: Database) => ({
  get: <Draft>(kind: DraftKind): Promise<Draft | null> =>
    database.read(async (sql) => {
      const [row] = await sql.query<{ draft: string }>('SELECT draft FROM drafts WHERE kind = ?', [kind]);
      return row ? JSON.parse(row.draft) : null;
    }),

  /** Null removes it. */
  save: (kind: DraftKind, draft: object | null): Promise<void> =>
    database.write(async (sql, changed) => {
      if (draft) await insert(sql, 'drafts', ['kind', 'draft'], [{ kind, draft }], OVERWRITE);
      else await sql.query('DELETE FROM drafts WHERE kind = ?', [kind]);
      changed(['drafts']);
    }),
});
