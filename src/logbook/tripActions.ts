import { millisecondsInHour } from "date-fns/constants";

import { findKnownAreaId, getPosition, isInSameArea } from "@/catches/areas";
import { applyEdits } from "@/catches/catchActions";
import { isDuringSession } from "@/catches/catchTime";
import { findSession, selectSessionCatches } from "@/catches/queries";
import { writeDatabase } from "@/database/accountStorage";
import { createRecord, deleteRecord, updateRecord } from "@/sync/records";
import type { Row } from "@/sync/syncedTables";

type Session = Row<"sessions">;

export type TripValues = Pick<
  Session,
  "spotName" | "utcOffsetMinutes" | "mode" | "lat" | "lon" | "notes" | "tackleChanges"
> & {
  start: string;
  end: string;
};

export function validateTripTimes(
  trip: Pick<TripValues, "start" | "end">,
  catchTimes: string[],
  currentTime: number,
): "endBeforeStart" | "futureEnd" | "catchOutside" | null {
  if (trip.end <= trip.start) return "endBeforeStart";
  if (Date.parse(trip.end) > currentTime) return "futureEnd";
  return catchTimes.every((time) => isDuringSession(time, trip)) ? null : "catchOutside";
}

export function createPastTrip(values: TripValues): Promise<Session> {
  const areaId = findKnownAreaId(getPosition(values));
  return writeDatabase((transaction) =>
    createRecord(transaction, "sessions", { ...values, areaId, status: "completed" }),
  );
}

/** Keeps the parts of the pauses that are inside the trip. */
function clipPauses(pauses: Session["pauses"], start: string, end: string): Session["pauses"] {
  return pauses
    .map((pause) => ({
      start: pause.start > start ? pause.start : start,
      end: pause.end && pause.end < end ? pause.end : end,
    }))
    .filter((pause) => pause.start < pause.end);
}

/** Keeps the recorded hours that cover the trip, as the server does. */
function clipConditions(conditions: Session["conditions"], start: string, end: string) {
  return conditions.filter(
    ({ time }) =>
      Date.parse(time) > Date.parse(start) - millisecondsInHour &&
      Date.parse(time) < Date.parse(end) + millisecondsInHour,
  );
}

/** The tackle that was in use at `previousStart` is in use from an earlier `start` too. */
function extendFirstTackle(
  changes: Session["tackleChanges"],
  previousStart: string,
  start: string,
) {
  const isUsedFromStart =
    changes.length > 0 && Date.parse(changes[0].time) <= Date.parse(previousStart);
  return isUsedFromStart && Date.parse(start) < Date.parse(changes[0].time)
    ? [{ ...changes[0], time: start }, ...changes.slice(1)]
    : changes;
}

/** A move to another area also moves the catches that have no position of their own. */
export function updateTrip(id: string, edits: Partial<TripValues>): Promise<void> {
  return writeDatabase(async (transaction) => {
    const session = await findSession(transaction, id);
    if (!session?.start || !session.end) throw new Error(`No finished session has id=${id}.`);
    const position = getPosition(edits);
    const hasMoved = position && !isInSameArea(position, getPosition(session));
    const areaId = hasMoved ? findKnownAreaId(position) : session.areaId;
    const hasNewArea = areaId !== session.areaId;
    const {
      start = session.start,
      end = session.end,
      tackleChanges = session.tackleChanges,
    } = edits;
    await updateRecord(transaction, "sessions", id, {
      ...edits,
      areaId,
      pauses: clipPauses(session.pauses, start, end),
      tackleChanges: extendFirstTackle(tackleChanges, session.start, start),
      conditions: hasNewArea ? [] : clipConditions(session.conditions, start, end),
    });
    if (!position || !hasNewArea) return;
    for (const record of await selectSessionCatches(transaction, id)) {
      if (record.lat === null) await applyEdits(transaction, record, position);
    }
  });
}

export function deleteTrip(id: string): Promise<void> {
  return writeDatabase((transaction) => deleteRecord(transaction, "sessions", id));
}
