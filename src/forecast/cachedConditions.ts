import type { ConditionHour, Forecast } from "@/api/generated";
import { queryClient } from "@/api/queryClient";
import { findNearestHour } from "@/forecast/conditionHours";
import { FORECAST_QUERY_NAME, type ForecastParams } from "@/forecast/queries";

/** The hours of the area's most recently fetched forecast. Works offline and outside React. */
export function listCachedConditionHours(areaId: string): ConditionHour[] {
  const [newest] = queryClient
    .getQueryCache()
    .findAll({ queryKey: [FORECAST_QUERY_NAME, { areaId }] })
    .filter(({ queryKey }) => !(queryKey[1] as ForecastParams).spotId)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  return (newest && queryClient.getQueryData<Forecast>(newest.queryKey)?.hours) ?? [];
}

export function findCachedConditionHour(areaId: string, time: number): ConditionHour | null {
  return findNearestHour(listCachedConditionHours(areaId), time);
}
