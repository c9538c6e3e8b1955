import { StyleSheet, View } from "react-native";

import { useColors, useThemeName } from "@/theme/theme";

/** Darkens the photo beneath it in the night theme, which has no large bright fill. */
export function PhotoDimmer() {
  const backgroundColor = useColors().scrim;
  return useThemeName() === "night" ? <View style={[styles.dimmer, { backgroundColor }]} /> : null;
}

const styles = StyleSheet.create({
  dimmer: { ...StyleSheet.absoluteFill, opacity: 0.7 },
});
