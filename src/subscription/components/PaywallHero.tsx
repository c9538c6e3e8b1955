import { useId } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import type { ProFeature } from "@/subscription/features";
import { SPACING } from "@/theme/metrics";
import { useColors } from "@/theme/theme";
import { IconButton } from "@/ui/IconButton";
import { closeScreen } from "@/ui/navigation";
import { Text } from "@/ui/Text";

const WAVE_HEIGHT = 40;

export function PaywallHero({ feature }: { feature: ProFeature }) {
  const { t } = useTranslation(["subscription", "common"]);
  const colors = useColors();
  const gradientId = useId();
  const topInset = useSafeAreaInsets().top;
  return (
    <View style={styles.hero}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.heroTop} />
            <Stop offset="1" stopColor={colors.heroBottom} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={[styles.content, { paddingTop: topInset + SPACING.md }]}>
        <View style={styles.topRow}>
          <Text variant="strong" color="onHeroMuted">
            {t("name")}
          </Text>
          <IconButton
            icon="close"
            label={t("common:actions.close")}
            color="onHero"
            fill="heroControl"
            style={styles.closeButton}
            onPress={closeScreen}
          />
        </View>
        <Text role="heading" variant="title" color="onHero">
          {t(`headlines.${feature}`)}
        </Text>
      </View>
      <View style={styles.waves} aria-hidden>
        <Svg width="100%" height={WAVE_HEIGHT} viewBox="0 0 400 64" preserveAspectRatio="none">
          <Path d="M0 22 Q100 -16 200 20 T400 16 V64 H0 Z" fill={colors.heroControl} />
          <Path d="M0 44 Q100 4 200 42 T400 38 V65 H0 Z" fill={colors.background} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 2, maxHeight: 380 },
  content: {
    flexGrow: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  closeButton: { alignSelf: "flex-start" },
  topRow: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
  },
  // The overlap hides the hairline that pixel rounding leaves under the gradient.
  waves: { marginBottom: -1 },
});
