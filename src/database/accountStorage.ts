/** Each account has its own database and photo directory, so another account never sees them. */
import { randomUUID } from "expo-crypto";

import { accountState } from "@/account/accountState";
import { Database, type Query, type Transaction } from "@/database/Database";
import migrationIndex from "@/database/migrations/migrations";
import { getServices, type Services } from "@/services/services";
import { type AccountStorage, copyUnsyncedData } from "@/sync/copyUnsyncedData";
import { PhotoStore } from "@/sync/PhotoStore";

const openStorages = new WeakMap<Services, Map<string, Promise<AccountStorage>>>();

const getDatabaseName = (accountId: string) => `account-${accountId}.db`;
const getPhotoDirectory = (accountId: string) => `photos/${accountId}`;

function getOpenStorages(): Map<string, Promise<AccountStorage>> {
  const storages = openStorages.get(getServices()) ?? new Map();
  openStorages.set(getServices(), storages);
  return storages;
}

async function openStorage(accountId: string): Promise<AccountStorage> {
  const { clock, files, sqlite } = getServices();
  const connection = await sqlite.openDatabase(getDatabaseName(accountId));
  const context = { createUuid: randomUUID, getTime: () => clock.getTime() };
  const database = new Database(connection, context);
  await database.migrate(Object.values(migrationIndex.migrations));
  return { database, photos: new PhotoStore(database, files, getPhotoDirectory(accountId)) };
}

/** Opens the storage on first use, which can be in a background task. */
export async function getAccountStorage(
  accountId = accountState.user?.id,
): Promise<AccountStorage> {
  if (!accountId) throw new Error("getAccountStorage() was called while no account is set.");
  const storages = getOpenStorages();
  const storage = storages.get(accountId) ?? openStorage(accountId);
  storages.set(accountId, storage);
  try {
    return await storage;
  } catch (error) {
    storages.delete(accountId);
    throw error;
  }
}

export async function readDatabase<Result>(query: Query<Result>): Promise<Result> {
  return (await getAccountStorage()).database.read(query);
}

export async function writeDatabase<Result>(
  action: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return (await getAccountStorage()).database.write(action);
}

/** Deletes the account's database and photos. Call `stopAccountSync` first. */
export async function eraseAccountStorage(accountId: string): Promise<void> {
  const { database } = await getAccountStorage(accountId);
  await database.close();
  await getServices().sqlite.deleteDatabase(getDatabaseName(accountId));
  await getServices().files.removeDirectory(getPhotoDirectory(accountId));
  getOpenStorages().delete(accountId);
}

/** Follows the server's merge of two accounts. Call `stopAccountSync` first. */
export async function moveAccountStorage(sourceId: string, targetId: string): Promise<void> {
  if (sourceId === targetId) return;
  await copyUnsyncedData(await getAccountStorage(sourceId), await getAccountStorage(targetId));
  await eraseAccountStorage(sourceId);
}
