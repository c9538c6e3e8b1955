import { millisecondsInDay } from "date-fns/constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TideTable, TideTableDay } from "@/api/generated";
import { capitalizeText, useTimeFormatter } from "@/i18n/timeFormatter";
import { useCurrentTime } from "@/state/useCurrentTime";
import { SPACING } from "@/theme/metrics";
import { TideCurve } from "@/tides/components/TideCurve";
import type { TimeRange } from "@/tides/curveGeometry";
import { getDayRange, getUtcOffsetAt } from "@/tides/tableLookup";
import { Card } from "@/ui/Card";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";

interface Props {
  table: TideTable;
  /** The day on which `range` starts. */
  day: TideTableDay;
  range: TimeRange;
  onChange: (range: TimeRange) => void;
  children: ReactNode;
}

export function PlanCurve({ table, day, range, onChange, children }: Props) {
  const { t } = useTranslation("sessions");
  const { formatDate, formatTimeRange } = useTimeFormatter();
  const currentTime = useCurrentTime();
  const dayRange = getDayRange(day);
  const isToday = currentTime >= dayRange.start && currentTime < dayRange.end;
  const utcOffsetMinutes = getUtcOffsetAt(table, range.start);

  /** Keeps the clock times across a change of daylight saving time. */
  function shiftDay(dayCount: number): void {
    const shiftedStart = range.start + dayCount * millisecondsInDay;
    const correctionMs = (utcOffsetMinutes - getUtcOffsetAt(table, shiftedStart)) * 60_000;
    const start = shiftedStart + correctionMs;
    onChange({ start, end: start + range.end - range.start });
  }

  const highlight = { start: range.start, end: Math.min(range.end, dayRange.end) };

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label={t("plan.previousDay")}
          fill="background"
          disabled={dayRange.start <= currentTime}
          onPress={() => shiftDay(-1)}
        />
        <View style={styles.titles}>
          <Text variant="secondaryStrong" color="textMuted" align="center">
            {capitalizeText(formatDate(day.date, "full"))}
          </Text>
          <Text variant="value" align="center">
            {formatTimeRange(range.start, range.end, utcOffsetMinutes)}
          </Text>
        </View>
        <IconButton
          icon="chevron-right"
          label={t("plan.nextDay")}
          fill="background"
          onPress={() => shiftDay(1)}
        />
      </View>
      <TideCurve
        table={table}
        range={dayRange}
        highlight={highlight.end > highlight.start ? { ...highlight, tone: "info" } : undefined}
        currentTime={isToday ? currentTime : undefined}
        onRangeSelect={onChange}
      />
      <View style={styles.footer}>
        <Text variant="caption" color="textMuted" align="center">
          {t("plan.hint")}
        </Text>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, overflow: "hidden", paddingHorizontal: 0, paddingVertical: SPACING.md },
  header: { flexDirection: "row", alignItems: "center", paddingHorizontal: SPACING.md },
  titles: { flex: 1 },
  footer: { alignItems: "center", gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
