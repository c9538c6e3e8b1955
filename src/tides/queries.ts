import { queryOptions } from "@tanstack/react-query";
import { millisecondsInHour } from "date-fns/constants";

import { getErrorCode } from "@/api/errors";
import { getTideStations, type TideTable } from "@/api/generated";
import { queryClient } from "@/api/queryClient";
import { PERSISTED_QUERY } from "@/api/queryPersistence";
import { getServices } from "@/services/services";
import { chooseStation, getChosenStationId } from "@/tides/stationChoice";
import { downloadTable, findStoredTable, getFirstTableDate } from "@/tides/storedTables";
import { findDayAt } from "@/tides/tableLookup";

const getTableKey = (areaId: string, stationId?: string) => ["tideTable", areaId, stationId];

async function refreshTable(areaId: string, stationId?: string): Promise<TideTable> {
  try {
    return await downloadTable(areaId, stationId);
  } catch (error) {
    // An update of the server's data can remove the chosen station from the area.
    const isChoiceGone = getErrorCode(error) === "unknown_station";
    if (isChoiceGone && getChosenStationId(areaId) === stationId) chooseStation(areaId, undefined);
    throw error;
  }
}

/** Returns a stored table that covers today at once, and renews it in the background. */
async function loadTable(areaId: string, stationId?: string): Promise<TideTable> {
  const storedTable = await findStoredTable(areaId, stationId);
  if (!storedTable || !findDayAt(storedTable, getServices().clock.getTime())) {
    return refreshTable(areaId, stationId);
  }
  if (storedTable.days[0].date !== getFirstTableDate()) {
    refreshTable(areaId, stationId).then(
      (table) => queryClient.setQueryData(getTableKey(areaId, stationId), table),
      // The stored table is still valid, and the next load retries.
      () => undefined,
    );
  }
  return storedTable;
}

/** An undefined `stationId` means the area's default station. */
export function createTideTableQuery(areaId: string, stationId?: string) {
  return queryOptions({
    queryKey: getTableKey(areaId, stationId),
    queryFn: () => loadTable(areaId, stationId),
    networkMode: "always",
    refetchOnReconnect: true,
    staleTime: millisecondsInHour,
    structuralSharing: false,
  });
}

export function createStationsQuery(areaId: string) {
  return queryOptions({
    ...PERSISTED_QUERY,
    queryKey: ["tideStations", areaId],
    queryFn: async () => (await getTideStations({ query: { areaId } })).data.stations,
  });
}
