import { useEffect } from "react";

import { useUser } from "@/account/accountState";
import { showLocalAlerts } from "@/alerts/localAlerts";
import { registerForPush } from "@/alerts/pushRegistration";
import { useNotificationPermission } from "@/state/useNotificationPermission";
import { liveUpdates } from "@/sync/accountSync";

function refreshAlerts(): void {
  void registerForPush();
  showLocalAlerts().catch(console.warn);
}

/** The socket becomes ready on each return to the foreground, so a rotated token is sent then. */
export function useAlerts(): void {
  const { id, email, alertsOn } = useUser();
  const { permission } = useNotificationPermission();
  const isEnabled = alertsOn && permission === "granted";

  // Adding an email starts a new sign-in, to which the push token must move.
  useEffect(() => {
    if (!isEnabled) return;
    refreshAlerts();
    const removeListeners = [
      liveUpdates.addListener("ready", refreshAlerts),
      liveUpdates.addListener("alertsChanged", refreshAlerts),
    ];
    return () => removeListeners.forEach((removeListener) => removeListener());
  }, [isEnabled, id, email]);
}
