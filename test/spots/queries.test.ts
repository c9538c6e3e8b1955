import "@/test/environment";

import { readDatabase, writeDatabase } from "@/database/accountStorage";
import { selectMarks, selectMySpots } from "@/spots/queries";
import { marks, savedSpots } from "@/spots/tables";
import { updateRecord } from "@/sync/records";
import { signIn } from "@/test/renderApp";
import { MARK_VALUES } from "@/test/sync/factories";

const LOCATED_VALUES = { areaId: "area", seawardBearingDeg: 180, exposureArcDeg: 120 };

async function editSyncedMark(values: object) {
  await writeDatabase(async (transaction) => {
    await transaction.insert(marks).values({ id: "mark", ...MARK_VALUES, ...LOCATED_VALUES });
    await updateRecord(transaction, "marks", "mark", values);
  });
  return (await readDatabase(selectMarks))[0];
}

beforeEach(() => signIn());

test("a renamed mark keeps its exposure", async () => {
  expect(await editSyncedMark({ name: "Ledge" })).toMatchObject(LOCATED_VALUES);
});

test("a moved mark has no exposure until it has synced", async () => {
  expect(await editSyncedMark({ lon: -2 })).toMatchObject({ areaId: null, exposureArcDeg: null });
});

test("a spot that was saved twice is listed once, under the spot's id", async () => {
  const values = { ...MARK_VALUES, spotId: "spot", type: "shore" as const };
  await writeDatabase(async (transaction) => {
    await transaction
      .insert(savedSpots)
      .values(["first", "second"].map((id) => ({ id, ...values })));
  });

  expect(await readDatabase(selectMySpots)).toMatchObject([{ id: "spot" }]);
});
