import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TideExtreme } from "@/api/generated";
import { RADIUS, SPACING } from "@/theme/metrics";
import { useColors } from "@/theme/theme";
import type { CurveGeometry } from "@/tides/curveGeometry";
import { Text } from "@/ui/Text";
import { useUnitFormatter } from "@/units/unitFormatter";

export interface CurveMarker {
  id: string;
  name: string;
  heightM: number;
}

interface Props {
  geometry: CurveGeometry;
  extremes: TideExtreme[];
  markers: CurveMarker[];
  isOnHero: boolean;
  formatTime: (time: number) => string;
}

export const EXTREME_LABEL_HEIGHT = 52;
const LABEL_WIDTH = 68;
const MARKER_LABEL_OFFSET = 9;
const MAX_FONT_SCALE = 1.1;

export function TideCurveLabels({ geometry, extremes, markers, isOnHero, formatTime }: Props) {
  const { t } = useTranslation();
  const { formatQuantity } = useUnitFormatter();
  const colors = useColors();
  const textColor = isOnHero ? "onHero" : "text";
  const mutedColor = isOnHero ? "onHero" : "textMuted";
  const labels = extremes.map(({ time, type, heightM }) => {
    const x = geometry.getX(Date.parse(time));
    const left = Math.min(Math.max(x - LABEL_WIDTH / 2, 0), geometry.width - LABEL_WIDTH);
    const top = geometry.getY(heightM) - (type === "high" ? EXTREME_LABEL_HEIGHT : 0);
    return { type, left, top, time: formatTime(Date.parse(time)), heightM };
  });
  // Where two labels would overlap, as in a range of several days, the earlier one stays.
  const visibleLabels = labels.filter(
    (label, index) =>
      !labels
        .slice(0, index)
        .some((other) => other.type === label.type && label.left - other.left < LABEL_WIDTH * 0.8),
  );
  return (
    <>
      {visibleLabels.map(({ type, left, top, time, heightM }) => (
        <View
          key={left + type}
          accessible
          aria-label={`${t(`tideStages.${type}`)} ${time}, ${formatQuantity("height", heightM).text}`}
          style={[styles.extreme, styles[type], { left, top }]}
        >
          <Text variant="secondaryStrong" color={textColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {time}
          </Text>
          <Text variant="caption" color={textColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatQuantity("height", heightM).text}
          </Text>
        </View>
      ))}
      {markers.map(({ id, name, heightM }) => (
        <Text
          key={id}
          variant="caption"
          color={mutedColor}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.marker,
            { top: geometry.getY(heightM) - MARKER_LABEL_OFFSET, backgroundColor: colors.card },
          ]}
        >
          {`${name} ${formatQuantity("height", heightM).text}`}
        </Text>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  extreme: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    width: LABEL_WIDTH,
    height: EXTREME_LABEL_HEIGHT,
  },
  // Leaves room for the dot of the current time.
  high: { paddingBottom: SPACING.xs },
  low: { paddingTop: SPACING.xs },
  marker: {
    position: "absolute",
    right: SPACING.xs,
    maxWidth: "60%",
    paddingHorizontal: 6,
    overflow: "hidden",
    borderRadius: RADIUS.inset,
  },
});
