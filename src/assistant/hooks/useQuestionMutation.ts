import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { useHomeArea } from "@/account/accountState";
import { getErrorCode } from "@/api/errors";
import { askAssistant } from "@/api/generated";
import { queryClient } from "@/api/queryClient";
import { addExchange, createQuestionRequest } from "@/assistant/conversation";
import { USAGE_QUERY_KEY } from "@/assistant/hooks/useFreeUsage";
import { getServices } from "@/services/services";

export function isLimitError(error: unknown): boolean {
  return getErrorCode(error) === "daily_limit_reached";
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
