import { getAlertChannel } from "@/alerts/channel";
import { registerPushToken } from "@/api/generated";
import { getServices } from "@/services/services";

/** A failure is not an error: the server lists the alerts of a phone that has no token. */
export async function registerForPush(): Promise<void> {
  try {
    await registerPushToken({ body: await getServices().push.register(getAlertChannel()) });
  } catch {}
}
