import { createPersistedState } from "@/state/persistedState";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";

const choiceState = createPersistedState<{ stationIdByArea: Record<string, string | undefined> }>(
  "tideStations",
  "account",
  { stationIdByArea: {} },
);

/** An undefined `stationId` selects the area's default station. */
export function chooseStation(areaId: string, stationId: string | undefined): void {
  choiceState.stationIdByArea[areaId] = stationId;
}

export function getChosenStationId(areaId: string): string | undefined {
  return choiceState.stationIdByArea[areaId];
}

export function useChosenStationId(areaId: string): string | undefined {
  return useStoreSnapshot(choiceState).stationIdByArea[areaId];
}
