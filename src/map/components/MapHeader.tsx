import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getDeviceUtcOffsetMinutes, getLocalDate } from "@/i18n/localTime";
import { capitalizeText, useTimeFormatter } from "@/i18n/timeFormatter";
import { HourScrubber } from "@/map/components/HourScrubber";
import { MapMessage } from "@/map/components/MapMessage";
import type { MapSpots } from "@/map/hooks/useMapSpots";
import type { MapTime } from "@/map/hooks/useMapTime";
import type { SpotStatus } from "@/map/mapStatus";
import { findHourIndex, type SpotReading } from "@/map/spotReadings";
import { SPACING } from "@/theme/metrics";
import { Chip } from "@/ui/Chip";
import type { IconName } from "@/ui/Icon";
import { Notice } from "@/ui/Notice";
import { useUnitFormatter } from "@/units/unitFormatter";

interface Props {
  mapTime: MapTime;
  spots: MapSpots;
  isFiltered: boolean;
  onFilterChange: (isFiltered: boolean) => void;
}

const STATUS_ICONS: Record<Exclude<SpotStatus, "error">, IconName> = {
  offline: "cloud-off-outline",
  loading: "progress-download",
  zoomForShelter: "magnify-plus-outline",
  noSpots: "map-marker-off-outline",
  noWeather: "weather-cloudy-alert",
  noneSheltered: "weather-windy",
};

function WeatherSource({ reading, currentTime }: { reading: SpotReading; currentTime: number }) {
  const { t } = useTranslation("map");
  const { formatAge } = useTimeFormatter();
  const { isSample, runTime, isOutOfDate, windKn } = reading;
  if (windKn === null) return null;
  if (isSample)
    return <MapMessage isWarning icon="flask-outline" text={t("status.sampleWeather")} />;
  if (runTime === null) return null;
  const text = t(isOutOfDate ? "status.weatherOutdated" : "status.weatherAge", {
    age: formatAge(runTime, currentTime),
  });
  return <MapMessage isWarning={isOutOfDate} icon="clock-outline" text={text} />;
}

export function MapHeader({ mapTime, spots, isFiltered, onFilterChange }: Props) {
  const { t } = useTranslation(["map", "common"]);
  const { formatDate, formatTime } = useTimeFormatter();
  const units = useUnitFormatter();
  const top = useSafeAreaInsets().top + SPACING.md;
  const [isScrubberOpen, setIsScrubberOpen] = useState(false);

  const { day, referenceReading, status } = spots;
  const { time, dayOffset, isNow } = mapTime;
  const hours = day?.hours ?? [];
  const hourIndex = findHourIndex(hours, time);
  const utcOffsetMinutes =
    day?.utcOffsetMinutesByHour[hourIndex] ?? getDeviceUtcOffsetMinutes(time);
  const weekday = capitalizeText(formatDate(getLocalDate(time, utcOffsetMinutes), "shortWeekday"));
  const hourText = formatTime(hours[hourIndex] ?? time, utcOffsetMinutes);
  const timeText = dayOffset === 0 ? hourText : `${weekday} ${hourText}`;
  const { windKn = null, windDirDeg = null } = referenceReading ?? {};
  const windText =
    windKn !== null && windDirDeg !== null
      ? ` · ${units.formatCompassPoint(windDirDeg)} ${units.formatQuantity("speed", windKn).text}`
      : "";
  const summary = (isNow ? t("time.now") : timeText) + windText;

  return (
    <View style={[styles.header, { top }]}>
      {/* Wrapping would move the scrubber during a drag, as the summary changes its width. */}
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}
      >
        <Chip
          isFloating
          icon="clock-outline"
          label={summary}
          aria-label={t("time.change", { summary })}
          aria-expanded={isScrubberOpen}
          style={styles.chip}
          onPress={() => setIsScrubberOpen(!isScrubberOpen)}
        />
        <Chip
          isFloating
          icon="shield-check-outline"
          label={t(isNow ? "filter.now" : "filter.later")}
          isSelected={isFiltered}
          style={styles.chip}
          onPress={() => onFilterChange(!isFiltered)}
        />
      </ScrollView>
      {isScrubberOpen && <HourScrubber {...{ mapTime, hours, hourIndex, utcOffsetMinutes }} />}
      <View style={styles.messages}>
        {referenceReading && (
          <WeatherSource reading={referenceReading} currentTime={mapTime.currentTime} />
        )}
        {status && status !== "error" && (
          <MapMessage icon={STATUS_ICONS[status]} text={t(`status.${status}`)} />
        )}
      </View>
      {status === "error" && (
        <Notice
          isFloating
          tone="warning"
          message={t("status.error")}
          action={{ label: t("common:actions.retry"), onPress: spots.retry }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    gap: SPACING.sm,
    pointerEvents: "box-none",
  },
  // The negative margin leaves room for the shadows without moving the chips.
  chipScroller: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  chip: { paddingHorizontal: SPACING.md },
  messages: { flexDirection: "row", flexWrap: "wrap", gap: 6, pointerEvents: "none" },
});
