import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TideStation } from "@/api/generated";
import { SPACING } from "@/theme/metrics";
import { Card } from "@/ui/Card";
import { Divider } from "@/ui/Divider";
import { Notice } from "@/ui/Notice";
import { Reading } from "@/ui/Reading";
import { Text } from "@/ui/Text";
import { useUnitFormatter } from "@/units/unitFormatter";

export function StationDetails({ station }: { station: TideStation }) {
  const { t } = useTranslation("tides");
  const { formatDistance, formatQuantity } = useUnitFormatter();
  return (
    <Card>
      <Text variant="section">{station.name}</Text>
      <View style={styles.readings}>
        <Reading
          icon="map-marker-distance"
          label={t("station.distance")}
          style={styles.reading}
          {...formatDistance(station.distanceKm)}
        />
        <Reading
          icon="arrow-expand-vertical"
          label={t("station.springRange")}
          style={styles.reading}
          {...formatQuantity("height", station.springRangeM)}
        />
      </View>
      {station.isApproximate && <Notice tone="warning" message={t("station.approximate")} />}
      <Divider />
      <View style={styles.notes}>
        <Text variant="secondary">{t(`datums.${station.datum}`)}</Text>
        <Text variant="caption" color="textMuted">
          {t("station.credit", { source: station.source })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  readings: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  reading: { flexGrow: 1 },
  notes: { gap: SPACING.xs },
});
