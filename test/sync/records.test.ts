import { pairs } from "d3-array";

import type { SyncTable } from "@/api/generated";
import { catches } from "@/catches/tables";
import { getAccountStorage, readDatabase, writeDatabase } from "@/database/accountStorage";
import { applyResponse, applyResults } from "@/sync/applyResponse";
import { selectPendingChanges } from "@/sync/outbox";
import { createRecord, createRecords, deleteRecord, updateRecord } from "@/sync/records";
import { findRow } from "@/sync/rows";
import type { Row } from "@/sync/syncedTables";
import { buildSyncStateColumn, countUnsyncedRecords, dismissConflicts } from "@/sync/syncState";
import { appendTrackPoints, selectTrack } from "@/sync/tracks";
import { services } from "@/test/environment";
import { signIn } from "@/test/renderApp";
import { buildSyncResponse, createCatch, MARK_VALUES, SESSION_VALUES } from "@/test/sync/factories";

const listChanges = () => readDatabase((reader) => selectPendingChanges(reader, 100));
const getRow = (table: SyncTable, id: string) =>
  readDatabase((reader) => findRow(reader, table, id));
const updateCatch = (id: string, values: Partial<Row<"catches">>) =>
  writeDatabase((transaction) => updateRecord(transaction, "catches", id, values));

async function answerChanges(result: Partial<Parameters<typeof applyResults>[2][number]> = {}) {
  const batch = await listChanges();
  const results = batch.map(() => ({ rejection: null, losingValues: null, ...result }));
  await writeDatabase((transaction) => applyResults(transaction, batch, results));
}

async function createSyncedCatch() {
  const row = await writeDatabase(createCatch);
  await answerChanges();
  return row;
}

function pullCatch(record: Row<"catches">, version: number) {
  const response = buildSyncResponse();
  response.records.catches.push({ record, version });
  return writeDatabase((transaction) => applyResponse(transaction, [], response));
}

async function getSyncState() {
  const columns = { state: buildSyncStateColumn(catches.id) };
  return (await readDatabase((reader) => reader.select(columns).from(catches)))[0].state;
}

beforeEach(() => signIn());

describe("edits", () => {
  test("createRecords enqueues its rows in order across batches, with increasing clocks", async () => {
    const names = Array.from({ length: 250 }, (_, index) => `Mark ${index}`);
    const newRows = names.map((name) => ({ ...MARK_VALUES, name }));

    await writeDatabase((transaction) => createRecords(transaction, "marks", newRows));

    const changes = await readDatabase((reader) => selectPendingChanges(reader, 1000));
    expect(changes.map(({ values }) => values.name)).toEqual(names);
    expect(pairs(changes).every(([first, second]) => first.clock < second.clock)).toBe(true);
  });

  test("a rolled back edit leaves no change", async () => {
    const write = writeDatabase(async (transaction) => {
      await createCatch(transaction);
      throw new Error("Expected failure");
    });

    await expect(write).rejects.toThrow("Expected failure");
    expect(await listChanges()).toEqual([]);
  });

  test("a change has only the changed fields", async () => {
    const row = await createSyncedCatch();

    await updateCatch(row.id, { time: row.time, lengthCm: 40, bait: undefined });

    expect((await listChanges()).map((change) => change.values)).toEqual([{ lengthCm: 40 }]);
  });

  test("a change of one coordinate has both", async () => {
    const { id } = await writeDatabase((it) => createRecord(it, "marks", MARK_VALUES));

    await writeDatabase((transaction) => updateRecord(transaction, "marks", id, { lat: 51 }));

    expect((await listChanges())[1].values).toEqual({ lat: 51, lon: MARK_VALUES.lon });
  });

  test("the clock advances when the wall clock goes back", async () => {
    const { id } = await writeDatabase(createCatch);
    services.clock.offsetMs = -86_400_000;

    await updateCatch(id, { lengthCm: 40 });

    const [, creation, update] = await listChanges();
    expect(update.clock).toBeGreaterThan(creation.clock);
  });

  test("deleting a session deletes its catches and its track", async () => {
    const { id, sessionId } = await createSyncedCatch();
    await writeDatabase((it) => appendTrackPoints(it, sessionId, [{ lat: 50, lon: -1, t: 1 }]));

    await writeDatabase((transaction) => deleteRecord(transaction, "sessions", sessionId));

    expect((await listChanges()).map((change) => change.recordId)).toEqual([id, sessionId]);
    expect(await readDatabase((reader) => selectTrack(reader, sessionId))).toEqual([]);
  });

  test.each([true, false])("the last catch takes its session when isImplicit=%s", async (value) => {
    const values = { ...SESSION_VALUES, isImplicit: value };
    const session = await writeDatabase((it) => createRecord(it, "sessions", values));
    const { id } = await writeDatabase((it) => createCatch(it, { sessionId: session.id }));

    await writeDatabase((transaction) => deleteRecord(transaction, "catches", id));

    expect(await getRow("sessions", session.id)).toEqual(value ? undefined : session);
  });

  test("a session keeps the name of its deleted mark", async () => {
    const mark = await writeDatabase((it) => createRecord(it, "marks", MARK_VALUES));
    const values = { ...SESSION_VALUES, spotId: mark.id, spotName: mark.name };
    const { id } = await writeDatabase((it) => createRecord(it, "sessions", values));

    await writeDatabase((transaction) => deleteRecord(transaction, "marks", mark.id));

    expect(await getRow("sessions", id)).toMatchObject({ spotId: null, spotName: "Gully" });
  });
});

