import { useTranslation } from "react-i18next";

import { togglePreferredSpecies, usePreferredSpecies } from "@/coach/preferredSpecies";
import { useCatalogueNames } from "@/species/hooks/useCatalogueNames";
import { IconButton } from "@/ui/IconButton";

export function PreferenceButton({ speciesId }: { speciesId: string }) {
  const { t } = useTranslation("coach");
  const name = useCatalogueNames().getSpeciesName(speciesId);
  const isPreferred = usePreferredSpecies().includes(speciesId);
  return (
    <IconButton
      icon={isPreferred ? "star" : "star-outline"}
      color={isPreferred ? "primary" : "textMuted"}
      label={t(isPreferred ? "guide.remove" : "guide.add", { name })}
      onPress={() => togglePreferredSpecies(speciesId)}
    />
  );
}
