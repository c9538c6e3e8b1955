import { accountState } from "@/account/accountState";
import { setDestination } from "@/guidance/guidanceState";
import { lockPosition } from "@/guidance/positionLock";
import { deliverFixes, feedState } from "@/location/locationFeed";
import { pauseRecording, resumeRecording, startRecording } from "@/sessions/recordingActions";
import { services } from "@/test/environment";
import { buildFix, getPositionEast, START_TIME } from "@/test/location/factories";
import { deliverInRealTime, flushEffects, setElapsedSeconds } from "@/test/sessions/activityRunner";
import { readActivity } from "@/test/watch/watchRunner";

async function navigateEast(): Promise<void> {
  setDestination({ ...getPositionEast(300), name: "The Gully" });
  await deliverFixes([buildFix(-1), buildFix(0)]);
  await flushEffects();
}

test("the session's timer leaves out pauses", async () => {
  await startRecording();
  setElapsedSeconds(600);
  await pauseRecording();
  expect((await readActivity()).session).toMatchObject({
    timerStart: null,
    pausedElapsedMs: 600_000,
  });
  setElapsedSeconds(900);
  await resumeRecording();
  expect((await readActivity()).session.timerStart).toBe(START_TIME + 300_000);
});

test("navigation gives the heading and the distance, with an expiry time", async () => {
  await navigateEast();
  expect((await readActivity()).navigation).toMatchObject({
    name: "The Gully",
    course: { heading: "090° E", distance: "300\u00A0m", expiryTime: START_TIME + 20_000 },
  });
});

test("a new fix is sent as a message, without a new context", async () => {
  await navigateEast();
  const contextCount = services.watch.contexts.length;
  await deliverInRealTime([buildFix(10, 20)]);
  expect((await readActivity()).navigation.course.distance).toBe("280\u00A0m");
  expect(services.watch.contexts).toHaveLength(contextCount);
});

test("a free account has no navigation", async () => {
  accountState.user.proUntil = null;
  await navigateEast();
  expect((await readActivity()).navigation).toBeNull();
});

test("background location stops after an hour without use of the watch", async () => {
  await navigateEast();
  expect(feedState.status).toBe("background");
  await deliverInRealTime([buildFix(3601), buildFix(3602)]);
  await flushEffects();
  expect(feedState.status).toBe("off");
});

test("without a watch app nothing is sent and background location stays off", async () => {
  services.watch.hasApp = false;
  await navigateEast();
  expect([services.watch.messages, feedState.status]).toEqual([[], "off"]);
});

test("the drift alert is in the context, which a closed watch app also gets", async () => {
  await deliverFixes([buildFix(-1), buildFix(0)]);
  await lockPosition();
  await deliverInRealTime([buildFix(15, 40), buildFix(20, 40)]);
  await flushEffects();
  expect(JSON.parse(services.watch.contexts.at(-1).activity).lock).toMatchObject({
    isAlerting: true,
    title: "You are drifting",
    offset: "40\u00A0m of 30\u00A0m",
  });
});
