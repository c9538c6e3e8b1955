import { useQuery } from "@tanstack/react-query";

import { AUDIENCES_QUERY } from "@/groups/queries";
import { isShared, shareQueueState } from "@/groups/shareQueue";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";

/** The record's audience including a queued change, or null when it is not shared. */
export function useAudience(recordId: string) {
  const { data: audiences } = useQuery({ ...AUDIENCES_QUERY, refetchOnMount: "always" });
  const { changes } = useStoreSnapshot(shareQueueState);
  const audience = changes[recordId] ?? audiences?.find((entry) => entry.recordId === recordId);
  return audience && isShared(audience) ? audience : null;
}
