import { useTranslation } from "react-i18next";

import { isWeakFix } from "@/guidance/course";
import { LocationNotice } from "@/location/LocationNotice";
import { useFeedStatus } from "@/location/useLocationFeed";
import type { LocationFix } from "@/services/location";
import { Notice } from "@/ui/Notice";
import { useUnitFormatter } from "@/units/unitFormatter";

export function GpsNotice({ fix }: { fix: LocationFix | null }) {
  const { t } = useTranslation("guidance");
  const { formatDistance } = useUnitFormatter();
  const status = useFeedStatus();
  if (status === "noPermission" || status === "unavailable") {
    return <LocationNotice consequence={t("gps.required")} />;
  }
  if (fix && !isWeakFix(fix)) return null;
  const distance = fix?.accuracyM && formatDistance(fix.accuracyM / 1000).text;
  return (
    <Notice
      tone={fix ? "warning" : "info"}
      icon="crosshairs-question"
      title={fix ? t("gps.weak", { distance }) : t("gps.waiting")}
      message={t("gps.advice")}
    />
  );
}
