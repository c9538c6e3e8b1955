import { computeCourse, formatThreeFigureBearing, unwrapAngle } from "@/guidance/course";
import { buildFix, getPositionEast } from "@/test/location/factories";

test.each([
  [359, 0, 360],
  [0, 359, -1],
  [725, 350, 710],
  [10, 170, 170],
])("from %i°, a heading of %i° unwraps to %i°", (currentDeg, targetDeg, expected) => {
  expect(unwrapAngle(currentDeg, targetDeg)).toBe(expected);
});

test.each([
  [359.6, "000°"],
  [7.2, "007°"],
])("a bearing of %f is written %s", (bearingDeg, expected) => {
  expect(formatThreeFigureBearing(bearingDeg)).toBe(expected);
});

test("at rest a nautical mile by boat takes six minutes at the stated 10 knots", () => {
  const course = computeCourse(buildFix(0, 0, { speedMps: 0.1 }), getPositionEast(1852), "boat");

  expect(course.bearingDeg).toBeCloseTo(90, 1);
  expect(course.remainingMs / 60_000).toBeCloseTo(6, 1);
  expect(course.assumedSpeedKn).toBe(10);
});

test("under way the time uses the measured speed", () => {
  const course = computeCourse(buildFix(0, 0, { speedMps: 2 }), getPositionEast(120), "foot");

  expect(course).toMatchObject({ remainingMs: 60_000, assumedSpeedKn: null });
});

test.each([
  ["foot", 5, false],
  ["boat", 5, true],
  ["boat", 100, false],
] as const)("20 m away by %s with %i m accuracy, arrival is %s", (mode, accuracyM, expected) => {
  const course = computeCourse(buildFix(0, 0, { accuracyM }), getPositionEast(20), mode);

  expect(course.hasArrived).toBe(expected);
});
