import { useQuery } from "@tanstack/react-query";

import { useUser } from "@/account/accountState";
import { createForecastQuery, createVerdictsQuery, type ForecastParams } from "@/forecast/queries";
import { useForecastStyle } from "@/forecast/styleChoice";
import { useChosenStationId } from "@/tides/stationChoice";

/** The verdicts and the hours of an area, or of one spot in it, with the angler's settings. */
export function useForecastQueries(target: Pick<ForecastParams, "areaId" | "spotId" | "style">) {
  const { tier, fishesAtNight } = useUser();
  const stationId = useChosenStationId(target.areaId);
  const params = { style: useForecastStyle(), stationId, fishesAtNight, ...target };
  return {
    verdicts: useQuery(createVerdictsQuery(params, tier)),
    forecast: useQuery(createForecastQuery(params, tier)),
  };
}
