import { Mutex } from "async-mutex";
import { isAxiosError } from "axios";

import { accountState } from "@/account/accountState";
import { getAlertChannel } from "@/alerts/channel";
import { listAlerts } from "@/api/generated";
import { tokenState } from "@/api/tokens";
import { getServices } from "@/services/services";
import { createPersistedState } from "@/state/persistedState";

/** The server lists an alert for one day, and creates one per area in three days. */
const SHOWN_ID_LIMIT = 20;

const alertState = createPersistedState<{ shownIds: string[] }>("alerts", "account", {
  shownIds: [],
});

const fetchMutex = new Mutex();

async function showNewAlerts(): Promise<void> {
  const { notifications } = getServices();
  const { user } = accountState;
  if (!user?.alertsOn || !tokenState.hasTokens) return;
  if ((await notifications.getPermission()) !== "granted") return;

  const { data } = await listAlerts();
  for (const alert of data.alerts) {
    if (accountState.user?.id !== user.id || alertState.shownIds.includes(alert.id)) continue;
    await notifications.schedule({ ...alert, channel: getAlertChannel() });
    alertState.shownIds = [...alertState.shownIds, alert.id].slice(-SHOWN_ID_LIMIT);
  }
}

/** Shows, once each, the alerts that no push delivers to this phone. It works without React. */
export async function showLocalAlerts(): Promise<void> {
  try {
    await fetchMutex.runExclusive(showNewAlerts);
  } catch (error) {
    if (!isAxiosError(error)) throw error;
  }
}
