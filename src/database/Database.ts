import { Mutex } from "async-mutex";
import { sql } from "drizzle-orm";
import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";
import { drizzle, type SqliteRemoteResult } from "drizzle-orm/sqlite-proxy";

import type { SqliteConnection, SqlValue } from "@/services/sqlite";

interface WriteContext {
  createUuid(): string;
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
}

export type Reader = BaseSQLiteDatabase<"async", SqliteRemoteResult>;
export type Transaction = Reader & WriteContext;
export type Query<Result> = (reader: Reader) => PromiseLike<Result>;
type CommitListener = (tableNames: ReadonlySet<string>) => void;

// drizzle writes keywords in lower case and quotes every table name.
const READ_TABLE_PATTERN = /(?:from|join) "(\w+)"/g;
const WRITTEN_TABLE_PATTERN = /^(?:insert into|update|delete from) "(\w+)"/;

/**
 * One SQLite connection. A mutex runs one `read` or `write` at a time, so a callback must use
 * its argument: calling `read` or `write` inside it deadlocks.
 */
export class Database {
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<CommitListener>();
  private readonly orm: Reader;
  private readTables = new Set<string>();
  private writtenTables = new Set<string>();

  constructor(
    private readonly connection: SqliteConnection,
    private readonly context: WriteContext,
  ) {
    this.orm = drizzle(this.executeStatement.bind(this), undefined, { casing: "snake_case" });
  }

  read<Result>(query: Query<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => query(this.orm));
  }

  /** Runs `action` in a transaction, which is rolled back when it throws. */
  write<Result>(action: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      const tableNames = (this.writtenTables = new Set<string>());
      const result = await this.orm.transaction((transaction) =>
        action(Object.assign(transaction, this.context)),
      );
      this.listeners.forEach((listener) => listener(tableNames));
      return result;
    });
  }

  subscribe(listener: CommitListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Runs `query` now, and again after each commit that writes a table which it read. */
  watch<Result>(
    query: Query<Result>,
    onResult: (result: Result) => void,
    onError: (error: unknown) => void,
  ): () => void {
    let tableNames = new Set<string>();
    let isQueued = false;
    const runQuery = () => {
      isQueued = true;
      this.read(async (reader) => {
        isQueued = false;
        tableNames = this.readTables = new Set();
        try {
          return await query(reader);
        } finally {
          this.readTables = new Set();
        }
      }).then(
        (result) => this.listeners.has(listener) && onResult(result),
        (error) => this.listeners.has(listener) && onError(error),
      );
    };
    const listener: CommitListener = (writtenTables) => {
      if (!isQueued && [...writtenTables].some((name) => tableNames.has(name))) runQuery();
    };
    runQuery();
    return this.subscribe(listener);
  }

  /** Applies the scripts, in drizzle-kit's format, that this database has not run yet. */
  async migrate(scripts: string[]): Promise<void> {
    await this.read((reader) => reader.run(sql`pragma journal_mode = wal`));
    await this.write(async (transaction) => {
      const [[appliedCount]] = await transaction.values<[number]>(sql`pragma user_version`);
      for (const [offset, script] of scripts.slice(appliedCount).entries()) {
        for (const statement of script.split("--> statement-breakpoint")) {
          await transaction.run(sql.raw(statement));
        }
        await transaction.run(sql.raw(`pragma user_version = ${appliedCount + offset + 1}`));
      }
    });
  }

  /** Closes the connection after the queued reads and writes. */
  close(): Promise<void> {
    this.listeners.clear();
    return this.mutex.runExclusive(() => this.connection.close());
  }

  private async executeStatement(statement: string, parameters: SqlValue[], method: string) {
    for (const [, name] of statement.matchAll(READ_TABLE_PATTERN)) this.readTables.add(name);
    const writtenTable = WRITTEN_TABLE_PATTERN.exec(statement)?.[1];
    if (writtenTable) this.writtenTables.add(writtenTable);
    const rows = await this.connection.execute(statement, parameters);
    return { rows: method === "get" ? rows[0] : rows };
  }
}
