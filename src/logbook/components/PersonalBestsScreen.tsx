import { useTranslation } from "react-i18next";

import { RecordFallback } from "@/catches/components/RecordFallback";
import { useLiveQuery } from "@/database/useLiveQuery";
import { PersonalBestRow } from "@/logbook/components/PersonalBestRow";
import { selectPersonalBests } from "@/logbook/queries";
import { EmptyState } from "@/ui/EmptyState";
import { ListSection } from "@/ui/ListSection";
import { Screen } from "@/ui/Screen";

export function PersonalBestsScreen() {
  const { t } = useTranslation("logbook");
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
            <PersonalBestRow key={entry.id} entry={entry} />
          ))}
        </ListSection>
      )}
    </Screen>
  );
}
