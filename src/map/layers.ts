import type { ChartLayers } from "@/map/frame";
import { createPersistedState } from "@/state/persistedState";

export const layersState = createPersistedState<ChartLayers>("chartLayers", "device", {
  depth: true,
  seabed: false,
});

export function setLayerVisibility(layer: keyof ChartLayers, isVisible: boolean): void {
  layersState[layer] = isVisible;
}
