import { computeSky } from "@/forecast/sky";

test("stars show only on a clear night", () => {
  expect(computeSky({ sunAltitudeDeg: -20, cloudPct: 0, precipMm: 0 }).stars).toBeGreaterThan(0);
  expect(computeSky({ sunAltitudeDeg: -20, cloudPct: 100, precipMm: 0 }).stars).toBe(0);
  expect(computeSky({ sunAltitudeDeg: 20, cloudPct: 0, precipMm: 0 }).stars).toBe(0);
});

test("unknown weather draws no cloud and no rain", () => {
  expect(computeSky({ sunAltitudeDeg: 20, cloudPct: null, precipMm: null })).toMatchObject({
    clouds: 0,
    rain: 0,
  });
});
