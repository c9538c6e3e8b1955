import { millisecondsInDay } from "date-fns/constants";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useHomeArea } from "@/account/accountState";
import { countFish } from "@/catches/fishCount";
import { formatDurationReading } from "@/sessions/durationReading";
import { computeFishingMs, isPaused } from "@/sessions/fishingTime";
import type { Recording } from "@/sessions/queries";
import { selectTideAreaId } from "@/sessions/tideArea";
import { useCurrentTime } from "@/state/useCurrentTime";
import { SIZE, SPACING } from "@/theme/metrics";
import { useTideTable } from "@/tides/hooks/useTideTable";
import { selectPrincipalExtremes } from "@/tides/principalExtremes";
import { FloatingSurface } from "@/ui/FloatingSurface";
import { Icon } from "@/ui/Icon";
import { Reading } from "@/ui/Reading";

const REFRESH_INTERVAL_MS = 5000;

function NextTideReading({ areaId, currentTime }: { areaId: string; currentTime: number }) {
  const { t } = useTranslation("sessions");
  const extremes = useTideTable(areaId).data?.extremes ?? [];
  const range = { start: currentTime, end: currentTime + millisecondsInDay };
  const extreme = selectPrincipalExtremes(extremes, range).at(0);
  if (!extreme) return null;
  return (
    <Reading
      label={t(`readings.${extreme.type}`)}
      {...formatDurationReading(Date.parse(extreme.time) - currentTime)}
    />
  );
}

export function RecordingReadings({ session, catches }: Recording) {
  const { t } = useTranslation("sessions");
  const currentTime = useCurrentTime(REFRESH_INTERVAL_MS);
  const isSessionPaused = isPaused(session);
  const areaId = selectTideAreaId(session, useHomeArea());
  return (
    <FloatingSurface style={styles.card}>
      <Icon
        name={isSessionPaused ? "pause-circle" : "record-circle"}
        color={isSessionPaused ? "textMuted" : "danger"}
      />
      <Reading
        label={t(isSessionPaused ? "readings.paused" : "readings.fishing")}
        {...formatDurationReading(computeFishingMs(session, currentTime))}
      />
      <Reading label={t("readings.catches")} value={String(countFish(catches))} />
      {areaId && <NextTideReading areaId={areaId} currentTime={currentTime} />}
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
    minHeight: SIZE.activityCard,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