describe("pull", () => {
  test("keeps a pending edit and takes the other fields", async () => {
    const row = await createSyncedCatch();
    await updateCatch(row.id, { lengthCm: 40 });

    await pullCatch({ ...row, lengthCm: 30, weightKg: 2 }, 7);

    expect(await getRow("catches", row.id)).toMatchObject({ lengthCm: 40, weightKg: 2 });
  });

  test("does not restore a record with a pending deletion", async () => {
    const row = await createSyncedCatch();
    await writeDatabase((transaction) => deleteRecord(transaction, "catches", row.id));

    await pullCatch(row, 7);

    expect(await getRow("catches", row.id)).toBeUndefined();
  });

  test("does not advance the base version of a field that it could not show", async () => {
    const row = await createSyncedCatch();
    await updateCatch(row.id, { lengthCm: 40 });
    await pullCatch({ ...row, lengthCm: 30 }, 7);

    await updateCatch(row.id, { lengthCm: 50 });
    await updateCatch(row.id, { weightKg: 2 });

    expect((await listChanges()).map((change) => change.baseVersion)).toEqual([0, 0, 7]);
  });
});

describe("sync state", () => {
  test("is local until the server answers", async () => {
    await writeDatabase(createCatch);

    expect(await getSyncState()).toBe("local");
  });

  test.each([
    ["synced", {}],
    ["conflict", { losingValues: { lengthCm: 30 } }],
    ["rejected", { rejection: { code: "invalid", detail: "" } }],
  ])("becomes %s", async (expectedState, result) => {
    await writeDatabase(createCatch);

    await answerChanges(result);

    expect(await getSyncState()).toBe(expectedState);
  });

  test("is synced after a conflict is dismissed", async () => {
    const { id } = await writeDatabase(createCatch);
    await answerChanges({ losingValues: { lengthCm: 30 } });

    await writeDatabase((transaction) => dismissConflicts(transaction, id));

    expect(await getSyncState()).toBe("synced");
  });

  test("a session with a track and a catch with a photo are two unsynced records", async () => {
    const photoId = await (await getAccountStorage()).photos.addPhoto("file:///camera/1.jpg");
    const { sessionId } = await writeDatabase((it) => createCatch(it, { photoId }));
    const points = Array.from({ length: 70 }, (_, t) => ({ lat: 50, lon: -1, t }));
    await writeDatabase((transaction) => appendTrackPoints(transaction, sessionId, points));

    expect(await readDatabase(countUnsyncedRecords)).toBe(2);
  });
});

test("only old photo files that nothing refers to are deleted", async () => {
  const { photos } = await getAccountStorage();
  const [, usedId, losingId] = await Promise.all(["a", "b", "c"].map((it) => photos.addPhoto(it)));
  await writeDatabase((transaction) => createCatch(transaction, { photoId: usedId }));
  await answerChanges({ losingValues: { photoId: losingId } });
  services.clock.offsetMs = 86_400_000;
  const recentId = await photos.addPhoto("d");

  await photos.deleteUnusedPhotos();

  const expectedPaths = [usedId, losingId, recentId].map((id) => photos.getPath(id));
  expect([...services.files.contents.keys()].sort()).toEqual(expectedPaths.sort());
});
