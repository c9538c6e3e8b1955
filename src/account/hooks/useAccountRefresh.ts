import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";

import { finishAccountMerge } from "@/account/emailLinking";
import { hasPendingProfileChanges, synchronizeProfile } from "@/account/profile";
import { submitNewerEntitlement } from "@/subscription/purchases";

const RETRY_INTERVAL_MS = 60_000;

async function refreshAccount(): Promise<void> {
  if (!onlineManager.isOnline() || !focusManager.isFocused()) return;
  await synchronizeProfile();
  await submitNewerEntitlement().catch(console.warn);
}

/** Refreshes the profile and the tier at launch, in the foreground and on reconnection. */
export function useAccountRefresh(): void {
  useEffect(() => {
    void finishAccountMerge();
    void refreshAccount();
    const unsubscribeFromFocus = focusManager.subscribe(refreshAccount);
    const unsubscribeFromNetwork = onlineManager.subscribe(refreshAccount);
    const timer = setInterval(() => {
      if (hasPendingProfileChanges()) void refreshAccount();
    }, RETRY_INTERVAL_MS);
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromNetwork();
      clearInterval(timer);
    };
  }, []);
}
