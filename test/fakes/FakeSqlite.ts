import initSqlJs, { type Database } from "sql.js";

import type { SqliteConnection, SqliteService } from "@/services/sqlite";

/** Real SQLite in memory. A database keeps its content when it is closed and opened again. */
export class FakeSqlite implements SqliteService {
  readonly databases = new Map<string, Database>();

  async openDatabase(name: string): Promise<SqliteConnection> {
    const database = this.databases.get(name) ?? new (await initSqlJs()).Database();
    this.databases.set(name, database);
    let isOpen = true;
    return {
      async execute(statement, parameters) {
        if (!isOpen) throw new Error(`The connection to name=${name} is closed.`);
        const prepared = database.prepare(statement, parameters);
        const rows = [];
        try {
          while (prepared.step()) rows.push(prepared.get());
        } finally {
          prepared.free();
        }
        return rows;
      },
      async close() {
        isOpen = false;
      },
    };
  }

  async deleteDatabase(name: string): Promise<void> {
    this.databases.get(name)?.close();
    this.databases.delete(name);
  }
}
