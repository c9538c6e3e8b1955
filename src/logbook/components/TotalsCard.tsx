import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useLiveQuery } from "@/database/useLiveQuery";
import type { LogbookFilter } from "@/logbook/filters";
import { selectTotals } from "@/logbook/queries";
import { SPACING } from "@/theme/metrics";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Reading } from "@/ui/Reading";
import { Touchable } from "@/ui/Touchable";
import { UNKNOWN_VALUE, useUnitFormatter } from "@/units/unitFormatter";

export function TotalsCard({ filter }: { filter: LogbookFilter }) {
  const { t } = useTranslation("logbook");
  const { formatNumber, formatQuantity } = useUnitFormatter();
  const { data: totals } = useLiveQuery(selectTotals, filter);
  const { value, unit } = formatQuantity("length", totals?.longestCm);
  return (
    <Card testID="logbook-totals" style={styles.card}>
      {(["tripCount", "fishingHours", "fishCount"] as const).map((name) => (
        <Reading
          key={name}
          label={t(`totals.${name}`)}
          value={totals ? formatNumber(totals[name]) : UNKNOWN_VALUE}
        />
      ))}
      <Touchable
        aria-label={t("bests.title")}
        style={styles.best}
        onPress={() => router.push("/logbook/bests")}
      >
        <Reading label={t("totals.best")} value={value} unit={unit} />
        <Icon name="chevron-right" size={20} color="textMuted" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    paddingVertical: SPACING.md,
    paddingRight: SPACING.sm,
  },
  best: { flexDirection: "row", alignItems: "center" },
});
