import { followActivities } from "@/activities";
import { setTaskHandlers } from "@/backgroundTasks";
import type { LocationFix } from "@/services/location";
import { services } from "@/test/environment";
import { START_TIME } from "@/test/location/factories";

let stopFollowing: (() => Promise<void>) | undefined;

afterEach(async () => {
  await stopFollowing?.();
  stopFollowing = undefined;
});

/** Starts what the entry point starts, against the fakes. */
export async function runActivities(): Promise<void> {
  const startup = followActivities();
  setTaskHandlers(services, startup);
  stopFollowing = await startup;
}

/** Stops the clock `seconds` after `START_TIME`. */
export function setElapsedSeconds(seconds: number): void {
  services.clock.getTime = () => START_TIME + seconds * 1000;
}

/** Delivers each fix on its own, at its own time. */
export async function deliverInRealTime(fixes: LocationFix[]): Promise<void> {
  for (const fix of fixes) {
    services.clock.getTime = () => fix.time;
    await services.location.deliverFixes([fix]);
  }
}

/** Lets the queued database watchers and their effects run. */
export function flushEffects(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
