import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { type PersistedClient, persistQueryClient } from "@tanstack/react-query-persist-client";

import { queryClient } from "@/api/queryClient";

/** Spread into a query's options to keep its last response across restarts. */
export const PERSISTED_QUERY = { gcTime: Infinity, meta: { isPersisted: true } };

/** As `PERSISTED_QUERY`, for data that newer responses must not push out of the cache. */
export const ESSENTIAL_QUERY = { gcTime: Infinity, meta: { isPersisted: true, isEssential: true } };

// Android cannot read an AsyncStorage value of more than 2 MB.
const CHARACTER_LIMIT = 1_500_000;

/** Keeps the essential queries, then the most recently fetched, up to `CHARACTER_LIMIT`. */
export function serializeCache(cache: PersistedClient): string {
  let characterCount = 0;
  const queries = [...cache.clientState.queries]
    .sort(
      (first, second) =>
        Number(!!second.meta?.isEssential) - Number(!!first.meta?.isEssential) ||
        second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    // A failed refresh leaves the data valid, and its error is not JSON.
    .map(({ state, ...query }) => ({
      ...query,
      state: { ...state, status: "success", error: null, fetchFailureReason: null },
    }))
    .filter((query) => (characterCount += JSON.stringify(query).length) <= CHARACTER_LIMIT);
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({ storage: AsyncStorage, serialize: serializeCache });

export async function restoreQueryCache(): Promise<void> {
  const [, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => !!meta?.isPersisted && state.data !== undefined,
    },
  });
  // An unreadable cache is discarded by the library, and the app starts without it.
  await restoration.catch(console.warn);
}

export async function clearQueryCache(): Promise<void> {
  queryClient.clear();
  await persister.removeClient();
}
