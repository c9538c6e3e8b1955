import { millisecondsInHour } from "date-fns/constants";

import { analyseTrips } from "@/analysis/analyseTrips";
import { buildCatch, buildHour, buildTrip, formatHour } from "@/test/analysis/factories";

const getBreakdown = (trips, dimension, filter = {}) =>
  analyseTrips(trips, filter).breakdowns.find((entry) => entry.dimension === dimension)!;

/** Returns `[fish, hours, rate]` by bucket. */
function tabulateBuckets(trips, dimension, filter = {}) {
  return Object.fromEntries(
    getBreakdown(trips, dimension, filter).buckets.map(({ key, fishCount, fishingMs, rate }) => [
      key,
      [fishCount, fishingMs / millisecondsInHour, rate],
    ]),
  );
}

const buildTackleChange = (hour, bait) => ({ time: formatHour(hour), bait, technique: null });
const repeatTrip = (count, values = {}) => Array.from({ length: count }, () => buildTrip(values));

describe("buckets", () => {
  test("a trip's hours and fish are split across tide stages, with no rate under 2 hours", () => {
    const trip = buildTrip({ catches: [buildCatch(7, { quantity: 5 }), buildCatch(8.5)] });

    expect(tabulateBuckets([trip], "tide")).toMatchObject({
      flood: [5, 2.5, 2],
      ebb: [1, 1.5, null],
    });
  });

  test("a pause is subtracted from each bucket that it overlaps", () => {
    const trip = buildTrip({ pauses: [{ start: formatHour(8), end: formatHour(9) }] });

    expect(tabulateBuckets([trip], "tide")).toMatchObject({ flood: [0, 2, 0], ebb: [0, 1, null] });
  });

  test("a blank trip lowers the rate", () => {
    const trips = [buildTrip({ catches: [buildCatch(7, { quantity: 4 })] }), buildTrip()];

    expect(tabulateBuckets(trips, "light").day).toEqual([4, 8, 0.5]);
  });

  test("a bait has the hours from its change to the next", () => {
    const tackleChanges = [buildTackleChange(7, "ragworm"), buildTackleChange(9, "squid")];
    const trip = buildTrip({ tackleChanges, catches: [buildCatch(8), buildCatch(9)] });

    expect(tabulateBuckets([trip], "bait")).toEqual({ ragworm: [1, 2, 0.5], squid: [1, 1, null] });
  });

  test("a fish on a bait whose hours are unknown is omitted", () => {
    const trip = buildTrip({
      tackleChanges: [buildTackleChange(7, "ragworm")],
      catches: [buildCatch(6.5, { bait: "ragworm" }), buildCatch(8, { bait: "squid" })],
    });

    expect(getBreakdown([trip], "bait")).toMatchObject({
      buckets: [{ key: "ragworm", fishCount: 0 }],
      omittedFishCount: 2,
    });
  });

  test("a trip with pending conditions adds neither hours nor fish", () => {
    const trip = buildTrip({ conditions: [], catches: [buildCatch(7)] });

    expect(getBreakdown([trip], "tide")).toMatchObject({ buckets: [], omittedFishCount: 1 });
  });

  test("a fish at the end of the trip counts", () => {
    const trip = buildTrip({ catches: [buildCatch(10)] });

    expect(tabulateBuckets([trip], "tide").ebb[0]).toBe(1);
  });

  test("hours are graded by their score, unless they had no weather", () => {
    const conditions = [{ score: 65 }, { score: 45 }, { score: 44 }, { windKn: null }].map(
      (values, index) => buildHour(6 + index, values),
    );

    expect(tabulateBuckets([buildTrip({ conditions })], "verdict")).toEqual({
      go: [0, 1, null],
      marginal: [0, 1, null],
      no: [0, 1, null],
    });
  });
});

describe("filters", () => {
  const trips = [
    buildTrip({ catches: [buildCatch(7, { species: "scomber-scombrus", quantity: 2 })] }),
    buildTrip({ spotName: "The Gully", catches: [buildCatch(7)] }),
  ];

  test("a species keeps the hours of every trip", () => {
    expect(tabulateBuckets(trips, "light", { species: "scomber-scombrus" }).day).toEqual([
      2, 8, 0.25,
    ]);
  });

  test("a spot keeps only its trips", () => {
    expect(tabulateBuckets(trips, "light", { spotName: "The Gully" }).day).toEqual([1, 4, 0.25]);
  });
});

describe("pattern", () => {
  const catches = [buildCatch(7, { quantity: 5 }), buildCatch(9)];

  test("a difference that repeats over many trips is named", () => {
    expect(analyseTrips(repeatTrip(12, { catches })).pattern).toMatchObject({
      dimension: "tide",
      key: "flood",
      rate: 2,
      otherRate: 1 / 1.5,
    });
  });

  test("the same difference over three trips is not named", () => {
    expect(analyseTrips(repeatTrip(3, { catches })).pattern).toBeUndefined();
  });

  test("one shoal is not a pattern", () => {
    const trips = repeatTrip(20, { catches: [buildCatch(7), buildCatch(9)] });
    trips.push(buildTrip({ catches: [buildCatch(7, { quantity: 80 })] }));

    expect(analyseTrips(trips).pattern).toBeUndefined();
  });

  test("under 5% of random logbooks with shoals get a pattern", () => {
    let seed = 1;
    const drawInteger = (limit) => (seed = (seed * 48271) % 2147483647) % limit;
    const buildRandomTrip = () => {
      const [tideOffset, lightOffset] = [drawInteger(12), drawInteger(12)];
      return buildTrip({
        conditions: [6, 7, 8, 9, 10].map((hour) =>
          buildHour(hour, {
            tideStage: ["flood", "high", "ebb", "low"][Math.floor((hour + tideOffset) / 3) % 4],
            light: ["dawn", "day", "dusk", "night"][Math.floor((hour + lightOffset) / 3) % 4],
          }),
        ),
        tackleChanges: [
          { time: formatHour(6), bait: `b${drawInteger(4)}`, technique: `t${drawInteger(4)}` },
        ],
        catches: Array.from({ length: drawInteger(6) }, () =>
          buildCatch(6 + drawInteger(240) / 60, { quantity: drawInteger(10) === 0 ? 8 : 1 }),
        ),
      });
    };
    const logbookCount = 300;

    const falsePatterns = Array.from(
      { length: logbookCount },
      () => analyseTrips(Array.from({ length: 40 }, buildRandomTrip)).pattern,
    ).filter(Boolean);

    expect(falsePatterns.length / logbookCount).toBeLessThan(0.05);
  });
});
