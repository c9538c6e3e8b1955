import { useTranslation } from "react-i18next";

import { isGpsLost } from "@/guidance/drift";
import { lockState } from "@/guidance/positionLock";
import { getRadiusScale } from "@/guidance/radiusScale";
import { useCurrentTime } from "@/state/useCurrentTime";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { useUnitFormatter } from "@/units/unitFormatter";

const REFRESH_INTERVAL_MS = 5000;

/** The lock's state in words, or null while the position is not locked. */
export function useLockSummary() {
  const { t } = useTranslation("guidance");
  const units = useUnitFormatter();
  const { lock, radiusM } = useStoreSnapshot(lockState);
  const currentTime = useCurrentTime(REFRESH_INTERVAL_MS);
  if (!lock) return null;
  if (isGpsLost(lock, currentTime)) {
    const [title, message] = [t("lost.title"), t("lost.message")];
    return { tone: "danger", icon: "crosshairs-off", title, message } as const;
  }
  const message = t("lock.offset", {
    distance: units.formatDistance(lock.distanceM / 1000).text,
    radius: getRadiusScale(radiusM, units).text,
  });
  return lock.distanceM > radiusM
    ? ({ tone: "warning", icon: "alert", title: t("lock.outside"), message } as const)
    : ({ tone: "info", icon: "anchor", title: t("lock.watching"), message } as const);
}
