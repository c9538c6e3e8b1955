import { jwtDecode } from "jwt-decode";

import { getErrorStatus } from "@/api/errors";
import { refreshAccessToken } from "@/api/generated";
import { getServices } from "@/services/services";
import { createPersistedState } from "@/state/persistedState";

interface TokenPair {
  access: string;
  refresh: string;
}

const STORAGE_KEY = "tokens";
const EXPIRY_MARGIN_MS = 30_000;

/** `hasTokens` turns false on sign-out, and when the server refuses the refresh token. */
export const tokenState = createPersistedState("tokens", "device", { hasTokens: false });

let pendingRefresh: Promise<string | null> | null = null;

export async function loadTokens(): Promise<TokenPair | null> {
  // The iOS keychain outlives an uninstall, so a new installation must ignore what it holds.
  if (!tokenState.hasTokens) return null;
  const json = await getServices().secureStorage.getItem(STORAGE_KEY);
  if (!json) tokenState.hasTokens = false;
  return json ? JSON.parse(json) : null;
}

export async function saveTokens({ access, refresh }: TokenPair): Promise<void> {
  await getServices().secureStorage.setItem(STORAGE_KEY, JSON.stringify({ access, refresh }));
  tokenState.hasTokens = true;
}

export async function clearTokens(): Promise<void> {
  tokenState.hasTokens = false;
  await getServices().secureStorage.removeItem(STORAGE_KEY);
}

async function requestAccessToken(): Promise<string | null> {
  const refresh = (await loadTokens())?.refresh;
  if (!refresh) return null;
  // The account can change while the request is in flight.
  const isStillCurrent = async () => (await loadTokens())?.refresh === refresh;
  try {
    const { data } = await refreshAccessToken({ body: { refresh }, security: [] });
    if (await isStillCurrent()) await saveTokens({ access: data.access, refresh });
    return data.access;
  } catch (error) {
    if (getErrorStatus(error) === 401 && (await isStillCurrent())) await clearTokens();
    throw error;
  }
}

/** Concurrent callers share one request. */
export function renewAccessToken(): Promise<string | null> {
  pendingRefresh ??= requestAccessToken().finally(() => (pendingRefresh = null));
  return pendingRefresh;
}

/** Returns an unexpired access token, or null when signed out. */
export async function getAccessToken(): Promise<string | null> {
  const tokens = await loadTokens();
  if (!tokens) return null;
  const expiryTime = (jwtDecode(tokens.access).exp ?? 0) * 1000;
  return expiryTime - EXPIRY_MARGIN_MS > Date.now() ? tokens.access : renewAccessToken();
}
