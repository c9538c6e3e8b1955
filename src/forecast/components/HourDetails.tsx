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

/** The fields that the hour's row has no room for. Null is unknown. */
function listFields(hour: ConditionHour, { t, units }: Formatters) {
  const format = (quantity: Quantity, value: number | null, decimals?: number) =>
    value === null ? null : units.formatQuantity(quantity, value, decimals).text;
  const withDirection = (text: string | null, directionDeg: number | null) =>
    text && directionDeg !== null ? `${text} ${units.formatCompassPoint(directionDeg)}` : text;
  const formatRain = (millimetres: number) =>
    units.choices.length === "in"
      ? `${units.formatNumber(millimetres / MILLIMETRES_PER_INCH, 2)} in`
      : `${units.formatNumber(millimetres, 1)} mm`;
  return [
    ["tide", hour.tideStage && t(`common:tideStages.${hour.tideStage}`)],
    ["coefficient", hour.coefficient],
    [
      "current",
      format("speed", hour.currentKn, 1) ??
        (hour.currentStrength && t(`currents.${hour.currentStrength}`)),
    ],
    ["windHere", withDirection(format("speed", hour.effectiveWindKn), hour.windDirDeg)],
    ["swellHere", withDirection(format("height", hour.effectiveSwellM), hour.swellDirDeg)],
    ["period", hour.swellPeriodS === null ? null : `${Math.round(hour.swellPeriodS)} s`],
    ["pressure", format("pressure", hour.pressureHpa)],
    ["water", format("temperature", hour.waterTempC)],
    ["solunar", t(`solunar.${hour.solunar}`)],
    ["cloud", hour.cloudPct === null ? null : `${hour.cloudPct}%`],
    ["rain", hour.precipMm === null ? null : formatRain(hour.precipMm)],
  ] as const;
}

export function HourDetails({ hour }: { hour: ConditionHour }) {
  const formatters = useFormatters();
  const { t } = formatters;
  const styles = useStyles();
  return (
    <View testID="hour-details" style={styles.details}>
      <View style={styles.fields}>
        {listFields(hour, formatters).map(([name, value]) => (
          <View key={name} accessible style={styles.field}>
            <Text variant="caption" color="textMuted">
              {t(`fields.${name}`)}
            </Text>
            <Text variant="secondaryStrong" color={value === null ? "textMuted" : "text"}>
              {value ?? t("common:unknown")}
            </Text>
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
  fields: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.sm },
  field: { width: "33.3%", paddingRight: SPACING.xs },
}));
