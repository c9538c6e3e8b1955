import { waitFor } from "@testing-library/react-native";

import { httpClient } from "@/api/httpClient";
import { createCatch, deleteCatch, saveCatch } from "@/catches/catchActions";
import { buildUnsavedCatch, createDraft } from "@/catches/newCatch";
import { findCatch, findSession, selectCatchCounts } from "@/catches/queries";
import { catches } from "@/catches/tables";
import { getAccountStorage, readDatabase, writeDatabase } from "@/database/accountStorage";
import { outbox } from "@/sync/tables";
import { api, services } from "@/test/environment";
import { MACKEREL, storeTrip } from "@/test/logbook/factories";
import { BASS } from "@/test/regulations/factories";
import { signIn } from "@/test/renderApp";

const CURRENT_TIME = "2026-05-20T12:00:00.000Z";
const PHOTO = { uri: "file:///cache/photo.jpg", time: null };

const readCatch = (id: string) => readDatabase((reader) => findCatch(reader, id));
const createPendingPromise = () => new Promise<never>(() => {});

beforeEach(async () => {
  services.clock.getTime = () => Date.parse(CURRENT_TIME);
  await signIn();
});

test("saving waits for neither the network nor a position", async () => {
  httpClient.defaults.adapter = createPendingPromise;
  services.location.getPermission = async () => "granted";
  services.location.getCurrentFix = createPendingPromise;

  const { id } = await createCatch({ species: BASS });

  expect(await readCatch(id)).toMatchObject({ syncState: "local", conditions: null, lat: null });
});

test("a catch joins the recording session and takes its tackle", async () => {
  const time = "2026-05-20T11:00:00.000Z";
  const tackleChanges = [{ time, bait: "ragworm", technique: null }];
  const session = await storeTrip({ status: "recording", start: time, end: null, tackleChanges });

  const record = await createCatch({ species: BASS });

  expect(record).toMatchObject({ sessionId: session.id, bait: "ragworm" });
});

test("a catch outside a session gets an implicit one, which follows its time", async () => {
  const time = "2026-05-19T08:00:00.000Z";
  const record = await createCatch({ species: BASS });

  await saveCatch(record, { time });

  const session = await readDatabase((reader) => findSession(reader, record.sessionId));
  expect(session).toMatchObject({ isImplicit: true, start: time, end: time });
});

test("a repeated id creates one catch", async () => {
  const id = crypto.randomUUID();

  await createCatch({ id, species: BASS });
  await createCatch({ id, species: BASS });

  expect(await readDatabase(selectCatchCounts)).toEqual({ [BASS]: 1 });
});

test("saving a catch that was deleted meanwhile stores it again", async () => {
  const record = await createCatch({ species: BASS });
  await deleteCatch(record.id);

  await saveCatch(record, { species: MACKEREL });

  expect(await readDatabase(selectCatchCounts)).toEqual({ [MACKEREL]: 1 });
});

test("a photo is stored as a draft that is not counted", async () => {
  const draft = await createDraft(PHOTO, {});

  expect(draft).toMatchObject({ isDraft: true, photoId: expect.any(String), time: CURRENT_TIME });
  expect(await readDatabase(selectCatchCounts)).toEqual({});
});

test("a gallery photo joins the trip during which it was taken", async () => {
  const trip = await storeTrip();
  const time = "2026-05-16T08:00:00.000Z";

  const draft = await createDraft({ ...PHOTO, time: Date.parse(time) }, {});

  expect(draft).toMatchObject({ sessionId: trip.id, time });
});

test("a catch added to a past trip defaults to its midpoint", async () => {
  const trip = await storeTrip();

  const draft = await createDraft(PHOTO, { sessionId: trip.id });

  expect(draft.time).toBe("2026-05-16T07:30:00.000Z");
});

test("a repeat copies the species and tackle but not the size", async () => {
  const first = await createCatch({ species: MACKEREL, bait: "feathers", lengthCm: 30 });

  const repeat = await readDatabase((reader) => buildUnsavedCatch(reader, { repeatId: first.id }));

  expect(repeat).toMatchObject({ species: MACKEREL, bait: "feathers", lengthCm: null });
});

describe("an uploaded catch with a photo", () => {
  async function storeUploadedCatch() {
    const { photos } = await getAccountStorage();
    const photoId = await photos.addPhoto(PHOTO.uri);
    const { id } = await createCatch({ species: BASS, photoId });
    await writeDatabase(async (transaction) => {
      await transaction.update(catches).set({ version: 1 });
      await transaction.delete(outbox);
    });
    return { id, photos, route: `PUT /catches/${id}/photos/${photoId}` };
  }

  test("is local until the photo is uploaded", async () => {
    const { id, photos, route } = await storeUploadedCatch();
    expect((await readCatch(id))?.syncState).toBe("local");

    api.setResponse(route, null);
    await photos.uploadPhotos({});

    expect((await readCatch(id))?.syncState).toBe("synced");
  });

  test("is kept and flagged when the photo is refused", async () => {
    const { id, photos, route } = await storeUploadedCatch();
    api.setError(route, 400, "invalid_image");

    await photos.uploadPhotos({});

    expect(await readCatch(id)).toMatchObject({ species: BASS, syncState: "rejected" });
  });
});

describe("a catch without a photo, in a session whose area is pending", () => {
  async function saveManualCatch() {
    const start = "2026-05-20T11:00:00.000Z";
    await storeTrip({ status: "recording", start, end: null, areaId: null, lat: 48.3, lon: -4.7 });
    const record = await readDatabase((reader) => buildUnsavedCatch(reader, {}));
    await saveCatch(record, { species: BASS, isDraft: false });
    const [{ id }] = await readDatabase((reader) => reader.select().from(catches));
    return id;
  }

  test("gets the position of the device", async () => {
    services.location.permission.state = "granted";
    services.location.moveTo(48.31, -4.71);

    const id = await saveManualCatch();

    await waitFor(async () => expect(await readCatch(id)).toMatchObject({ lat: 48.31 }));
  });

  test("gets the position of the session without a fix", async () => {
    const id = await saveManualCatch();

    expect(await readCatch(id)).toMatchObject({ lat: 48.3, lon: -4.7 });
  });
});
