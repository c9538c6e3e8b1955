import { useMutation, useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { useHomeArea, useIsPro } from "@/account/accountState";
import { getErrorCode } from "@/api/errors";
import { askAssistant, getAssistantUsage } from "@/api/generated";
import { queryClient } from "@/api/queryClient";
import { PERSISTED_QUERY } from "@/api/queryPersistence";
import { addExchange, createQuestionRequest } from "@/assistant/conversation";
import { getServices } from "@/services/services";
import { useCurrentTime } from "@/state/useCurrentTime";

const USAGE_QUERY_KEY = ["assistantUsage"];
const FREE_DAILY_LIMIT = 1;

export function isLimitError(error: unknown): boolean {
  return getErrorCode(error) === "daily_limit_reached";
}

/** The free tier's counter, which also resets offline. Null on Pro and until it has loaded. */
export function useFreeUsage(): { count: number; limit: number } | null {
  const isPro = useIsPro();
  const currentTime = useCurrentTime();
  const { data } = useQuery({
    ...PERSISTED_QUERY,
    queryKey: USAGE_QUERY_KEY,
    queryFn: async () => (await getAssistantUsage()).data,
    enabled: !isPro,
  });
  if (isPro || !data) return null;
  // The cached response has no limit on the day that Pro expires.
  const limit = data.limit ?? FREE_DAILY_LIMIT;
  const isCurrent = currentTime < Date.parse(data.resetsAt);
  return { count: isCurrent ? Math.min(data.count, limit) : 0, limit };
}

export function useQuestionMutation() {
  const areaId = useHomeArea().id;
  return useMutation({
    async mutationFn(question: string) {
      const askedAt = getServices().clock.getTime();
      const body = createQuestionRequest(question, areaId, askedAt);
      const { data: answer } = await askAssistant({ body });
      queryClient.setQueryData(USAGE_QUERY_KEY, answer.usage);
      addExchange({ id: randomUUID(), question, areaId, askedAt, answer });
    },
    onError(error) {
      if (isLimitError(error)) void queryClient.invalidateQueries({ queryKey: USAGE_QUERY_KEY });
    },
  });
}
