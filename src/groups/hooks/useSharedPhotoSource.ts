import { useQuery } from "@tanstack/react-query";
import type { ImageSource } from "expo-image";

import { useUser } from "@/account/accountState";
import type { SharedCatch } from "@/api/generated";
import { getAccessToken } from "@/api/tokens";
import { getServices } from "@/services/services";

/** Shorter than the margin by which `getAccessToken` renews a token before its expiry. */
const TOKEN_CHECK_INTERVAL_MS = 20_000;

/** The server checks access on each download. Without signal, the image cache has the photo. */
export function useSharedPhotoSource({ id, photoId }: SharedCatch): ImageSource | null {
  const accountId = useUser().id;
  const { data: token, isPending } = useQuery({
    queryKey: ["photoToken", accountId],
    queryFn: getAccessToken,
    networkMode: "always",
    retry: false,
    staleTime: TOKEN_CHECK_INTERVAL_MS,
    refetchInterval: TOKEN_CHECK_INTERVAL_MS,
    gcTime: TOKEN_CHECK_INTERVAL_MS,
  });
  if (!photoId || isPending) return null;
  return {
    uri: `${getServices().apiUrl}/shared-catches/${id}/photos/${photoId}`,
    headers: { Authorization: `Bearer ${token}` },
    cacheKey: `${accountId}/${id}/${photoId}`,
  };
}
