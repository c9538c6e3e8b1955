import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { describeError } from "@/api/errors";
import type { TideStation } from "@/api/generated";
import { queryClient } from "@/api/queryClient";
import { StationDetails } from "@/tides/components/StationDetails";
import { useRouteArea } from "@/tides/hooks/useRouteArea";
import { createStationsQuery, createTideTableQuery } from "@/tides/queries";
import { chooseStation, useChosenStationId } from "@/tides/stationChoice";
import { EmptyState } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import { OptionList } from "@/ui/OptionList";
import { QueryFallback } from "@/ui/QueryFallback";
import { Screen } from "@/ui/Screen";
import { useUnitFormatter } from "@/units/unitFormatter";

/** The choice changes only after the station's year is on the phone. */
async function switchStation(areaId: string, station: TideStation): Promise<void> {
  const stationId = station.isDefault ? undefined : station.id;
  await queryClient.fetchQuery(createTideTableQuery(areaId, stationId));
  chooseStation(areaId, stationId);
}

function StationChoices({ areaId, stations }: { areaId: string; stations: TideStation[] }) {
  const { t } = useTranslation("tides");
  const { formatDistance } = useUnitFormatter();
  const chosenId = useChosenStationId(areaId);
  const choice = useMutation({
    mutationFn: (station: TideStation) => switchStation(areaId, station),
  });
  const findStation = (id?: string) => stations.find((other) => other.id === id) ?? stations[0];
  const station = choice.isPending ? choice.variables : findStation(chosenId);

  return (
    <>
      <StationDetails station={station} />
      {choice.isError && <Notice tone="danger" message={describeError(choice.error)} />}
      <OptionList
        title={t("station.nearby")}
        footer={t("station.choiceHint")}
        value={station.id}
        options={stations.map(({ id, name, distanceKm, isDefault }) => ({
          value: id,
          label: name,
          description: [formatDistance(distanceKm).text, isDefault && t("station.recommended")]
            .filter(Boolean)
            .join(" · "),
        }))}
        onChange={(id) => !choice.isPending && choice.mutate(findStation(id))}
      />
    </>
  );
}

export function StationsScreen() {
  const { t } = useTranslation("tides");
  const { areaId } = useRouteArea();
  const query = useQuery(createStationsQuery(areaId));
  return (
    <Screen title={t("station.title")}>
      {!query.data && <QueryFallback query={query} skeletonHeights={[160, 240]} />}
      {query.data?.length === 0 && (
        <EmptyState picture="waves" title={t("station.none")} message={t("station.noneMessage")} />
      )}
      {!!query.data?.length && <StationChoices areaId={areaId} stations={query.data} />}
    </Screen>
  );
}
