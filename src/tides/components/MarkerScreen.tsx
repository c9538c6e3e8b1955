import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { readDatabase } from "@/database/accountStorage";
import { MarkerForm } from "@/tides/components/MarkerForm";
import { useRouteArea } from "@/tides/hooks/useRouteArea";
import { useTideTable } from "@/tides/hooks/useTideTable";
import { DEFAULT_MARGIN_MINUTES, validateMarkerHeight } from "@/tides/markerInput";
import { findMarker } from "@/tides/markerQueries";
import { NotFoundScreen } from "@/ui/NotFoundScreen";
import { QueryFallback } from "@/ui/QueryFallback";
import { Screen } from "@/ui/Screen";

function StoredMarker({ id }: { id: string }) {
  const { t } = useTranslation("tides");
  // Read once: a live query would replace the form while it closes after a deletion.
  const query = useQuery({
    queryKey: ["heightMarker", id],
    queryFn: () => readDatabase((reader) => findMarker(reader, id)),
    networkMode: "always",
    staleTime: Infinity,
    gcTime: 0,
  });
  if (query.data) return <MarkerForm draft={query.data} />;
  if (query.data === null) return <NotFoundScreen />;
  return (
    <Screen title={t("marker.editTitle")}>
      <QueryFallback query={query} />
    </Screen>
  );
}

function NewMarker({ heightM }: { heightM: number | null }) {
  const { t } = useTranslation("tides");
  const { areaId, spotId } = useRouteArea();
  const query = useTideTable(areaId);
  if (!query.data) {
    return (
      <Screen title={t("marker.newTitle")}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  const { station } = query.data;
  if (!station) return <NotFoundScreen />;
  const draft = {
    name: "",
    heightM,
    areaId,
    spotId: spotId ?? null,
    stationId: station.id,
    datum: station.datum,
    marginMinutes: DEFAULT_MARGIN_MINUTES,
    isAlarmOn: false,
  };
  return <MarkerForm draft={draft} />;
}

export function MarkerScreen() {
  const { id, heightM = "" } = useLocalSearchParams<{ id?: string; heightM?: string }>();
  if (id) return <StoredMarker key={id} id={id} />;
  return <NewMarker heightM={validateMarkerHeight(parseFloat(heightM))} />;
}
