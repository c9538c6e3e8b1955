import { useTranslation } from "react-i18next";

import { capitalizeText } from "@/i18n/timeFormatter";
import { FishSilhouette } from "@/species/components/FishSilhouette";
import { PickerRow } from "@/species/components/PickerRow";
import { SearchableList } from "@/species/components/SearchableList";
import { useCatalogueNames } from "@/species/hooks/useCatalogueNames";
import { type RankingContext, rankSpecies } from "@/species/ranking";

interface Props extends RankingContext {
  selectedId?: string | null;
  onSelect: (speciesId: string) => void;
}

export function SpeciesPicker({ selectedId, onSelect, ...context }: Props) {
  const { t } = useTranslation("species");
  const { getSpeciesName } = useCatalogueNames();

  return (
    <SearchableList
      searchLabel={t("search.species")}
      items={rankSpecies(context)}
      onCustomName={(name) => onSelect(capitalizeText(name))}
      renderRow={({ id, scientificName }) => (
        <PickerRow
          title={getSpeciesName(id)}
          subtitle={scientificName}
          leading={<FishSilhouette speciesId={id} />}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      )}
    />
  );
}
