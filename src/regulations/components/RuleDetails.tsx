import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";

import type { Regulation } from "@/api/generated";
import { joinTexts } from "@/i18n/joinTexts";
import { useTimeFormatter } from "@/i18n/timeFormatter";
import { useRegulationText } from "@/regulations/hooks/useRegulationText";
import { isOutOfDate } from "@/regulations/limits";
import { useCatalogueNames } from "@/species/hooks/useCatalogueNames";
import { SIZE, SPACING } from "@/theme/metrics";
import { Icon } from "@/ui/Icon";
import { StatusBadge } from "@/ui/StatusBadge";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

/** One rule with its conditions, source and date. */
export function RuleDetails({ rule, localDate }: { rule: Regulation; localDate: string }) {
  const { t } = useTranslation("regulations");
  const { describeLimits, describeSource, getNotes } = useRegulationText();
  const { getSpeciesName } = useCatalogueNames();
  const { formatDate } = useTimeFormatter();
  const { sourceUrl, validUntil, sharedBagSpecies } = rule;

  const limits = [rule.scope !== "all" && t(`scopes.${rule.scope}`), describeLimits([rule])];
  const conditions = [
    sharedBagSpecies.length > 0 &&
      t("sharedBag", { species: sharedBagSpecies.map(getSpeciesName).join(", ") }),
    rule.isReferenceSize && t("referenceSize"),
    getNotes(rule),
    validUntil && t("validUntil", { date: formatDate(validUntil, "withYear") }),
  ].filter(Boolean);

  return (
    <View style={styles.details}>
      <Text variant="strong">{joinTexts(limits)}</Text>
      {conditions.length > 0 && <Text variant="secondary">{conditions.join(" ")}</Text>}
      {isOutOfDate(rule, localDate) && (
        <View style={styles.badges}>
          <StatusBadge tone="warning" icon="clock-alert-outline" label={t("outOfDate")} />
          {rule.sourceType === "secondary" && (
            <StatusBadge tone="neutral" icon={null} label={t("unofficial")} />
          )}
        </View>
      )}
      {sourceUrl ? (
        <Touchable role="link" style={styles.source} onPress={() => Linking.openURL(sourceUrl)}>
          <Text variant="caption" color="primary">
            {describeSource(rule)}
          </Text>
          <Icon name="open-in-new" size={18} color="primary" />
        </Touchable>
      ) : (
        <Text variant="caption" color="textMuted">
          {describeSource(rule)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 6 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: 2 },
  source: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.md,
    minHeight: SIZE.touchTarget,
    marginVertical: -SPACING.xs,
  },
});
