/** Keeps the GPS on for the watch's course while the phone is in a pocket. */
import { millisecondsInHour } from "date-fns/constants";

import { setLocationConsumer } from "@/location/locationFeed";
import { getServices } from "@/services/services";

/** A destination stays set until the angler ends it, which must not keep the GPS on for days. */
const IDLE_TIMEOUT_MS = millisecondsInHour;

let expiryTime = 0;

/** Call it when navigation starts or the watch app is used. */
export function renewWatchLocation(): void {
  expiryTime = getServices().clock.getTime() + IDLE_TIMEOUT_MS;
}

export function updateWatchLocation(isNavigating: boolean): Promise<void> {
  const isNeeded = isNavigating && getServices().clock.getTime() < expiryTime;
  return setLocationConsumer("watch", isNeeded ? { background: "always" } : null);
}
