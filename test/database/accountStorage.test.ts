import { act, renderHook, waitFor } from "@testing-library/react-native";
import { eq } from "drizzle-orm";

import { catches } from "@/catches/tables";
import {
  eraseAccountStorage,
  getAccountStorage,
  moveAccountStorage,
  readDatabase,
  writeDatabase,
} from "@/database/accountStorage";
import type { Reader } from "@/database/Database";
import { useLiveQuery } from "@/database/useLiveQuery";
import { outbox } from "@/sync/tables";
import { appendTrackPoints, selectTrack } from "@/sync/tracks";
import { services } from "@/test/environment";
import { signIn } from "@/test/renderApp";
import { createCatch } from "@/test/sync/factories";

const selectCatches = (reader: Reader, species?: string) =>
  reader
    .select()
    .from(catches)
    .where(species === undefined ? undefined : eq(catches.species, species));
const selectChangeIds = (reader: Reader) =>
  reader.select({ id: outbox.id }).from(outbox).orderBy(outbox.sequence);

async function createCatchWithPhoto() {
  const photoId = await (await getAccountStorage()).photos.addPhoto("file:///camera/1.jpg");
  return writeDatabase((transaction) => createCatch(transaction, { photoId }));
}

beforeEach(() => signIn({ id: "first" }));

test("another account on the phone sees none of the records", async () => {
  await writeDatabase(createCatch);

  await signIn({ id: "second" });

  expect(await readDatabase(selectCatches)).toEqual([]);
});

test("erasing an account removes its database and photos", async () => {
  await createCatchWithPhoto();

  await eraseAccountStorage("first");

  expect([services.sqlite.databases.size, services.files.contents.size]).toEqual([0, 0]);
});

test("a merge moves unsynced records, changes, track points and photos", async () => {
  const row = await createCatchWithPhoto();
  const points = [{ lat: 50, lon: -1, t: 1 }];
  await writeDatabase((transaction) => appendTrackPoints(transaction, row.sessionId, points));
  const changeIds = await readDatabase(selectChangeIds);

  await moveAccountStorage("first", "second");
  await signIn({ id: "second" });

  expect(await readDatabase(selectCatches)).toEqual([row]);
  expect(await readDatabase(selectChangeIds)).toEqual(changeIds);
  expect(await readDatabase((reader) => selectTrack(reader, row.sessionId))).toEqual(points);
  expect([...services.files.contents.keys()]).toEqual([`photos/second/${row.photoId}.jpg`]);
});

test("useLiveQuery shows a new record", async () => {
  const { result } = renderHook(() => useLiveQuery(selectCatches, undefined));
  await waitFor(() => expect(result.current.data).toEqual([]));

  await act(() => writeDatabase(createCatch));

  await waitFor(() => expect(result.current.data).toHaveLength(1));
});

test("useLiveQuery follows its arguments", async () => {
  await writeDatabase((transaction) => createCatch(transaction, { species: "bass" }));
  const { result, rerender } = renderHook((id: string) => useLiveQuery(selectCatches, id), {
    initialProps: "bass",
  });
  await waitFor(() => expect(result.current.data).toHaveLength(1));

  rerender("cod");

  await waitFor(() => expect(result.current).toMatchObject({ data: [], isLoading: false }));
});
