import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TripCard } from "@/api/generated";
import { TripReasons } from "@/assistant/components/TripReasons";
import { formatSpotName } from "@/spots/spotName";
import { useCurrentTime } from "@/state/useCurrentTime";
import { SPACING } from "@/theme/metrics";
import { Button } from "@/ui/Button";
import { useUnitFormatter } from "@/units/unitFormatter";

export function TripActions({ card }: { card: TripCard }) {
  const { t } = useTranslation("assistant");
  const units = useUnitFormatter();
  const [isExplained, setIsExplained] = useState(false);
  const { spot, window } = card;
  const hasPassed = Date.parse(window.end) <= useCurrentTime();

  function openPlan() {
    const params = {
      spotId: spot.id,
      spotName: formatSpotName(spot, units),
      lat: spot.lat,
      lon: spot.lon,
      areaId: spot.areaId ?? undefined,
      start: window.start,
      end: window.end,
    };
    router.push({ pathname: "/sessions/plan", params });
  }

  return (
    <>
      <View style={styles.row}>
        {!hasPassed && <Button label={t("card.plan")} style={styles.plan} onPress={openPlan} />}
        <Button
          variant="secondary"
          label={t("card.why")}
          aria-expanded={isExplained}
          onPress={() => setIsExplained(!isExplained)}
        />
      </View>
      {isExplained && <TripReasons card={card} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  plan: { flexGrow: 1 },
});
