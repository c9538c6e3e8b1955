/** What the position lock sounds, vibrates and notifies. */
import i18next from "i18next";

import { GPS_LOST_MS, type PositionLock } from "@/guidance/drift";
import { getServices } from "@/services/services";
import { getUnitFormatter } from "@/units/unitFormatter";

export const DISMISS_ACTION_ID = "dismissDriftAlert";
const DRIFT_ID = "drift";
const GPS_LOST_ID = "gpsLost";
/** iOS rejects a notification whose time has passed. */
const MIN_DELAY_MS = 2000;

function getSharedFields() {
  const name = i18next.t("guidance:alert.channel");
  return { channel: { id: "drift", name, isUrgent: true }, path: "/navigate" };
}

/** The sound and the notification are independent, so that the failure of one leaves the other. */
export async function raiseDriftAlert({ distanceM }: PositionLock): Promise<void> {
  const { alarm, haptics, notifications } = getServices();
  const distance = getUnitFormatter().formatDistance(distanceM / 1000).text;
  haptics.play("error");
  await Promise.all([
    alarm.start({ isLooping: true }).catch(console.warn),
    notifications
      .schedule({
        ...getSharedFields(),
        id: DRIFT_ID,
        title: i18next.t("guidance:alert.title"),
        body: i18next.t("guidance:alert.message", { distance }),
        actions: [{ id: DISMISS_ACTION_ID, label: i18next.t("guidance:alert.dismiss") }],
      })
      .catch(console.warn),
  ]);
}

export function clearDriftAlert(): Promise<void> {
  getServices().alarm.stop();
  return getServices().notifications.cancel(DRIFT_ID);
}

/** The system shows this even if the app has been killed, unless a later fix postpones it. */
export function scheduleGpsLostAlert({ lastFixTime }: PositionLock): Promise<void> {
  const { clock, notifications } = getServices();
  return notifications
    .schedule({
      ...getSharedFields(),
      id: GPS_LOST_ID,
      title: i18next.t("guidance:lost.title"),
      body: i18next.t("guidance:lost.message"),
      time: Math.max(lastFixTime + GPS_LOST_MS, clock.getTime() + MIN_DELAY_MS),
    })
    .catch(console.warn);
}

export function clearGpsLostAlert(): Promise<void> {
  return getServices().notifications.cancel(GPS_LOST_ID);
}
