import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { z } from "zod";

const MapLink = z.object({
  lat: z.coerce.number().min(-85).max(85),
  lon: z.coerce.number().min(-180).max(180),
  zoom: z.coerce.number().default(13),
  spotId: z.string().optional(),
});

/**
 * Returns the last `/map?lat=…&lon=…[&zoom=…][&spotId=…]` that was opened since the home area
 * became `homeAreaId`. The route's parameters are cleared, so that the same link works again.
 */
export function useMapLink(homeAreaId: string) {
  const routeLink = MapLink.safeParse(useLocalSearchParams()).data;
  const routeKey = routeLink ? JSON.stringify(routeLink) : null;
  const [previousKey, setPreviousKey] = useState(routeKey);
  const [opened, setOpened] = useState({ link: routeLink, linkCount: 0, homeAreaId });

  if (routeKey !== previousKey) {
    setPreviousKey(routeKey);
    if (routeLink) setOpened({ link: routeLink, linkCount: opened.linkCount + 1, homeAreaId });
  }

  useEffect(() => {
    if (!routeKey) return;
    router.setParams({ lat: undefined, lon: undefined, zoom: undefined, spotId: undefined });
  }, [routeKey]);

  const link = opened.homeAreaId === homeAreaId ? opened.link : undefined;
  return { link, linkCount: opened.linkCount };
}
