import { buildTideTable, parseLocalTime } from "@/test/tides/factories";
import { getHeightAt, getStageAt, getUtcOffsetAt, selectEventsInRange } from "@/tides/tableLookup";

const table = buildTideTable({ dayCount: 2 });

test("interpolates between the half-hourly heights to within 2 mm", () => {
  const expected = 3 - 2 * Math.cos((5.75 * Math.PI) / 6);

  expect(Math.abs(getHeightAt(table, parseLocalTime("05-01T05:45"))! - expected)).toBeLessThan(
    0.002,
  );
});

test("has a height at the last instant of the table", () => {
  expect(getHeightAt(table, parseLocalTime("05-03T00:00"))).toBeCloseTo(1);
});

test.each(["04-30T23:59", "05-03T00:01"])("returns null outside the table, at %s", (localTime) => {
  const time = parseLocalTime(localTime);

  const values = [getHeightAt, getStageAt].map((lookUp) => lookUp(table, time));

  expect(values).toEqual([null, null]);
});

test("returns null for an area without a station", () => {
  const skyTable = { ...table, station: null, heights: [], extremes: [], stages: [] };
  const time = parseLocalTime("05-01T00:00");

  const values = [getHeightAt, getStageAt].map((lookUp) => lookUp(skyTable, time));

  expect(values).toEqual([null, null]);
});

test("a stage starts at its own instant", () => {
  expect(getStageAt(table, parseLocalTime("05-01T04:59"))).toBe("flood");
  expect(getStageAt(table, parseLocalTime("05-01T05:00"))).toBe("high");
});

test("follows a clock change", () => {
  const change = { start: "2027-05-02T01:00:00Z", minutes: 0 };
  const changingTable = { ...table, utcOffsets: [...table.utcOffsets, change] };

  expect(getUtcOffsetAt(changingTable, Date.parse(change.start) - 1)).toBe(60);
  expect(getUtcOffsetAt(changingTable, Date.parse(change.start))).toBe(0);
});

test("an event at midnight belongs to the day that starts then", () => {
  const range = { start: parseLocalTime("05-01T00:00"), end: parseLocalTime("05-02T00:00") };

  expect(selectEventsInRange(table.extremes, range)).toEqual(table.extremes.slice(0, 4));
});
