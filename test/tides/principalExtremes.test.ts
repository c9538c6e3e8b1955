import { buildExtremes, DAY_MS, DAY_START, HOUR_MS } from "@/test/forecast/factories";
import { selectPrincipalExtremes } from "@/tides/principalExtremes";

function listPrincipalHeights(hours: number[], heightsM: number[], startHour = 0) {
  const range = { start: DAY_START + startHour * HOUR_MS, end: DAY_START + DAY_MS };
  return selectPrincipalExtremes(buildExtremes(hours, heightsM), range).map(
    ({ heightM }) => heightM,
  );
}

test.each([
  ["a higher first high", [2, 8, 10.4, 11.8, 14.6], [0.7, 1.8, 1.4, 1.5, 0.6], [0.7, 1.8, 0.6]],
  ["a higher second high", [2, 6, 8.5, 11, 14.6], [0.9, 1.6, 1.5, 1.7, 1.2], [0.9, 1.7, 1.2]],
  ["two equal highs", [2, 6, 8, 10, 14], [0.5, 2, 1.75, 2, 0.5], [0.5, 2, 0.5]],
  [
    "three highs",
    [0.8, 4, 5.2, 6.7, 8.9, 10.2, 13.2],
    [0.94, 1.6, 1.56, 1.63, 1.39, 1.46, 0.69],
    [0.94, 1.63, 0.69],
  ],
  ["two lows", [0, 5, 9, 11, 13, 17], [0.2, 2, 0.3, 0.5, 0.2, 2.1], [0.2, 2, 0.2, 2.1]],
])("a tide with %s has one high and one low water", (_, hours, heightsM, expectedHeightsM) => {
  expect(listPrincipalHeights(hours, heightsM)).toEqual(expectedHeightsM);
});

test.each([
  ["the smaller tide of a mixed regime", [0, 7, 12, 17, 23], [0.5, 4.5, 3.6, 4.2, 0.4]],
  ["the short flood of an estuary", [0, 2.5, 12.4, 14.9, 23.9], [0.4, 8.2, 0.5, 8, 0.4]],
])("keeps %s", (_, hours, heightsM) => {
  expect(listPrincipalHeights(hours, heightsM)).toEqual(heightsM);
});

test("after the first high water, the next extreme is the low water that ends the tide", () => {
  expect(listPrincipalHeights([2, 8, 10.4, 11.8, 14.6], [0.7, 1.8, 1.4, 1.5, 0.6], 9)).toEqual([
    0.6,
  ]);
});
