import { type Camera, convertWorldToPosition, getMetresPerPoint } from "@/map/camera";
import type { UnitFormatter } from "@/units/unitFormatter";

const MAX_WIDTH = 96;

/** Returns the longest bar of 1, 2 or 5 times a power of ten, in the angler's units. */
export function getScaleBar(camera: Camera, units: UnitFormatter): { width: number; text: string } {
  const maxLengthM = MAX_WIDTH * getMetresPerPoint(convertWorldToPosition(camera).lat, camera.zoom);
  const longDistance = units.convertForDisplay("distance", maxLengthM / 1000);
  const isLong = longDistance >= 1;
  const maxValue = isLong ? longDistance : units.convertForDisplay("height", maxLengthM);
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const value = magnitude * ([5, 2].find((step) => step * magnitude <= maxValue) ?? 1);
  return {
    width: (MAX_WIDTH * value) / maxValue,
    text: `${value}\u00A0${units.getSymbol(isLong ? "distance" : "height")}`,
  };
}
