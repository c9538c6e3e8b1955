import type { TravelMode } from "@/api/generated";
import type { Position } from "@/map/camera";
import { createPersistedState } from "@/state/persistedState";

export interface Destination extends Position {
  name: string;
}

export const guidanceState = createPersistedState<{
  destination: Destination | null;
  /** Null follows the angler's fishing style. */
  mode: TravelMode | null;
}>("navigation", "account", { destination: null, mode: null });

export function setDestination(destination: Destination): void {
  guidanceState.destination = destination;
}

export function clearDestination(): void {
  guidanceState.destination = null;
}

export function setTravelMode(mode: TravelMode): void {
  guidanceState.mode = mode;
}
