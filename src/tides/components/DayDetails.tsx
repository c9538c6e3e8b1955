import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TideTable, TideTableDay } from "@/api/generated";
import { SPACING } from "@/theme/metrics";
import { EventGrid } from "@/tides/components/EventGrid";
import { MarkerCrossings } from "@/tides/components/MarkerCrossings";
import { TideCurve } from "@/tides/components/TideCurve";
import { useHeightMarkers } from "@/tides/hooks/useHeightMarkers";
import { useTableTime } from "@/tides/hooks/useTableTime";
import { getDayRange, selectEventsInRange } from "@/tides/tableLookup";
import { Text } from "@/ui/Text";
import { useUnitFormatter } from "@/units/unitFormatter";

interface Props {
  areaId: string;
  table: TideTable;
  day: TideTableDay;
  currentTime: number;
}

/** The part of a tide table row that opens on a tap: the curve, currents and markers. */
export function DayDetails({ areaId, table, day, currentTime }: Props) {
  const { t } = useTranslation("tides");
  const { formatQuantity } = useUnitFormatter();
  const formatTime = useTableTime(table);
  const markers = useHeightMarkers(areaId);
  const range = getDayRange(day);
  const currentEvents = selectEventsInRange(table.current?.events ?? [], range).map((event) => {
    const speed = formatQuantity("speed", event.speedKn, 1).text;
    const name = t(`table.${event.type}`);
    const caption = event.type === "slack" ? name : `${name}\n${speed}`;
    const time = formatTime(event.time);
    const isEmphasized = event.type === "slack";
    return { key: event.time, time, caption, label: `${time} ${caption}`, isEmphasized };
  });

  return (
    <View>
      {table.station && (
        <TideCurve table={table} range={range} markers={markers} currentTime={currentTime} />
      )}
      {table.current && (
        <View style={styles.currents}>
          <Text variant="label" color="textMuted">
            {t("table.currents", { name: table.current.stationName })}
          </Text>
          <EventGrid events={currentEvents} />
        </View>
      )}
      <MarkerCrossings areaId={areaId} range={range} />
    </View>
  );
}

const styles = StyleSheet.create({
  currents: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
