/** These actions use neither React nor the network. Each does nothing when it does not apply. */
import { millisecondsInMinute } from "date-fns/constants";

import type { TravelMode } from "@/api/generated";
import { findKnownAreaId } from "@/catches/areas";
import { formatInstant } from "@/catches/catchTime";
import { findSession } from "@/catches/queries";
import { readDatabase, writeDatabase } from "@/database/accountStorage";
import type { Transaction } from "@/database/Database";
import { getDeviceUtcOffsetMinutes } from "@/i18n/localTime";
import { computeFishingMs, isPaused } from "@/sessions/fishingTime";
import { collectConditions } from "@/sessions/hourlyConditions";
import { findRecordingSession } from "@/sessions/queries";
import { findTackleAt, type Tackle } from "@/sessions/tackle";
import { trackerState, trackSession } from "@/sessions/trackRecorder";
import { createRecord, updateRecord } from "@/sync/records";
import type { Row } from "@/sync/syncedTables";
import { flushTrackPoints } from "@/sync/tracks";

type Session = Row<"sessions">;

interface StartOptions {
  /** The planned session to start. It keeps its own spot and mode. */
  planId?: string;
  mode?: TravelMode;
}

const MIN_FISHING_MS = 5 * millisecondsInMinute;
/** Choosing a bait and then a technique, or correcting a choice, is one change. */
const TACKLE_MERGE_MS = millisecondsInMinute;

export function isTooShort(session: Session, time: number): boolean {
  return computeFishingMs(session, time) < MIN_FISHING_MS;
}

async function beginSession(transaction: Transaction, { planId, mode }: StartOptions) {
  const time = transaction.getTime();
  const plan = await findSession(transaction, planId ?? null);
  const isPlanned = plan?.status === "planned";
  const start = formatInstant(time);
  const areaId = isPlanned ? plan.areaId : findKnownAreaId(null);
  const values = {
    status: "recording" as const,
    start,
    areaId,
    utcOffsetMinutes: getDeviceUtcOffsetMinutes(time),
    conditions: collectConditions({ start, areaId, conditions: [] }, time),
  };
  if (!isPlanned) return (await createRecord(transaction, "sessions", { ...values, mode })).id;
  await updateRecord(transaction, "sessions", plan.id, values);
  return plan.id;
}

/** Returns the id of the new session, or of the one that is already running. */
export function startRecording(options: StartOptions = {}): Promise<string> {
  return writeDatabase(async (transaction) => {
    const runningSession = await findRecordingSession(transaction);
    if (runningSession) return runningSession.id;
    const sessionId = await beginSession(transaction, options);
    trackSession(sessionId);
    return sessionId;
  });
}

/** Applies `buildValues` to the running session, and returns the result or null without one. */
function updateRecording(
  buildValues: (session: Session, time: number) => Partial<Session>,
): Promise<Session | null> {
  return writeDatabase(async (transaction) => {
    const session = await findRecordingSession(transaction);
    if (!session?.start) return null;
    // The phone's clock can be set back during a session.
    const time = Math.max(transaction.getTime(), Date.parse(session.start));
    const values = { conditions: collectConditions(session, time), ...buildValues(session, time) };
    await updateRecord(transaction, "sessions", session.id, values);
    await flushTrackPoints(transaction, session.id);
    return { ...session, ...values };
  });
}

function endPauses({ pauses }: Session, time: number): Session["pauses"] {
  return pauses.map(({ start, end }) => ({
    start,
    end: end ?? formatInstant(Math.max(time, Date.parse(start))),
  }));
}

export function pauseRecording() {
  return updateRecording((session, time) =>
    isPaused(session)
      ? {}
      : { pauses: [...session.pauses, { start: formatInstant(time), end: null }] },
  );
}

export function resumeRecording() {
  return updateRecording((session, time) => ({ pauses: endPauses(session, time) }));
}

/** A session with under five minutes of fishing is saved as cancelled, and keeps its catches. */
export function stopRecording() {
  return updateRecording((session, time) => ({
    status: isTooShort(session, time) ? "cancelled" : "completed",
    end: formatInstant(time),
    pauses: endPauses(session, time),
  }));
}

export function changeTackle(change: Partial<Tackle>) {
  return updateRecording((session, time) => {
    const { tackleChanges } = session;
    const tackle = { ...findTackleAt(session, time), ...change };
    const lastChange = tackleChanges.at(-1);
    const isMerged = lastChange && time - Date.parse(lastChange.time) < TACKLE_MERGE_MS;
    return {
      tackleChanges: isMerged
        ? [...tackleChanges.slice(0, -1), { ...lastChange, ...tackle }]
        : [...tackleChanges, { ...tackle, time: formatInstant(time) }],
    };
  });
}

/** Saves the hours that have passed. A session with a track does this with each point. */
export async function saveHourlyConditions(): Promise<void> {
  const session = await readDatabase(findRecordingSession);
  if (session?.id === trackerState.sessionId) await updateRecording(() => ({}));
}
