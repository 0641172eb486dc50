import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';
import { logError } from '../../errorLog';
import type { Connection, DatabaseFiles, SqlValue } from '../sql/sql.types';
import { DATABASE_NAME } from './databaseName';
import { storageHost } from './host';

// A browser cannot rename a database, so one is set aside by moving on to the next number.
const SET_ASIDE_KEY = `${DATABASE_NAME}.setAside`;
const NEWEST_KEY = `${DATABASE_NAME}.newest`;
const fileName = (setAside: number) => `${DATABASE_NAME}${setAside ? `-${setAside + 1}` : ''}.db`;
const countSetAside = async () => Number(await AsyncStorage.getItem(SET_ASIDE_KEY));

function connectionTo(database: SQLiteDatabase): Connection {
  let finalised: Promise<unknown> = Promise.resolve();

  // Finalising repeats a failure without its cause, which is all that the library's shorthands report.
  function finalise(statement: SQLiteStatement): Promise<unknown> {
    const done = statement.finalizeAsync().catch((error) => logError('database.finalize', error));
    return (finalised = finalised.then(() => done));
  }

  return {
    exec: (script) => database.execAsync(script),
    async query<Result>(source: string, params: SqlValue[] = []) {
      const statement = await database.prepareAsync(source);
      try {
        const rows = await (await statement.executeAsync<Result>(params)).getAllAsync();
        // A statement that has run to its end holds nothing, so the next need not wait for this.
        void finalise(statement);
        return rows;
      } catch (error) {
        await finalise(statement);
        throw error;
      }
    },
    close: () => finalised.then(() => database.closeAsync()),
  };
}

async function open(ahead: 0 | 1): Promise<Connection> {
  const setAside = await countSetAside();
  // Room for this one, and for the next in case this one turns out to be damaged.
  await storageHost.claim(setAside + 2);
  // Noted first, so that Delete all data finds the file even if the app is killed while it is being filled.
  if (ahead) await AsyncStorage.setItem(NEWEST_KEY, String(setAside + ahead));
  return connectionTo(await openDatabaseAsync(fileName(setAside + ahead), { useNewConnection: true }));
}

export const expoFiles: DatabaseFiles = {
  open: () => open(0),
  openNext: () => open(1),
  async setAside() {
    await AsyncStorage.setItem(SET_ASIDE_KEY, String((await countSetAside()) + 1));
  },
  async erase() {
    const unfinished = Number(await AsyncStorage.getItem(NEWEST_KEY));
    await AsyncStorage.removeItem(NEWEST_KEY);
    if (unfinished > (await countSetAside())) await deleteDatabaseAsync(fileName(unfinished));
    for (let file = await countSetAside(); file >= 0; file--) {
      await deleteDatabaseAsync(fileName(file));
      if (file > 1) await AsyncStorage.setItem(SET_ASIDE_KEY, String(file - 1));
      else await AsyncStorage.removeItem(SET_ASIDE_KEY);
    }
  },
};
