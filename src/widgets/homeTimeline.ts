import i18next from "i18next";

import { accountState } from "@/account/accountState";
import { queryClient } from "@/api/queryClient";
import { getHomeQueries } from "@/forecast/homeForecast";
import { getTimeFormatter } from "@/i18n/timeFormatter";
import { getServices } from "@/services/services";
import { createTideTableQuery } from "@/tides/queries";
import { getChosenStationId } from "@/tides/stationChoice";
import { findStoredTable } from "@/tides/storedTables";
import { getUnitFormatter } from "@/units/unitFormatter";
import { buildTimeline, type TimelineFormatters, type TimelineSource } from "@/widgets/timeline";
import type { TimelineEntry } from "@/widgets/timelineEntry";

export function getTimelineFormatters(): TimelineFormatters {
  return {
    t: i18next.getFixedT(null, ["forecast", "common"]),
    widgetT: i18next.getFixedT(null, "widgets"),
    time: getTimeFormatter(),
    units: getUnitFormatter(),
  };
}

async function loadSource(): Promise<TimelineSource | null> {
  const queries = getHomeQueries();
  const { homeArea } = accountState;
  if (!queries || !homeArea) return null;
  const stationId = getChosenStationId(homeArea.id);
  const table =
    queryClient.getQueryData(createTideTableQuery(homeArea.id, stationId).queryKey) ??
    (await findStoredTable(homeArea.id, stationId).catch(console.warn));
  return {
    areaName: homeArea.name,
    verdictList: queryClient.getQueryData(queries.verdicts.queryKey),
    forecast: queryClient.getQueryData(queries.forecast.queryKey),
    table: table ?? undefined,
  };
}

/** Builds the home area's timeline from the caches alone, without a request. */
export async function loadHomeTimeline(): Promise<TimelineEntry[]> {
  return buildTimeline(await loadSource(), getServices().clock.getTime(), getTimelineFormatters());
}
