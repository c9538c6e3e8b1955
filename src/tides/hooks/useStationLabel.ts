import { useTranslation } from "react-i18next";

import type { TideStation } from "@/api/generated";
import { useUnitFormatter } from "@/units/unitFormatter";

/** Returns a function that gives "Portsmouth gauge, 3 km". */
export function useStationLabel(): (station: TideStation) => string {
  const { t } = useTranslation("tides");
  const { formatDistance } = useUnitFormatter();
  return ({ name, distanceKm }) =>
    t("station.label", { name, distance: formatDistance(distanceKm).text });
}
