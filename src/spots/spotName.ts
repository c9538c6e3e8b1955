import type { Spot } from "@/api/generated";
import type { UnitFormatter } from "@/units/unitFormatter";

/** A generated name, such as "Eastney, 1.2 km N", follows the angler's language and units. */
export function formatSpotName(
  { name, nameParts }: Pick<Spot, "name" | "nameParts">,
  units: UnitFormatter,
): string {
  if (!nameParts) return name;
  const distance = units.formatQuantity("distance", nameParts.distanceKm).text;
  return `${nameParts.settlement}, ${distance}\u00A0${units.formatCompassPoint(nameParts.bearingDeg)}`;
}
