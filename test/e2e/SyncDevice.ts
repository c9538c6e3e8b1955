import { randomUUID } from "node:crypto";

import axios, { AxiosError, type InternalAxiosRequestConfig } from "axios";
import { readMigrationFiles } from "drizzle-orm/migrator";

import type { SyncTable } from "@/api/generated";
import { type Client, createClient } from "@/api/generated/client";
import { Database, type Transaction } from "@/database/Database";
import { exchangeChanges } from "@/sync/exchangeChanges";
import { PhotoStore } from "@/sync/PhotoStore";
import type { AnyRow } from "@/sync/rows";
import { SYNCED_TABLES } from "@/sync/syncedTables";
import { selectSyncIssues } from "@/sync/syncState";
import { FakeClock } from "@/test/fakes/FakeClock";
import { FakeFiles } from "@/test/fakes/FakeFiles";
import { FakeSqlite } from "@/test/fakes/FakeSqlite";

import { API_URL } from "./environment";

/** Handles one request, and may call `send` any number of times. */
export type Network = <Response>(send: () => Promise<Response>) => Promise<Response>;

const MIGRATION_SCRIPTS = readMigrationFiles({ migrationsFolder: "src/database/migrations" }).map(
  (migration) => migration.sql.join("--> statement-breakpoint"),
);
const sendRequest = axios.getAdapter("http");

export const createNetworkError = () => new AxiosError("Network Error", AxiosError.ERR_NETWORK);

export async function createAccessToken(): Promise<string> {
  return (await axios.post(`${API_URL}/auth/device`, {})).data.access;
}

/** The app's database and sync engine without its screens, connected to the real server. */
export class SyncDevice {
  readonly clock = new FakeClock();
  readonly client: Client;
  database!: Database;
  photos!: PhotoStore;
  private readonly files = new FakeFiles();
  private readonly sqlite = new FakeSqlite();
  private nextNetwork: Network | undefined;

  private constructor(accessToken: string) {
    const adapter = (config: InternalAxiosRequestConfig) => {
      const network: Network = this.nextNetwork ?? ((send) => send());
      this.nextNetwork = undefined;
      return network(() => sendRequest(config));
    };
    const instance = axios.create({ adapter });
    this.client = createClient({
      axios: instance,
      baseURL: API_URL,
      auth: accessToken,
      throwOnError: true,
    });
  }

  static async create(accessToken: string): Promise<SyncDevice> {
    const device = new SyncDevice(accessToken);
    await device.restart();
    return device;
  }

  /** Keeps only what is in SQLite and in files. */
  async restart(): Promise<void> {
    await this.database?.close();
    const context = { createUuid: randomUUID, getTime: () => this.clock.getTime() };
    this.database = new Database(await this.sqlite.openDatabase("account.db"), context);
    await this.database.migrate(MIGRATION_SCRIPTS);
    this.photos = new PhotoStore(this.database, this.files, "photos");
  }

  write<Result>(action: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return this.database.write(action);
  }

  /** `network` handles the first request. */
  sync(network?: Network): Promise<void> {
    this.nextNetwork = network;
    return exchangeChanges(this.database, { client: this.client });
  }

  listRows(table: SyncTable): Promise<AnyRow[]> {
    const source = SYNCED_TABLES[table];
    return this.database.read((reader) => reader.select().from(source).orderBy(source.id));
  }

  listAllRows(): Promise<AnyRow[][]> {
    const tables = Object.keys(SYNCED_TABLES) as SyncTable[];
    return Promise.all(tables.map((table) => this.listRows(table)));
  }

  listIssues() {
    return this.database.read(selectSyncIssues);
  }
}
