import { applyMarks, listSpotReadings } from "@/map/spotReadings";
import { buildMapSpot, buildSpotTile, DAY_START, fillDay, HOUR_MS } from "@/test/map/factories";

const redAtNoon = buildMapSpot({
  shelterByHour: fillDay<"green" | "red">("green").fill("red", 12, 13),
});
const tile = buildSpotTile({ spots: [redAtNoon] });

function getShelter(hour: number, currentHour = 0) {
  const currentTime = DAY_START + currentHour * HOUR_MS;
  return listSpotReadings([tile], DAY_START + hour * HOUR_MS, currentTime)[0].shelter;
}

test("shelter is that of the hour that contains the time", () => {
  expect([11.99, 12, 12.99, 13].map((hour) => getShelter(hour))).toEqual([
    "green",
    "red",
    "red",
    "green",
  ]);
});

test("a tile of another day gives unknown shelter", () => {
  expect(getShelter(24)).toBe("unknown");
});

test("a forecast older than 48 hours gives no green", () => {
  expect(getShelter(10, 49)).toBe("unknown");
});

test("a forecast older than 48 hours still gives red", () => {
  expect(getShelter(12, 49)).toBe("red");
});

test("a spot in two tiles has one reading", () => {
  expect(listSpotReadings([tile, tile], DAY_START, DAY_START)).toHaveLength(1);
});

describe("the phone's marks", () => {
  const mark = buildMapSpot({ type: "mark" });
  const readings = listSpotReadings([buildSpotTile({ spots: [mark] })], DAY_START, DAY_START);

  test("a renamed mark keeps its shelter", () => {
    expect(applyMarks(readings, [{ ...mark, name: "Ledge" }])).toMatchObject([
      { spot: { name: "Ledge" }, shelter: "green" },
    ]);
  });

  test("a moved mark has unknown shelter", () => {
    expect(applyMarks(readings, [{ ...mark, lat: 51 }])).toMatchObject([{ shelter: "unknown" }]);
  });

  test("a deleted mark is removed from a stored response", () => {
    expect(applyMarks(readings, [])).toEqual([]);
  });
});
