import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { TideTable } from "@/api/generated";
import { getLocalDate } from "@/i18n/localTime";
import { useTimeFormatter } from "@/i18n/timeFormatter";
import { findUpcomingCrossings, LOOKAHEAD_DAYS } from "@/tides/crossings";
import { useMarkerTable } from "@/tides/hooks/useMarkerTable";
import { findDayAt, getHeightAt, getUtcOffsetAt } from "@/tides/tableLookup";
import type { HeightMarker } from "@/tides/tables";
import { ListRow } from "@/ui/ListRow";
import { useUnitFormatter } from "@/units/unitFormatter";

interface Props {
  marker: HeightMarker;
  chosenStationId: string | undefined;
  currentTime: number;
}

export function MarkerRow({ marker, chosenStationId, currentTime }: Props) {
  const { t } = useTranslation("tides");
  const { formatDate, formatTime } = useTimeFormatter();
  const { formatQuantity } = useUnitFormatter();
  const { data: table, isLoading } = useMarkerTable(marker);

  function describeNextCrossing(markerTable: TideTable): string {
    const waterHeightM = getHeightAt(markerTable, currentTime);
    if (waterHeightM === null) return t("marker.noTides");
    const crossing = findUpcomingCrossings(markerTable, marker.heightM, currentTime).at(0);
    if (!crossing) {
      const state = waterHeightM >= marker.heightM ? "covered" : "dry";
      return t(`marker.unchanged.${state}`, { days: LOOKAHEAD_DAYS });
    }
    const offset = getUtcOffsetAt(markerTable, crossing.time);
    const date = getLocalDate(crossing.time, offset);
    const isToday = date === findDayAt(markerTable, currentTime)?.date;
    const day = isToday ? "" : `${formatDate(date, "shortWeekdayDay")}, `;
    return t(`marker.next.${crossing.type}`, { time: day + formatTime(crossing.time, offset) });
  }

  const otherStation = marker.stationId !== chosenStationId && table?.station;
  const lines = [
    table ? describeNextCrossing(table) : !isLoading && t("marker.noTides"),
    marker.isAlarmOn && t("marker.alarmOn", { minutes: marker.marginMinutes }),
    otherStation && t("marker.station", { name: otherStation.name }),
  ];
  return (
    <ListRow
      icon={marker.isAlarmOn ? "bell-ring" : "ruler"}
      title={`${marker.name} · ${formatQuantity("height", marker.heightM).text}`}
      subtitle={lines.filter(Boolean).join("\n")}
      onPress={() => router.push({ pathname: "/tides/marker", params: { id: marker.id } })}
    />
  );
}
