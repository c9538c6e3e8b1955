import { skipToken, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useIsOnline } from "@/api/queryClient";
import { identifyPhoto } from "@/identification/identifyPhoto";
import { buildShortlist, type Shortlist } from "@/identification/shortlist";
import type { RankingContext } from "@/species/ranking";

/**
 * Returns null while `context` is null or the photo is being identified. The first shortlist of a
 * `photoId` is final, so no later response, position or sync changes what a tap selects.
 */
export function useShortlist(
  photoId: string | null,
  context: RankingContext | null,
): Shortlist | null {
  const isOnline = useIsOnline();
  const [shown, setShown] = useState<{ photoId: string | null; shortlist: Shortlist } | null>(null);
  const isShown = shown?.photoId === photoId;
  const shouldIdentify = !isShown && isOnline && !!photoId && !!context;
  const { data: identification, isPending } = useQuery({
    queryKey: ["identification", photoId],
    queryFn: shouldIdentify ? () => identifyPhoto(photoId, context) : skipToken,
    networkMode: "always",
    gcTime: 0,
  });

  if (isShown) return shown.shortlist;
  if (context && !(shouldIdentify && isPending)) {
    setShown({ photoId, shortlist: buildShortlist(identification ?? null, context) });
  }
  return null;
}
