import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatInstant } from "@/catches/catchTime";
import { useLiveQuery } from "@/database/useLiveQuery";
import { joinTexts } from "@/i18n/joinTexts";
import { getLocalDate } from "@/i18n/localTime";
import { capitalizeText, useTimeFormatter } from "@/i18n/timeFormatter";
import { StartSessionButton } from "@/sessions/components/StartSessionButton";
import { useRecording } from "@/sessions/hooks/useRecording";
import { findNextPlan } from "@/sessions/queries";
import { useCurrentTime } from "@/state/useCurrentTime";
import { SIZE, SPACING } from "@/theme/metrics";
import { IconButton } from "@/ui/IconButton";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";

function NextPlan() {
  const { t } = useTranslation("sessions");
  const { formatDate, formatTimeRange } = useTimeFormatter();
  const plan = useLiveQuery(findNextPlan, formatInstant(useCurrentTime())).data;
  if (!plan?.plannedStart || !plan.plannedEnd) return null;
  const { id, plannedStart, plannedEnd, utcOffsetMinutes } = plan;
  const date = formatDate(getLocalDate(plannedStart, utcOffsetMinutes), "dayMonth");
  return (
    <ListSection>
      <ListRow
        icon="calendar-clock"
        title={plan.spotName || t("plan.planned")}
        subtitle={joinTexts([
          capitalizeText(date),
          formatTimeRange(plannedStart, plannedEnd, utcOffsetMinutes),
        ])}
        onPress={() => router.push({ pathname: "/sessions/plan", params: { id } })}
      />
    </ListSection>
  );
}

/** The next planned session, and the buttons to start or plan one. Empty during a session. */
export function SessionShortcuts() {
  const { t } = useTranslation("sessions");
  if (useRecording().data) return null;
  return (
    <>
      <NextPlan />
      <View style={styles.row}>
        <StartSessionButton style={styles.start} />
        <IconButton
          icon="calendar-plus"
          label={t("plan.title")}
          size={SIZE.button}
          color="primary"
          fill="primaryContainer"
          onPress={() => router.push("/sessions/plan")}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  start: { flex: 1 },
});
