import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Bucket } from "@/analysis/analyseTrips";
import { useAnalysisText } from "@/analysis/hooks/useAnalysisText";
import type { Dimension } from "@/analysis/tripSplitting";
import type { VerdictResult } from "@/api/generated";
import { getVerdictTone } from "@/forecast/verdictDays";
import { joinTexts } from "@/i18n/joinTexts";
import { RADIUS, SPACING } from "@/theme/metrics";
import { useColors } from "@/theme/theme";
import { TONES } from "@/theme/tones";
import { Text } from "@/ui/Text";
import { UNKNOWN_VALUE } from "@/units/unitFormatter";

interface Props {
  dimension: Dimension;
  bucket: Bucket;
  maxRate: number;
}

export function BucketRow({ dimension, bucket, maxRate }: Props) {
  const { t } = useTranslation("analysis");
  const { formatHours, formatRate, getBucketName } = useAnalysisText();
  const colors = useColors();
  const { key, rate, fishCount, fishingMs } = bucket;
  const name = getBucketName(dimension, key);
  const totals = joinTexts([t("fishCount", { count: fishCount }), formatHours(fishingMs)]);
  const result = rate === null ? t("notEnoughData") : `${formatRate(rate)} ${t("fishPerHour")}`;
  const isVerdict = dimension === "verdict";
  const tone = isVerdict ? getVerdictTone(key as VerdictResult, false) : "info";

  return (
    <View
      accessible
      role="listitem"
      aria-label={`${name}: ${result} (${totals})`}
      style={styles.row}
    >
      <View style={styles.heading}>
        <View style={styles.labels}>
          <Text>{name}</Text>
          <Text variant="caption" color="textMuted">
            {totals}
          </Text>
        </View>
        <Text variant="strong" color={rate === null ? "textMuted" : "text"} style={styles.rate}>
          {rate === null ? UNKNOWN_VALUE : formatRate(rate)}
        </Text>
      </View>
      {rate === null ? (
        <Text variant="caption" color="textMuted">
          {result}
        </Text>
      ) : (
        <View style={[styles.track, { backgroundColor: colors.background }]}>
          <View
            style={[
              styles.bar,
              {
                width: `${rate && (100 * rate) / maxRate}%`,
                backgroundColor: colors[TONES[tone].color],
                opacity: isVerdict || rate === maxRate ? 1 : 0.5,
              },
            ]}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs },
  heading: { flexDirection: "row", gap: SPACING.sm },
  labels: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
  },
  rate: { flexShrink: 0 },
  track: { borderRadius: RADIUS.pill },
  bar: { height: 14, borderRadius: RADIUS.pill },
});
