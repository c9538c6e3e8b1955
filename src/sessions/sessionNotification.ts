/**
 * The running session's notification. It is separate from the location service's, and not
 * ongoing, because Android does not bridge an ongoing notification to a Wear OS watch.
 */
import { randomUUID } from "expo-crypto";
import i18next from "i18next";

import { createCatch } from "@/catches/catchActions";
import { countFish } from "@/catches/fishCount";
import { readDatabase } from "@/database/accountStorage";
import { getTimeFormatter } from "@/i18n/timeFormatter";
import { getServices } from "@/services/services";
import { isPaused } from "@/sessions/fishingTime";
import { findRecording, type Recording } from "@/sessions/queries";
import { isTooShort, stopRecording } from "@/sessions/recordingActions";

const NOTIFICATION_ID = "session";

export function describeRecording({ session, catches }: Recording) {
  const t = i18next.getFixedT(null, "sessions");
  const draftCount = catches.filter(({ isDraft }) => isDraft).length;
  const time = getTimeFormatter().formatTime(session.start ?? 0, session.utcOffsetMinutes);
  const details = [
    t("notification.since", { time }),
    t("fishCount", { count: countFish(catches) }),
    ...(draftCount > 0 ? [t("notification.draftCount", { count: draftCount })] : []),
  ];
  return {
    title: t(isPaused(session) ? "notification.paused" : "notification.recording"),
    body: details.join(" · "),
  };
}

/** Each action id ends with the id of its record, so that a repeated delivery has no effect. */
export function showSessionNotification(recording: Recording, { isConfirmingStop = false } = {}) {
  const t = i18next.getFixedT(null, "sessions");
  const { id } = recording.session;
  return getServices().notifications.schedule({
    id: NOTIFICATION_ID,
    ...(isConfirmingStop
      ? { title: t("short.title"), body: t("short.message") }
      : describeRecording(recording)),
    channel: { id: "session", name: t("notification.channel"), isUrgent: false, isSilent: true },
    path: "/sessions/recording",
    actions: [
      { id: `logCatch:${id}:${randomUUID()}`, label: t("logCatch") },
      isConfirmingStop
        ? { id: `confirmStop:${id}`, label: t("short.confirm") }
        : { id: `stop:${id}`, label: t("stop") },
    ],
  });
}

export function cancelSessionNotification(): Promise<void> {
  return getServices().notifications.cancel(NOTIFICATION_ID);
}

/** Log Catch saves a draft with its time and position, since a watch cannot open the camera. */
export async function handleSessionAction(actionId: string): Promise<void> {
  const [name, sessionId, catchId] = actionId.split(":");
  const recording = await readDatabase(findRecording);
  if (!recording || recording.session.id !== sessionId) return;
  if (name === "logCatch") {
    await createCatch({ id: catchId, sessionId });
  } else if (name === "stop" && isTooShort(recording.session, getServices().clock.getTime())) {
    await showSessionNotification(recording, { isConfirmingStop: true });
  } else {
    await stopRecording();
  }
}
