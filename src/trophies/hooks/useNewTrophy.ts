import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { markTrophiesCelebrated, type TrophyKind } from "@/api/generated";
import { createPersistedState } from "@/state/persistedState";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { liveUpdates } from "@/sync/accountSync";
import { invalidateTrophies, TROPHIES_QUERY } from "@/trophies/queries";

export const CELEBRATION_DURATION_MS = 4500;

/** Prevents a repeat on this phone when the server could not be told. */
const celebrationState = createPersistedState<{ kinds: TrophyKind[] }>("trophies", "account", {
  kinds: [],
});

function finishCelebration(kind: TrophyKind): void {
  celebrationState.kinds.push(kind);
  markTrophiesCelebrated({ body: { kinds: [...celebrationState.kinds] } }).catch(console.warn);
}

/** Returns each trophy that no device has celebrated yet, for `CELEBRATION_DURATION_MS`. */
export function useNewTrophy(isDeferred = false): TrophyKind | undefined {
  const { data: trophies } = useQuery(TROPHIES_QUERY);
  const { kinds: celebratedKinds } = useStoreSnapshot(celebrationState);
  const newTrophy = trophies?.find(
    (trophy) => trophy.earnedAt && !trophy.isCelebrated && !celebratedKinds.includes(trophy.kind),
  );
  const kind = isDeferred ? undefined : newTrophy?.kind;

  useEffect(() => {
    const cleanups = [
      liveUpdates.addListener("ready", invalidateTrophies),
      liveUpdates.addListener("trophyEarned", invalidateTrophies),
    ];
    return () => cleanups.forEach((cleanUp) => cleanUp());
  }, []);

  useEffect(() => {
    if (!kind) return;
    const timer = setTimeout(() => finishCelebration(kind), CELEBRATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [kind]);

  return kind;
}
