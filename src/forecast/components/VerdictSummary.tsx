import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { StyleSheet, View } from "react-native";

import type { Verdict } from "@/api/generated";
import { useFormatters } from "@/forecast/hooks/useFormatters";
import { getVerdictTone } from "@/forecast/verdictDays";
import { describeHeadline, describeReason } from "@/forecast/verdictText";
import { useHeroColors } from "@/theme/heroColors";
import { RADIUS, SPACING } from "@/theme/metrics";
import { TONES } from "@/theme/tones";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

interface Props {
  verdict: Verdict;
  isStale: boolean;
  isSample: boolean;
  onPress: () => void;
}

export function VerdictSummary({ verdict, isStale, isSample, onPress }: Props) {
  const formatters = useFormatters();
  const { t } = formatters;
  const colors = useHeroColors();
  const { icon, color } = TONES[getVerdictTone(verdict.result, isStale)];
  const reason = describeReason(verdict, formatters);
  const caveats = [
    isStale && t("status.outOfDate"),
    verdict.weatherCoverage !== "complete" && t(`status.${verdict.weatherCoverage}`),
    isSample && t("status.sample"),
  ].filter((caveat) => caveat !== false);
  return (
    <Touchable
      testID="verdict"
      accessibilityHint={t("home.openDay")}
      style={styles.summary}
      onPress={onPress}
    >
      <View style={styles.result}>
        <MaterialCommunityIcons aria-hidden name={icon} size={48} color={colors[color]} />
        <Text variant="verdict" color="onHero" numberOfLines={1} maxFontSizeMultiplier={1}>
          {t(`results.${verdict.result}`)}
        </Text>
      </View>
      <Text variant="value" color="onHero">
        {describeHeadline(verdict, formatters)}
      </Text>
      {!!reason && (
        <Text variant="secondary" color="onHero">
          {reason}
        </Text>
      )}
      {caveats.length > 0 && (
        <View style={styles.caveats}>
          {caveats.map((caveat) => (
            <Text
              key={caveat}
              variant="label"
              color="onHero"
              style={[styles.caveat, { backgroundColor: colors.heroControl }]}
            >
              {caveat}
            </Text>
          ))}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2, paddingHorizontal: SPACING.lg + SPACING.xs, paddingBottom: SPACING.sm },
  result: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, marginLeft: -SPACING.xs },
  caveats: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm, marginTop: 6 },
  caveat: {
    overflow: "hidden",
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.inset,
  },
});
