import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { CompassView } from "@/guidance/components/CompassView";
import { CourseReadings } from "@/guidance/components/CourseReadings";
import { DriftRadiusCard } from "@/guidance/components/DriftRadiusCard";
import { GpsNotice } from "@/guidance/components/GpsNotice";
import { GuidanceChart } from "@/guidance/components/GuidanceChart";
import { LockButtons } from "@/guidance/components/LockButtons";
import { LockStatus } from "@/guidance/components/LockStatus";
import { type Destination, setTravelMode } from "@/guidance/guidanceState";
import { useCourse } from "@/guidance/hooks/useCourse";
import { requestLocationPermission } from "@/location/locationFeed";
import { getServices } from "@/services/services";
import { TravelModeControl } from "@/sessions/components/TravelModeControl";
import { IconButton } from "@/ui/IconButton";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";

/** Without `destination`, this is the position lock alone. */
export function GuidanceScreen({ destination }: { destination: Destination | null }) {
  const { t } = useTranslation("guidance");
  const { fix, mode, course } = useCourse(destination);
  const [isMapChosen, setIsMapChosen] = useState(false);
  const hasArrived = !!course?.hasArrived;

  useFocusEffect(useCallback(() => getServices().keepAwake.acquire("guidance"), []));
  useEffect(() => void requestLocationPermission().catch(console.warn), []);
  useEffect(() => {
    if (hasArrived) getServices().haptics.play("success");
  }, [hasArrived]);

  return (
    <Screen
      kind="modal"
      title={destination ? destination.name || t("unnamed") : t("lock.title")}
      subtitle={t(destination ? "directLine" : "lock.subtitle")}
      actions={
        destination && (
          <IconButton
            icon={isMapChosen ? "compass-outline" : "map-outline"}
            label={t(isMapChosen ? "showCompass" : "showMap")}
            onPress={() => setIsMapChosen(!isMapChosen)}
          />
        )
      }
      footer={<LockButtons />}
    >
      {destination && <TravelModeControl value={mode} onChange={setTravelMode} />}
      <LockStatus />
      <GpsNotice fix={fix} />
      {hasArrived && <Notice tone="info" icon="flag-checkered" title={t("arrived")} />}
      {destination && !isMapChosen ? (
        <CompassView fix={fix} course={course} />
      ) : (
        <GuidanceChart position={fix} destination={destination} />
      )}
      {destination && <CourseReadings course={course} mode={mode} />}
      {destination && (
        <Text variant="caption" color="textMuted" align="center">
          {t("disclaimer")}
        </Text>
      )}
      <DriftRadiusCard />
    </Screen>
  );
}
