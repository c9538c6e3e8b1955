import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Regulation } from "@/api/generated";
import { useRegulationText } from "@/regulations/hooks/useRegulationText";
import { findStrictestLimit } from "@/regulations/limits";
import { SPACING } from "@/theme/metrics";
import { Divider } from "@/ui/Divider";
import { Reading } from "@/ui/Reading";

/** The strictest sizes and bag limit of `rules`. Renders nothing when they set none. */
export function LimitReadings({ rules }: { rules: Regulation[] }) {
  const { t } = useTranslation("regulations");
  const { formatSize } = useRegulationText();
  const readings = (["minSizeCm", "maxSizeCm", "bagLimit"] as const).flatMap((field) => {
    const limit = findStrictestLimit(rules, field);
    if (!limit) return [];
    const { value, unit } =
      field === "bagLimit"
        ? { value: String(limit.value), unit: t("perDay") }
        : formatSize(limit.value, field);
    return [{ label: t(`readings.${field}`), value, unit }];
  });
  if (readings.length === 0) return null;

  return (
    <>
      <Divider />
      <View style={styles.readings}>
        {readings.map((reading) => (
          <Reading key={reading.label} {...reading} style={styles.reading} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  readings: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  reading: { flexGrow: 1 },
});
