import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

import { RADIUS, SPACING } from "@/theme/metrics";
import { useColors } from "@/theme/theme";

/** One pulsing block per height. Reanimated omits the pulse when the user reduces motion. */
export function Skeleton({ heights = [96, 96, 96] }: { heights?: number[] }) {
  const { t } = useTranslation();
  const backgroundColor = useColors().border;
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("states.loading")}
      style={[styles.blocks, { opacity }]}
    >
      {heights.map((height, index) => (
        <View key={index} style={{ height, backgroundColor, borderRadius: RADIUS.card }} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: SPACING.md },
});
