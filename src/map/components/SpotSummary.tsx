import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ShelterRose } from "@/forecast/components/ShelterRose";
import { SHELTER_STYLES } from "@/map/shelterStyles";
import type { SpotReading } from "@/map/spotReadings";
import { formatSpotName } from "@/spots/spotName";
import { SPACING } from "@/theme/metrics";
import { StatusBadge } from "@/ui/StatusBadge";
import { Text } from "@/ui/Text";
import { useUnitFormatter } from "@/units/unitFormatter";

export function SpotSummary({ reading }: { reading: SpotReading }) {
  const { t } = useTranslation("map");
  const units = useUnitFormatter();
  const { spot, shelter, shelterScore, windDirDeg } = reading;
  const scoreText = shelterScore === null ? "" : ` · ${shelterScore}`;
  return (
    <View style={styles.summary}>
      <View style={styles.titles}>
        <Text role="heading" variant="section">
          {formatSpotName(spot, units)}
        </Text>
        <Text variant="secondary" color="textMuted">
          {t(`spotTypes.${spot.type}`)}
        </Text>
        <StatusBadge
          tone={SHELTER_STYLES[shelter].tone}
          label={t(`shelter.${shelter}`) + scoreText}
        />
      </View>
      <ShelterRose
        bearingDeg={spot.seawardBearingDeg}
        arcDeg={spot.exposureArcDeg}
        windDirDeg={windDirDeg}
        size={80}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  titles: { flex: 1, alignItems: "flex-start", gap: SPACING.xs },
});
