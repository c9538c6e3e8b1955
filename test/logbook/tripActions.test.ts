import { readDatabase } from "@/database/accountStorage";
import { findTrip } from "@/logbook/queries";
import { updateTrip, validateTripTimes } from "@/logbook/tripActions";
import { buildHour } from "@/test/analysis/factories";
import { storeTrip } from "@/test/logbook/factories";
import { signIn } from "@/test/renderApp";

const formatHour = (hour: string) => `2026-05-16T${hour}:00:00.000Z`;

test.each([
  ["06", "09", null],
  ["09", "06", "endBeforeStart"],
  ["06", "13", "futureEnd"],
  ["08", "09", "catchOutside"],
])("start=%s and end=%s give error=%s", (start, end, error) => {
  const trip = { start: formatHour(start), end: formatHour(end) };

  expect(validateTripTimes(trip, [formatHour("07")], Date.parse(formatHour("12")))).toBe(error);
});

describe("updateTrip", () => {
  beforeEach(() => signIn());

  test("clips the pauses to the new times", async () => {
    const { id } = await storeTrip({
      pauses: [{ start: formatHour("07"), end: formatHour("09") }],
    });

    await updateTrip(id, { end: formatHour("08") });

    const trip = await readDatabase((reader) => findTrip(reader, id));
    expect(trip?.pauses).toEqual([{ start: formatHour("07"), end: formatHour("08") }]);
  });

  test("an earlier start extends the tackle that was in use from the start", async () => {
    const tackle = { bait: "ragworm", technique: null };
    const { id } = await storeTrip({ tackleChanges: [{ ...tackle, time: formatHour("06") }] });

    await updateTrip(id, { start: formatHour("04") });

    const trip = await readDatabase((reader) => findTrip(reader, id));
    expect(trip?.tackleChanges).toEqual([{ ...tackle, time: formatHour("04") }]);
  });

  test("drops the recorded hours that no longer cover the trip", async () => {
    const { id } = await storeTrip({ conditions: [6, 7, 8, 9].map((hour) => buildHour(hour)) });

    await updateTrip(id, { start: formatHour("08"), end: formatHour("11") });

    const trip = await readDatabase((reader) => findTrip(reader, id));
    expect(trip?.conditions.map(({ time }) => time)).toEqual([formatHour("08"), formatHour("09")]);
  });

  test("moves only the catches without a position to another area", async () => {
    const { id } = await storeTrip({ areaId: "home" }, [{}, { lat: 50.7, lon: -1 }]);

    await updateTrip(id, { lat: 43.5, lon: -8.2 });

    const trip = await readDatabase((reader) => findTrip(reader, id));
    expect(trip?.areaId).toBeNull();
    expect(trip?.catches.map(({ lat }) => lat).sort()).toEqual([43.5, 50.7]);
  });
});
