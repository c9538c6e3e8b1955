import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";

import type { ConditionHour } from "@/api/generated";
import { classifyPressureChange } from "@/forecast/conditionHours";
import { useFormatters } from "@/forecast/hooks/useFormatters";
import { SPACING } from "@/theme/metrics";
import { Card } from "@/ui/Card";
import { Reading } from "@/ui/Reading";
import { Text } from "@/ui/Text";
import type { Quantity } from "@/units/quantities";

export function CurrentReadings({ hour }: { hour: ConditionHour }) {
  const { t, units } = useFormatters();
  const { gustKn, swellPeriodS, pressureChangeHpa, currentStrength } = hour;

  function describeValue(quantity: Quantity, amount: number | null, directionDeg?: number | null) {
    const { value, unit } = units.formatQuantity(quantity, amount);
    if (amount === null) return { value, caption: t("common:unknown") };
    const direction = directionDeg == null ? "" : ` ${units.formatCompassPoint(directionDeg)}`;
    return { value, unit: unit + direction };
  }

  const readings: ComponentProps<typeof Reading>[] = [
    {
      icon: "weather-windy",
      label: t("fields.wind"),
      ...describeValue("speed", hour.windKn, hour.windDirDeg),
      ...(gustKn !== null && {
        caption: t("readings.gusts", { speed: units.formatQuantity("speed", gustKn).text }),
      }),
    },
    {
      icon: "waves",
      label: t("fields.swell"),
      ...describeValue("height", hour.swellM, hour.swellDirDeg),
      ...(hour.swellM !== null &&
        swellPeriodS !== null && {
          caption: t("readings.period", { seconds: Math.round(swellPeriodS) }),
        }),
    },
    {
      icon: "gauge",
      label: t("fields.pressure"),
      ...describeValue("pressure", hour.pressureHpa),
      ...(pressureChangeHpa !== null && {
        caption: t(`pressureTrends.${classifyPressureChange(pressureChangeHpa)}`),
      }),
    },
    {
      icon: "thermometer-water",
      label: t("fields.water"),
      ...describeValue("temperature", hour.waterTempC),
      ...(currentStrength && {
        caption: t("readings.current", {
          strength: t(`currents.${currentStrength}`).toLowerCase(),
        }),
      }),
    },
  ];
  return (
    <View testID="current-readings" style={styles.grid}>
      <Text role="heading" variant="label" color="textMuted" style={styles.title}>
        {t("readings.title")}
      </Text>
      {readings.map((reading) => (
        <Card key={reading.label} style={styles.card}>
          <Reading {...reading} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  title: { width: "100%", marginBottom: -SPACING.xs, paddingHorizontal: SPACING.lg },
  card: { flexGrow: 1, flexBasis: "40%", paddingVertical: SPACING.md, paddingRight: SPACING.sm },
});
