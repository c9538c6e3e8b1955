import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useHomeArea } from "@/account/accountState";
import { PreferenceButton } from "@/coach/components/PreferenceButton";
import { usePreferredSpecies } from "@/coach/preferredSpecies";
import { rankTargetSpecies } from "@/coach/profiles";
import { findOccurrence, findSpecies, isInSeason, type Species } from "@/species/catalogue";
import { FishSilhouette } from "@/species/components/FishSilhouette";
import { SearchableList } from "@/species/components/SearchableList";
import { useCatalogueNames } from "@/species/hooks/useCatalogueNames";
import { useCurrentTime } from "@/state/useCurrentTime";
import { ProGate } from "@/subscription/components/ProGate";
import { ListRow } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";

export function SpeciesGuideScreen() {
  const { t } = useTranslation(["coach", "assistant", "species"]);
  const { getSpeciesName } = useCatalogueNames();
  const { name: areaName, regionCode } = useHomeArea();
  const month = new Date(useCurrentTime()).getMonth() + 1;
  // A species chosen in another home area stays listed, so that it can be removed.
  const preferredSpecies = usePreferredSpecies().flatMap((id) => findSpecies(id) ?? []);
  const items = [...new Set([...rankTargetSpecies({ regionCode, month }), ...preferredSpecies])];

  function describeSeason(species: Species): string {
    const occurrence = findOccurrence(species, regionCode);
    if (!occurrence) return t("guide.outOfRange");
    return t(`assistant:card.${isInSeason(occurrence, month) ? "inSeason" : "outOfSeason"}`);
  }

  function renderRow(species: Species) {
    const { id } = species;
    return (
      <View style={styles.row}>
        <View style={styles.link}>
          <ListRow
            title={getSpeciesName(id)}
            subtitle={describeSeason(species)}
            leading={<FishSilhouette speciesId={id} />}
            trailing={null}
            onPress={() => router.push({ pathname: "/coach/species/[id]", params: { id } })}
          />
        </View>
        <PreferenceButton speciesId={id} />
      </View>
    );
  }

  return (
    <ProGate feature="coach">
      <Screen title={t("guide.title")} subtitle={areaName} isScrollable={false}>
        <SearchableList
          searchLabel={t("species:search.species")}
          items={items}
          renderRow={renderRow}
        />
      </Screen>
    </ProGate>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  link: { flex: 1 },
});
