import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { MIN_TRIP_COUNT } from "@/analysis/analyseTrips";
import { AnalysisReport } from "@/analysis/components/AnalysisReport";
import { BarsIllustration } from "@/analysis/components/BarsIllustration";
import { selectAnalysedTrips } from "@/analysis/queries";
import { RecordFallback } from "@/catches/components/RecordFallback";
import { useLiveQuery } from "@/database/useLiveQuery";
import { ProGate } from "@/subscription/components/ProGate";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";

export function AnalysisScreen() {
  const { t } = useTranslation("analysis");
  const query = useLiveQuery(selectAnalysedTrips);
  if (!query.data) return <RecordFallback query={query} />;

  const missingTripCount = MIN_TRIP_COUNT - query.data.length;
  if (missingTripCount <= 0) {
    return (
      <ProGate feature="analysis">
        <AnalysisReport trips={query.data} />
      </ProGate>
    );
  }
  return (
    <Screen title={t("title")}>
      <EmptyState
        picture={<BarsIllustration filledCount={query.data.length} />}
        title={t("tooFewTrips.title", { count: missingTripCount })}
        message={t("tooFewTrips.message")}
      >
        <Button label={t("tooFewTrips.action")} onPress={() => router.push("/sessions/edit")} />
      </EmptyState>
    </Screen>
  );
}
