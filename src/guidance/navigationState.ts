import type { TravelMode } from "@/api/generated";
import type { Position } from "@/map/camera";
import { createPersistedState } from "@/state/persistedState";

export interface Destination extends Position {
  name: string;
}

export const navigationState = createPersistedState<{
  destination: Destination | null;
  /** Null follows the angler's fishing style. */
  mode: TravelMode | null;
}>("navigation", "account", { destination: null, mode: null });

export function startNavigation(destination: Destination): void {
  navigationState.destination = destination;
}

export function endNavigation(): void {
  navigationState.destination = null;
}

export function setTravelMode(mode: TravelMode): void {
  navigationState.mode = mode;
}
