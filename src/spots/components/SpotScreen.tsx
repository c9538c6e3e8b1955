import { router, useIsFocused, useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { getErrorCode, getErrorStatus } from "@/api/errors";
import { RecordIssues } from "@/logbook/components/RecordIssues";
import { SpotSymbol } from "@/map/components/SpotSymbol";
import type { SpotReading } from "@/map/spotReadings";
import { SpotActions } from "@/spots/components/SpotActions";
import { SpotDetails } from "@/spots/components/SpotDetails";
import { SpotPreview } from "@/spots/components/SpotPreview";
import { SpotSummary } from "@/spots/components/SpotSummary";
import { useSavedSpot } from "@/spots/hooks/useSavedSpot";
import { useSpotReading } from "@/spots/hooks/useSpotReading";
import { useSpotText } from "@/spots/hooks/useSpotText";
import type { SpotFields } from "@/spots/queries";
import { Paywall } from "@/subscription/components/Paywall";
import { openPaywall } from "@/subscription/openPaywall";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { IconButton } from "@/ui/IconButton";
import { closeScreen } from "@/ui/navigation";
import { NotFoundScreen } from "@/ui/NotFoundScreen";
import { QueryFallback } from "@/ui/QueryFallback";
import { Screen } from "@/ui/Screen";

function LoadedSpot({ reading, currentTime }: { reading: SpotReading; currentTime: number }) {
  const { t } = useTranslation("spots");
  const { spot, shelter } = reading;
  const { name, type } = useSpotText(spot);
  const params = { lat: spot.lat, lon: spot.lon, spotId: spot.id };
  const mapButton = (
    <IconButton
      icon="map-outline"
      label={t("sheet.showOnMap")}
      onPress={() => router.dismissTo({ pathname: "/map", params })}
    />
  );
  return (
    <Screen title={type} actions={mapButton} footer={<SpotActions spot={spot} />}>
      <RecordIssues recordId={spot.id} />
      <SpotPreview
        position={spot}
        label={name}
        symbol={<SpotSymbol type={spot.type} shelter={shelter} isSelected />}
      />
      <Card>
        <SpotSummary reading={reading} />
      </Card>
      <SpotDetails spot={spot} time={currentTime} />
    </Screen>
  );
}

/** A spot that was saved while the account had Pro. */
function LockedSpot({ spot }: { spot: SpotFields }) {
  const { t } = useTranslation("spots");
  const { name } = useSpotText(spot);
  const { toggleSaved } = useSavedSpot(spot);
  return (
    <Screen title={name}>
      <EmptyState picture="lock-outline" title={t("locked.title")} message={t("locked.message")}>
        <Button label={t("locked.action")} onPress={() => openPaywall("spots")} />
        <Button variant="text" label={t("locked.remove")} onPress={toggleSaved} />
      </EmptyState>
    </Screen>
  );
}

export function SpotScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { reading, query, currentTime } = useSpotReading(id);
  const isFocused = useIsFocused();
  const [wasShown, setWasShown] = useState(false);
  if (reading && !wasShown) setWasShown(true);

  const isRemoved = wasShown && !reading;
  useEffect(() => {
    if (isRemoved && isFocused) closeScreen();
  }, [isRemoved, isFocused]);

  if (isRemoved) return null;
  if (getErrorCode(query.error) === "pro_required") {
    return reading ? <LockedSpot spot={reading.spot} /> : <Paywall feature="spots" />;
  }
  if (reading) return <LoadedSpot reading={reading} currentTime={currentTime} />;
  if (getErrorStatus(query.error) === 404) return <NotFoundScreen />;
  return (
    <Screen title="">
      <QueryFallback query={query} skeletonHeights={[160, 280]} />
    </Screen>
  );
}
