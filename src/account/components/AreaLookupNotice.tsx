import { isAxiosError } from "axios";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { INLAND_DISTANCE_KM, LocationPermissionError } from "@/account/areaQueries";
import { describeError, getErrorCode } from "@/api/errors";
import type { Area } from "@/api/generated";
import { Notice } from "@/ui/Notice";
import { useUnitFormatter } from "@/units/unitFormatter";

interface Props {
  nearestArea: Area | undefined;
  error: Error | null;
}

/** Says why a position gave no area, or how far inland it is. */
export function AreaLookupNotice({ nearestArea, error }: Props) {
  const { t } = useTranslation(["account", "common"]);
  const { formatDistance } = useUnitFormatter();

  if (error instanceof LocationPermissionError) {
    const action = {
      label: t("common:actions.openSystemSettings"),
      onPress: () => Linking.openSettings(),
    };
    return <Notice tone="warning" message={t("area.locationDenied")} action={action} />;
  }
  if (getErrorCode(error) === "not_covered") {
    return <Notice tone="info" title={t("area.notCoveredTitle")} message={t("area.notCovered")} />;
  }
  if (error) {
    const message = isAxiosError(error) ? describeError(error) : t("area.locationFailed");
    return <Notice tone="warning" message={message} />;
  }
  const distanceKm = nearestArea?.distanceKm ?? 0;
  if (distanceKm < INLAND_DISTANCE_KM) return null;
  const distance = formatDistance(distanceKm).text;
  return <Notice tone="info" message={t("area.inland", { distance })} />;
}
