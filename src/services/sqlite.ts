import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

export type SqlValue = string | number | null | Uint8Array;

export interface SqliteConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute(statement: string, parameters: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface SqliteService {
  openDatabase(name: string): Promise<SqliteConnection>;
  /** The database must exist and be closed. */
  deleteDatabase(name: string): Promise<void>;
}

export const deviceSqlite: SqliteService = {
  async openDatabase(name) {
    const database = await openDatabaseAsync(name);
    return {
      async execute(statement, parameters) {
        const prepared = await database.prepareAsync(statement);
        try {
          // Object rows would merge the columns of a join that have the same name.
          const result =
            await prepared.executeForRawResultAsync<Record<string, unknown>>(parameters);
          return await result.getAllAsync();
        } finally {
          await prepared.finalizeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: (name) => deleteDatabaseAsync(name),
};
