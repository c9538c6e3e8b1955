import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getServices } from "@/services/services";
import { SpotForecast } from "@/spots/components/SpotForecast";
import { formatCoordinates } from "@/spots/coordinates";
import { useSpotText } from "@/spots/hooks/useSpotText";
import type { SpotFields } from "@/spots/queries";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";
import { ModalScreen } from "@/ui/ModalScreen";
import { Skeleton } from "@/ui/Skeleton";

interface Props {
  spot: SpotFields;
  time: number;
  /** While false, the forecast is not requested. */
  isVisible?: boolean;
}

const PUBLISHERS: Record<string, string | undefined> = {
  osm: "OpenStreetMap",
  ukho: "UK Hydrographic Office",
  noaa: "NOAA",
  shom: "Shom",
  fwc: "Florida FWC",
};

/** What follows a spot's summary: its forecast, its height markers and its remaining fields. */
export function SpotDetails({ spot, time, isVisible = true }: Props) {
  const { t } = useTranslation(["spots", "map", "common"]);
  const { name } = useSpotText(spot);
  const [isAerialViewOpen, setIsAerialViewOpen] = useState(false);
  const { Imagery } = getServices().aerialView;
  const { areaId, seabed, exposureArcDeg } = spot;
  const publisher = PUBLISHERS[spot.source];
  const notes = [t("sheet.shelterNote")];
  if (spot.depthM !== null && spot.type !== "mark")
    notes.unshift(t(`sheet.depthNotes.${spot.type === "shore" ? "shore" : "offshore"}`));

  if (!isVisible) return <Skeleton heights={[280, 96]} />;
  return (
    <>
      {areaId && <SpotForecast areaId={areaId} spotId={spot.id} spotName={name} time={time} />}
      <ListSection footer={notes.join(" ")}>
        {Imagery && (
          <ListRow
            icon="satellite-variant"
            title={t("sheet.aerialView")}
            onPress={() => setIsAerialViewOpen(true)}
          />
        )}
        <ListRow
          icon="crosshairs"
          title={t("fields.position")}
          subtitle={formatCoordinates(spot)}
        />
        <ListRow
          icon="angle-acute"
          title={t("fields.arc")}
          value={exposureArcDeg === null ? t("common:unknown") : `${exposureArcDeg}°`}
        />
        <ListRow
          icon="grain"
          title={t("fields.seabed")}
          value={seabed ? t(`map:seabedTypes.${seabed}`) : t("common:unknown")}
        />
        {!!publisher && (
          <ListRow icon="database-outline" title={t("fields.source")} value={publisher} />
        )}
        {spot.type === "mark" && (
          <ListRow
            icon={spot.isPrivate ? "lock-outline" : "lock-open-variant-outline"}
            title={t(spot.isPrivate ? "fields.private" : "fields.notPrivate")}
          />
        )}
      </ListSection>
      {Imagery && isAerialViewOpen && (
        <ModalScreen
          title={name}
          subtitle={t("sheet.aerialNote")}
          isScrollable={false}
          onClose={() => setIsAerialViewOpen(false)}
        >
          <Imagery lat={spot.lat} lon={spot.lon} />
        </ModalScreen>
      )}
    </>
  );
}
