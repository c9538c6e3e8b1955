import { deleteCatch } from "@/catches/catchActions";
import { findCatch, selectSessionCatches } from "@/catches/queries";
import { readDatabase } from "@/database/accountStorage";
import { lockPosition, lockState } from "@/guidance/positionLock";
import { deliverFixes } from "@/location/locationFeed";
import { startRecording, stopRecording } from "@/sessions/recordingActions";
import { services } from "@/test/environment";
import { buildFix, START_TIME } from "@/test/location/factories";
import { deliverInRealTime, setElapsedSeconds } from "@/test/sessions/activityRunner";
import { buildMessage, readActivity, sendFromWatch } from "@/test/watch/watchRunner";

afterEach(() => jest.restoreAllMocks());

describe("logCatch", () => {
  let sessionId;
  let message;
  const readCatches = () => readDatabase((reader) => selectSessionCatches(reader, sessionId));

  beforeEach(async () => {
    sessionId = await startRecording();
    setElapsedSeconds(600);
    message = buildMessage("logCatch", { sessionId });
  });

  test("is counted and acknowledged in the same update", async () => {
    await sendFromWatch(message);
    const states = services.watch.messages
      .map(({ activity }) => JSON.parse(activity))
      .map(({ session, acknowledgedIds }) => [
        session.fishCount,
        acknowledgedIds.includes(message.id),
      ]);
    expect(states.at(-1)).toEqual([1, true]);
    expect(states).not.toContainEqual([1, false]);
  });

  test("keeps its own time when it arrives after the session", async () => {
    setElapsedSeconds(3600);
    await stopRecording();
    setElapsedSeconds(7200);
    await sendFromWatch(message);
    const time = new Date(START_TIME + 600_000).toISOString();
    expect(await readCatches()).toMatchObject([{ time, isDraft: true, species: null, lat: null }]);
  });

  test("is stored once when it arrives repeatedly", async () => {
    await Promise.all([sendFromWatch(message), sendFromWatch(message)]);
    await sendFromWatch(message, buildMessage("logCatch", { sessionId }));
    expect(await readCatches()).toHaveLength(2);
  });

  test("does not restore a catch that was deleted", async () => {
    await sendFromWatch(message);
    await deleteCatch(message.id);
    await sendFromWatch(message);
    expect(await readCatches()).toEqual([]);
    expect((await readActivity()).acknowledgedIds).toEqual([message.id]);
  });

  test("is kept when its session no longer exists", async () => {
    await sendFromWatch({ ...message, sessionId: crypto.randomUUID() });
    expect(await readDatabase((reader) => findCatch(reader, message.id))).not.toBeNull();
  });

  test("of another account stays in the watch's queue", async () => {
    await sendFromWatch({ ...message, accountId: "other", sessionId: crypto.randomUUID() });
    expect(await readCatches()).toEqual([]);
    expect((await readActivity()).acknowledgedIds).toEqual([]);
  });

  test("follows its session into a merged account", async () => {
    await sendFromWatch({ ...message, accountId: "before-merge" });
    expect(await readCatches()).toHaveLength(1);
  });

  test("is stored although an earlier message is invalid", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    await sendFromWatch({ type: "logCatch", id: "1" }, message);
    expect((await readActivity()).acknowledgedIds).toEqual([message.id]);
  });

  test("is rejected in a batch of more than 100 messages", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    await sendFromWatch(...Array(101).fill(message));
    expect(await readCatches()).toEqual([]);
  });
});

describe("dismissDriftAlert", () => {
  beforeEach(async () => {
    await deliverFixes([buildFix(-1), buildFix(0)]);
    await lockPosition();
    await deliverInRealTime([buildFix(15, 40), buildFix(20, 40)]);
  });

  test("silences the alert", async () => {
    await sendFromWatch(buildMessage("dismissDriftAlert"));
    expect(lockState.lock.phase).toBe("silenced");
  });

  test("has no effect when it arrives late", async () => {
    await sendFromWatch(buildMessage("dismissDriftAlert", { time: START_TIME }));
    expect(lockState.lock.phase).toBe("alerting");
  });
});
