import "@/i18n/language";

import { parseMarkerHeight } from "@/tides/markerInput";
import { getDefaultUnits } from "@/units/unitChoices";
import { createUnitFormatter } from "@/units/unitFormatter";

const metric = createUnitFormatter("en", { ...getDefaultUnits(null), height: "m" });
const imperial = createUnitFormatter("en", { ...getDefaultUnits(null), height: "ft" });

test.each([
  ["2.1", 2.1],
  [" 2,1 ", 2.1],
  ["-0.3", -0.3],
  ["0", 0],
  ["", null],
  ["high", null],
  ["210", null],
])("reads %j as %j metres", (text, expected) => {
  expect(parseMarkerHeight(text, metric)).toBe(expected);
});

test("converts feet to metres", () => {
  expect(parseMarkerHeight("10", imperial)).toBe(3.048);
});
