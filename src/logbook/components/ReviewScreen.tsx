import { useTranslation } from "react-i18next";

import { RecordFallback } from "@/catches/components/RecordFallback";
import { useLiveQuery } from "@/database/useLiveQuery";
import { IssueCard } from "@/logbook/components/IssueCard";
import { selectIssues } from "@/logbook/syncIssues";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";

export function ReviewScreen() {
  const { t } = useTranslation("logbook");
  const query = useLiveQuery(selectIssues);
  if (!query.data) return <RecordFallback query={query} />;
  return (
    <Screen title={t("review.title")}>
      {query.data.length === 0 && (
        <EmptyState picture="cloud-check-outline" title={t("review.empty")} />
      )}
      {query.data.map((issue) => (
        <IssueCard key={issue.kind + issue.recordId} issue={issue} />
      ))}
    </Screen>
  );
}
