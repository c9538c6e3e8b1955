import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";

import type { Camera } from "@/map/camera";
import { getScaleBar } from "@/map/scaleBar";
import { SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { useUnitFormatter } from "@/units/unitFormatter";

export function ChartFooter({ camera, bottom }: { camera: Camera; bottom: number }) {
  const { t } = useTranslation("map");
  const styles = useStyles();
  const scaleBar = getScaleBar(camera, useUnitFormatter());
  return (
    <View style={[styles.footer, { bottom: bottom + SPACING.sm }]}>
      <View style={[styles.scaleBar, { width: scaleBar.width }]}>
        <Text allowFontScaling={false} numberOfLines={1} style={styles.scaleText}>
          {scaleBar.text}
        </Text>
      </View>
      <Text maxFontSizeMultiplier={1.2} style={styles.attribution}>
        {t("notForNavigation")} · © OpenStreetMap
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    position: "absolute",
    left: SPACING.md,
    right: SPACING.md,
    alignItems: "flex-start",
    gap: SPACING.xs,
    pointerEvents: "none",
  },
  scaleBar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.text },
  scaleText: {
    position: "absolute",
    bottom: 3,
    left: 3,
    width: 80,
    fontSize: 11,
    fontWeight: "600",
    color: colors.text,
  },
  attribution: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 6,
    overflow: "hidden",
    fontSize: 11,
    color: colors.textMuted,
    backgroundColor: `${colors.card}E0`,
  },
}));
