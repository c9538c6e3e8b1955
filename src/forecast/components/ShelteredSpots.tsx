import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { StyleSheet } from "react-native";

import { useIsPro, useUser } from "@/account/accountState";
import type { ShelteredSpot } from "@/api/generated";
import { ShelterRose } from "@/forecast/components/ShelterRose";
import { useFormatters } from "@/forecast/hooks/useFormatters";
import { createShelteredSpotsQuery } from "@/forecast/queries";
import { SPACING } from "@/theme/metrics";
import { useChosenStationId } from "@/tides/stationChoice";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { StatusBadge } from "@/ui/StatusBadge";
import { Text } from "@/ui/Text";

interface Props {
  areaId: string;
  date: string;
}

function SuggestionRow({ areaId, date, suggestion }: Props & { suggestion: ShelteredSpot }) {
  const { t, time, units } = useFormatters();
  const { spot, window, distanceKm, windDirDeg } = suggestion;
  const spotName = spot.name;
  const range = time.formatTimeRange(window.start, window.end, window.utcOffsetMinutes);
  return (
    <ListRow
      title={spotName}
      subtitle={`${units.formatDistance(distanceKm).text} · ${range}`}
      leading={
        <ShelterRose
          bearingDeg={spot.seawardBearingDeg}
          arcDeg={spot.exposureArcDeg}
          windDirDeg={windDirDeg}
        />
      }
      trailing={<StatusBadge tone="success" icon={null} label={t("sheltered.badge")} />}
      onPress={() =>
        router.push({
          pathname: "/day/[date]",
          params: { date, areaId, spotId: spot.id, spotName },
        })
      }
    />
  );
}

/** Shows nothing until the suggestions for `date` have loaded. */
export function ShelteredSpots({ areaId, date }: Props) {
  const { t } = useFormatters();
  const isPro = useIsPro();
  const stationId = useChosenStationId(areaId);
  const { tier, fishesAtNight } = useUser();
  const { data } = useQuery(createShelteredSpotsQuery({ areaId, stationId, fishesAtNight }, tier));
  const suggestions = data?.days.find((day) => day.date === date)?.suggestions;
  if (!suggestions) return null;
  return (
    <Card testID="sheltered-spots" style={styles.card}>
      <Text role="heading" variant="strong">
        {t("sheltered.title")}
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
          onPress={() => router.push("/paywall")}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.sm },
  message: { marginVertical: SPACING.sm },
});
