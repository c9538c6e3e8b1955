import { range } from "d3-array";

import { leaveAccount } from "@/account/accountState";
import { queryClient } from "@/api/queryClient";
import { clearTokens } from "@/api/tokens";
import { createCatch } from "@/catches/catchActions";
import { findSession, selectSessionCatches } from "@/catches/queries";
import { getAccountStorage, readDatabase, writeDatabase } from "@/database/accountStorage";
import { createForecastQuery } from "@/forecast/queries";
import { feedState, updateLocationFeed } from "@/location/locationFeed";
import { computeFishingMs } from "@/sessions/fishingTime";
import {
  changeTackle,
  pauseRecording,
  resumeRecording,
  startRecording,
  stopRecording,
} from "@/sessions/recordingActions";
import { recordingState } from "@/sessions/recordingState";
import { trackerState } from "@/sessions/trackRecorder";
import { exchangeChanges } from "@/sync/exchangeChanges";
import { createRecord, deleteRecord } from "@/sync/records";
import { selectTrack } from "@/sync/tracks";
import { buildArea } from "@/test/account/factories";
import { api, services } from "@/test/environment";
import { buildFix, ORIGIN, START_TIME } from "@/test/location/factories";
import { signIn } from "@/test/renderApp";
import {
  deliverInRealTime,
  flushEffects,
  runActivities,
  setElapsedSeconds,
} from "@/test/sessions/activityRunner";
import { buildSyncResponse } from "@/test/sync/factories";

const readSession = (id) => readDatabase((reader) => findSession(reader, id));
const readTrack = (id) => readDatabase((reader) => selectTrack(reader, id));
const readCatches = (id) => readDatabase((reader) => selectSessionCatches(reader, id));
const readTrackSeconds = async (id) =>
  (await readTrack(id)).map(({ t }) => (t - START_TIME) / 1000);
const getNotification = () => services.notifications.visible.get("session");

async function startSession() {
  const id = await startRecording();
  await flushEffects();
  return id;
}

async function pressAction(label) {
  const { id } = getNotification()!.actions!.find((action) => action.label === label)!;
  await services.notifications.pressAction(id);
  await flushEffects();
  return id;
}

function cacheForecast(windKn) {
  const hours = range(-3, 12).map((hour) => ({
    time: new Date(START_TIME + hour * 3_600_000).toISOString(),
    windKn,
  }));
  const { queryKey } = createForecastQuery({ areaId: buildArea().id }, "free");
  queryClient.setQueryData([...queryKey], { hours });
}

beforeEach(async () => {
  services.location.permission.state = "granted";
  services.location.backgroundPermission.state = "granted";
  setElapsedSeconds(0);
  await signIn();
});

