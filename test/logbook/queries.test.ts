import { readDatabase } from "@/database/accountStorage";
import type { LogbookFilter } from "@/logbook/filters";
import { type LogbookView, selectListItems } from "@/logbook/listItems";
import { selectPersonalBests, selectTotals } from "@/logbook/queries";
import { MACKEREL, storeTrip } from "@/test/logbook/factories";
import { signIn } from "@/test/renderApp";

beforeEach(() => signIn());

function readList(filter: LogbookFilter = {}, view: LogbookView = "trips", limit = 20) {
  return readDatabase((reader) => selectListItems(reader, view, filter, limit));
}

async function readKinds() {
  return (await readList()).items.map((item) => (item.kind === "section" ? item.name : item.kind));
}

test("drafts and plans come before the months", async () => {
  await storeTrip({}, [{ isDraft: true, species: null }]);
  await storeTrip({ status: "planned", start: null, end: null });

  expect(await readKinds()).toEqual(["drafts", "catch", "planned", "trip", "month", "trip"]);
});

test("an implicit session is listed as its catch", async () => {
  await storeTrip({ isImplicit: true }, [{}]);

  expect(await readKinds()).toEqual(["month", "catch"]);
});

test("a cancelled session is listed only with a catch", async () => {
  await storeTrip({ status: "cancelled" });
  expect((await readList()).isLogbookEmpty).toBe(true);

  await storeTrip({ status: "cancelled" }, [{}]);
  expect(await readKinds()).toEqual(["month", "trip"]);
});

describe.each(["trips", "catches"] as const)("the %s view", (view) => {
  test.each([{ species: MACKEREL }, { spot: "Pier's end" }, { year: "2027" }])(
    "filters by %p",
    async (filter) => {
      // 00:30 on 1 January at the trip's UTC offset.
      const time = "2026-12-31T23:30:00.000Z";
      await storeTrip({}, [{}]);
      const values = { spotName: "Pier's end", start: time, end: time };
      const trip = await storeTrip(values, [{ species: MACKEREL, time }]);

      const { items } = await readList(filter, view);

      const expectedId = view === "trips" ? trip.id : trip.catches[0].id;
      expect(items.map(({ id }) => id)).toEqual(["2027-01-01", expectedId]);
    },
  );

  test("reports a further page", async () => {
    await storeTrip({}, [{}]);
    await storeTrip({}, [{}]);

    expect((await readList({}, view, 1)).hasMore).toBe(true);
    expect((await readList({}, view, 3)).hasMore).toBe(false);
  });
});

test("totals leave out pauses, drafts and implicit sessions", async () => {
  const pauses = [{ start: "2026-05-16T07:00:00.000Z", end: "2026-05-16T07:30:00.000Z" }];
  await storeTrip({ pauses }, [{ quantity: 6 }, { isDraft: true, lengthCm: 90 }]);
  await storeTrip({ isImplicit: true }, [{ lengthCm: 41 }]);

  expect(await readDatabase((reader) => selectTotals(reader, {}))).toEqual({
    tripCount: 1,
    fishingHours: 2.5,
    fishCount: 7,
    longestCm: 41,
  });
});

test("personal bests are the longest and the heaviest of each species", async () => {
  const { catches } = await storeTrip({}, [
    { lengthCm: 60, weightKg: 2 },
    { lengthCm: 58, weightKg: 2.4 },
    { species: MACKEREL, lengthCm: 31 },
    { lengthCm: 40, weightKg: 1 },
  ]);

  expect(await readDatabase(selectPersonalBests)).toMatchObject(catches.slice(0, 3));
});
