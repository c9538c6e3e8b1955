import { createPersistedState } from "@/state/persistedState";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";

const preferredSpeciesState = createPersistedState<{ speciesIds: string[] }>(
  "preferredSpecies",
  "account",
  { speciesIds: [] },
);

export function togglePreferredSpecies(speciesId: string): void {
  const { speciesIds } = preferredSpeciesState;
  preferredSpeciesState.speciesIds = speciesIds.includes(speciesId)
    ? speciesIds.filter((id) => id !== speciesId)
    : [...speciesIds, speciesId];
}

export function usePreferredSpecies(): readonly string[] {
  return useStoreSnapshot(preferredSpeciesState).speciesIds;
}
