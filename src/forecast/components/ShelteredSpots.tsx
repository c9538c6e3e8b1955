import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { useIsPro, useUser } from "@/account/accountState";
import type { ShelteredSpot } from "@/api/generated";
import { ShelterRose } from "@/forecast/components/ShelterRose";
import { useFormatters } from "@/forecast/hooks/useFormatters";
import { createShelteredSpotsQuery } from "@/forecast/queries";
import { useForecastStyle } from "@/forecast/styleChoice";
import { formatSpotName } from "@/spots/spotName";
import { openPaywall } from "@/subscription/openPaywall";
import { SPACING } from "@/theme/metrics";
import { useChosenStationId } from "@/tides/stationChoice";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

interface Props {
  areaId: string;
  date: string;
}

function SuggestionRow({ areaId, date, suggestion }: Props & { suggestion: ShelteredSpot }) {
  const { t, time, units } = useFormatters();
  const { spot, window, distanceKm, windDirDeg } = suggestion;
  const spotName = formatSpotName(spot, units);
  const range = time.formatTimeRange(window.start, window.end, window.utcOffsetMinutes);
  // A name generated from this area already states the distance.
  const isDistanceInName = spot.nameParts !== null && spot.areaId === areaId;
  const params = { date, areaId, spotId: spot.id, spotName };
  return (
    <Touchable style={styles.row} onPress={() => router.push({ pathname: "/day/[date]", params })}>
      <ShelterRose
        bearingDeg={spot.seawardBearingDeg}
        arcDeg={spot.exposureArcDeg}
        windDirDeg={windDirDeg}
      />
      <View style={styles.titles}>
        <Text variant="strong">{spotName}</Text>
        <Text variant="secondary" color="textMuted">
          <Text variant="secondaryStrong" color="success">
            {t("sheltered.badge")}
          </Text>
          {` ${range}`}
          {!isDistanceInName &&
            ` · ${t("sheltered.distance", { distance: units.formatDistance(distanceKm).text })}`}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} color="textMuted" />
    </Touchable>
  );
}

/** Shows nothing until the suggestions for `date` have loaded. */
export function ShelteredSpots({ areaId, date }: Props) {
  const { t } = useFormatters();
  const isPro = useIsPro();
  const style = useForecastStyle();
  const stationId = useChosenStationId(areaId);
  const { tier, fishesAtNight } = useUser();
  const { data } = useQuery(createShelteredSpotsQuery({ areaId, stationId, fishesAtNight }, tier));
  const suggestions = data?.days.find((day) => day.date === date)?.suggestions;
  if (!suggestions) return null;
  return (
    <Card testID="sheltered-spots" style={styles.card}>
      <Text role="heading" variant="strong">
        {t(style === "boat" ? "sheltered.titleForBoat" : "sheltered.title")}
      </Text>
      {suggestions.map((suggestion) => (
        <SuggestionRow key={suggestion.spot.id} {...{ areaId, date, suggestion }} />
      ))}
      {suggestions.length === 0 && (
        <Text variant="secondary" color="textMuted" style={styles.message}>
          {t("sheltered.none")}
        </Text>
      )}
      {!isPro && (
        <Button
          variant="text"
          size="small"
          label={t("sheltered.morePro")}
          onPress={() => openPaywall("spots")}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.sm },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, paddingVertical: SPACING.sm },
  titles: { flex: 1 },
  message: { marginVertical: SPACING.sm },
});
