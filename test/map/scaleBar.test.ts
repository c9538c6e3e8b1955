import "@/test/environment";

import { getMetresPerPoint } from "@/map/camera";
import { getScaleBar } from "@/map/scaleBar";
import { buildViewport, SOLENT } from "@/test/map/factories";
import { unitChoicesState } from "@/units/unitChoices";
import { createUnitFormatter } from "@/units/unitFormatter";

test.each([
  [10, "km", "m", "2\u00A0km", 2000],
  [14, "km", "m", "200\u00A0m", 200],
  [10, "nmi", "m", "2\u00A0NM", 3704],
  [14, "mi", "ft", "500\u00A0ft", 152.4],
] as const)("zoom %d in %s and %s shows %s", (zoom, distance, height, text, lengthM) => {
  const units = createUnitFormatter("en", { ...unitChoicesState, distance, height });

  expect(getScaleBar(buildViewport(SOLENT, zoom), units)).toEqual({
    text,
    width: expect.closeTo(lengthM / getMetresPerPoint(SOLENT.lat, zoom)),
  });
});
