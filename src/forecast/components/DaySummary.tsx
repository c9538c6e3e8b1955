import { StyleSheet, View } from "react-native";

import type { ConditionHour, Verdict } from "@/api/generated";
import { useFormatters } from "@/forecast/hooks/useFormatters";
import { getVerdictTone } from "@/forecast/verdictDays";
import { describeReason, formatWindow } from "@/forecast/verdictText";
import { SPACING } from "@/theme/metrics";
import { StatusBadge } from "@/ui/StatusBadge";
import { Text } from "@/ui/Text";

interface Props {
  verdict: Verdict;
  hours: ConditionHour[];
  isStale: boolean;
  isSample: boolean;
}

export function DaySummary({ verdict, hours, isStale, isSample }: Props) {
  const formatters = useFormatters();
  const { t, time } = formatters;
  const label = [t(`results.${verdict.result}`), formatWindow(verdict, time)].filter(Boolean);
  const coefficient = verdict.reason.params.coefficient ?? hours[0]?.coefficient;
  const reason = describeReason(verdict, formatters);
  return (
    <>
      <View style={styles.row}>
        {verdict.reason.code === "day_over" ? (
          <StatusBadge tone="neutral" icon="weather-night" label={t("headline.dayOver")} />
        ) : (
          <StatusBadge tone={getVerdictTone(verdict.result, isStale)} label={label.join(" · ")} />
        )}
        {coefficient != null && (
          <Text variant="secondary" color="textMuted">
            {`${t("fields.coefficient")} `}
            <Text variant="secondaryStrong">{coefficient}</Text>
          </Text>
        )}
      </View>
      <View style={styles.reason}>
        {!!reason && <Text variant="secondary">{reason}</Text>}
        {isSample && (
          <Text variant="secondaryStrong" color="warning">
            {t("status.sample")}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  reason: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.xs },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
});
