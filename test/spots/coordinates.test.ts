import fc from "fast-check";

import { formatCoordinates, parseCoordinates } from "@/spots/coordinates";

const closeTo = (lat: number, lon: number) => ({
  lat: expect.closeTo(lat, 4),
  lon: expect.closeTo(lon, 4),
});

test.each([
  "50°48.600'N 001°05.400'W",
  "50°48.600’N, 1°5.4’W",
  "50°48'.600N 001°05'.400W",
  "50º48,600'N 001º05,400'O",
  "N50 48.600 W001 05.400",
  "N 50° 48.600' / W 001° 05.400'",
  "50-48.600N 001-05.400W",
  "50.48.600N 001.05.400W",
  "5048.600N 00105.400W",
  "50 48 600 N 001 05 400 W",
  "50°48′36″N 1°05′24″W",
  `50°48'36.0"N 1°05'24.0"W`,
  "50 48.6 -1 05.4",
  "50.81, -1.09",
  "50.81,-1.09",
  "  50.81\t−1.09\n",
  "(50.810000, -1.09)",
  "50,81 -1,09",
  "50,81; -1,09",
  "50,81, -1,09",
  "50.81n 1.09w",
  "50.81° N, -1.09° W",
  "1.09W 50.81N",
  "Lat: 50.81 Long: -1.09",
  "latitude 50.81 N longitude 1.09 W",
])("parses %j", (text) => {
  expect(parseCoordinates(text)).toEqual(closeTo(50.81, -1.09));
});

test("keeps the sign of a longitude between -1° and 0°", () => {
  expect(parseCoordinates("50 48.6 -0 05.4")).toEqual(closeTo(50.81, -0.09));
});

test("reads a comma between decimal degrees as a separator", () => {
  expect(parseCoordinates("44.40,8.93")).toEqual(closeTo(44.4, 8.93));
});

test.each([
  "",
  "Southsea pier",
  "50.81",
  "50,81",
  "50°48.6'",
  "50.81N 1.09",
  "50.81N 1.09S",
  "50.81N -1.09E",
  "50.81 -1.09 12",
  "50,81,1,09",
  "lon -1.09 lat 50.81",
])("rejects the format of %j", (text) => {
  expect(parseCoordinates(text)).toBe("format");
});

test.each(["95.1, 1.2", "50.1, 181", "50°68.600'N 001°05.400'W", `50°48'61"N 1°05'24"W`])(
  "rejects the range of %j",
  (text) => {
    expect(parseCoordinates(text)).toBe("range");
  },
);

test("carries rounded minutes into the degrees", () => {
  expect(formatCoordinates({ lat: 50.9999999, lon: -1.09 })).toBe("51°00.000'N 001°05.400'W");
});

test("parses what it formats", () => {
  const createAngle = (max: number) => fc.double({ min: -max, max, noNaN: true });
  fc.assert(
    fc.property(createAngle(90), createAngle(180), (lat, lon) => {
      expect(parseCoordinates(formatCoordinates({ lat, lon }))).toEqual(closeTo(lat, lon));
    }),
  );
});

test.each([
  ["25 41.472 80 05.226", -80.13, -80.0871],
  ["25.6912, 80.0871", -80.13, -80.0871],
  ["25.6912, +80.0871", -80.13, 80.0871],
  ["25.6912N 80.0871E", -80.13, 80.0871],
  ["25.6912, 1.09", -80.13, 1.09],
  ["25.6912, 80.0871", -1.09, 80.0871],
])("%s with homeLon %d has the longitude %d", (text, homeLon, expectedLon) => {
  expect(parseCoordinates(text, homeLon)).toEqual(closeTo(25.6912, expectedLon));
});
