import { useEffect, useId } from "react";

import {
  discardStaleFix,
  feedState,
  fixHistory,
  setLocationConsumer,
} from "@/location/locationFeed";
import { useCurrentTime } from "@/state/useCurrentTime";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";

const AGE_CHECK_INTERVAL_MS = 5000;

export function useCurrentFix() {
  const { latestFix } = useStoreSnapshot(fixHistory);
  return discardStaleFix(latestFix, useCurrentTime(AGE_CHECK_INTERVAL_MS));
}

export function useFeedStatus() {
  return useStoreSnapshot(feedState).status;
}

/** Keeps foreground updates running while the calling component is mounted. */
export function useLocationFeed(): void {
  const name = useId();
  useEffect(() => {
    void setLocationConsumer(name, { background: "never" });
    return () => void setLocationConsumer(name, null);
  }, [name]);
}
