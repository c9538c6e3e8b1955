import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useUser } from "@/account/accountState";
import { useMethodText } from "@/assistant/hooks/useMethodText";
import { FactRows } from "@/coach/components/FactRows";
import { useProfileText } from "@/coach/hooks/useProfileText";
import { type AnglingProfile, sortMethods } from "@/coach/profiles";
import { FishSilhouette } from "@/species/components/FishSilhouette";
import { useCatalogueNames } from "@/species/hooks/useCatalogueNames";
import { Card } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";

export function SpeciesTips({ profile }: { profile: AnglingProfile }) {
  const { t } = useTranslation("coach");
  const { level, style } = useUser();
  const { getSpeciesName } = useCatalogueNames();
  const text = useProfileText(profile);
  const method = useMethodText(sortMethods(profile.methods, level, style)[0]);
  const id = profile.species;

  return (
    <Card>
      <ListRow
        title={getSpeciesName(id)}
        leading={<FishSilhouette speciesId={id} />}
        onPress={() => router.push({ pathname: "/coach/species/[id]", params: { id } })}
      />
      <FactRows
        facts={[
          [t("facts.where"), `${text.ground}\n${text.depth}`],
          [t("facts.when"), `${text.tide}\n${text.light}`],
          [t("facts.how"), `${method.bait} · ${method.technique}. ${method.retrieve}.`],
        ]}
      />
    </Card>
  );
}
