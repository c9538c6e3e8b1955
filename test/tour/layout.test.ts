import { computeHighlight, getCardSide } from "@/tour/layout";

const WINDOW = { width: 360, height: 640 };
const OUTSETS = { top: 6, bottom: 20, horizontal: 10 };

test("the highlight extends beyond its target", () => {
  const highlight = computeHighlight({ x: 100, y: 50, width: 24, height: 24 }, OUTSETS, WINDOW);

  expect(highlight).toEqual({ x: 90, y: 44, width: 44, height: 50 });
});

test("the highlight stays inside the window", () => {
  const highlight = computeHighlight({ x: 0, y: 600, width: 360, height: 80 }, OUTSETS, WINDOW);

  expect(highlight).toEqual({ x: 8, y: 594, width: 344, height: 46 });
});

test.each([
  ["missing", null],
  ["empty", { x: 0, y: 0, width: 0, height: 0 }],
  ["above the window", { x: 0, y: -200, width: 360, height: 80 }],
  ["below the window", { x: 0, y: 700, width: 360, height: 80 }],
])("a target that is %s has no highlight", (_, frame) => {
  expect(computeHighlight(frame, OUTSETS, WINDOW)).toBeNull();
});

test.each([
  [40, "below"],
  [580, "above"],
])("a highlight at y=%d has the card %s it", (y, expectedSide) => {
  expect(getCardSide({ x: 0, y, width: 44, height: 44 }, WINDOW)).toBe(expectedSide);
});
