import { skipToken, useQuery } from "@tanstack/react-query";
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

import { useHomeArea } from "@/account/accountState";
import { getTides, type TideTable } from "@/api/generated";
import { getLocalDate } from "@/i18n/localTime";
import { selectTideAreaId } from "@/sessions/tideArea";
import type { Row } from "@/sync/syncedTables";
import type { TimeRange } from "@/tides/curveGeometry";
import { useChosenStationId } from "@/tides/stationChoice";
import { findStoredTable } from "@/tides/storedTables";
import { findDayAt } from "@/tides/tableLookup";

export type TideRecord = Pick<Row<"sessions">, "areaId" | "lat" | "lon" | "utcOffsetMinutes">;

/** A month with its margins. */
const DAY_COUNT = 38;
const MIN_SPAN_MS = 18 * millisecondsInHour;
const MARGIN_MS = 2 * millisecondsInHour;

/** The stored year of tides starts with the current month. Earlier months need the server. */
async function loadMonth(
  areaId: string,
  stationId: string | undefined,
  firstDate: string,
): Promise<TideTable> {
  const firstTime = Date.parse(firstDate);
  const storedTable = await findStoredTable(areaId, stationId);
  if (storedTable && findDayAt(storedTable, firstTime + 15 * millisecondsInDay)) return storedTable;
  const from = getLocalDate(firstTime - millisecondsInDay, 0);
  return (await getTides({ query: { areaId, stationId, from, days: DAY_COUNT } })).data;
}

/** The tide table for `period`, if it is available, and the range to draw around `period`. */
export function useTripTide(record: TideRecord, period: TimeRange) {
  const areaId = selectTideAreaId(record, useHomeArea());
  const stationId = useChosenStationId(areaId ?? "");
  const firstDate = `${getLocalDate(period.start, record.utcOffsetMinutes).slice(0, 7)}-01`;
  const { data } = useQuery({
    queryKey: ["tripTide", areaId, stationId, firstDate],
    queryFn: areaId ? () => loadMonth(areaId, stationId, firstDate) : skipToken,
    networkMode: "offlineFirst",
    staleTime: Infinity,
    structuralSharing: false,
  });
  const marginMs = Math.max(MARGIN_MS, (MIN_SPAN_MS - (period.end - period.start)) / 2);
  return {
    table: data?.station ? data : null,
    range: { start: period.start - marginMs, end: period.end + marginMs },
  };
}
