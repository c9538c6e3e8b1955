import { getDistance } from "geolib";
import { useTranslation } from "react-i18next";

import { formatThreeFigureBearing } from "@/guidance/course";
import type { Position } from "@/map/camera";
import type { SpotFields } from "@/spots/queries";
import { formatSpotName } from "@/spots/spotName";
import { useUnitFormatter } from "@/units/unitFormatter";

/** From this width, the server's shelter no longer depends on the angle to the bearing. */
const MIN_OPEN_WATER_ARC_DEG = 270;

export function useSpotText(spot: SpotFields) {
  const { t } = useTranslation(["spots", "map"]);
  const units = useUnitFormatter();

  function describeExposure(): string | null {
    const { seawardBearingDeg: bearingDeg, exposureArcDeg: arcDeg } = spot;
    if (bearingDeg === null || arcDeg === null) return null;
    if (arcDeg >= MIN_OPEN_WATER_ARC_DEG) return t("sheet.openWater");
    if (arcDeg === 0) return t("sheet.enclosed");
    return t("sheet.faces", {
      bearing: `${units.formatCompassPoint(bearingDeg)}\u00A0${formatThreeFigureBearing(bearingDeg)}`,
    });
  }

  function describeCaveat(): string | null {
    if (spot.type === "shore") return t("sheet.accessUnverified");
    if (spot.type !== "mark") return spot.isUnverified ? t("sheet.existenceUnverified") : null;
    if (spot.exposureArcDeg !== null) return null;
    return t("sheet.exposureUnknown");
  }

  return {
    name: formatSpotName(spot, units),
    type: t(`map:spotTypes.${spot.type}`),
    exposure: describeExposure(),
    caveat: describeCaveat(),
    formatDistance: (origin: Position) =>
      units.formatDistance(getDistance(origin, spot) / 1000).text,
  };
}
