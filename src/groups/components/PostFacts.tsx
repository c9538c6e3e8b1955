import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { SharedCatch, SharedConditions } from "@/api/generated";
import { useCatalogueNames } from "@/species/hooks/useCatalogueNames";
import { SPACING } from "@/theme/metrics";
import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { useUnitFormatter } from "@/units/unitFormatter";

interface Props {
  sharedCatch?: SharedCatch;
  conditions?: SharedConditions | null;
}

type Fact = [icon: IconName, text: string | false | null | undefined];

/** How the fish was caught, and in which conditions. An unknown value is left out. */
export function PostFacts({ sharedCatch, conditions }: Props) {
  const { t } = useTranslation(["catches", "logbook", "common"]);
  const { getTackleName } = useCatalogueNames();
  const { formatCompassPoint, formatQuantity } = useUnitFormatter();
  const { bait, technique, released } = sharedCatch ?? {};
  const { tideStage, windKn, windDirDeg, swellM, waterTempC, isSample } = conditions ?? {};
  const windDirection = windDirDeg == null ? "" : ` ${formatCompassPoint(windDirDeg)}`;
  const facts: Fact[] = [
    ["hook", bait && getTackleName("baits", bait)],
    ["target", technique && getTackleName("techniques", technique)],
    ["hand-heart-outline", released && t("released")],
    ["waves-arrow-up", tideStage && t(`common:tideStages.${tideStage}`)],
    ["weather-windy", windKn != null && formatQuantity("speed", windKn).text + windDirection],
    ["waves", swellM != null && formatQuantity("height", swellM).text],
    ["coolant-temperature", waterTempC != null && formatQuantity("temperature", waterTempC).text],
    ["flask-outline", isSample && t("logbook:conditions.sample")],
  ];
  const knownFacts = facts.filter(([, text]) => text);
  if (knownFacts.length === 0) return null;
  return (
    <View style={styles.facts}>
      {knownFacts.map(([icon, text]) => (
        <View key={icon} style={styles.fact}>
          <Icon name={icon} size={18} color="primary" />
          <Text variant="secondary">{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  fact: { flexDirection: "row", alignItems: "center", gap: 6, maxWidth: "100%" },
});
