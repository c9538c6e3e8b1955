import { millisecondsInHour } from "date-fns/constants";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { TideTable } from "@/api/generated";
import { useLiveQuery } from "@/database/useLiveQuery";
import { useCurrentTime } from "@/state/useCurrentTime";
import { listDepartures } from "@/tides/crossings";
import { useMarkerTable } from "@/tides/hooks/useMarkerTable";
import { useTableTime } from "@/tides/hooks/useTableTime";
import { selectAreaMarkers } from "@/tides/markerQueries";
import type { HeightMarker } from "@/tides/tables";
import { Notice } from "@/ui/Notice";
import { Touchable } from "@/ui/Touchable";

const LEAD_TIME_MS = 6 * millisecondsInHour;

function DepartureNotice({ marker, table }: { marker: HeightMarker; table: TideTable }) {
  const { t } = useTranslation("tides");
  const formatTime = useTableTime(table);
  const currentTime = useCurrentTime();
  const departure = listDepartures(table, marker, currentTime).at(0);
  if (!departure || departure.deadline - currentTime > LEAD_TIME_MS) return null;

  const isOverdue = departure.deadline <= currentTime;
  const params = { name: marker.name, time: formatTime(departure.deadline) };
  return (
    <Touchable
      onPress={() => router.navigate({ pathname: "/tides/marker", params: { id: marker.id } })}
    >
      <Notice
        tone={isOverdue ? "danger" : "warning"}
        icon={isOverdue ? "run-fast" : "alarm"}
        title={isOverdue ? t("departure.now", params) : t("departure.by", params)}
        message={t("departure.message", { time: formatTime(departure.coverTime) })}
      />
    </Touchable>
  );
}

function MarkerDeparture({ marker }: { marker: HeightMarker }) {
  const { data: table } = useMarkerTable(marker);
  return table ? <DepartureNotice marker={marker} table={table} /> : null;
}

/** One notice for each of the area's alarms that is due within six hours. */
export function DepartureBanner({ areaId }: { areaId: string }) {
  const { data: markers = [] } = useLiveQuery(selectAreaMarkers, areaId);
  return markers
    .filter(({ isAlarmOn }) => isAlarmOn)
    .map((marker) => <MarkerDeparture key={marker.id} marker={marker} />);
}
