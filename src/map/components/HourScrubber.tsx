import Slider from "@react-native-community/slider";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsPro } from "@/account/accountState";
import { isDayLocked } from "@/forecast/verdictDays";
import { getLocalDate } from "@/i18n/localTime";
import { capitalizeText, useTimeFormatter } from "@/i18n/timeFormatter";
import type { MapTime } from "@/map/hooks/useMapTime";
import { getServices } from "@/services/services";
import { openPaywall } from "@/subscription/openPaywall";
import { MAX_BAR_FONT_SCALE, SIZE, SPACING } from "@/theme/metrics";
import { useColors } from "@/theme/theme";
import { Button } from "@/ui/Button";
import { FloatingSurface } from "@/ui/FloatingSurface";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";

interface Props {
  mapTime: MapTime;
  /** Empty until the selected day has loaded. */
  hours: string[];
  hourIndex: number;
  utcOffsetMinutes: number;
}

const FORECAST_DAY_COUNT = 10;

export function HourScrubber({ mapTime, hours, hourIndex, utcOffsetMinutes }: Props) {
  const { t } = useTranslation("map");
  const colors = useColors();
  const { formatDate, formatTime } = useTimeFormatter();
  const isNextDayLocked = isDayLocked(mapTime.dayOffset + 1, useIsPro());
  const date = formatDate(getLocalDate(mapTime.time, utcOffsetMinutes), "shortWeekdayDay");
  const hourText = formatTime(hours[hourIndex] ?? mapTime.time, utcOffsetMinutes);

  function selectHour(index: number): void {
    if (index === hourIndex) return;
    getServices().haptics.play("selection");
    mapTime.selectTime(Date.parse(hours[index]));
  }

  return (
    <FloatingSurface style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label={t("time.previousDay")}
          disabled={mapTime.dayOffset === 0}
          onPress={() => mapTime.shiftDay(-1)}
        />
        <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {mapTime.dayOffset === 0 ? t("time.today") : capitalizeText(date)}
        </Text>
        <IconButton
          icon={isNextDayLocked ? "lock" : "chevron-right"}
          label={t(isNextDayLocked ? "time.nextDayLocked" : "time.nextDay")}
          disabled={mapTime.dayOffset + 1 >= FORECAST_DAY_COUNT}
          onPress={() => (isNextDayLocked ? openPaywall("forecast") : mapTime.shiftDay(1))}
        />
        <Button
          variant="text"
          size="small"
          label={t("time.now")}
          disabled={mapTime.isNow}
          style={styles.nowButton}
          onPress={mapTime.resetTime}
        />
      </View>
      <View style={[styles.row, styles.sliderRow]}>
        <Slider
          accessibilityLabel={t("time.hour")}
          aria-valuetext={hourText}
          testID="hour-scrubber"
          style={styles.slider}
          disabled={hours.length === 0}
          maximumValue={Math.max(hours.length - 1, 1)}
          step={1}
          value={Math.max(hourIndex, 0)}
          tapToSeek
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
          onValueChange={selectHour}
        />
        <Text variant="strong">{hourText}</Text>
      </View>
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  nowButton: { marginLeft: "auto", paddingHorizontal: SPACING.md },
  sliderRow: { gap: SPACING.md, paddingHorizontal: SPACING.md },
  slider: { flex: 1, height: SIZE.touchTarget },
});
