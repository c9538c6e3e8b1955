import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/metrics";
import { CrossingTimes } from "@/tides/components/CrossingTimes";
import type { TimeRange } from "@/tides/curveGeometry";
import { useHeightMarkers } from "@/tides/hooks/useHeightMarkers";
import { useTideTable } from "@/tides/hooks/useTideTable";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";
import { Text } from "@/ui/Text";
import { useUnitFormatter } from "@/units/unitFormatter";

interface Props {
  areaId: string;
  spotId?: string;
  range: TimeRange;
}

/** Each marker's cover and uncover times within `range`, and the link to manage the markers. */
export function MarkerCrossings({ areaId, spotId, range }: Props) {
  const { t } = useTranslation("tides");
  const { formatQuantity } = useUnitFormatter();
  const { data: table } = useTideTable(areaId);
  const markers = useHeightMarkers(areaId, spotId);
  if (!table?.station) return null;
  return (
    <ListSection>
      <ListRow
        icon="ruler"
        title={t("markers.title")}
        subtitle={markers.length === 0 ? t("markers.invitation") : undefined}
        onPress={() => router.push({ pathname: "/tides/markers", params: { areaId, spotId } })}
      />
      {markers.map(({ id, name, heightM }) => (
        <View key={id} style={styles.marker}>
          <Text variant="strong">
            {name} <Text color="textMuted">{formatQuantity("height", heightM).text}</Text>
          </Text>
          <CrossingTimes table={table} heightM={heightM} range={range} />
        </View>
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  marker: { gap: SPACING.xs, paddingVertical: SPACING.md },
});
