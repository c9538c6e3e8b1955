import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import { expect, test as baseTest } from "@playwright/test";

import { createRecord, updateRecord } from "@/sync/records";
import { discardRejectedChanges } from "@/sync/rejections";
import { countUnsyncedRecords } from "@/sync/syncState";
import { appendTrackPoints, flushTrackPoints, selectTrack } from "@/sync/tracks";
import { createCatch, MARK_VALUES, SESSION_VALUES } from "@/test/sync/factories";

import { createAccessToken, SyncDevice } from "./SyncDevice";

const test = baseTest.extend<{ accessToken: string; phone: SyncDevice; tablet: SyncDevice }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  accessToken: async ({}, use) => use(await createAccessToken()),
  phone: async ({ accessToken }, use) => use(await SyncDevice.create(accessToken)),
  tablet: async ({ accessToken }, use) => use(await SyncDevice.create(accessToken)),
});

const ONE_PIXEL_PNG = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==",
  "base64",
);

async function createCatchWithPhoto(device: SyncDevice, content: Uint8Array) {
  const photoId = randomUUID();
  await device.photos.writePhoto(photoId, content);
  const { id } = await device.write((transaction) => createCatch(transaction, { photoId }));
  await device.sync();
  await device.photos.uploadPhotos({ client: device.client });
  return { catchId: id, photoId };
}

test("track writes, catches and a sync at the same moment lose nothing", async ({
  phone,
  tablet,
}) => {
  const { id: sessionId } = await phone.write((it) => createRecord(it, "sessions", SESSION_VALUES));
  const points = Array.from({ length: 150 }, (_, t) => ({ lat: 50.78, lon: -1.09, t }));

  for (let index = 0; index < points.length; index += 30) {
    await Promise.all([
      phone.sync(),
      phone.write((it) => appendTrackPoints(it, sessionId, points.slice(index, index + 30))),
      phone.write((it) => createCatch(it, { sessionId })),
    ]);
  }
  await phone.write((transaction) => flushTrackPoints(transaction, sessionId));
  await phone.sync();
  await tablet.sync();

  expect(await tablet.database.read((reader) => selectTrack(reader, sessionId))).toEqual(points);
  expect(await tablet.listRows("catches")).toHaveLength(5);
});

test("a logbook larger than a batch and a page reaches a second phone", async ({
  phone,
  tablet,
}) => {
  await phone.write(async (transaction) => {
    for (let index = 0; index < 260; index++) await createCatch(transaction);
  });

  await phone.sync();
  await tablet.sync();

  expect(await tablet.listRows("catches")).toHaveLength(260);
  expect(await tablet.listAllRows()).toEqual(await phone.listAllRows());
});

test("the server fills in pending conditions", async ({ phone }) => {
  await phone.write((transaction) => createCatch(transaction, { lat: 48.38, lon: -4.49 }));

  await phone.sync();

  const [row] = await phone.listRows("catches");
  expect(row.conditions).toMatchObject({ time: "2026-05-16T07:00:00Z" });
});

test("a photo reaches a second phone", async ({ phone, tablet }) => {
  const path = await createCatchWithPhoto(phone, ONE_PIXEL_PNG);

  await tablet.sync();
  await tablet.photos.downloadPhoto(path, { client: tablet.client });

  expect(await tablet.listRows("catches")).toMatchObject([{ isPhotoUploaded: true }]);
  const content = await tablet.photos.readPhoto(path.photoId);
  expect(Buffer.from(content ?? []).toString("latin1", 6, 10)).toBe("JFIF");
  expect(await phone.database.read(countUnsyncedRecords)).toBe(0);
});

test("a refused photo is flagged and its catch is kept", async ({ phone, tablet }) => {
  const { catchId } = await createCatchWithPhoto(phone, readFileSync("package.json"));

  await tablet.sync();

  expect((await phone.listIssues()).rejectedPhotos).toMatchObject([
    { recordId: catchId, rejection: { code: "invalid_image" } },
  ]);
  expect(await tablet.listRows("catches")).toHaveLength(1);
});

test("a rejected record stays on the phone with its reason", async ({ phone }) => {
  await phone.write((transaction) => createCatch(transaction, { lengthCm: 400 }));

  await phone.sync();

  expect(await phone.listRows("catches")).toMatchObject([{ lengthCm: 400 }]);
  const [{ rejection }] = (await phone.listIssues()).rejectedChanges;
  expect(rejection?.fields).toHaveProperty("lengthCm");
});

test("correcting a rejected session also uploads its catch", async ({ phone, tablet }) => {
  const values = { ...SESSION_VALUES, end: "2026-05-16T05:00:00.000Z" };
  const { id } = await phone.write((transaction) => createRecord(transaction, "sessions", values));
  await phone.write((transaction) => createCatch(transaction, { sessionId: id }));
  await phone.sync();

  await phone.write((transaction) => updateRecord(transaction, "sessions", id, SESSION_VALUES));
  await phone.sync();
  await tablet.sync();

  expect(await tablet.listRows("catches")).toMatchObject([{ sessionId: id }]);
  expect((await phone.listIssues()).rejectedChanges).toEqual([]);
});

test("discarding a rejected edit restores the server's value", async ({ phone }) => {
  const { id } = await phone.write((it) => createRecord(it, "marks", MARK_VALUES));
  await phone.write((transaction) => updateRecord(transaction, "marks", id, { name: "" }));
  await phone.sync();

  await phone.write((transaction) => discardRejectedChanges(transaction, id));
  await phone.sync();

  expect(await phone.listRows("marks")).toMatchObject([{ name: "Gully" }]);
});

test("a change that makes the server refuse its batch blocks no other", async ({
  phone,
  tablet,
}) => {
  const oversizedNotes = "x".repeat(3_000_000);
  for (const notes of ["first", oversizedNotes, "last"]) {
    await phone.write((transaction) => createCatch(transaction, { notes }));
  }

  await phone.sync();
  await tablet.sync();

  expect(await tablet.listRows("catches")).toHaveLength(2);
  expect(await phone.listRows("catches")).toHaveLength(3);
});
