/** Keeps tile responses as files, because they are too large for the persisted query cache. */
import { queryClient } from "@/api/queryClient";
import { getServices } from "@/services/services";
import { createPersistedState } from "@/state/persistedState";

export interface StoredRequest<Body, Value> {
  key: string;
  /** Without a stored response of this variant, the newest one of the same `key` is read. */
  variant: string;
  /** A response that was stored for a lower version is stale at any age. */
  minVersion?: number;
  maxAgeMs: number;
  fetchBody: () => Promise<Body>;
  decodeBody: (body: Body) => Value;
}

interface Entry {
  key: string;
  version: number;
  fetchedAt: number;
  /** The time of the latest fetch or prefetch, which decides what is evicted. */
  neededAt: number;
  isPinned: boolean;
}

export const MAP_DIRECTORY = "map";
/** For pinned responses (around home and saved spots), and again for all others. */
export const ENTRY_LIMIT = 300;

const indexState = createPersistedState<{ entriesByPath: Record<string, Entry | undefined> }>(
  "mapResponses",
  "account",
  { entriesByPath: {} },
);

function getPath({ key, variant }: { key: string; variant: string }): string {
  return `${MAP_DIRECTORY}/${key.replaceAll("/", "-")}-${variant}.json`;
}

/** The query key under which a screen holds the decoded response. */
export function getReadKey({ key, variant }: { key: string; variant: string }): string[] {
  return ["mapRead", key, variant];
}

function listPathsNewestFirst(isIncluded: (entry: Entry) => boolean): string[] {
  return Object.entries(indexState.entriesByPath)
    .flatMap(([path, entry]) => (entry && isIncluded(entry) ? [{ path, ...entry }] : []))
    .sort((first, second) => second.neededAt - first.neededAt)
    .map(({ path }) => path);
}

async function removeResponse(path: string): Promise<void> {
  delete indexState.entriesByPath[path];
  await getServices().files.removeFile(path);
}

export async function readResponse<Body, Value>(
  request: StoredRequest<Body, Value>,
): Promise<Value | null> {
  const path = indexState.entriesByPath[getPath(request)]
    ? getPath(request)
    : listPathsNewestFirst(({ key }) => key === request.key).at(0);
  if (!path) return null;
  try {
    return request.decodeBody(JSON.parse((await getServices().files.readText(path)) ?? ""));
  } catch {
    // A missing or truncated file is fetched again.
    await removeResponse(path);
    return null;
  }
}

/** Fetches and stores the response unless the stored one is fresh. Returns a fetched body. */
export async function refreshResponse<Body, Value>(
  request: StoredRequest<Body, Value>,
  { isPinned = false } = {},
): Promise<Body | null> {
  const { clock, files } = getServices();
  const path = getPath(request);
  const storedEntry = indexState.entriesByPath[path];
  const version = request.minVersion ?? 0;
  if (storedEntry) {
    if (isPinned) Object.assign(storedEntry, { isPinned, neededAt: clock.getTime() });
    const isFresh = clock.getTime() - storedEntry.fetchedAt < request.maxAgeMs;
    if (isFresh && storedEntry.version >= version) return null;
  }

  const body = await request.fetchBody();
  // A request for a later version can finish first.
  if ((indexState.entriesByPath[path]?.version ?? 0) > Math.max(version, storedEntry?.version ?? 0))
    return null;
  await files.write(path, JSON.stringify(body));
  const entry = {
    key: request.key,
    version,
    fetchedAt: clock.getTime(),
    neededAt: clock.getTime(),
    isPinned: isPinned || !!indexState.entriesByPath[path]?.isPinned,
  };
  indexState.entriesByPath[path] = entry;
  const paths = listPathsNewestFirst((other) => other.isPinned === entry.isPinned);
  await Promise.all(paths.slice(ENTRY_LIMIT).map(removeResponse));
  // Updates the map if it shows this response, also after a prefetch.
  queryClient.setQueriesData({ queryKey: getReadKey(request) }, () => request.decodeBody(body));
  return body;
}
