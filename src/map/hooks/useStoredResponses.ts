import { useQueries, type UseQueryResult } from "@tanstack/react-query";

import {
  getReadKey,
  readResponse,
  refreshResponse,
  type StoredRequest,
} from "@/map/storedResponses";

function combineReads<Value>(results: UseQueryResult<Value | null>[]) {
  return {
    values: results.flatMap(({ data }) => (data ? [data] : [])),
    readFlags: results.map(({ isSuccess }) => isSuccess),
    isComplete: results.every(({ data }) => !!data),
  };
}

function combineRefreshes(results: UseQueryResult[]) {
  return {
    isError: results.some(({ isError }) => isError),
    retry: () => results.filter(({ isError }) => isError).forEach(({ refetch }) => void refetch()),
  };
}

/**
 * Returns what the phone has stored at once, and replaces what is stale in the background.
 * A response stays in memory only while it is in view.
 */
export function useStoredResponses<Body, Value>(requests: StoredRequest<Body, Value>[]) {
  const { values, readFlags, isComplete } = useQueries({
    combine: combineReads<Value>,
    queries: requests.map((request) => ({
      queryKey: getReadKey(request),
      queryFn: () => readResponse(request),
      networkMode: "always" as const,
      gcTime: 0,
      structuralSharing: false,
    })),
  });

  const { isError, retry } = useQueries({
    combine: combineRefreshes,
    queries: requests.map((request, index) => ({
      queryKey: ["mapRefresh", request.key, request.variant, request.minVersion],
      queryFn: () => refreshResponse(request).then(() => null),
      enabled: readFlags[index],
      gcTime: 0,
      refetchInterval: request.maxAgeMs,
    })),
  });

  return { values, isComplete, isError, retry };
}
