import { useTranslation } from "react-i18next";

import { describeError } from "@/api/errors";
import type { LiveQuery } from "@/database/useLiveQuery";
import { EmptyState } from "@/ui/EmptyState";
import { NotFoundScreen } from "@/ui/NotFoundScreen";
import { Screen } from "@/ui/Screen";
import { Skeleton } from "@/ui/Skeleton";

/** The screen while a record is loading, cannot be read, or does not exist. */
export function RecordFallback({ query }: { query: LiveQuery<unknown> }) {
  const { t } = useTranslation();
  if (!query.isLoading && !query.error) return <NotFoundScreen />;
  return (
    <Screen title="">
      {query.error ? (
        <EmptyState
          picture="alert-circle-outline"
          title={t("states.errorTitle")}
          message={describeError(query.error)}
        />
      ) : (
        <Skeleton heights={[180, 96, 96]} />
      )}
    </Screen>
  );
}
