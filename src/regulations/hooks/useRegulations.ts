import { useQuery } from "@tanstack/react-query";

import { getRegulations } from "@/api/generated";
import { ESSENTIAL_QUERY } from "@/api/queryPersistence";

/** The rules of a region and of its wider rule sets, kept for offline use. */
export function useRegulations(regionCode: string) {
  return useQuery({
    ...ESSENTIAL_QUERY,
    queryKey: ["regulations", regionCode],
    queryFn: async ({ signal }) => (await getRegulations({ query: { regionCode }, signal })).data,
  });
}

/** Keeps a region's rules cached, and fetches them again on reconnect and on foreground. */
export function usePrefetchRegulations(regionCode: string): void {
  useRegulations(regionCode);
}
