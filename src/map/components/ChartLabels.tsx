import { StyleSheet, Text } from "react-native";

import { type Label, LABEL_FONT_SIZES } from "@/map/labels";
import { useChartPalette } from "@/map/palette";

const WIDTH = 280;
const HEIGHT = 20;

export function ChartLabels({ labels }: { labels: Label[] }) {
  const palette = useChartPalette();
  return labels.map(({ kind, text, x, y }) => (
    <Text
      key={`${x} ${y}`}
      aria-hidden
      // Collisions are computed for a fixed font size.
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        styles.label,
        { left: x - WIDTH / 2, top: y - HEIGHT / 2, fontSize: LABEL_FONT_SIZES[kind] },
        kind === "depth"
          ? [styles.depth, { color: palette.depthLabel, textShadowColor: palette.waterShallow }]
          : { color: palette.placeLabel, textShadowColor: palette.land },
        kind === "city" && styles.city,
      ]}
    >
      {text}
    </Text>
  ));
}

const styles = StyleSheet.create({
  label: {
    position: "absolute",
    width: WIDTH,
    lineHeight: HEIGHT,
    fontWeight: "500",
    textAlign: "center",
    textShadowRadius: 3,
  },
  city: { fontWeight: "700" },
  depth: { fontStyle: "italic", fontWeight: "400" },
});
