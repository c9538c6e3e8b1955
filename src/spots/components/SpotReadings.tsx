import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { SpotReading } from "@/map/spotReadings";
import { SPACING } from "@/theme/metrics";
import { Reading } from "@/ui/Reading";
import type { Quantity } from "@/units/quantities";
import { useUnitFormatter } from "@/units/unitFormatter";

/** Effective wind and swell beside their raw values, and the depth with the seabed. */
export function SpotReadings({ reading }: { reading: SpotReading }) {
  const { t } = useTranslation(["spots", "map", "forecast"]);
  const { formatQuantity } = useUnitFormatter();
  const { depthM, seabed } = reading.spot;

  function formatEffective(quantity: Quantity, effective: number | null, raw: number | null) {
    const { value, unit } = formatQuantity(quantity, effective);
    if (raw === null) return { value };
    const { value: rawValue, text: rawText } = formatQuantity(quantity, raw);
    return { value, unit: value === rawValue ? unit : t("sheet.ofRaw", { raw: rawText }) };
  }

  const depth = formatQuantity("height", depthM, 0);
  const seabedText = seabed && t(`map:seabedTypes.${seabed}`).toLowerCase();
  return (
    <View style={styles.row}>
      <Reading
        label={t("forecast:fields.windHere")}
        {...formatEffective("speed", reading.effectiveWindKn, reading.windKn)}
      />
      <Reading
        label={t("forecast:fields.swellHere")}
        {...formatEffective("height", reading.effectiveSwellM, reading.swellM)}
      />
      <Reading
        label={t("fields.depth")}
        value={depth.value}
        unit={[depthM !== null && depth.unit, seabedText].filter(Boolean).join(", ")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
});
