import { LiveQueryFallback } from "@/database/components/LiveQueryFallback";
import type { LiveQuery } from "@/database/useLiveQuery";
import { NotFoundScreen } from "@/ui/NotFoundScreen";
import { Screen } from "@/ui/Screen";

/** The screen while a record is loading, cannot be read, or does not exist. */
export function RecordFallback({ query }: { query: LiveQuery<unknown> }) {
  if (!query.isLoading && !query.error) return <NotFoundScreen />;
  return (
    <Screen title="">
      <LiveQueryFallback query={query} />
    </Screen>
  );
}
