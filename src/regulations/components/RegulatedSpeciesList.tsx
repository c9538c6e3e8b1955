import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Regulation } from "@/api/generated";
import { joinTexts } from "@/i18n/joinTexts";
import { NoRuleNotice } from "@/regulations/components/NoRuleNotice";
import { useRegulationText } from "@/regulations/hooks/useRegulationText";
import { useRuleContext } from "@/regulations/hooks/useRuleContext";
import { findClosure, prohibitsRetention, selectRules } from "@/regulations/limits";
import { findOccurrence, type Species } from "@/species/catalogue";
import { FishSilhouette } from "@/species/components/FishSilhouette";
import { SearchableList } from "@/species/components/SearchableList";
import { useCatalogueNames } from "@/species/hooks/useCatalogueNames";
import { rankSpecies } from "@/species/ranking";
import { SPACING } from "@/theme/metrics";
import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";

interface Props {
  regionCode: string;
  regulations: Regulation[];
}

export function RegulatedSpeciesList({ regionCode, regulations }: Props) {
  const { t } = useTranslation(["regulations", "species"]);
  const { getSpeciesName } = useCatalogueNames();
  const { describeLimits } = useRegulationText();
  const { localDate, style } = useRuleContext();

  const rankedSpecies = rankSpecies({ regionCode, month: Number(localDate.slice(5, 7)) });
  const regulatedIds = new Set(regulations.map((rule) => rule.species));
  const regulatedSpecies = rankedSpecies.filter(({ id }) => regulatedIds.has(id));
  const otherLocalSpecies = rankedSpecies.filter(
    (species) => !regulatedIds.has(species.id) && findOccurrence(species, regionCode),
  );

  function renderRow({ id }: Species) {
    const rules = selectRules(regulations, id, localDate, style);
    const isClosed = !!findClosure(rules, localDate);
    const mustRelease = isClosed || rules.some(prohibitsRetention);
    const color = mustRelease ? "warning" : "primary";
    const limits = rules.length > 0 ? describeLimits(rules) : t("noRule");
    return (
      <ListRow
        title={getSpeciesName(id)}
        subtitle={joinTexts([isClosed && t("closedNow"), limits])}
        leading={<FishSilhouette speciesId={id} color={rules.length > 0 ? color : "textMuted"} />}
        onPress={() =>
          router.push({ pathname: "/regulations", params: { regionCode, speciesId: id } })
        }
      />
    );
  }

  return (
    <SearchableList
      searchLabel={t("species:search.species")}
      items={rankedSpecies}
      initialItems={[...regulatedSpecies, ...otherLocalSpecies]}
      header={
        <View style={styles.header}>
          {regulations.length === 0 ? (
            <NoRuleNotice />
          ) : (
            <Text variant="caption" color="textMuted">
              {t("disclaimer")}
            </Text>
          )}
        </View>
      }
      renderRow={renderRow}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.sm },
});
