import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { SharedCatch, SharedConditions } from "@/api/generated";
import { useCatalogueNames } from "@/species/hooks/useCatalogueNames";
import { SPACING } from "@/theme/metrics";
import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { useUnitFormatter } from "@/units/unitFormatter";

interface Fact {
  icon: IconName;
  /** A fact without `text` is omitted. */
  text: string | false | null;
  /** Names a bare number for screen readers. */
  label?: string;
}

function FactRow({ facts, isMuted = false }: { facts: Fact[]; isMuted?: boolean }) {
  const knownFacts = facts.filter(({ text }) => text);
  if (knownFacts.length === 0) return null;
  return (
    <View style={styles.row}>
      {knownFacts.map(({ icon, text, label }) => (
        <View key={icon} style={styles.fact}>
          <Icon name={icon} size={isMuted ? 16 : 18} color={isMuted ? "textMuted" : "primary"} />
          <Text
            aria-label={label && `${label} ${text}`}
            variant={isMuted ? "caption" : "secondaryStrong"}
            color={isMuted ? "textMuted" : "text"}
          >
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function CatchFacts({ sharedCatch }: { sharedCatch: SharedCatch }) {
  const { t } = useTranslation("catches");
  const { getTackleName } = useCatalogueNames();
  const { bait, technique, released } = sharedCatch;
  const facts: Fact[] = [
    { icon: "hook", text: bait && getTackleName("baits", bait) },
    { icon: "target", text: technique && getTackleName("techniques", technique) },
    { icon: "hand-heart-outline", text: released && t("released") },
  ];
  return <FactRow facts={facts} />;
}

export function ConditionFacts({ conditions }: { conditions: SharedConditions }) {
  const { t } = useTranslation(["forecast", "common"]);
  const { formatCompassPoint, formatQuantity } = useUnitFormatter();
  const { tideStage, windKn, windDirDeg, swellM, waterTempC, isSample } = conditions;
  const windDirection = windDirDeg === null ? "" : ` ${formatCompassPoint(windDirDeg)}`;
  const facts: Fact[] = [
    { icon: "sine-wave", text: tideStage && t(`common:tideStages.${tideStage}`) },
    {
      icon: "weather-windy",
      label: t("fields.wind"),
      text: windKn !== null && formatQuantity("speed", windKn).text + windDirection,
    },
    {
      icon: "waves",
      label: t("fields.swell"),
      text: swellM !== null && formatQuantity("height", swellM).text,
    },
    {
      icon: "coolant-temperature",
      label: t("fields.water"),
      text: waterTempC !== null && formatQuantity("temperature", waterTempC).text,
    },
    { icon: "flask-outline", text: isSample && t("status.sample") },
  ];
  return <FactRow facts={facts} isMuted />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  fact: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, maxWidth: "100%" },
});
