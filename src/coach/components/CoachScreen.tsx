import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useHomeArea } from "@/account/accountState";
import { LevelTips } from "@/coach/components/LevelTips";
import { NextTrip } from "@/coach/components/NextTrip";
import { SectionTitle } from "@/coach/components/SectionTitle";
import { SpeciesTips } from "@/coach/components/SpeciesTips";
import { usePreferredSpecies } from "@/coach/preferredSpecies";
import { findProfile } from "@/coach/profiles";
import { useCatalogueNames } from "@/species/hooks/useCatalogueNames";
import { ProGate } from "@/subscription/components/ProGate";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";

export function CoachScreen() {
  const { t } = useTranslation("coach");
  const { getSpeciesName } = useCatalogueNames();
  const areaName = useHomeArea().name;
  const speciesIds = usePreferredSpecies();
  const profiles = speciesIds.flatMap((id) => findProfile(id) ?? []);

  return (
    <ProGate feature="coach">
      <Screen title={t("title")} subtitle={areaName}>
        <ListSection>
          <ListRow
            icon="book-open-page-variant-outline"
            title={t("guide.title")}
            subtitle={speciesIds.map(getSpeciesName).join(", ") || t("guide.choose")}
            onPress={() => router.push("/coach/species")}
          />
        </ListSection>
        <NextTrip />
        {profiles.length > 0 && <SectionTitle>{t("yourSpecies")}</SectionTitle>}
        {profiles.map((profile) => (
          <SpeciesTips key={profile.species} profile={profile} />
        ))}
        <SectionTitle>{t("tips.title")}</SectionTitle>
        <LevelTips />
        <Text variant="caption" color="textMuted">
          {t("source")}
        </Text>
      </Screen>
    </ProGate>
  );
}
