import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TideTable } from "@/api/generated";
import { SPACING } from "@/theme/metrics";
import { findCrossings } from "@/tides/crossings";
import type { TimeRange } from "@/tides/curveGeometry";
import { useTableTime } from "@/tides/hooks/useTableTime";
import { getHeightAt } from "@/tides/tableLookup";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";

interface Props {
  table: TideTable;
  heightM: number;
  range: TimeRange;
}

/** The times within `range` at which the tide covers and uncovers `heightM`. */
export function CrossingTimes({ table, heightM, range }: Props) {
  const { t } = useTranslation("tides");
  const formatTime = useTableTime(table);
  const crossings = findCrossings(table, heightM, range);
  const startHeightM = getHeightAt(table, range.start);
  if (startHeightM === null) return null;
  if (crossings.length === 0) {
    return (
      <Text variant="secondary" color="textMuted">
        {t(startHeightM >= heightM ? "marker.staysCovered" : "marker.staysDry")}
      </Text>
    );
  }
  return (
    <View style={styles.crossings}>
      {crossings.map(({ time, type }) => (
        <View key={time} accessible style={styles.crossing}>
          <Icon name={type === "cover" ? "waves-arrow-up" : "beach"} size={16} color="primary" />
          <Text variant="secondary" color="textMuted">
            {t(`marker.${type}`)} <Text variant="secondaryStrong">{formatTime(time)}</Text>
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  crossings: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.xs },
  crossing: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    minWidth: "50%",
    paddingRight: SPACING.xs,
  },
});
