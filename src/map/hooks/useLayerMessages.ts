import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/api/queryClient";
import type { Viewport } from "@/map/camera";
import type { ChartLayers } from "@/map/frame";
import { useDetailTiles } from "@/map/hooks/useDetailTiles";
import { layersState } from "@/map/layers";
import { getLayerStatus } from "@/map/mapStatus";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";

export type LayerMessages = Record<keyof ChartLayers, string | undefined>;

/** For each visible layer that has nothing to draw in `viewport`, the reason. */
export function useLayerMessages(viewport: Viewport | null): LayerMessages {
  const { t } = useTranslation("map");
  const layers = useStoreSnapshot(layersState);
  const isOnline = useIsOnline();
  const { values, isError } = useDetailTiles(viewport, layers.depth || layers.seabed);

  function describeLayer(layer: keyof ChartLayers): string | undefined {
    if (!viewport || !layers[layer]) return undefined;
    const status = getLayerStatus(layer, viewport, values, isOnline && !isError);
    if (status === "available" || status === "loading") return undefined;
    return t(`layerStatus.${layer}.${status}`);
  }

  return { depth: describeLayer("depth"), seabed: describeLayer("seabed") };
}
