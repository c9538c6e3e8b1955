import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";

import type { ConditionHour, TideStage } from "@/api/generated";
import { useFormatters } from "@/forecast/hooks/useFormatters";
import { getScoreTone } from "@/forecast/verdictDays";
import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { useColors } from "@/theme/theme";
import { TONES } from "@/theme/tones";
import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

interface Props {
  hour: ConditionHour;
  isStale: boolean;
  isExpanded: boolean;
  onPress: () => void;
}

const STAGE_ICONS: Record<TideStage, IconName> = {
  flood: "arrow-up",
  ebb: "arrow-down",
  high: "arrow-collapse-up",
  low: "arrow-collapse-down",
};

/** Five columns leave little room for larger text. The expanded details scale fully. */
function CellText(props: ComponentProps<typeof Text>) {
  return <Text variant="secondary" numberOfLines={1} maxFontSizeMultiplier={1.1} {...props} />;
}

export function HourRowHeader() {
  const { t, units } = useFormatters();
  const columns = [
    [styles.time, t("fields.time"), ""],
    [styles.tide, t("fields.tide"), units.getSymbol("height")],
    [styles.wind, t("fields.wind"), units.getSymbol("speed")],
    [styles.swell, t("fields.swell"), units.getSymbol("height")],
    [styles.score, t("fields.score"), ""],
  ] as const;
  return (
    <View aria-hidden style={styles.row}>
      {columns.map(([style, title, unit]) => (
        <View key={title} style={style}>
          <CellText variant="label" color="textMuted">
            {title}
            <CellText variant="caption" color="textMuted">
              {` ${unit}`.trimEnd()}
            </CellText>
          </CellText>
        </View>
      ))}
    </View>
  );
}

export function HourRow({ hour, isStale, isExpanded, onPress }: Props) {
  const { t, time, units } = useFormatters();
  const colors = useColors();
  const { color, container } = TONES[getScoreTone(hour.score, isStale)];
  const timeText = time.formatTime(hour.time, hour.utcOffsetMinutes);
  const tide = units.formatQuantity("height", hour.tideHeightM);
  const wind = units.formatQuantity("speed", hour.windKn);
  const gust = units.formatQuantity("speed", hour.gustKn);
  const swell = units.formatQuantity("height", hour.swellM);
  return (
    <Touchable
      testID="hour-row"
      aria-expanded={isExpanded}
      aria-label={t("day.hourLabel", {
        time: timeText,
        score: hour.score,
        tide: tide.text,
        wind: wind.text,
        gust: gust.text,
        swell: swell.text,
      })}
      style={styles.row}
      onPress={onPress}
    >
      <View style={styles.time}>
        <CellText variant="secondaryStrong" color={hour.isEligible ? "text" : "textMuted"}>
          {/* "10:00am" becomes "10am", and "10:00" stays. */}
          {timeText.replace(/:00(?=[ap]m)/, "")}
        </CellText>
      </View>
      <View style={styles.tide}>
        {hour.tideStage && <Icon name={STAGE_ICONS[hour.tideStage]} size={15} color="primary" />}
        <CellText>{tide.value}</CellText>
      </View>
      <View style={styles.wind}>
        {hour.windDirDeg !== null && (
          <View style={{ transform: [{ rotate: `${hour.windDirDeg + 180}deg` }] }}>
            <Icon name="navigation" size={14} color="textMuted" />
          </View>
        )}
        <CellText>
          {wind.value}
          {hour.gustKn !== null && <CellText color="textMuted">{`/${gust.value}`}</CellText>}
        </CellText>
      </View>
      <View style={styles.swell}>
        <CellText>{swell.value}</CellText>
      </View>
      <View style={[styles.score, styles.scorePill, { backgroundColor: colors[container] }]}>
        <CellText variant="secondaryStrong" color={color}>
          {hour.score}
        </CellText>
      </View>
    </Touchable>
  );
}

const CELL = { flexDirection: "row", alignItems: "center", gap: SPACING.xs } as const;

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", minHeight: SIZE.touchTarget + SPACING.xs },
  time: { ...CELL, flex: 62 },
  tide: { ...CELL, flex: 65 },
  wind: { ...CELL, flex: 72 },
  swell: { ...CELL, flex: 57 },
  score: { ...CELL, justifyContent: "center", width: 42 },
  scorePill: { paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
});
