import type { LiveQuery } from "@/database/useLiveQuery";
import { QueryFallback } from "@/ui/QueryFallback";

const SKELETON_HEIGHTS = [180, 96, 96];

/** The loading or error state of a live query that has no data. */
export function LiveQueryFallback({ query }: { query: LiveQuery<unknown> }) {
  const { error, isLoading, retry } = query;
  return (
    <QueryFallback
      query={{ error: error as Error, isFetching: isLoading, isPaused: false, refetch: retry }}
      skeletonHeights={SKELETON_HEIGHTS}
    />
  );
}
