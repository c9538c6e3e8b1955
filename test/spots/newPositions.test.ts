import { selectNewPositions } from "@/spots/newPositions";

const PIER = { lat: 50.7775, lon: -1.076 };

test.each([-0.000029, 0, 0.000029])(
  "a latitude %f° from an existing one is a duplicate",
  (offset) => {
    expect(selectNewPositions([{ ...PIER, lat: PIER.lat + offset }], [PIER])).toEqual([]);
  },
);

test("a position at the same latitude and another longitude is new", () => {
  const candidate = { ...PIER, lon: PIER.lon + 0.0001 };

  expect(selectNewPositions([candidate], [PIER])).toEqual([candidate]);
});
