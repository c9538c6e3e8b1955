import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { RecordedConditions } from "@/api/generated";
import { useArea } from "@/catches/hooks/useArea";
import { joinTexts } from "@/i18n/joinTexts";
import { useTimeFormatter } from "@/i18n/timeFormatter";
import { SPACING } from "@/theme/metrics";
import { Card } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { Reading } from "@/ui/Reading";
import { StatusBadge } from "@/ui/StatusBadge";
import { Text } from "@/ui/Text";
import type { Quantity } from "@/units/quantities";
import { UNKNOWN_VALUE, useUnitFormatter } from "@/units/unitFormatter";

interface Props {
  conditions: RecordedConditions | null;
  areaId: string | null;
  utcOffsetMinutes: number;
  /** After a sync, missing conditions are no longer pending. */
  isSynced: boolean;
}

export function ConditionsCard({ conditions, areaId, utcOffsetMinutes, isSynced }: Props) {
  const { t } = useTranslation(["logbook", "forecast", "common"]);
  const { formatCompassPoint, formatQuantity } = useUnitFormatter();
  const { formatTime } = useTimeFormatter();
  const area = useArea(areaId);
  if (!conditions) {
    const state = isSynced ? "unavailable" : "pending";
    return (
      <Notice
        tone="info"
        icon="weather-cloudy-clock"
        title={t(`conditions.${state}.title`)}
        message={t(`conditions.${state}.message`)}
      />
    );
  }

  function describeValue(quantity: Quantity, amount: number | null, directionDeg?: number | null) {
    if (amount === null) return { value: UNKNOWN_VALUE };
    const { value, unit } = formatQuantity(quantity, amount);
    return {
      value,
      unit: directionDeg == null ? unit : `${unit} ${formatCompassPoint(directionDeg)}`,
    };
  }

  const { tideStage, coefficient } = conditions;
  const readings = [
    {
      label: t("forecast:fields.tide"),
      caption: tideStage ? t(`common:tideStages.${tideStage}`) : undefined,
      ...describeValue("height", conditions.tideHeightM),
    },
    { label: t("forecast:fields.coefficient"), value: String(coefficient ?? UNKNOWN_VALUE) },
    {
      label: t("forecast:fields.wind"),
      ...describeValue("speed", conditions.windKn, conditions.windDirDeg),
    },
    { label: t("forecast:fields.swell"), ...describeValue("height", conditions.swellM) },
    { label: t("forecast:fields.water"), ...describeValue("temperature", conditions.waterTempC) },
    { label: t("forecast:fields.pressure"), ...describeValue("pressure", conditions.pressureHpa) },
  ];
  return (
    <Card testID="recorded-conditions">
      <View style={styles.header}>
        <View>
          <Text role="heading" variant="strong">
            {t("conditions.title")}
          </Text>
          <Text variant="secondary" color="textMuted">
            {joinTexts([area?.name, formatTime(conditions.time, utcOffsetMinutes)])}
          </Text>
        </View>
        {conditions.isSample && (
          <StatusBadge tone="warning" icon="flask-outline" label={t("forecast:status.sample")} />
        )}
      </View>
      <View style={styles.grid}>
        {readings.map((reading) => (
          <Reading key={reading.label} {...reading} style={styles.reading} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.md },
  reading: { width: "50%" },
});
