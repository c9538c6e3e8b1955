import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";

import type { Camera } from "@/map/camera";
import { getScaleBar } from "@/map/scaleBar";
import { SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { useUnitFormatter } from "@/units/unitFormatter";

interface Props {
  camera: Camera;
  /** The points to leave free at these edges of the chart. */
  bottom: number;
  right?: number;
  notes?: string[];
}

/** The height in points of the attribution line, including its gap. */
export const ATTRIBUTION_HEIGHT = 20;

/** The longest attribution then fits one line beside the buttons of a small phone. */
const MAX_FONT_SCALE = 1.1;

export function ChartFooter({ camera, bottom, right = 0, notes = [] }: Props) {
  const { t } = useTranslation("map");
  const styles = useStyles();
  const scaleBar = getScaleBar(camera, useUnitFormatter());
  return (
    <View style={[styles.footer, { bottom: bottom + SPACING.sm, right: right + SPACING.xs }]}>
      <View style={styles.label}>
        <View style={[styles.scaleBar, { width: scaleBar.width }]} />
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.scaleText}>
          {scaleBar.text}
        </Text>
      </View>
      {[...notes, `${t("notForNavigation")} · ©\u00A0OpenStreetMap`].map((text) => (
        <View key={text} style={styles.label}>
          <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.noteText}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    position: "absolute",
    left: SPACING.md,
    alignItems: "flex-start",
    gap: 2,
    pointerEvents: "none",
  },
  label: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 6,
    backgroundColor: `${colors.card}E0`,
  },
  scaleBar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.text },
  scaleText: { fontSize: 11, fontWeight: "600", color: colors.text },
  noteText: { flexShrink: 1, fontSize: 11, color: colors.textMuted },
}));
