import { keepPreviousData, useQuery } from "@tanstack/react-query";

import baseMapAsset from "@/data/base_map.pmtiles";
import { BaseMap, type BaseTile } from "@/map/baseMap";
import type { Viewport } from "@/map/camera";
import { getServices } from "@/services/services";

export type LoadedView = { viewport: Viewport; baseTiles: BaseTile[] };

const LOCAL_QUERY = {
  networkMode: "always",
  staleTime: Infinity,
  structuralSharing: false,
} as const;

async function openBaseMap(): Promise<BaseMap> {
  const readRange = await getServices().files.openBundledAsset(baseMapAsset);
  // The copy owns its buffer, whereas the service may return a view into a larger one.
  return new BaseMap(async (offset, length) => readRange(offset, length).slice().buffer);
}

/** `data` keeps the previous view, with its own viewport, until the new one has loaded. */
export function useBaseTiles(viewport: Viewport) {
  return useQuery({
    ...LOCAL_QUERY,
    queryKey: ["baseTiles", viewport],
    gcTime: 0,
    placeholderData: keepPreviousData,
    queryFn: async ({ client }): Promise<LoadedView> => {
      const baseMap = await client.fetchQuery({
        ...LOCAL_QUERY,
        queryKey: ["baseMap"],
        gcTime: Infinity,
        queryFn: openBaseMap,
      });
      try {
        return { viewport, baseTiles: await baseMap.loadVisibleTiles(viewport) };
      } catch (error) {
        // `BaseMap` and PMTiles cache a failed read, so a retry needs a new instance.
        client.removeQueries({ queryKey: ["baseMap"] });
        throw error;
      }
    },
  });
}
