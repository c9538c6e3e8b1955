import { router } from "expo-router";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useHomeArea, useIsPro } from "@/account/accountState";
import { RecordFallback } from "@/catches/components/RecordFallback";
import { findCurrentFix } from "@/location/locationFeed";
import { ATTRIBUTION_HEIGHT } from "@/map/components/ChartFooter";
import { RecordingPanel } from "@/sessions/components/RecordingPanel";
import { RecordingReadings } from "@/sessions/components/RecordingReadings";
import { StartSessionButton } from "@/sessions/components/StartSessionButton";
import { TrackChart, type TrackChartHandle } from "@/sessions/components/TrackChart";
import { TrackNotice } from "@/sessions/components/TrackNotice";
import { isPaused } from "@/sessions/fishingTime";
import { useRecording } from "@/sessions/hooks/useRecording";
import { useSessionStop } from "@/sessions/hooks/useSessionStop";
import type { Recording } from "@/sessions/queries";
import { SPACING } from "@/theme/metrics";
import { DepartureBanner } from "@/tides/components/DepartureBanner";
import { EmptyState } from "@/ui/EmptyState";
import { IconButton } from "@/ui/IconButton";
import { closeScreen } from "@/ui/navigation";
import { Screen } from "@/ui/Screen";

/** Without a current fix, the form opens with an empty position. */
function openNewMark(): void {
  const fix = findCurrentFix();
  router.push({ pathname: "/spots/edit", params: { lat: fix?.lat, lon: fix?.lon } });
}

function RunningSession({ recording, onStop }: { recording: Recording; onStop: () => void }) {
  const { t } = useTranslation(["sessions", "guidance"]);
  const paddingTop = useSafeAreaInsets().top + SPACING.md;
  const [top, setTop] = useState<number | null>(null);
  const [bottom, setBottom] = useState<number | null>(null);
  const chartRef = useRef<TrackChartHandle>(null);
  const homeArea = useHomeArea();
  const isPro = useIsPro();
  const { session } = recording;
  return (
    <View style={styles.screen}>
      {top !== null && bottom !== null && (
        <TrackChart ref={chartRef} {...recording} insets={{ top, bottom }} />
      )}
      <ScrollView
        style={styles.header}
        contentContainerStyle={[styles.cards, { paddingTop }]}
        alwaysBounceVertical={false}
        onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.height)}
      >
        <RecordingReadings {...recording} />
        <DepartureBanner areaId={session.areaId ?? homeArea.id} />
        {!isPaused(session) && <TrackNotice sessionId={session.id} />}
      </ScrollView>
      <View style={styles.controls}>
        <IconButton isFloating icon="chevron-down" label={t("minimize")} onPress={closeScreen} />
        <View style={styles.mapButtons}>
          <IconButton
            isFloating
            icon="map-marker-plus-outline"
            label={t("addMark")}
            onPress={openNewMark}
          />
          {(isPro || session.mode === "boat") && (
            <IconButton
              isFloating
              icon="anchor"
              label={t("guidance:lock.title")}
              onPress={() => router.push("/navigate")}
            />
          )}
          <IconButton
            isFloating
            icon="crosshairs-gps"
            label={t("recenter")}
            onPress={() => chartRef.current?.recenter()}
          />
        </View>
      </View>
      <RecordingPanel
        {...recording}
        onStop={onStop}
        onLayout={({ nativeEvent }) => setBottom(nativeEvent.layout.height)}
      />
    </View>
  );
}

export function RecordingScreen() {
  const { t } = useTranslation("sessions");
  const query = useRecording();
  const stop = useSessionStop();
  const recording = query.data ?? (stop.isPending ? stop.variables : null);
  if (recording) {
    return <RunningSession recording={recording} onStop={() => stop.mutate(recording)} />;
  }
  if (query.isLoading || query.error) return <RecordFallback query={query} />;
  return (
    <Screen kind="modal" title="">
      <EmptyState picture="waves" title={t("idle.title")} message={t("idle.message")}>
        <StartSessionButton />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // The negative margin leaves room for the shadow without moving the controls.
  header: { flexGrow: 0, marginBottom: -SPACING.md },
  cards: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  controls: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm + ATTRIBUTION_HEIGHT,
    pointerEvents: "box-none",
  },
  // A column above the attribution, which continues leftwards when the cards leave little height.
  mapButtons: {
    position: "absolute",
    top: 0,
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SPACING.sm + ATTRIBUTION_HEIGHT,
    flexWrap: "wrap-reverse",
    alignContent: "flex-start",
    justifyContent: "flex-end",
    gap: SPACING.md,
    pointerEvents: "box-none",
  },
});
