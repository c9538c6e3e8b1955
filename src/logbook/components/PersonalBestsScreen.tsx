import { useTranslation } from "react-i18next";

import { openCatch } from "@/catches/catchRoutes";
import { CatchPhoto } from "@/catches/components/CatchPhoto";
import { RecordFallback } from "@/catches/components/RecordFallback";
import { joinTexts, useCatchText } from "@/catches/hooks/useCatchText";
import { useLiveQuery } from "@/database/useLiveQuery";
import { getLocalDate } from "@/i18n/localTime";
import { useTimeFormatter } from "@/i18n/timeFormatter";
import { selectPersonalBests } from "@/logbook/queries";
import { useCatalogueNames } from "@/species/hooks/useCatalogueNames";
import { EmptyState } from "@/ui/EmptyState";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";
import { Screen } from "@/ui/Screen";

export function PersonalBestsScreen() {
  const { t } = useTranslation("logbook");
  const { formatDate } = useTimeFormatter();
  const { getSpeciesName } = useCatalogueNames();
  const { describeSize } = useCatchText();
  const query = useLiveQuery(selectPersonalBests);
  if (!query.data) return <RecordFallback query={query} />;
  return (
    <Screen title={t("bests.title")}>
      {query.data.length === 0 ? (
        <EmptyState
          picture="trophy-outline"
          title={t("bests.emptyTitle")}
          message={t("bests.emptyMessage")}
        />
      ) : (
        <ListSection footer={t("bests.footer")}>
          {query.data.map((entry) => (
            <ListRow
              key={entry.id}
              leading={<CatchPhoto record={entry} size={52} />}
              title={getSpeciesName(entry.species ?? "")}
              subtitle={joinTexts([
                describeSize(entry),
                formatDate(getLocalDate(entry.time, entry.utcOffsetMinutes), "withYear"),
              ])}
              onPress={() => openCatch(entry)}
            />
          ))}
        </ListSection>
      )}
    </Screen>
  );
}
