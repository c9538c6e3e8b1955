import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TideTable } from "@/api/generated";
import { capitalizeText, useTimeFormatter } from "@/i18n/timeFormatter";
import { SPACING } from "@/theme/metrics";
import { EventGrid } from "@/tides/components/EventGrid";
import { SkyTimes } from "@/tides/components/SkyTimes";
import { useTableTime } from "@/tides/hooks/useTableTime";
import type { DaySummary } from "@/tides/months";
import { selectPrincipalExtremes } from "@/tides/principalExtremes";
import { getDayRange } from "@/tides/tableLookup";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { useUnitFormatter } from "@/units/unitFormatter";

interface Props {
  table: TideTable;
  summary: DaySummary;
  isToday: boolean;
  isExpanded: boolean;
  onPress: () => void;
}

export function DayRow({ table, summary, isToday, isExpanded, onPress }: Props) {
  const { t } = useTranslation(["tides", "common"]);
  const { formatDate } = useTimeFormatter();
  const { formatQuantity } = useUnitFormatter();
  const formatTime = useTableTime(table);
  const { day, extremes, coefficients } = summary;
  const tags = [
    isToday && t("table.today"),
    day.springNeap && t(`table.${day.springNeap}`),
    !day.springNeap && day.moonQuarter && t(`sky.${day.moonQuarter}`),
  ];
  const principalExtremes = selectPrincipalExtremes(table.extremes, getDayRange(day));
  const events = extremes.map((extreme) => {
    const { time, type, heightM } = extreme;
    const height = formatQuantity("height", heightM).text;
    return {
      key: time,
      time: formatTime(time),
      caption: `${type === "high" ? "▲" : "▽"}\u00A0${height}`,
      label: `${t(`common:tideStages.${type}`)} ${formatTime(time)}, ${height}`,
      isEmphasized: type === "high" && principalExtremes.includes(extreme),
    };
  });

  return (
    <Touchable aria-expanded={isExpanded} style={styles.row} onPress={onPress}>
      <View style={styles.heading}>
        <Text variant="strong">{capitalizeText(formatDate(day.date, "shortWeekdayDay"))}</Text>
        <Text variant="label" color="primary" style={styles.tags}>
          {tags.filter(Boolean).join(" · ")}
        </Text>
        {coefficients.length > 0 && (
          <Text variant="caption" color="textMuted">
            {t("table.coefficient")}{" "}
            <Text variant="secondaryStrong">{[...new Set(coefficients)].join(" / ")}</Text>
          </Text>
        )}
      </View>
      {events.length > 0 && <EventGrid events={events} />}
      <SkyTimes table={table} day={day} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
  },
  tags: { flexGrow: 1 },
});
