import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useLiveQuery } from "@/database/useLiveQuery";
import type { LogbookFilter } from "@/logbook/filters";
import { selectTotals } from "@/logbook/queries";
import { SPACING } from "@/theme/metrics";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Reading } from "@/ui/Reading";
import { Touchable } from "@/ui/Touchable";
import { UNKNOWN_VALUE, useUnitFormatter } from "@/units/unitFormatter";

const MIN_PAIR_WIDTH = 136;
const CHEVRON_SIZE = 20;

export function TotalsCard({ filter }: { filter: LogbookFilter }) {
  const { t } = useTranslation("logbook");
  const { formatNumber, formatQuantity } = useUnitFormatter();
  const { data: totals } = useLiveQuery(selectTotals, filter);
  const { value, unit } = formatQuantity("length", totals?.longestCm);
  // With large text the two pairs wrap into a grid.
  const pairStyle = [styles.pair, { flexBasis: MIN_PAIR_WIDTH * useWindowDimensions().fontScale }];
  const renderTotal = (name: "tripCount" | "fishingHours" | "fishCount") => (
    <Reading
      label={t(`totals.${name}`)}
      value={totals ? formatNumber(totals[name]) : UNKNOWN_VALUE}
      style={styles.column}
    />
  );
  return (
    <Card testID="logbook-totals" style={styles.card}>
      <View style={pairStyle}>
        {renderTotal("tripCount")}
        {renderTotal("fishingHours")}
      </View>
      <View style={pairStyle}>
        {renderTotal("fishCount")}
        <Touchable
          aria-label={t("bests.title")}
          style={styles.column}
          onPress={() => router.push("/logbook/bests")}
        >
          <Reading label={t("totals.best")} value={value} unit={unit} />
          <View style={styles.chevron}>
            <Icon name="chevron-right" size={CHEVRON_SIZE} color="textMuted" />
          </View>
        </Touchable>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 0,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.sm + CHEVRON_SIZE,
  },
  pair: { flexDirection: "row", flexGrow: 1, minWidth: "auto" },
  column: { flex: 1 },
  // In the card's padding, so that the four columns have the same width.
  chevron: { position: "absolute", top: 0, bottom: 0, left: "100%", justifyContent: "center" },
});
