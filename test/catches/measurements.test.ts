import "@/test/environment";

import { formatMeasurements, parseMeasurements } from "@/catches/measurements";
import { createUnitFormatter, getUnitFormatter } from "@/units/unitFormatter";

const EMPTY = { lengthCm: null, weightKg: null };
const { choices } = getUnitFormatter();
const metric = createUnitFormatter("en", { ...choices, length: "cm", weight: "kg" });
const imperial = createUnitFormatter("en", { ...choices, length: "in", weight: "lb" });

function parseTexts(texts: object, units = metric) {
  return parseMeasurements({ length: "", weight: "", ounces: "", ...texts }, EMPTY, units);
}

test.each(["3,5", "3.5", " 3,50 "])("%p is 3.5 kg", (weight) => {
  expect(parseTexts({ weight }).weight).toEqual({ value: 3.5, error: null });
});

test.each([
  ["length", "1", null],
  ["length", "300", null],
  ["length", "", null],
  ["length", "0.9", "outOfRange"],
  ["length", "301", "outOfRange"],
  ["length", "4o", "notANumber"],
  ["weight", "0,01", null],
  ["weight", "200", null],
  ["weight", "0", "outOfRange"],
  ["weight", "200.1", "outOfRange"],
  ["weight", "1,2,3", "notANumber"],
] as const)("%s=%p has error=%s", (name, text, error) => {
  expect(parseTexts({ [name]: text })[name].error).toBe(error);
});

test("a 0.2 kg fish is shown in ounces", () => {
  const texts = formatMeasurements({ ...EMPTY, weightKg: 0.2 }, imperial);

  expect(texts).toMatchObject({ weight: "", ounces: "7.1" });
  expect(imperial.formatQuantity("weight", 0.2).text).toBe("7\u00A0oz");
});

test.each([
  [{ ounces: "7" }, 0.198],
  [{ weight: "2", ounces: "8" }, 1.134],
])("%p is %p kg", (texts, expectedKg) => {
  expect(parseTexts(texts, imperial).weight.value).toBeCloseTo(expectedKg, 3);
});

test("an unchanged text keeps the stored precision", () => {
  const stored = { lengthCm: 42, weightKg: 0.2 };

  const parsed = parseMeasurements(formatMeasurements(stored, imperial), stored, imperial);

  expect([parsed.length.value, parsed.weight.value]).toEqual([42, 0.2]);
});
