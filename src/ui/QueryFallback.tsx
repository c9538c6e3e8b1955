import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { describeError, isNetworkError } from "@/api/errors";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Skeleton } from "@/ui/Skeleton";

interface Props {
  query: Pick<UseQueryResult, "error" | "isPaused" | "isFetching"> & { refetch: () => unknown };
  skeletonHeights?: number[];
}

/** The loading, offline or error state of a query that has no data yet. */
export function QueryFallback({ query, skeletonHeights }: Props) {
  const { t } = useTranslation();
  if (!query.isPaused && (query.isFetching || !query.error)) {
    return <Skeleton heights={skeletonHeights} />;
  }
  const isOffline = query.isPaused || isNetworkError(query.error);
  return (
    <EmptyState
      picture={isOffline ? "cloud-off-outline" : "alert-circle-outline"}
      title={t(isOffline ? "states.offlineTitle" : "states.errorTitle")}
      message={isOffline ? t("states.offlineMessage") : describeError(query.error)}
    >
      {!query.isPaused && <Button label={t("actions.retry")} onPress={() => query.refetch()} />}
    </EmptyState>
  );
}
