import { useQuery } from "@tanstack/react-query";
import { getDistance } from "geolib";

import { useHomeArea } from "@/account/accountState";
import { createNearestAreaQuery, getPosition, type Located } from "@/catches/areas";
import { type CatchValues, findDevicePosition } from "@/catches/catchActions";
import { isRecent } from "@/catches/catchTime";
import { useArea } from "@/catches/hooks/useArea";
import { useCurrentTime } from "@/state/useCurrentTime";

/** Beyond this distance from an area, its rules are not assumed to apply. */
const REGION_DISTANCE_LIMIT_M = 30_000;

/** The region code of the area nearest to the catch, or null when the phone cannot tell. */
export function useCatchRegion(record: CatchValues, session: Located | null): string | null {
  const homeArea = useHomeArea();
  const needsFix = isRecent(record.time, useCurrentTime()) && record.lat === null;
  const { data: devicePosition } = useQuery({
    queryKey: ["catchPosition", record.id],
    queryFn: findDevicePosition,
    networkMode: "always",
    enabled: needsFix,
  });
  const sessionPosition = session && !record.areaId ? getPosition(session) : null;
  const position = getPosition(record) ?? ((needsFix && devicePosition) || sessionPosition);
  const { data: nearestArea } = useQuery(createNearestAreaQuery(position));
  const storedArea = useArea(record.areaId);

  if (nearestArea) return nearestArea.regionCode;
  if (!position) return storedArea?.regionCode ?? null;
  const area = storedArea ?? homeArea;
  return getDistance(position, area) <= REGION_DISTANCE_LIMIT_M ? area.regionCode : null;
}
