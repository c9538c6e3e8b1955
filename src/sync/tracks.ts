import { eq } from "drizzle-orm";

import type { TrackPoint } from "@/api/generated";
import type { Reader, Transaction } from "@/database/Database";
import { bufferedTrackPoints, trackChunks } from "@/sessions/tables";
import { createRecord } from "@/sync/records";

const CHUNK_POINT_COUNT = 60;

function selectBufferedPoints(reader: Reader, sessionId: string): Promise<TrackPoint[]> {
  const { lat, lon, t } = bufferedTrackPoints;
  return reader
    .select({ lat, lon, t })
    .from(bufferedTrackPoints)
    .where(eq(bufferedTrackPoints.sessionId, sessionId))
    .orderBy(t);
}

/** Stores `points` at once. They are synced in chunks, so that a fix does not cause a request. */
export async function appendTrackPoints(
  transaction: Transaction,
  sessionId: string,
  points: TrackPoint[],
): Promise<void> {
  for (const { lat, lon, t } of points) {
    await transaction
      .insert(bufferedTrackPoints)
      .values({ sessionId, lat, lon, t: Math.round(t) })
      .onConflictDoNothing();
  }
  const bufferedPoints = await selectBufferedPoints(transaction, sessionId);
  if (bufferedPoints.length >= CHUNK_POINT_COUNT) await flushTrackPoints(transaction, sessionId);
}

/** Moves the buffered points into chunks. Call it when a recording pauses or stops. */
export async function flushTrackPoints(transaction: Transaction, sessionId: string): Promise<void> {
  const bufferedPoints = await selectBufferedPoints(transaction, sessionId);
  for (let index = 0; index < bufferedPoints.length; index += CHUNK_POINT_COUNT) {
    const points = bufferedPoints.slice(index, index + CHUNK_POINT_COUNT);
    await createRecord(transaction, "trackChunks", { sessionId, points });
  }
  await transaction.delete(bufferedTrackPoints).where(eq(bufferedTrackPoints.sessionId, sessionId));
}

export async function selectTrack(reader: Reader, sessionId: string): Promise<TrackPoint[]> {
  const chunks = await reader
    .select()
    .from(trackChunks)
    .where(eq(trackChunks.sessionId, sessionId));
  const bufferedPoints = await selectBufferedPoints(reader, sessionId);
  const points = [...chunks.flatMap((chunk) => chunk.points), ...bufferedPoints];
  return points.sort((first, second) => first.t - second.t);
}
