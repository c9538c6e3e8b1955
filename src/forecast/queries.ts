import { queryOptions } from "@tanstack/react-query";

import {
  getForecast,
  type GetForecastData,
  getShelteredSpots,
  type GetShelteredSpotsData,
  getVerdicts,
  type Tier,
} from "@/api/generated";
import { PERSISTED_QUERY } from "@/api/queryPersistence";

export type ForecastParams = GetForecastData["query"];

export const FORECAST_QUERY_NAME = "forecast";

const OPTIONS = { ...PERSISTED_QUERY, refetchInterval: 30 * 60_000 };

// The server decides the number of days from the tier, so `tier` is part of each key.

export function createVerdictsQuery(query: ForecastParams, tier: Tier) {
  return queryOptions({
    queryKey: ["verdicts", query, tier],
    queryFn: async () => (await getVerdicts({ query })).data,
    ...OPTIONS,
  });
}

export function createForecastQuery(query: ForecastParams, tier: Tier) {
  return queryOptions({
    queryKey: [FORECAST_QUERY_NAME, query, tier],
    queryFn: async () => (await getForecast({ query })).data,
    ...OPTIONS,
  });
}

export function createShelteredSpotsQuery(query: GetShelteredSpotsData["query"], tier: Tier) {
  return queryOptions({
    queryKey: ["shelteredSpots", query, tier],
    queryFn: async () => (await getShelteredSpots({ query })).data,
    ...OPTIONS,
  });
}
