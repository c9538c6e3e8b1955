import { type LayoutRectangle, StyleSheet, View } from "react-native";
import Svg, { Mask, Rect } from "react-native-svg";

import { useColors } from "@/theme/theme";

/** Dims the screen, except inside `highlight`. */
export function Spotlight({
  highlight,
  radius,
}: {
  highlight: LayoutRectangle | null;
  radius: number;
}) {
  const colors = useColors();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        {/* In a mask, white and black mean opaque and transparent. */}
        <Mask id="spotlight">
          <Rect width="100%" height="100%" fill="white" />
          {highlight && <Rect {...highlight} rx={radius} fill="black" />}
        </Mask>
        <Rect width="100%" height="100%" fill={colors.scrim} mask="url(#spotlight)" />
        {highlight && (
          <Rect
            testID="tour-highlight"
            {...highlight}
            rx={radius}
            fill="none"
            stroke={colors.onHeroMuted}
            strokeWidth={2}
          />
        )}
      </Svg>
    </View>
  );
}
