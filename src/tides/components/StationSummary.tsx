import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useStationLabel } from "@/tides/hooks/useStationLabel";
import { useTideTable } from "@/tides/hooks/useTideTable";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";

/** Names the station and datum behind the area's tides, and opens the list of stations. */
export function StationSummary({ areaId }: { areaId: string }) {
  const { t } = useTranslation("tides");
  const getStationLabel = useStationLabel();
  const station = useTideTable(areaId).data?.station;
  if (!station) return null;
  const notes = [station.isApproximate && t("station.approximate"), t("station.weather")];
  return (
    <ListSection footer={notes.filter(Boolean).join(" ")}>
      <ListRow
        icon="map-marker-radius-outline"
        title={getStationLabel(station)}
        subtitle={t(`datums.${station.datum}`)}
        onPress={() => router.push({ pathname: "/tides/stations", params: { areaId } })}
      />
    </ListSection>
  );
}
