import { useTranslation } from "react-i18next";

import { TACKLE } from "@/species/catalogue";
import { PickerRow } from "@/species/components/PickerRow";
import { SearchableList } from "@/species/components/SearchableList";
import { useCatalogueNames } from "@/species/hooks/useCatalogueNames";
import { Divider } from "@/ui/Divider";

interface Props {
  kind: "baits" | "techniques";
  selectedId: string | null;
  onSelect: (tackleId: string | null) => void;
}

export function TacklePicker({ kind, selectedId, onSelect }: Props) {
  const { t } = useTranslation("species");
  const { getTackleName } = useCatalogueNames();

  return (
    <SearchableList
      searchLabel={t(`search.${kind}`)}
      items={TACKLE[kind]}
      header={
        <>
          <PickerRow title={t("notSet")} isSelected={!selectedId} onPress={() => onSelect(null)} />
          <Divider />
        </>
      }
      renderRow={({ id }) => (
        <PickerRow
          title={getTackleName(kind, id)}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      )}
    />
  );
}
