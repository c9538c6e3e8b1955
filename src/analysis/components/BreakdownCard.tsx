import { max } from "d3-array";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Breakdown } from "@/analysis/analyseTrips";
import { BucketRow } from "@/analysis/components/BucketRow";
import { SPACING } from "@/theme/metrics";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";

const MISSING_DATA_KEYS = {
  tide: "tide",
  light: "conditions",
  bait: "tackle",
  technique: "tackle",
  verdict: "forecast",
} as const;

interface Props {
  breakdown: Breakdown;
  hasSampleWeather: boolean;
}

export function BreakdownCard({ breakdown, hasSampleWeather }: Props) {
  const { t } = useTranslation("analysis");
  const { dimension, buckets, omittedFishCount, pattern } = breakdown;
  const maxRate = max(buckets, ({ rate }) => rate) ?? 0;
  const isEmpty = buckets.length === 0;
  const isVerdict = dimension === "verdict" && !isEmpty;
  const notes = [
    isVerdict && t(pattern?.key === "go" ? "verdict.confirmed" : "verdict.unconfirmed"),
    isVerdict && hasSampleWeather && t("verdict.sample"),
    !isEmpty && omittedFishCount > 0 && t("omitted", { count: omittedFishCount }),
    (isEmpty || omittedFishCount > 0) && t(`missing.${MISSING_DATA_KEYS[dimension]}`),
  ].filter(Boolean);

  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="section">
          {t(`dimensions.${dimension}`)}
        </Text>
        {!isEmpty && (
          <Text variant="secondary" color="textMuted">
            {t("fishPerHour")}
          </Text>
        )}
      </View>
      {!isEmpty && (
        <View role="list" style={styles.rows}>
          {buckets.map((bucket) => (
            <BucketRow key={bucket.key} dimension={dimension} bucket={bucket} maxRate={maxRate} />
          ))}
        </View>
      )}
      {notes.length > 0 && (
        <Text variant={isEmpty ? "secondary" : "caption"} color="textMuted">
          {notes.join(" ")}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  rows: { gap: SPACING.md },
});
