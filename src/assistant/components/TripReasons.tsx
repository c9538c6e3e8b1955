import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TripCard } from "@/api/generated";
import { useFormatters } from "@/forecast/hooks/useFormatters";
import { describeReason } from "@/forecast/verdictText";
import { formatSpotName } from "@/spots/spotName";
import { SPACING } from "@/theme/metrics";
import { Icon, type IconName } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";

function ReasonRow({ icon, text }: { icon: IconName; text: string | null }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={20} color="primary" />
      <Text variant="secondary">{text}</Text>
    </View>
  );
}

export function TripReasons({ card }: { card: TripCard }) {
  const { t } = useTranslation(["assistant", "regulations"]);
  const formatters = useFormatters();
  const { spot, date, reason, favourableFactors, unfavourableFactors, ownCatchCount } = card;

  const formatFactors = (factors: TripCard["favourableFactors"]) => ({
    factors: factors.map((factor) => t(`factors.${factor}`)).join(", "),
  });

  function openHours() {
    const spotName = formatSpotName(spot, formatters.units);
    const params = { date, areaId: spot.areaId ?? undefined, spotId: spot.id, spotName };
    router.push({ pathname: "/day/[date]", params });
  }

  function openRules() {
    const params = { regionCode: spot.regionCode, speciesId: card.species };
    router.push({ pathname: "/regulations", params });
  }

  return (
    <View style={styles.reasons}>
      {card.window.result === "go" && (
        <ReasonRow icon="waves" text={describeReason({ reason, isLocked: false }, formatters)} />
      )}
      {favourableFactors.length > 0 && (
        <ReasonRow
          icon="plus-circle-outline"
          text={t("why.favourable", formatFactors(favourableFactors))}
        />
      )}
      {unfavourableFactors.length > 0 && (
        <ReasonRow
          icon="minus-circle-outline"
          text={t("why.unfavourable", formatFactors(unfavourableFactors))}
        />
      )}
      {ownCatchCount > 0 && (
        <ReasonRow icon="notebook-outline" text={t("why.ownCatches", { number: ownCatchCount })} />
      )}
      <Text variant="caption" color="textMuted">
        {t("why.source")}
      </Text>
      <View>
        <ListRow icon="clock-outline" title={t("why.hours")} onPress={openHours} />
        <ListRow icon="ruler" title={t("regulations:title")} onPress={openRules} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  reasons: { gap: SPACING.sm },
  row: { flexDirection: "row", gap: SPACING.md },
});
