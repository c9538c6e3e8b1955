import { accountState } from "@/account/accountState";
import { PRO_FIELDS } from "@/test/account/factories";
import { services } from "@/test/environment";
import { signIn } from "@/test/renderApp";
import { flushEffects, runActivities, setElapsedSeconds } from "@/test/sessions/activityRunner";
import { followWatch } from "@/watch/watchUpdates";

let stopFollowing: () => void;

/** Importing this module gives each test a Pro account with a linked watch. */
beforeEach(async () => {
  services.watch.hasApp = true;
  services.location.permission.state = "granted";
  setElapsedSeconds(0);
  await signIn(PRO_FIELDS);
  await runActivities();
  stopFollowing = followWatch();
});

afterEach(() => stopFollowing());

export function buildMessage(type: string, fields = {}) {
  const [accountId, time] = [accountState.user.id, services.clock.getTime()];
  return { id: crypto.randomUUID(), type, accountId, time, ...fields };
}

export async function sendFromWatch(...messages): Promise<void> {
  await services.watch.listeners.onPayload({ messages: JSON.stringify(messages) });
}

export async function readActivity() {
  await flushEffects();
  return JSON.parse(services.watch.messages.at(-1).activity);
}
