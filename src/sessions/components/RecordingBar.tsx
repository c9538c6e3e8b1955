import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { countFish } from "@/catches/fishCount";
import { formatDurationReading } from "@/sessions/durationReading";
import { computeFishingMs, isPaused } from "@/sessions/fishingTime";
import { useRecording } from "@/sessions/hooks/useRecording";
import { useCurrentTime } from "@/state/useCurrentTime";
import { SPACING } from "@/theme/metrics";
import { ActivityBar } from "@/ui/ActivityBar";
import { Button } from "@/ui/Button";

export function RecordingBar() {
  const { t } = useTranslation("sessions");
  const currentTime = useCurrentTime();
  const recording = useRecording().data;
  if (!recording) return null;

  const isSessionPaused = isPaused(recording.session);
  const { value, unit } = formatDurationReading(computeFishingMs(recording.session, currentTime));
  return (
    <ActivityBar
      icon={isSessionPaused ? "pause-circle" : "record-circle"}
      color={isSessionPaused ? "textMuted" : "danger"}
      label={t("fishCount", { count: countFish(recording.catches) })}
      value={isSessionPaused ? t("readings.paused") : `${value} ${unit}`}
      onPress={() => router.push("/sessions/recording")}
      action={
        <Button
          size="small"
          icon="camera"
          label={t("logCatch")}
          style={styles.button}
          onPress={() => router.push("/catches/new")}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ button: { gap: SPACING.xs, paddingHorizontal: SPACING.md } });
