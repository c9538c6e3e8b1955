import { useQuery } from "@tanstack/react-query";

import { useIsPro } from "@/account/accountState";
import { getAssistantUsage } from "@/api/generated";
import { PERSISTED_QUERY } from "@/api/queryPersistence";
import { useCurrentTime } from "@/state/useCurrentTime";

export const USAGE_QUERY_KEY = ["assistantUsage"];
const FREE_DAILY_LIMIT = 1;

/** The free tier's counter, which also resets offline. Null on Pro and until it has loaded. */
export function useFreeUsage(): { count: number; limit: number; isExhausted: boolean } | null {
  const isPro = useIsPro();
  const currentTime = useCurrentTime();
  const { data } = useQuery({
    ...PERSISTED_QUERY,
    queryKey: USAGE_QUERY_KEY,
    queryFn: async () => (await getAssistantUsage()).data,
    enabled: !isPro,
    // The persisted count can miss the last answer before the app was killed, or another phone's.
    staleTime: 0,
  });
  if (isPro || !data) return null;
  // The cached response has no limit on the day that Pro expires.
  const limit = data.limit ?? FREE_DAILY_LIMIT;
  const isCurrent = currentTime < Date.parse(data.resetsAt);
  const count = isCurrent ? Math.min(data.count, limit) : 0;
  return { count, limit, isExhausted: count === limit };
}
