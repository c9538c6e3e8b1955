/** The system can launch the app for one of these tasks alone, without mounting React. */
import { accountState } from "@/account/accountState";
import { followActivities } from "@/activities";
import { showLocalAlerts } from "@/alerts/localAlerts";
import { refreshHomeForecast } from "@/forecast/homeForecast";
import { DISMISS_ACTION_ID } from "@/guidance/lockAlerts";
import { dismissDriftAlert } from "@/guidance/positionLock";
import { deliverFixes } from "@/location/locationFeed";
import type { Services } from "@/services/services";
import { saveHourlyConditions } from "@/sessions/recordingActions";
import { handleSessionAction } from "@/sessions/sessionNotification";
import { startApp } from "@/startApp";
import { syncAccountOnce } from "@/sync/accountSync";
import { renewDepartureNotifications } from "@/tides/departureNotifications";
import { followWatch } from "@/watch/watchUpdates";
import { loadHomeTimeline } from "@/widgets/homeTimeline";
import { followTimeline, publishTimeline } from "@/widgets/widgetUpdates";

/** They run in this order, so that a step can use what an earlier one fetched. */
const PERIODIC_STEPS: ((accountId: string) => Promise<unknown>)[] = [
  // It needs no network. On a weak signal, requests can use all the time that iOS grants.
  renewDepartureNotifications,
  refreshHomeForecast,
  publishTimeline,
  saveHourlyConditions,
  showLocalAlerts,
  syncAccountOnce,
];

async function runPeriodicSteps(): Promise<void> {
  for (const runStep of PERIODIC_STEPS) {
    if (accountState.user) await runStep(accountState.user.id).catch(console.warn);
  }
}

async function handleNotificationAction(actionId: string): Promise<void> {
  if (actionId === DISMISS_ACTION_ID) await dismissDriftAlert();
  else if (accountState.user) await handleSessionAction(actionId);
}

/** Sets the task handlers, which wait for `startup`. */
export function setTaskHandlers(services: Services, startup: Promise<unknown>): void {
  services.location.setUpdateHandler((fixes) => startup.then(() => deliverFixes(fixes)));
  services.notifications.setActionHandler((actionId) =>
    startup.then(() => handleNotificationAction(actionId)).catch(console.warn),
  );
  services.periodicTask.setHandler(() => startup.then(runPeriodicSteps));
  services.widgets.setTimelineLoader(() => startup.then(loadHomeTimeline));
}

/** Call it at module scope of the entry point, where the system looks for task definitions. */
export function defineBackgroundTasks(services: Services): void {
  const startup = startApp(services).then(followActivities);
  setTaskHandlers(services, startup);
  void startup.then(followTimeline).then(followWatch);
}
