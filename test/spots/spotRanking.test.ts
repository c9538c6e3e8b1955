import { rankSpots } from "@/spots/spotRanking";
import { buildMark, buildWindow } from "@/test/spots/factories";

const CURRENT_TIME = Date.parse("2027-05-17T09:00:00Z");

test("ranks by day, then by score, and spots without a window by name", () => {
  const windowsByName = {
    "Mark 10": null,
    Tomorrow: buildWindow("2027-05-18T06:00:00Z", 95),
    "Mark 9": null,
    "Today, low score": buildWindow("2027-05-17T10:00:00Z", 50),
    "Today, high score": buildWindow("2027-05-17T18:00:00Z", 80),
  };
  const spots = Object.keys(windowsByName).map((name) => buildMark({ id: name, name }));
  const windows = Object.entries(windowsByName).map(([spotId, window]) => ({ spotId, window }));

  expect(rankSpots(spots, windows, CURRENT_TIME).map(({ spot }) => spot.name)).toEqual([
    "Today, high score",
    "Today, low score",
    "Tomorrow",
    "Mark 9",
    "Mark 10",
  ]);
});

test("a stored window that has ended is unknown", () => {
  const spot = buildMark();
  const window = buildWindow("2027-05-17T06:00:00Z", 80);

  expect(rankSpots([spot], [{ spotId: spot.id, window }], CURRENT_TIME)[0].window).toBeUndefined();
});

test("a mark with an unsynced position has no window", () => {
  const spot = buildMark({ areaId: null });
  const window = buildWindow("2027-05-17T18:00:00Z", 80);

  expect(rankSpots([spot], [{ spotId: spot.id, window }], CURRENT_TIME)[0].window).toBeUndefined();
});
