import { millisecondsInWeek } from "date-fns/constants";

import { findSession } from "@/catches/queries";
import { writeDatabase } from "@/database/accountStorage";
import { createRecord, updateRecord } from "@/sync/records";
import type { Row } from "@/sync/syncedTables";

export type PlanValues = Pick<
  Row<"sessions">,
  "spotId" | "spotName" | "areaId" | "lat" | "lon" | "mode" | "notes" | "utcOffsetMinutes"
> & { plannedStart: string; plannedEnd: string };

export function validatePlanTimes(
  { plannedStart, plannedEnd }: Pick<PlanValues, "plannedStart" | "plannedEnd">,
  currentTime: number,
): "endBeforeStart" | "past" | "tooLong" | null {
  const [start, end] = [Date.parse(plannedStart), Date.parse(plannedEnd)];
  if (end <= start) return "endBeforeStart";
  if (end <= currentTime) return "past";
  return end - start > millisecondsInWeek ? "tooLong" : null;
}

export function createPlan(values: PlanValues): Promise<Row<"sessions">> {
  return writeDatabase((transaction) =>
    createRecord(transaction, "sessions", { ...values, status: "planned" }),
  );
}

export function updatePlan(id: string, edits: Partial<PlanValues>): Promise<void> {
  return writeDatabase((transaction) => updateRecord(transaction, "sessions", id, edits));
}

/** Does nothing when the plan has been started meanwhile, as another phone can do. */
export function cancelPlan(id: string): Promise<void> {
  return writeDatabase(async (transaction) => {
    if ((await findSession(transaction, id))?.status !== "planned") return;
    await updateRecord(transaction, "sessions", id, { status: "cancelled" });
  });
}
