import { useEffect, useState } from "react";

import { useIsOnline } from "@/api/queryClient";
import { identifyPhoto } from "@/identification/identifyPhoto";
import { buildShortlist, type Shortlist } from "@/identification/shortlist";
import type { RankingContext } from "@/species/ranking";

/** Longer than the time between the decision to tap and the tap. */
export const REPLACEMENT_GUARD_MS = 700;

interface ShortlistState {
  photoId: string | null;
  context: RankingContext;
  shortlist: Shortlist;
  /** `replaced` lasts `REPLACEMENT_GUARD_MS` after a response changes the first species. */
  phase: "identifying" | "replaced" | "final";
}

/**
 * Returns the phone's ranking as soon as `context` is known. The server's identification replaces
 * it once, unless `freezeShortlist` was called first. A later change of `context` is ignored.
 */
export function useShortlist(photoId: string | null, context: RankingContext | null) {
  const isOnline = useIsOnline();
  const [storedState, setState] = useState<ShortlistState | null>(null);
  const state = storedState?.photoId === photoId ? storedState : null;
  if (!state && context) {
    const phase = isOnline && photoId ? "identifying" : "final";
    setState({ photoId, context, shortlist: buildShortlist(null, context), phase });
  }

  useEffect(() => {
    if (state?.phase !== "identifying" || !state.photoId) return;
    void identifyPhoto(state.photoId, state.context).then((identification) => {
      const shortlist = buildShortlist(identification, state.context);
      const phase =
        shortlist.speciesIds[0] === state.shortlist.speciesIds[0] ? "final" : "replaced";
      setState((latest) => (latest === state ? { ...state, shortlist, phase } : latest));
    });
  }, [state]);

  useEffect(() => {
    if (state?.phase !== "replaced") return;
    const timer = setTimeout(() => setState({ ...state, phase: "final" }), REPLACEMENT_GUARD_MS);
    return () => clearTimeout(timer);
  }, [state]);

  return {
    shortlist: state?.shortlist ?? null,
    isIdentifying: state?.phase === "identifying",
    isJustReplaced: state?.phase === "replaced",
    freezeShortlist: () =>
      setState((latest) =>
        latest?.phase === "identifying" ? { ...latest, phase: "final" } : latest,
      ),
  };
}
