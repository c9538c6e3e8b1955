import { sql } from "drizzle-orm";
import { integer, sqliteTable } from "drizzle-orm/sqlite-core";

import { Database, type Reader } from "@/database/Database";
import { FakeSqlite } from "@/test/fakes/FakeSqlite";

const numbers = sqliteTable("numbers", { value: integer() });
const others = sqliteTable("others", { value: integer() });
const SCRIPTS = [
  "create table numbers (value);--> statement-breakpoint\ncreate table others (value);",
];

const selectNumbers = (reader: Reader) => reader.select().from(numbers);

let database: Database;

beforeEach(async () => {
  const context = { createUuid: () => crypto.randomUUID(), getTime: Date.now };
  database = new Database(await new FakeSqlite().openDatabase("test.db"), context);
  await database.migrate(SCRIPTS);
});

const insertValue = (table: typeof numbers | typeof others, value: number) =>
  database.write(async (transaction) => transaction.insert(table).values({ value }));

async function watchNumbers() {
  const onResult = jest.fn();
  const stopWatching = database.watch(selectNumbers, onResult, onResult);
  await waitUntilIdle();
  onResult.mockClear();
  return { onResult, stopWatching };
}

async function waitUntilIdle() {
  await database.read(selectNumbers);
}

test("a failed transaction does not affect one that overlaps it", async () => {
  const failedWrite = database.write(async (transaction) => {
    await transaction.insert(numbers).values({ value: 1 });
    throw new Error("Expected failure");
  });

  await Promise.allSettled([failedWrite, insertValue(numbers, 2)]);

  expect(await database.read(selectNumbers)).toEqual([{ value: 2 }]);
});

test("migrate applies only the new scripts", async () => {
  await insertValue(numbers, 1);

  await database.migrate([...SCRIPTS, "update numbers set value = value + 1"]);

  expect(await database.read(selectNumbers)).toEqual([{ value: 2 }]);
});

test("a failed migration changes nothing", async () => {
  const script = "drop table numbers;--> statement-breakpoint\ninvalid";

  await expect(database.migrate([...SCRIPTS, script])).rejects.toThrow();

  expect(await database.read(selectNumbers)).toEqual([]);
});

test("get returns one row", async () => {
  await insertValue(numbers, 1);

  expect(await database.read((reader) => selectNumbers(reader).get())).toEqual({ value: 1 });
});

test("watch reruns once after queued writes to its table", async () => {
  const { onResult } = await watchNumbers();

  await Promise.all([insertValue(numbers, 1), insertValue(numbers, 2)]);
  await waitUntilIdle();

  expect(onResult.mock.calls).toEqual([[[{ value: 1 }, { value: 2 }]]]);
});

test("watch ignores a write to another table", async () => {
  const { onResult } = await watchNumbers();

  await insertValue(others, 1);
  await waitUntilIdle();

  expect(onResult).not.toHaveBeenCalled();
});

test("watch follows the tables of a subquery", async () => {
  const onResult = jest.fn();
  database.watch(
    (reader) => reader.get(sql`select (select count(*) from ${others})`),
    onResult,
    onResult,
  );

  await insertValue(others, 1);
  await waitUntilIdle();

  expect(onResult).toHaveBeenLastCalledWith([1]);
});

test("a stopped watch reports nothing", async () => {
  const { onResult, stopWatching } = await watchNumbers();

  stopWatching();
  await insertValue(numbers, 1);
  await waitUntilIdle();

  expect(onResult).not.toHaveBeenCalled();
});
