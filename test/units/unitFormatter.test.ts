import { parseDecimal } from "@/units/parseDecimal";
import { getDefaultUnits } from "@/units/unitChoices";
import { createUnitFormatter } from "@/units/unitFormatter";

const metric = createUnitFormatter("en", getDefaultUnits("IE"));
const imperial = createUnitFormatter("en", getDefaultUnits("US"));
const french = createUnitFormatter("fr", getDefaultUnits("FR"));

test.each([
  [metric, "height", -0.04, "0.0 m"],
  [metric, "length", 40, "40 cm"],
  [metric, "weight", 3.5, "3.5 kg"],
  [metric, "speed", null, "–"],
  [french, "height", 4.25, "4,3 m"],
  [french, "speed", 12, "12 nd"],
  [imperial, "temperature", 20, "68 °F"],
  [imperial, "pressure", 1013.25, "29.92 inHg"],
  [imperial, "weight", 0.2, "7 oz"],
  [imperial, "weight", 0.45, "1 lb"],
  [imperial, "weight", 1, "2 lb 3 oz"],
])("formatQuantity case %#", (formatter, quantity, value, expectedText) => {
  const { text } = formatter.formatQuantity(quantity, value);

  expect(text.replaceAll("\u00A0", " ")).toBe(expectedText);
});

test("a short distance is in metres", () => {
  expect(metric.formatDistance(0.12)).toMatchObject({ value: "120", unit: "m" });
});

test("a bearing just short of north is N", () => {
  expect(metric.formatCompassPoint(355)).toBe("N");
});

test.each([
  ["3,5", 3.5],
  [" 3.5 ", 3.5],
  ["-0,4", -0.4],
  ["", null],
  ["1,2,3", NaN],
  ["1e3", NaN],
])("parseDecimal(%j) is %p", (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});
