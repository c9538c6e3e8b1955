/** Publishes the timeline whenever one of its inputs changes. */
import type { QueryCacheNotifyEvent } from "@tanstack/react-query";
import { subscribe } from "valtio";

import { accountState } from "@/account/accountState";
import { queryClient } from "@/api/queryClient";
import { languageState } from "@/i18n/language";
import { getServices } from "@/services/services";
import { createCoalescedTask } from "@/state/coalescedTask";
import { unitChoicesState } from "@/units/unitChoices";
import { setWatchTimeline } from "@/watch/watchUpdates";
import { loadHomeTimeline } from "@/widgets/homeTimeline";

const SOURCE_QUERY_NAMES: unknown[] = ["verdicts", "forecast", "tideTable"];

export const publishTimeline = createCoalescedTask(async () => {
  const timeline = await loadHomeTimeline();
  await Promise.all([getServices().widgets.setTimeline(timeline), setWatchTimeline(timeline)]);
});

function isSourceChange(event: QueryCacheNotifyEvent): boolean {
  const [name] = event.query.queryKey;
  if (event.type === "updated" && event.action.type === "success") {
    return SOURCE_QUERY_NAMES.includes(name);
  }
  // A change of style or station can select cached verdicts, without a fetch.
  return event.type === "observerAdded" && name === "verdicts";
}

/** Returns the function that stops following. */
export function followTimeline(): () => void {
  const unsubscribers = [
    ...[accountState, languageState, unitChoicesState].map((state) =>
      subscribe(state, publishTimeline),
    ),
    queryClient.getQueryCache().subscribe((event) => {
      if (isSourceChange(event)) void publishTimeline();
    }),
  ];
  void publishTimeline();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
