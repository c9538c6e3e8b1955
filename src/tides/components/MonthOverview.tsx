import { max, min } from "d3-array";
import { Pressable, StyleSheet, View } from "react-native";

import { MAX_BAR_FONT_SCALE, RADIUS } from "@/theme/metrics";
import { useColors } from "@/theme/theme";
import { MoonIcon } from "@/tides/components/MoonIcon";
import type { DaySummary } from "@/tides/months";
import { Text } from "@/ui/Text";

interface Props {
  summaries: DaySummary[];
  selectedDate: string | undefined;
  onSelect: (date: string) => void;
}

const CHART_HEIGHT = 44;
const MIN_BAR_HEIGHT = 5;
const MOON_SIZE = 14;
const LABEL_INTERVAL_DAYS = 7;

/**
 * One bar per day, from its lowest to its highest water, under the moon's quarters. It repeats
 * the list as a shortcut, so screen readers skip it.
 */
export function MonthOverview({ summaries, selectedDate, onSelect }: Props) {
  const colors = useColors();
  const bottomM = min(summaries, ({ lowestM }) => lowestM) ?? 0;
  const topM = max(summaries, ({ highestM }) => highestM) ?? 0;
  const pixelsPerMetre = (CHART_HEIGHT - MIN_BAR_HEIGHT) / (topM - bottomM || 1);

  return (
    <View aria-hidden style={styles.overview}>
      {summaries.map(({ day, lowestM = topM, highestM = topM }, index) => (
        <Pressable key={day.date} style={styles.column} onPress={() => onSelect(day.date)}>
          <View style={styles.moon}>
            {day.moonQuarter && <MoonIcon phase={day.moonPhase} size={MOON_SIZE} />}
          </View>
          <View style={styles.chart}>
            <View
              style={{
                marginTop: (topM - highestM) * pixelsPerMetre,
                height: (highestM - lowestM) * pixelsPerMetre + MIN_BAR_HEIGHT,
                borderRadius: RADIUS.pill,
                backgroundColor: day.date === selectedDate ? colors.text : colors.primary,
                opacity: day.date === selectedDate || day.springNeap === "spring" ? 1 : 0.45,
              }}
            />
          </View>
          {index % LABEL_INTERVAL_DAYS === 0 && (
            <Text
              variant="caption"
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.label}
            >
              {index + 1}
            </Text>
          )}
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { flexDirection: "row" },
  column: { flex: 1, minWidth: 0, alignItems: "center", gap: 2 },
  moon: { width: MOON_SIZE, height: MOON_SIZE },
  chart: { width: "62%", height: CHART_HEIGHT },
  label: { width: 32, maxWidth: 32 },
});
