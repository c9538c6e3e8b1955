import { and, desc, eq, gt } from "drizzle-orm";

import { selectSessionCatches } from "@/catches/queries";
import type { Reader } from "@/database/Database";
import { sessions } from "@/sessions/tables";

/** Two phones that were offline can each have started one. The later session comes first. */
export async function findRecordingSession(reader: Reader) {
  const rows = await reader
    .select()
    .from(sessions)
    .where(eq(sessions.status, "recording"))
    .orderBy(desc(sessions.start))
    .limit(1);
  return rows.at(0) ?? null;
}

/** The running session with its catches, newest first. */
export async function findRecording(reader: Reader) {
  const session = await findRecordingSession(reader);
  return session && { session, catches: await selectSessionCatches(reader, session.id) };
}

export type Recording = NonNullable<Awaited<ReturnType<typeof findRecording>>>;

/** The earliest planned session that ends after `time`. */
export async function findNextPlan(reader: Reader, time: string) {
  const rows = await reader
    .select()
    .from(sessions)
    .where(and(eq(sessions.status, "planned"), gt(sessions.plannedEnd, time)))
    .orderBy(sessions.plannedStart)
    .limit(1);
  return rows.at(0) ?? null;
}
