import { useEffect } from "react";

import { useUser } from "@/account/accountState";
import { startAccountSync, stopAccountSync } from "@/sync/accountSync";

/** Syncs the signed-in account while the calling layout is mounted. */
export function useAccountSync(): void {
  const accountId = useUser().id;
  useEffect(() => {
    startAccountSync(accountId);
    return stopAccountSync;
  }, [accountId]);
}
