export type SqlValue = string | number | null;
export type Row = Record<string, SqlValue>;

export interface Sql {
  /** Runs a script of statements without parameters. */
  exec(script: string): Promise<void>;
  query<Result = Row>(statement: string, params?: SqlValue[]): Promise<Result[]>;
}

export interface Connection extends Sql {
  close(): Promise<void>;
}

/** Where the database lives: expo-sqlite in the app, sql.js in tests. */
export interface DatabaseFiles {
  open(): Promise<Connection>;
  /** Opens the file that `setAside` would move on to. */
  openNext(): Promise<Connection>;
  /** Leaves the current file as it is, and makes `open` use a new one. */
  setAside(): Promise<void>;
  /** Removes the current file and those set aside. */
  erase(): Promise<void>;
}
