/** The home area's forecast for code that runs without React. */
import { accountState } from "@/account/accountState";
import { queryClient } from "@/api/queryClient";
import { createForecastQuery, createVerdictsQuery } from "@/forecast/queries";
import { getForecastStyle } from "@/forecast/styleChoice";
import { getChosenStationId } from "@/tides/stationChoice";

/** The queries that Home shows, or null while signed out. */
export function getHomeQueries() {
  const { user, homeArea } = accountState;
  if (!user || !homeArea) return null;
  const params = {
    areaId: homeArea.id,
    style: getForecastStyle(user),
    stationId: getChosenStationId(homeArea.id),
    fishesAtNight: user.fishesAtNight,
  };
  return {
    verdicts: createVerdictsQuery(params, user.tier),
    forecast: createForecastQuery(params, user.tier),
  };
}

export async function refreshHomeForecast(): Promise<void> {
  const queries = getHomeQueries();
  if (!queries) return;
  // The default network mode would wait for a connection, and a background task cannot.
  const options = { networkMode: "always", retry: false } as const;
  await Promise.all([
    queryClient.prefetchQuery({ ...queries.verdicts, ...options }),
    queryClient.prefetchQuery({ ...queries.forecast, ...options }),
  ]);
}
