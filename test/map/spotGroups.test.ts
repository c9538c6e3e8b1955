import { convertPositionToScreen } from "@/map/camera";
import { GROUP_RADII, groupSpots, moveClearOfPins } from "@/map/spotGroups";
import { buildViewport, SOLENT } from "@/test/map/factories";

const buildGroup = (latOffset: number, lonOffset: number, spotCount = 1) => ({
  lat: SOLENT.lat + latOffset,
  lon: SOLENT.lon + lonOffset,
  spotCount,
  readings: [],
});
const oneKilometreApart = [buildGroup(0, 0, 40), buildGroup(0.009, 0, 2)];

function listCounts(groups: typeof oneKilometreApart, zoom: number) {
  const viewport = buildViewport(SOLENT, zoom);
  return groupSpots(groups, viewport, GROUP_RADII.spots).map(({ spotCount }) => spotCount);
}

test("groups that would overlap add up their counts", () => {
  expect(listCounts(oneKilometreApart, 10)).toEqual([42]);
});

test("groups separate within a zoom level once they fit", () => {
  expect(listCounts(oneKilometreApart, 10.8)).toEqual([40, 2]);
});

test("a screen full of spots has at most 80 groups", () => {
  const groups = Array.from({ length: 2500 }, (_, index) =>
    buildGroup(((index % 50) - 25) * 0.008, (Math.floor(index / 50) - 25) * 0.006),
  );

  expect(listCounts(groups, 10).length).toBeLessThanOrEqual(80);
});

function measureDisplacement(pin: typeof SOLENT): number {
  const viewport = buildViewport(SOLENT, 10);
  const group = moveClearOfPins(buildGroup(0, 0), [pin], viewport);
  const { x, y } = convertPositionToScreen(group, viewport);
  return Math.hypot(x - viewport.width / 2, y - viewport.height / 2);
}

test("a locked count moves out from under a pin", () => {
  expect(measureDisplacement(SOLENT)).toBeGreaterThanOrEqual(32);
});

test("a locked count that no pin covers keeps its position", () => {
  expect(measureDisplacement(buildGroup(0.1, 0))).toBeCloseTo(0);
});
