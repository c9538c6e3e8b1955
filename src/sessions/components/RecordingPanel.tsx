import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CatchRow } from "@/catches/components/CatchRow";
import { TackleChip } from "@/sessions/components/TackleChip";
import { isPaused } from "@/sessions/fishingTime";
import type { Recording } from "@/sessions/queries";
import { pauseRecording, resumeRecording } from "@/sessions/recordingActions";
import { findTackleAt } from "@/sessions/tackle";
import { FLOATING_SHADOW, RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { Button } from "@/ui/Button";
import { Divider } from "@/ui/Divider";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { useLocalAction } from "@/ui/useLocalAction";

/** A narrower screen omits the tackle chips' label, and has smaller text on Log catch. */
const WIDE_SCREEN_MIN_WIDTH = 380;

interface Props extends Recording, Pick<ViewProps, "onLayout"> {
  onStop: () => void;
}

export function RecordingPanel({ session, catches, onStop, onLayout }: Props) {
  const { t } = useTranslation("sessions");
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  const isWide = useWindowDimensions().width >= WIDE_SCREEN_MIN_WIDTH;
  const [isExpanded, setIsExpanded] = useState(false);
  const isSessionPaused = isPaused(session);
  const pauseToggle = useLocalAction(isSessionPaused ? resumeRecording : pauseRecording);
  const tackle = findTackleAt(session, Infinity);

  return (
    <View style={[styles.panel, { paddingBottom }]} onLayout={onLayout}>
      {catches.length > 1 && (
        <Touchable
          aria-label={t("allCatches")}
          aria-expanded={isExpanded}
          style={styles.handle}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <Text variant="label" color="textMuted">
            {t("allCatches")}
          </Text>
          <Icon name={isExpanded ? "chevron-down" : "chevron-up"} size={18} color="textMuted" />
        </Touchable>
      )}
      {catches.length > 0 && (
        <>
          <ScrollView style={styles.catches}>
            {(isExpanded ? catches : catches.slice(0, 1)).map((entry) => (
              <CatchRow key={entry.id} entry={entry} />
            ))}
          </ScrollView>
          <Divider />
        </>
      )}
      <View style={[styles.row, styles.tackleRow]}>
        {isWide && (
          <Text variant="secondary" color="textMuted" style={styles.tackleLabel}>
            {t("fishingWith")}
          </Text>
        )}
        <TackleChip field="technique" value={tackle.technique} />
        <TackleChip field="bait" value={tackle.bait} />
      </View>
      <View style={styles.row}>
        <IconButton
          icon={isSessionPaused ? "play" : "pause"}
          label={t(isSessionPaused ? "resume" : "pause")}
          size={SIZE.buttonLarge}
          color="primary"
          fill="primaryContainer"
          onPress={() => pauseToggle.mutate()}
        />
        <Button
          size={isWide ? "large" : "regular"}
          icon="camera"
          label={t("logCatch")}
          style={styles.logButton}
          onPress={() => router.push("/catches/new")}
        />
        <IconButton
          icon="stop"
          label={t("stop")}
          size={SIZE.buttonLarge}
          color="danger"
          fill="dangerContainer"
          onPress={onStop}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    gap: SPACING.sm,
    maxHeight: "65%",
    padding: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
  handle: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    minHeight: SIZE.touchTarget,
    marginTop: -SPACING.md,
    marginBottom: -SPACING.lg,
    zIndex: 1,
  },
  catches: { flexGrow: 0 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  tackleRow: { flexWrap: "wrap" },
  tackleLabel: { flexShrink: 0 },
  logButton: { flex: 1, minHeight: SIZE.buttonLarge, paddingHorizontal: SPACING.sm },
}));
