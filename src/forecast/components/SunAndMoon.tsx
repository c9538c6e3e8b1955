import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { SolunarInterval, TideTable } from "@/api/generated";
import { SPACING } from "@/theme/metrics";
import { SkyTimes } from "@/tides/components/SkyTimes";
import { useTableTime } from "@/tides/hooks/useTableTime";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";

interface Props {
  table: TideTable;
  date: string;
  solunarPeriods: SolunarInterval[];
}

/** The day's rises and sets, and its major solunar periods. */
export function SunAndMoon({ table, date, solunarPeriods }: Props) {
  const { t } = useTranslation("forecast");
  const formatTime = useTableTime(table);
  const day = table.days.find((tableDay) => tableDay.date === date);
  if (!day) return null;

  const majorRanges = solunarPeriods
    .filter(({ type, start, end }) => type === "major" && end > day.start && start < day.end)
    .map(({ start, end }) => `${formatTime(start)}–${formatTime(end)}`);
  return (
    <View style={styles.facts}>
      <SkyTimes table={table} day={day} />
      {majorRanges.length > 0 && (
        <View style={styles.solunar}>
          <Icon name="fish" size={16} color="textMuted" />
          <Text variant="caption" color="textMuted">
            {t("day.majorPeriods", { ranges: majorRanges.join(", ") })}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  solunar: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
});
