import { range } from "d3-array";

import { accountState, leaveAccount } from "@/account/accountState";
import { createLock } from "@/guidance/drift";
import {
  dismissDriftAlert,
  lockPosition,
  lockState,
  playTestSound,
  setDriftRadius,
  unlockPosition,
} from "@/guidance/positionLock";
import { deliverFixes } from "@/location/locationFeed";
import { startRecording, stopRecording } from "@/sessions/recordingActions";
import { services } from "@/test/environment";
import { buildFix, START_TIME } from "@/test/location/factories";
import { signIn } from "@/test/renderApp";
import {
  deliverInRealTime,
  flushEffects,
  runActivities,
  setElapsedSeconds,
} from "@/test/sessions/activityRunner";

const listAlerts = () => services.notifications.shown.filter(({ id }) => id === "drift");
const getGpsLostTime = () => services.notifications.scheduled.get("gpsLost")?.time;
const driftAway = () => deliverInRealTime([buildFix(15, 40), buildFix(20, 40)]);

beforeEach(async () => {
  services.location.permission.state = "granted";
  setElapsedSeconds(0);
  await signIn({ tier: "pro", proUntil: new Date(START_TIME + 10_000).toISOString() });
});

describe("with a 30 m lock", () => {
  beforeEach(async () => {
    await runActivities();
    await deliverFixes([buildFix(-1), buildFix(0)]);
    expect(await lockPosition()).toBe(true);
  });

  test("the alert has sound, haptics and a notification, although Pro has expired", async () => {
    await driftAway();

    expect(services.alarm.isLooping).toBe(true);
    expect(services.haptics.patterns).toEqual(["error"]);
    expect(listAlerts()).toMatchObject([{ body: "40\u00A0m from your locked position" }]);
  });

  test.each(range(1, 17, 3))("a drift at %i s alerts within 30 s", async (driftSeconds) => {
    const fixes = range(2, driftSeconds + 30, 2).map((second) =>
      buildFix(second, second >= driftSeconds ? 40 : 0),
    );

    await deliverInRealTime(fixes);

    expect(lockState.lock?.phase).toBe("alerting");
  });

  test.each([
    ["one fix outside", [buildFix(15, 40), buildFix(20, 5), buildFix(35, 40)]],
    [
      "fixes at 5 m, twice at (0, 0), then 6 m",
      [
        buildFix(15, 5),
        buildFix(30, 0, { lat: 0, lon: 0 }),
        buildFix(45, 0, { lat: 0, lon: 0 }),
        buildFix(60, 6),
      ],
    ],
    [
      "two fixes 40 m out with 100 m accuracy",
      [15, 30].map((second) => buildFix(second, 40, { accuracyM: 100 })),
    ],
    ["two fixes 500 km out", [buildFix(15, 500_000), buildFix(30, 500_000), buildFix(45)]],
  ])("there is no alert for %s", async (_name, fixes) => {
    await deliverInRealTime(fixes);

    expect(services.alarm.startCount).toBe(0);
    expect(listAlerts()).toEqual([]);
  });

  test("a fix counts when its accuracy is within a wide radius", async () => {
    setDriftRadius(100);

    await deliverInRealTime([15, 20].map((second) => buildFix(second, 120, { accuracyM: 100 })));

    expect(lockState.lock?.phase).toBe("alerting");
  });

  test("a batch that arrives while timers are suspended alerts once", async () => {
    jest.useFakeTimers();
    setElapsedSeconds(50);

    await services.location.deliverFixes(
      range(1, 51).map((second) => buildFix(second, second * 2)),
    );
    jest.useRealTimers();

    expect(listAlerts()).toHaveLength(1);
  });

  test("GPS lost is due 60 s after the last usable fix", async () => {
    expect(getGpsLostTime()).toBe(START_TIME + 60_000);

    await deliverInRealTime([buildFix(10), buildFix(20, 0, { accuracyM: 100 })]);

    expect(getGpsLostTime()).toBe(START_TIME + 70_000);
  });

  test("the alert repeats every 15 s until it is dismissed, even back inside", async () => {
    await driftAway();
    await deliverInRealTime(range(21, 51).map((second) => buildFix(second)));

    expect(listAlerts()).toHaveLength(3);
    expect(services.alarm.isLooping).toBe(true);
  });

  test("a dismissed alert sounds again only after a return inside the radius", async () => {
    await driftAway();
    await dismissDriftAlert();

    await deliverInRealTime([buildFix(35, 40), buildFix(50, 40)]);
    expect(services.alarm.isLooping).toBe(false);

    await deliverInRealTime([buildFix(65), buildFix(80, 40), buildFix(85, 40)]);
    expect(services.alarm.isLooping).toBe(true);
  });

  test("the notification's action dismisses the alert", async () => {
    await driftAway();

    await services.notifications.pressAction(listAlerts()[0].actions![0].id);

    expect(services.alarm.isLooping).toBe(false);
    expect(lockState.lock?.phase).toBe("silenced");
  });

  test("the notification is shown when the sound fails", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    services.alarm.start = () => Promise.reject(new Error("The audio session is unavailable."));

    await driftAway();

    expect(listAlerts()).toHaveLength(1);
  });

  test("the test sound does not end a running alert", async () => {
    await driftAway();

    await playTestSound();

    expect(services.alarm.isLooping).toBe(true);
  });

  test("a recording shares the lock's subscription and leaves it running", async () => {
    const startUpdates = jest.spyOn(services.location, "startUpdates");

    await startRecording();
    await flushEffects();
    await stopRecording();
    await flushEffects();

    expect(startUpdates).not.toHaveBeenCalled();
    expect(services.location.updateMode).toBe("background");
  });

  test.each([
    ["unlocking", unlockPosition],
    ["leaving the account", leaveAccount],
  ])("%s stops the alarm, the GPS and the notifications", async (_name, runAction) => {
    await driftAway();

    await runAction();
    await flushEffects();

    expect(services.alarm.isLooping).toBe(false);
    expect(services.location.updateMode).toBe("off");
    expect(services.notifications.visible.size + services.notifications.scheduled.size).toBe(0);
  });

  test("a merge into another account keeps the lock and its alarm", async () => {
    await driftAway();

    accountState.user = { ...accountState.user!, id: "merged-account" };
    await flushEffects();

    expect(lockState.lock?.phase).toBe("alerting");
    expect(services.alarm.isLooping).toBe(true);
    expect(services.location.updateMode).toBe("background");
  });
});

test.each([
  ["stale", [buildFix(-61), buildFix(-60)]],
  ["inaccurate", [buildFix(-1), buildFix(0, 0, { accuracyM: 100 })]],
])("a %s fix cannot be locked", async (_name, fixes) => {
  await deliverFixes(fixes);

  expect(await lockPosition()).toBe(false);
});

test("a lock continues after the app was killed", async () => {
  lockState.lock = createLock(buildFix(0));

  await runActivities();
  await deliverInRealTime([buildFix(14, 40)]);
  await driftAway();

  expect(services.alarm.isLooping).toBe(true);
});

test.each([
  [5, 10],
  [500, 200],
])("a radius of %i m is limited to %i m", (radiusM, expected) => {
  setDriftRadius(radiusM);

  expect(lockState.radiusM).toBe(expected);
});
