import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { SPACING } from "@/theme/metrics";

interface Props {
  mapHeight: number;
  /** Null while no sheet is open. */
  sheetTop: SharedValue<number> | null;
  children: ReactNode;
}

/** The column of round buttons at the bottom right, which rises with the sheet. */
export function MapControls({ mapHeight, sheetTop, children }: Props) {
  const riseStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: sheetTop ? Math.min(sheetTop.get() - mapHeight, 0) : 0 }],
  }));
  return <Animated.View style={[styles.controls, riseStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  controls: { position: "absolute", right: SPACING.lg, bottom: SPACING.lg, gap: SPACING.md },
});
