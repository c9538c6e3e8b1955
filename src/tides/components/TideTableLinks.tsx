import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { SPACING } from "@/theme/metrics";
import { Chip } from "@/ui/Chip";

export function TideTableLinks({ areaId }: { areaId: string }) {
  const { t } = useTranslation("tides");
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.row}
    >
      <Chip
        icon="ruler"
        label={t("markers.title")}
        onPress={() => router.push({ pathname: "/tides/markers", params: { areaId } })}
      />
      <Chip
        icon="map-marker-radius-outline"
        label={t("station.shortTitle")}
        onPress={() => router.push({ pathname: "/tides/stations", params: { areaId } })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginBottom: SPACING.sm },
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
