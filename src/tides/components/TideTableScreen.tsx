import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { GlossaryButton } from "@/forecast/components/GlossaryButton";
import { MonthTable } from "@/tides/components/MonthTable";
import { TideTableLinks } from "@/tides/components/TideTableLinks";
import { useRouteArea } from "@/tides/hooks/useRouteArea";
import { useStationLabel } from "@/tides/hooks/useStationLabel";
import { useTideTable } from "@/tides/hooks/useTideTable";
import { QueryFallback } from "@/ui/QueryFallback";
import { Screen } from "@/ui/Screen";

export function TideTableScreen() {
  const { t } = useTranslation("tides");
  const getStationLabel = useStationLabel();
  const { date } = useLocalSearchParams<{ date?: string }>();
  const { areaId } = useRouteArea();
  const query = useTideTable(areaId);
  const station = query.data?.station;

  return (
    <Screen
      title={t("table.title")}
      subtitle={station ? getStationLabel(station) : undefined}
      isScrollable={!query.data}
      actions={<GlossaryButton />}
    >
      {station && <TideTableLinks areaId={areaId} />}
      {query.data ? (
        <MonthTable areaId={areaId} table={query.data} initialDate={date} />
      ) : (
        <QueryFallback query={query} skeletonHeights={[132, 120, 120, 120]} />
      )}
    </Screen>
  );
}
