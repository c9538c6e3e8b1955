import fc from "fast-check";

import {
  anchorCamera,
  convertPositionToScreen,
  convertPositionToWorld,
  convertWorldToPosition,
  createCamera,
  getMetresPerPoint,
  MAX_ZOOM,
} from "@/map/camera";
import { getTileAt, listVisibleTiles } from "@/map/tiles";
import { BERGEN, buildViewport, SOLENT } from "@/test/map/factories";

const SIZE = { width: 400, height: 800 };

test("convertWorldToPosition inverts convertPositionToWorld", () => {
  const positions = fc.record({
    lat: fc.double({ min: -85, max: 85, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(positions, ({ lat, lon }) => {
      expect(convertWorldToPosition(convertPositionToWorld({ lat, lon }))).toEqual({
        lat: expect.closeTo(lat, 8),
        lon: expect.closeTo(lon, 8),
      });
    }),
  );
});

test("the anchor stays under the finger when the zoom is clamped", () => {
  const camera = anchorCamera(
    convertPositionToWorld(SOLENT),
    { x: 50, y: 600 },
    MAX_ZOOM + 3,
    SIZE,
  );

  expect(convertPositionToScreen(SOLENT, { ...camera, ...SIZE })).toEqual({
    x: expect.closeTo(50),
    y: expect.closeTo(600),
  });
});

test("a fitted view has every position between the insets", () => {
  const camera = createCamera({ fit: [SOLENT, BERGEN] }, SIZE, { top: 100, bottom: 300 });
  const viewport = { ...camera, ...SIZE };

  expect(convertPositionToScreen(BERGEN, viewport).y).toBeCloseTo(136);
  expect(convertPositionToScreen(SOLENT, viewport).y).toBeCloseTo(464);
});

test.each([[[]], [[SOLENT]]])("fitting %j gives a finite camera", (positions) => {
  const camera = createCamera({ fit: positions }, SIZE, {});

  expect(Object.values(camera).every(Number.isFinite)).toBe(true);
});

test("a point covers half as many metres at 60° as at the equator", () => {
  expect(getMetresPerPoint(60, 10)).toBeCloseTo(getMetresPerPoint(0, 10) / 2);
});

test("a view deep inside one tile lists only that tile", () => {
  expect(listVisibleTiles(buildViewport(SOLENT, 16), 10)).toEqual([getTileAt(SOLENT, 10)]);
});
