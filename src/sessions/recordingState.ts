/** Mirrors the running session from SQLite, and keeps the GPS and the notification in step. */
import { Mutex } from "async-mutex";
import { proxy, ref } from "valtio";
import { subscribeKey } from "valtio/utils";

import { getAccountStorage } from "@/database/accountStorage";
import { setLocationConsumer } from "@/location/locationFeed";
import { isPaused } from "@/sessions/fishingTime";
import { findRecording, type Recording } from "@/sessions/queries";
import {
  cancelSessionNotification,
  describeRecording,
  showSessionNotification,
} from "@/sessions/sessionNotification";
import { recordFixes, trackerState } from "@/sessions/trackRecorder";

export const recordingState = proxy<{ recording: Recording | null }>({ recording: null });

const mutex = new Mutex();
let notifiedJson: string | undefined;

async function applyRecording(isNotificationForced: boolean): Promise<void> {
  const { recording } = recordingState;
  const isOwn = !!recording && recording.session.id === trackerState.sessionId;
  const isTracking = isOwn && !isPaused(recording.session);
  await setLocationConsumer(
    "recording",
    isTracking ? { background: "ifPermitted", handleFixes: recordFixes } : null,
  );
  const json = JSON.stringify(isOwn && [recording.session.id, describeRecording(recording)]);
  if (json === notifiedJson && !isNotificationForced) return;
  notifiedJson = json;
  await (isOwn ? showSessionNotification(recording) : cancelSessionNotification());
}

/** `isNotificationForced` shows the notification again, as is needed once it is permitted. */
export function updateRecordingEffects({ isNotificationForced = false } = {}): Promise<void> {
  return mutex.runExclusive(() => applyRecording(isNotificationForced)).catch(console.warn);
}

function setRecording(recording: Recording | null): Promise<void> {
  recordingState.recording = recording && ref(recording);
  return updateRecordingEffects();
}

/** Resumes the account's recording and follows it. Resolves to the function that ends this. */
export async function followRecording(accountId: string): Promise<() => Promise<void>> {
  const { database } = await getAccountStorage(accountId);
  await setRecording(await database.read(findRecording));
  const stopWatching = database.watch(findRecording, setRecording, console.warn);
  const unsubscribe = subscribeKey(trackerState, "sessionId", () => updateRecordingEffects());
  return () => {
    stopWatching();
    unsubscribe();
    return setRecording(null);
  };
}
