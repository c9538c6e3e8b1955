import { useTranslation } from "react-i18next";

import type { CatchValues } from "@/catches/catchActions";
import type { Measurements } from "@/catches/measurements";
import { joinTexts } from "@/i18n/joinTexts";
import { useCatalogueNames } from "@/species/hooks/useCatalogueNames";
import { useUnitFormatter } from "@/units/unitFormatter";

export function useCatchText() {
  const { t } = useTranslation("catches");
  const { getSpeciesName } = useCatalogueNames();
  const { formatQuantity } = useUnitFormatter();
  const listSizes = ({ lengthCm, weightKg }: Measurements) => [
    ...(lengthCm === null ? [] : [formatQuantity("length", lengthCm).text]),
    ...(weightKg === null ? [] : [formatQuantity("weight", weightKg).text]),
  ];
  return {
    listSizes,
    /** "6 × Mackerel". */
    describeSpecies({ species, quantity }: Pick<CatchValues, "species" | "quantity">): string {
      const name = species ? getSpeciesName(species) : t("draft.title");
      return quantity > 1 ? `${quantity} × ${name}` : name;
    },
    /** "46 cm · 1.2 kg", or an empty string. */
    describeSize: (record: Measurements) => joinTexts(listSizes(record)),
  };
}