describe("while the app runs", () => {
  beforeEach(runActivities);

  test("an hour of stationary 1 Hz fixes stores one point every 20 s", async () => {
    const id = await startSession();

    await deliverInRealTime(range(3600).map((second) => buildFix(second, (second * 7) % 9)));

    expect(await readTrackSeconds(id)).toEqual(range(1, 3600, 20));
  });

  test("a moving phone stores a point every 15 m", async () => {
    const id = await startSession();

    await deliverInRealTime(range(11).map((second) => buildFix(second, second * 5.1)));

    expect(await readTrackSeconds(id)).toEqual([1, 4, 7, 10]);
  });

  test.each([
    ["one fix 500 km off", buildFix(30, 500_000)],
    ["an inaccurate fix", buildFix(30, 60, { accuracyM: 120 })],
  ])("%s is left out of the track", async (_name, badFix) => {
    const id = await startSession();

    await deliverInRealTime([buildFix(0), buildFix(1), badFix, buildFix(31)]);

    expect(await readTrackSeconds(id)).toEqual([1, 31]);
  });

  test("a track write, a catch and a sync at the same moment all take effect", async () => {
    api.setResponder("POST /sync", ({ body }) => ({
      data: buildSyncResponse({
        results: body.changes.map(({ id }) => ({
          changeId: id,
          rejection: null,
          losingValues: null,
        })),
      }),
    }));
    const id = await startSession();
    const { database } = await getAccountStorage();
    setElapsedSeconds(1400);

    await Promise.all([
      exchangeChanges(database, {}),
      services.location.deliverFixes(range(71).map((index) => buildFix(index * 20))),
      createCatch({ species: "dicentrarchus-labrax" }),
    ]);
    await exchangeChanges(database, {});

    const createdTables = api
      .listRequests("POST /sync")
      .flatMap(({ body }) => body.changes)
      .filter(({ operation }) => operation === "create")
      .map(({ table }) => table);
    expect(createdTables.sort()).toEqual(["catches", "sessions", "trackChunks", "trackChunks"]);
    expect(await readTrack(id)).toHaveLength(70);
    expect(await readCatches(id)).toHaveLength(1);
  });

  test("a session is located at its first point", async () => {
    const id = await startSession();

    await deliverInRealTime([buildFix(0), buildFix(1)]);

    expect(await readSession(id)).toMatchObject({ lat: expect.closeTo(ORIGIN.lat, 5) });
  });

  test("a pause stops the GPS and is left out of the fishing time", async () => {
    const id = await startSession();
    setElapsedSeconds(600);
    await pauseRecording();
    await flushEffects();
    expect(services.location.updateMode).toBe("off");

    setElapsedSeconds(900);
    await resumeRecording();
    await flushEffects();
    expect(services.location.updateMode).toBe("background");

    setElapsedSeconds(1000);
    await stopRecording();
    expect(computeFishingMs((await readSession(id))!, Infinity)).toBe(700_000);
  });

  test.each([
    [299, "cancelled"],
    [300, "completed"],
  ])("a session of %i s is saved as %s and keeps its catch", async (seconds, status) => {
    const id = await startSession();
    await createCatch({ species: "dicentrarchus-labrax" });
    setElapsedSeconds(seconds);

    await stopRecording();

    expect(await readSession(id)).toMatchObject({ status });
    expect(await readCatches(id)).toHaveLength(1);
  });

  test("two simultaneous starts create one session", async () => {
    const [firstId, secondId] = await Promise.all([startRecording(), startRecording()]);

    expect(secondId).toBe(firstId);
  });

  test("conditions are saved each hour, and a later forecast does not replace them", async () => {
    cacheForecast(10);
    setElapsedSeconds(600);
    const id = await startSession();
    cacheForecast(20);

    await deliverInRealTime([buildFix(7300), buildFix(7301)]);

    expect((await readSession(id))!.conditions.map(({ windKn }) => windKn)).toEqual([10, 20, 20]);
  });

  test("tackle choices within a minute are one change", async () => {
    const id = await startSession();
    await changeTackle({ bait: "ragworm" });
    setElapsedSeconds(20);
    await changeTackle({ technique: "ledger" });
    setElapsedSeconds(1800);
    await changeTackle({ bait: "squid" });

    expect((await readSession(id))!.tackleChanges).toEqual([
      { time: "2027-05-17T06:00:00.000Z", bait: "ragworm", technique: "ledger" },
      { time: "2027-05-17T06:30:00.000Z", bait: "squid", technique: "ledger" },
    ]);
  });

  test("without the background permission, updates run in the foreground only", async () => {
    services.location.backgroundPermission.state = "denied";

    await startSession();

    expect(services.location.updateMode).toBe("foreground");
  });

  test("with location services off the session runs, and a retry starts the GPS", async () => {
    services.location.areServicesEnabled = false;
    await startSession();
    expect(feedState.status).toBe("unavailable");

    services.location.areServicesEnabled = true;
    await updateLocationFeed();

    expect(services.location.updateMode).toBe("background");
  });

  test("another phone's session is shown, but not tracked or notified", async () => {
    const values = { status: "recording", start: "2027-05-17T05:00:00.000Z" } as const;

    await writeDatabase((transaction) =>
      createRecord(transaction, "sessions", { ...values, utcOffsetMinutes: 60 }),
    );
    await flushEffects();

    expect(recordingState.recording?.session).toMatchObject(values);
    expect(services.location.updateMode).toBe("off");
    expect(getNotification()).toBeUndefined();
  });

  test.each([
    ["deleting the session", (id) => writeDatabase((tx) => deleteRecord(tx, "sessions", id))],
    ["leaving the account", leaveAccount],
  ])("%s stops the GPS and removes the notification", async (_name, runAction) => {
    await runAction(await startSession());
    await flushEffects();

    expect(services.location.updateMode).toBe("off");
    expect(getNotification()).toBeUndefined();
  });

  test("recording continues after the server refuses the refresh token", async () => {
    const id = await startSession();

    await clearTokens();
    await deliverInRealTime([buildFix(0), buildFix(1)]);

    expect(await readTrack(id)).toHaveLength(1);
  });

  test("the notification's Log catch saves one draft, even when delivered twice", async () => {
    const id = await startSession();

    await services.notifications.pressAction(await pressAction("Log catch"));

    expect(await readCatches(id)).toMatchObject([{ isDraft: true }]);
    expect(getNotification()?.body).toContain("1 to complete");
  });

  test("the notification's Stop asks before it cancels a short session", async () => {
    const id = await startSession();

    await pressAction("Stop");
    expect(await readSession(id)).toMatchObject({ status: "recording" });

    await pressAction("Stop anyway");
    expect(await readSession(id)).toMatchObject({ status: "cancelled" });
  });

  test("a Stop that is delivered again does not end the next session", async () => {
    await startSession();
    setElapsedSeconds(600);
    const actionId = await pressAction("Stop");
    const nextId = await startSession();
    setElapsedSeconds(1200);

    await services.notifications.pressAction(actionId);

    expect(await readSession(nextId)).toMatchObject({ status: "recording" });
  });

  test("the periodic task saves conditions and syncs, even when the forecast fails", async () => {
    api.setResponder("POST /sync", () => ({ status: 503 }));
    cacheForecast(10);
    const id = await startSession();
    setElapsedSeconds(3700);

    await services.periodicTask.run();

    expect((await readSession(id))!.conditions).toHaveLength(2);
    expect(api.listRequests("POST /sync")[0].body.changes[0].recordId).toBe(id);
  });
});

describe("after the app was killed", () => {
  test("the running session is tracked again", async () => {
    const id = await startRecording();
    trackerState.lastPoint = { ...ORIGIN, t: START_TIME };

    await runActivities();
    await deliverInRealTime([buildFix(900), buildFix(901)]);

    expect(await readTrackSeconds(id)).toEqual([901]);
    expect(getNotification()?.title).toBe("Session running");
  });

  test("location updates that nothing needs are stopped", async () => {
    services.location.updateMode = "background";

    await runActivities();

    expect(services.location.updateMode).toBe("off");
  });
});
