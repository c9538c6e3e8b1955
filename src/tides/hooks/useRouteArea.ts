import { useLocalSearchParams } from "expo-router";

import { useHomeArea } from "@/account/accountState";

/** The route's `areaId`, which defaults to the home area, and its optional `spotId`. */
export function useRouteArea(): { areaId: string; spotId?: string } {
  const homeAreaId = useHomeArea().id;
  const { areaId, spotId } = useLocalSearchParams<{ areaId?: string; spotId?: string }>();
  return { areaId: areaId || homeAreaId, spotId: spotId || undefined };
}
