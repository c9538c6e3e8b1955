import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import { View, type ViewProps } from "react-native";

import { FLOATING_SHADOW, RADIUS } from "@/theme/metrics";
import { createThemedStyles, useThemeName } from "@/theme/theme";

/** A card over the map: glass where the platform has it, otherwise solid with a shadow. */
export function FloatingSurface({ style, ...props }: ViewProps) {
  const styles = useStyles();
  // Glass has white highlights, which the night theme must not show.
  const hasGlass = useThemeName() !== "night" && isLiquidGlassAvailable();
  return hasGlass ? (
    <GlassView style={[styles.surface, style]} {...props} />
  ) : (
    <View style={[styles.surface, styles.solid, style]} {...props} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: { borderRadius: RADIUS.floating },
  solid: { backgroundColor: colors.card, boxShadow: FLOATING_SHADOW },
}));
