import { View } from "react-native";

import type { ConditionHour } from "@/api/generated";
import { ScoreBreakdown } from "@/forecast/components/ScoreBreakdown";
import { useFormatters } from "@/forecast/hooks/useFormatters";
import type { Formatters } from "@/forecast/verdictText";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { Divider } from "@/ui/Divider";
import { Text } from "@/ui/Text";
import type { Quantity } from "@/units/quantities";

const MILLIMETRES_PER_INCH = 25.4;

const FIELD_COLUMNS = [
  ["tide", "coefficient", "current", "solunar"],
  ["windHere", "swellHere", "period", "water"],
  ["pressure", "cloud", "rain"],
] as const;

/** The fields that the hour's row has no room for. Null is unknown. */
function formatFields(hour: ConditionHour, { t, units }: Formatters) {
  const formatValue = (quantity: Quantity, value: number | null, decimals?: number) =>
    value === null ? null : units.formatQuantity(quantity, value, decimals).text;
  const appendDirection = (text: string | null, directionDeg: number | null) =>
    text && directionDeg !== null ? `${text} ${units.formatCompassPoint(directionDeg)}` : text;
  const formatRain = (millimetres: number) =>
    units.choices.length === "in"
      ? `${units.formatNumber(millimetres / MILLIMETRES_PER_INCH, 2)} in`
      : `${units.formatNumber(millimetres, 1)} mm`;
  return {
    tide: hour.tideStage && t(`common:tideStages.${hour.tideStage}`),
    coefficient: hour.coefficient,
    current:
      formatValue("speed", hour.currentKn, 1) ??
      (hour.currentStrength && t(`currents.${hour.currentStrength}`)),
    solunar: t(`solunar.${hour.solunar}`),
    windHere: appendDirection(formatValue("speed", hour.effectiveWindKn), hour.windDirDeg),
    swellHere: appendDirection(formatValue("height", hour.effectiveSwellM), hour.swellDirDeg),
    period: hour.swellPeriodS === null ? null : `${Math.round(hour.swellPeriodS)} s`,
    water: formatValue("temperature", hour.waterTempC),
    pressure: formatValue("pressure", hour.pressureHpa),
    cloud: hour.cloudPct === null ? null : `${hour.cloudPct}%`,
    rain: hour.precipMm === null ? null : formatRain(hour.precipMm),
  };
}

export function HourDetails({ hour }: { hour: ConditionHour }) {
  const formatters = useFormatters();
  const { t } = formatters;
  const styles = useStyles();
  const fields = formatFields(hour, formatters);
  return (
    <View testID="hour-details" style={styles.details}>
      <View style={styles.fields}>
        {FIELD_COLUMNS.map((names) => (
          <View key={names[0]} style={styles.column}>
            {names.map((name) => (
              <View key={name} accessible>
                <Text variant="caption" color="textMuted">
                  {t(`fields.${name}`)}
                </Text>
                <Text
                  variant="secondaryStrong"
                  color={fields[name] === null ? "textMuted" : "text"}
                >
                  {fields[name] ?? t("common:unknown")}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
      <Divider />
      <ScoreBreakdown hour={hour} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  details: {
    gap: SPACING.md,
    marginBottom: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.inset,
    backgroundColor: colors.background,
  },
  // A column is as wide as its text, and moves down when it does not fit.
  fields: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  column: { flexGrow: 1, gap: SPACING.sm },
}));
