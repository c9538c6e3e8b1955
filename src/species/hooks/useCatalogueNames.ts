import { languageState } from "@/i18n/language";
import { findSpecies, findTackle, type TackleKind } from "@/species/catalogue";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";

/** Names in the app's language. An id that is not in the catalogue is returned unchanged. */
export function useCatalogueNames() {
  const { language } = useStoreSnapshot(languageState);
  return {
    getSpeciesName: (speciesId: string) => findSpecies(speciesId)?.names[language] ?? speciesId,
    getTackleName: (kind: TackleKind, tackleId: string) =>
      findTackle(kind, tackleId)?.names[language] ?? tackleId,
  };
}
