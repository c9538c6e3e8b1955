import { onlineManager, QueryClient } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import { getErrorStatus } from "@/api/errors";

const RETRY_LIMIT = 1;

function shouldRetry(failureCount: number, error: Error): boolean {
  const status = getErrorStatus(error);
  return failureCount < RETRY_LIMIT && (status === null || status >= 500);
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: 5 * 60_000, retry: shouldRetry },
    // An action that needs the server fails at once without signal, instead of waiting for it.
    mutations: { networkMode: "always" },
  },
});

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
