import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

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
  const renderTotal = (name: "tripCount" | "fishingHours" | "fishCount") => (
    <Reading
      label={t(`totals.${name}`)}
      value={totals ? formatNumber(totals[name]) : UNKNOWN_VALUE}
      style={name !== "fishingHours" && styles.firstColumn}
    />
  );
  return (
    <Card testID="logbook-totals" style={styles.card}>
      <View style={[styles.pair, styles.firstPair]}>
        {renderTotal("tripCount")}
        {renderTotal("fishingHours")}
      </View>
      <View style={styles.pair}>
        {renderTotal("fishCount")}
        <Touchable
          aria-label={t("bests.title")}
          style={styles.best}
          onPress={() => router.push("/logbook/bests")}
        >
          <Reading label={t("totals.best")} value={value} unit={unit} />
          <Icon name="chevron-right" size={20} color="textMuted" />
        </Touchable>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingVertical: SPACING.md,
    paddingRight: SPACING.sm,
  },
  // With large text the two pairs wrap into a grid.
  pair: { flexDirection: "row", flexGrow: 1, gap: SPACING.md },
  firstPair: { flexGrow: 2 },
  firstColumn: { minWidth: "40%" },
  best: {
    flexDirection: "row",
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "space-between",
  },
});
