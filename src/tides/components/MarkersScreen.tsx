import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useLiveQuery } from "@/database/useLiveQuery";
import { getServices } from "@/services/services";
import { useCurrentTime } from "@/state/useCurrentTime";
import { DepartureBanner } from "@/tides/components/DepartureBanner";
import { MarkerRow } from "@/tides/components/MarkerRow";
import { NotificationsBlockedNotice } from "@/tides/components/NotificationsBlockedNotice";
import { WaterLevelCard } from "@/tides/components/WaterLevelCard";
import { useHeightMarkers } from "@/tides/hooks/useHeightMarkers";
import { useRouteArea } from "@/tides/hooks/useRouteArea";
import { useStationLabel } from "@/tides/hooks/useStationLabel";
import { useTideTable } from "@/tides/hooks/useTideTable";
import { selectAreaMarkers } from "@/tides/markerQueries";
import { getHeightAt, getStageAt } from "@/tides/tableLookup";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { IconButton } from "@/ui/IconButton";
import { ListSection } from "@/ui/ListSection";
import { Notice } from "@/ui/Notice";
import { QueryFallback } from "@/ui/QueryFallback";
import { Reading } from "@/ui/Reading";
import { Screen } from "@/ui/Screen";
import { useUnitFormatter } from "@/units/unitFormatter";

export function MarkersScreen() {
  const { t } = useTranslation(["tides", "common"]);
  const { formatQuantity } = useUnitFormatter();
  const getStationLabel = useStationLabel();
  const currentTime = useCurrentTime();
  const { areaId, spotId } = useRouteArea();
  const query = useTideTable(areaId);
  const curveMarkers = useHeightMarkers(areaId, spotId);
  const { data: markers } = useLiveQuery(selectAreaMarkers, areaId);
  const table = query.data;
  const station = table?.station;
  const stage = table && getStageAt(table, currentTime);

  function openNewMarker(heightM?: number | null) {
    const params = { areaId, spotId, heightM: heightM?.toFixed(2) };
    router.push({ pathname: "/tides/marker", params });
  }

  return (
    <Screen
      title={t("markers.title")}
      subtitle={station ? getStationLabel(station) : undefined}
      actions={
        station && (
          <IconButton icon="plus" label={t("markers.add")} onPress={() => openNewMarker()} />
        )
      }
      footer={
        station && (
          <Button
            icon="waves-arrow-up"
            label={t("markers.markNow")}
            onPress={() => openNewMarker(getHeightAt(table, getServices().clock.getTime()))}
          />
        )
      }
    >
      <DepartureBanner areaId={areaId} />
      {markers?.some(({ isAlarmOn }) => isAlarmOn) && <NotificationsBlockedNotice />}
      {!table && <QueryFallback query={query} skeletonHeights={[260, 120]} />}
      {table && !station && (
        <EmptyState picture="waves" title={t("station.none")} message={t("station.noneMessage")} />
      )}
      {station && (
        <WaterLevelCard table={table} markers={curveMarkers} currentTime={currentTime}>
          <Reading
            icon="waves"
            label={t("markers.levelNow")}
            caption={stage ? t(`common:tideStages.${stage}`) : undefined}
            {...formatQuantity("height", getHeightAt(table, currentTime))}
          />
        </WaterLevelCard>
      )}
      {station && markers?.length === 0 && (
        <Notice tone="info" icon="ruler" title={t("markers.empty")} message={t("markers.howTo")} />
      )}
      {!!markers?.length && (
        <ListSection footer={t("marker.surge")}>
          {markers.map((marker) => (
            <MarkerRow
              key={marker.id}
              marker={marker}
              chosenStationId={station?.id}
              currentTime={currentTime}
            />
          ))}
        </ListSection>
      )}
    </Screen>
  );
}
