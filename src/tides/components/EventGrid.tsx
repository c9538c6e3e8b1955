import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/metrics";
import { Text } from "@/ui/Text";

interface GridEvent {
  key: string;
  time: string;
  caption: string;
  /** Read by screen readers. */
  label: string;
  isEmphasized: boolean;
}

/** Keeps the four tides of a day in one row on a small phone. */
const MAX_FONT_SCALE = 1.2;

/** The "am" or "pm" of a 12-hour clock is smaller, like a unit. */
function EventTime({ time, isEmphasized }: Pick<GridEvent, "time" | "isEmphasized">) {
  const [digits, dayPeriod] = time.split(/(?=[ap]m)/);
  return (
    <Text variant={isEmphasized ? "strong" : "body"} maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {digits}
      {!!dayPeriod && (
        <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.dayPeriod}>
          {dayPeriod}
        </Text>
      )}
    </Text>
  );
}

/** Times with a caption under each, four to a row. */
export function EventGrid({ events }: { events: GridEvent[] }) {
  return (
    <View style={styles.grid}>
      {events.map(({ key, time, caption, label, isEmphasized }) => (
        <View key={key} accessible aria-label={label} style={styles.cell}>
          <EventTime time={time} isEmphasized={isEmphasized} />
          <Text
            variant={isEmphasized ? "secondaryStrong" : "secondary"}
            color={isEmphasized ? "primary" : "textMuted"}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {caption}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.sm },
  cell: { minWidth: "25%", paddingRight: SPACING.xs },
  // A nested line height would replace the time's on Android.
  dayPeriod: { lineHeight: undefined },
});
