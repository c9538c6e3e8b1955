import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Bucket } from "@/analysis/analyseTrips";
import { useAnalysisText } from "@/analysis/hooks/useAnalysisText";
import type { Dimension } from "@/analysis/tripSplitting";
import type { VerdictResult } from "@/api/generated";
import { getVerdictTone } from "@/forecast/verdictDays";
import { SPACING } from "@/theme/metrics";
import { useColors } from "@/theme/theme";
import { TONES } from "@/theme/tones";
import { Text } from "@/ui/Text";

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
  const totals = `${t("fishCount", { count: fishCount })}, ${formatHours(fishingMs)}`;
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
      <View style={styles.labels}>
        <Text>{name}</Text>
        <Text variant="caption" color="textMuted">
          {totals}
        </Text>
      </View>
      {rate === null ? (
        <Text variant="secondary" color="textMuted">
          {result}
        </Text>
      ) : (
        <>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                {
                  width: `${rate && (100 * rate) / maxRate}%`,
                  backgroundColor: colors[TONES[tone].color],
                  opacity: isVerdict || (rate > 0 && rate === maxRate) ? 1 : 0.35,
                },
              ]}
            />
          </View>
          <Text variant="strong" align="right" style={styles.rate}>
            {formatRate(rate)}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  labels: { width: "40%" },
  track: { flex: 1 },
  bar: { height: 22, minWidth: 3, borderRadius: 7 },
  rate: { minWidth: 38, flexShrink: 0 },
});
