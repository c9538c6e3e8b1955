import "@/test/environment";

import { formatSpotName } from "@/spots/spotName";
import { getDefaultUnits } from "@/units/unitChoices";
import { createUnitFormatter } from "@/units/unitFormatter";

const units = createUnitFormatter("fr", { ...getDefaultUnits(null), distance: "km" });

test("a generated name follows the language", () => {
  const nameParts = { settlement: "Brest", distanceKm: 1.2, bearingDeg: 270 };

  expect(formatSpotName({ name: "Brest 1.2 km W", nameParts }, units)).toMatch(
    /^Brest, 1,2\skm\sO$/,
  );
});

test("a real name is kept", () => {
  expect(formatSpotName({ name: "North Pier", nameParts: null }, units)).toBe("North Pier");
});
