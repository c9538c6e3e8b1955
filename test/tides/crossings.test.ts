import { buildMarker, buildTideTable, parseLocalTime } from "@/test/tides/factories";
import { findCrossings, listDepartures } from "@/tides/crossings";

const table = buildTideTable();
const day = { start: parseLocalTime("05-17T00:00"), end: parseLocalTime("05-18T00:00") };

test("finds the cover and uncover times of a day, rounded down to the minute", () => {
  expect(findCrossings(table, buildMarker().heightM, day)).toEqual([
    { type: "cover", time: parseLocalTime("05-17T02:00") },
    { type: "uncover", time: parseLocalTime("05-17T09:59") },
    { type: "cover", time: parseLocalTime("05-17T14:00") },
    { type: "uncover", time: parseLocalTime("05-17T21:59") },
  ]);
});

test("finds a marker that only the top of the tide covers", () => {
  expect(findCrossings(table, 4.99, day)[0].time).toBe(parseLocalTime("05-17T05:48"));
});

test.each([0.5, 5.5])("a marker at %d m, outside the tide's range, has no crossing", (heightM) => {
  expect(findCrossings(table, heightM, day)).toEqual([]);
});

test("the deadline is the margin before the marker covers", () => {
  const marker = buildMarker({ marginMinutes: 45 });

  expect(listDepartures(table, marker, parseLocalTime("05-17T11:03"))[0]).toEqual({
    deadline: parseLocalTime("05-17T13:15"),
    coverTime: parseLocalTime("05-17T14:00"),
  });
});

test("keeps an overdue departure while the marker is still dry", () => {
  const [departure] = listDepartures(table, buildMarker(), parseLocalTime("05-17T13:50"));

  expect(departure.deadline).toBe(parseLocalTime("05-17T13:30"));
});
