import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { clampValue } from "@/map/camera";
import { SPACING } from "@/theme/metrics";

interface Props {
  mapHeight: number;
  /** Null while no sheet is open. */
  sheetTop: SharedValue<number> | null;
  /** An expanded sheet covers the buttons instead of pushing them off the screen. */
  maxRise: number;
  children: ReactNode;
}

/** The column of round buttons at the bottom right, which rises with the sheet. */
export function MapControls({ mapHeight, sheetTop, maxRise, children }: Props) {
  const riseStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: sheetTop ? clampValue(sheetTop.get() - mapHeight, -maxRise, 0) : 0 }],
  }));
  return <Animated.View style={[styles.controls, riseStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  controls: { position: "absolute", right: SPACING.lg, bottom: SPACING.lg, gap: SPACING.md },
});
