import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Regulation } from "@/api/generated";
import type { Finding } from "@/regulations/checkCatch";
import { LimitReadings } from "@/regulations/components/LimitReadings";
import { NoRuleNotice } from "@/regulations/components/NoRuleNotice";
import { RuleDetails } from "@/regulations/components/RuleDetails";
import { useRegulationText } from "@/regulations/hooks/useRegulationText";
import { useRuleContext } from "@/regulations/hooks/useRuleContext";
import { findClosure, prohibitsRetention, selectRules } from "@/regulations/limits";
import type { Species } from "@/species/catalogue";
import { FishSilhouette } from "@/species/components/FishSilhouette";
import { useCatalogueNames } from "@/species/hooks/useCatalogueNames";
import { SPACING } from "@/theme/metrics";
import { Card } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";

interface Props {
  species: Species;
  regulations: Regulation[];
}

/** The strictest limits for the angler's style, then every rule with its source. */
export function SpeciesRules({ species, regulations }: Props) {
  const { t } = useTranslation("regulations");
  const { getSpeciesName } = useCatalogueNames();
  const { describeFinding } = useRegulationText();
  const { localDate, style } = useRuleContext();

  const rules = selectRules(regulations, species.id, localDate, style);
  const rulesOfAnyStyle = selectRules(regulations, species.id, localDate, null);
  const prohibition = rules.find(prohibitsRetention);
  const closure = findClosure(rules, localDate);
  const finding: Finding | undefined = prohibition
    ? { kind: "noRetention", rule: prohibition }
    : closure && { kind: "closedSeason", ...closure };

  return (
    <>
      <Card>
        <View style={styles.heading}>
          <FishSilhouette speciesId={species.id} size={88} />
          <View style={styles.names}>
            <Text role="heading" variant="value">
              {getSpeciesName(species.id)}
            </Text>
            <Text variant="secondary" color="textMuted" style={styles.scientificName}>
              {species.scientificName}
            </Text>
          </View>
        </View>
        {!prohibition && <LimitReadings rules={rules} />}
      </Card>
      {finding && <Notice tone="warning" {...describeFinding(finding)} />}
      {rules.length === 0 && <NoRuleNotice />}
      {rulesOfAnyStyle.length > 0 && (
        <Text role="heading" variant="section" style={styles.sectionTitle}>
          {t("rulesOnFile")}
        </Text>
      )}
      {rulesOfAnyStyle.map((rule) => (
        <Card key={rule.id}>
          <RuleDetails rule={rule} localDate={localDate} />
        </Card>
      ))}
      {rules.length > 0 && (
        <Text variant="caption" color="textMuted">
          {t("disclaimer")}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  names: { flex: 1 },
  scientificName: { fontStyle: "italic" },
  sectionTitle: { marginTop: SPACING.sm },
});
