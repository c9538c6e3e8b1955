import { millisecondsInHour } from "date-fns/constants";
import { z } from "zod";

import type { TravelMode } from "@/api/generated";
import { findKnownAreaId } from "@/catches/areas";
import { formatInstant } from "@/catches/catchTime";
import { getDeviceUtcOffsetMinutes } from "@/i18n/localTime";
import { parseRoutePosition } from "@/location/routePosition";
import type { PlanValues } from "@/sessions/planActions";

export type PlanParams = Partial<
  Record<"id" | "spotId" | "spotName" | "areaId" | "lat" | "lon" | "start" | "end", string>
>;

export const MAX_SPOT_NAME_LENGTH = 200;
const DEFAULT_DURATION_MS = 3 * millisecondsInHour;

const parseId = (text?: string) => z.guid().safeParse(text).data ?? null;

/** The values of a new plan. A link can supply `params`, so an invalid one is ignored. */
export function buildPlan(params: PlanParams, mode: TravelMode, currentTime: number): PlanValues {
  const position = parseRoutePosition(params);
  const nextHour = Math.ceil(currentTime / millisecondsInHour) * millisecondsInHour;
  const start = Date.parse(params.start ?? "") || nextHour;
  const end = Date.parse(params.end ?? "") || start + DEFAULT_DURATION_MS;
  return {
    spotId: parseId(params.spotId),
    spotName: params.spotName?.slice(0, MAX_SPOT_NAME_LENGTH) ?? "",
    areaId: parseId(params.areaId) ?? findKnownAreaId(position),
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
    mode,
    notes: "",
    plannedStart: formatInstant(start),
    plannedEnd: formatInstant(end),
    utcOffsetMinutes: getDeviceUtcOffsetMinutes(start),
  };
}
