import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ConditionHour } from "@/api/generated";
import { getScoreTone } from "@/forecast/verdictDays";
import { shiftToLocalTime } from "@/i18n/localTime";
import { useTimeFormatter } from "@/i18n/timeFormatter";
import { useHeroColors } from "@/theme/heroColors";
import { SPACING } from "@/theme/metrics";
import { useColors } from "@/theme/theme";
import { TONES } from "@/theme/tones";
import { Text } from "@/ui/Text";

interface Props {
  hours: ConditionHour[];
  isStale: boolean;
}

const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHT = 40;
const LABEL_WIDTH = 44;

/** A bar per hour, aligned with the tide curve above. Hours that cannot hold a window are faint. */
export function ScoreBars({ hours, isStale }: Props) {
  const { t } = useTranslation("forecast");
  const { formatTime } = useTimeFormatter();
  const colors = useColors();
  // The text colours of the light theme are too dull for a filled bar.
  const barColors = useHeroColors();
  return (
    <View accessible role="img" aria-label={t("day.scoreBars")} style={styles.bars}>
      {hours.map(({ time, utcOffsetMinutes, score, isEligible }) => {
        const localHour = shiftToLocalTime(time, utcOffsetMinutes).getHours();
        const height = MIN_BAR_HEIGHT + (score / 100) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
        const backgroundColor = isEligible
          ? barColors[TONES[getScoreTone(score, isStale)].color]
          : colors.border;
        return (
          <View key={time} style={styles.column}>
            <View style={[styles.bar, { height, backgroundColor }]} />
            {localHour > 0 && localHour % 3 === 0 && (
              <Text
                variant="caption"
                color="textMuted"
                align="center"
                maxFontSizeMultiplier={1}
                style={styles.label}
              >
                {formatTime(time, utcOffsetMinutes).replace(":00", "")}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: "row", marginTop: SPACING.xs, marginBottom: 22 },
  column: { flex: 1, justifyContent: "flex-end", height: MAX_BAR_HEIGHT },
  bar: { marginHorizontal: 1.5, borderRadius: 4 },
  label: {
    position: "absolute",
    top: MAX_BAR_HEIGHT + 4,
    left: -LABEL_WIDTH / 2,
    width: LABEL_WIDTH,
  },
});
