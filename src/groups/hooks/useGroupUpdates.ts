import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect } from "react";

import { useUser } from "@/account/accountState";
import { pendingInviteState, setPendingInvite } from "@/groups/invites";
import {
  AUDIENCES_QUERY,
  GROUPS_QUERY,
  invalidateAllGroups,
  invalidateGroup,
} from "@/groups/queries";
import { startShareQueue } from "@/groups/shareQueue";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { liveUpdates } from "@/sync/accountSync";

/** Keeps groups current, sends queued shares and opens invite links. For the signed-in layout. */
export function useGroupUpdates(): void {
  const accountId = useUser().id;
  const { code } = useStoreSnapshot(pendingInviteState);
  // The share screen needs both without signal.
  useQuery({ ...GROUPS_QUERY, notifyOnChangeProps: [] });
  useQuery({ ...AUDIENCES_QUERY, notifyOnChangeProps: [] });

  useEffect(() => {
    if (!code) return;
    setPendingInvite(null);
    router.push({ pathname: "/groups/join", params: { code } });
  }, [code]);

  useEffect(() => {
    const cleanups = [
      startShareQueue(),
      liveUpdates.addListener("ready", invalidateAllGroups),
      liveUpdates.addListener("groupsChanged", invalidateAllGroups),
      liveUpdates.addListener("feedChanged", ({ groupId }) => invalidateGroup(groupId)),
    ];
    return () => cleanups.forEach((cleanUp) => cleanUp());
  }, [accountId]);
}
