import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useHomeArea, useUser } from "@/account/accountState";
import { FactRows } from "@/coach/components/FactRows";
import { LocalRules } from "@/coach/components/LocalRules";
import { MethodDetails } from "@/coach/components/MethodDetails";
import { PreferenceButton } from "@/coach/components/PreferenceButton";
import { SeasonChart } from "@/coach/components/SeasonChart";
import { SectionTitle } from "@/coach/components/SectionTitle";
import { useProfileText } from "@/coach/hooks/useProfileText";
import {
  type AnglingProfile,
  findProfile,
  getMethodLevel,
  type ProfileMethod,
  sortMethods,
} from "@/coach/profiles";
import { joinTexts } from "@/i18n/joinTexts";
import { useRegulations } from "@/regulations/hooks/useRegulations";
import { useRuleContext } from "@/regulations/hooks/useRuleContext";
import { selectRules } from "@/regulations/limits";
import { findSpecies, type Species } from "@/species/catalogue";
import { FishSilhouette } from "@/species/components/FishSilhouette";
import { useCatalogueNames } from "@/species/hooks/useCatalogueNames";
import { ProGate } from "@/subscription/components/ProGate";
import { Card } from "@/ui/Card";
import { NotFoundScreen } from "@/ui/NotFoundScreen";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";

const FACT_NAMES = ["ground", "depth", "water", "tide", "light", "sea"] as const;

function SpeciesGuide({ species, profile }: { species: Species; profile: AnglingProfile }) {
  const { t } = useTranslation(["coach", "account", "forecast"]);
  const { getSpeciesName } = useCatalogueNames();
  const { level, style } = useUser();
  const { regionCode } = useHomeArea();
  const { localDate, style: ruleStyle } = useRuleContext();
  const regulations = useRegulations(regionCode).data?.regulations;
  const rules = regulations && selectRules(regulations, species.id, localDate, ruleStyle);
  const text = useProfileText(profile);

  const describeMethod = (method: ProfileMethod) =>
    joinTexts([
      ...method.styles.map((name) => t(`forecast:style.${name}`)),
      t(`account:levels.${getMethodLevel(method)}.label`),
    ]);

  return (
    <Screen
      title={getSpeciesName(species.id)}
      subtitle={species.scientificName}
      actions={<PreferenceButton speciesId={species.id} />}
    >
      <Card>
        <View style={styles.silhouette}>
          <FishSilhouette speciesId={species.id} size={144} />
        </View>
        <FactRows facts={FACT_NAMES.map((name) => [t(`facts.${name}`), text[name]])} />
      </Card>
      <SeasonChart
        species={species}
        regionCode={regionCode}
        rules={rules ?? []}
        localDate={localDate}
      />
      <LocalRules speciesId={species.id} rules={rules} localDate={localDate} />
      <SectionTitle>{t("guide.methods")}</SectionTitle>
      {sortMethods(profile.methods, level, style).map((method) => (
        <Card key={`${method.technique} ${method.rig} ${method.bait}`}>
          <MethodDetails method={method} label={describeMethod(method)} />
        </Card>
      ))}
      <Text variant="caption" color="textMuted">
        {t("source")}
      </Text>
    </Screen>
  );
}

export function SpeciesScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const species = findSpecies(id);
  const profile = findProfile(id);
  if (!species || !profile) return <NotFoundScreen />;
  return (
    <ProGate feature="coach">
      <SpeciesGuide species={species} profile={profile} />
    </ProGate>
  );
}

const styles = StyleSheet.create({ silhouette: { alignItems: "center" } });
