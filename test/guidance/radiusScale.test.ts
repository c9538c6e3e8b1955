import "@/test/environment";

import { DRIFT_RADIUS_M } from "@/guidance/drift";
import { getRadiusScale } from "@/guidance/radiusScale";
import { createUnitFormatter, getUnitFormatter } from "@/units/unitFormatter";

test.each([
  ["m", { min: 10, max: 200, text: "30\u00A0m" }],
  ["ft", { min: 40, max: 650, text: "100\u00A0ft" }],
] as const)("the default radius and its limits are whole steps in %s", (height, expectedScale) => {
  const units = createUnitFormatter("en", { ...getUnitFormatter().choices, height });

  expect(getRadiusScale(DRIFT_RADIUS_M.initial, units)).toMatchObject(expectedScale);
});
