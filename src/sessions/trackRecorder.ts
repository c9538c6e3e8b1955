import { snapshot } from "valtio";

import type { TrackPoint } from "@/api/generated";
import { findKnownAreaId } from "@/catches/areas";
import { findSession } from "@/catches/queries";
import { writeDatabase } from "@/database/accountStorage";
import type { Transaction } from "@/database/Database";
import type { LocationFix } from "@/services/location";
import { isPaused } from "@/sessions/fishingTime";
import { collectConditions } from "@/sessions/hourlyConditions";
import { sampleTrackPoints } from "@/sessions/trackSampling";
import { createPersistedState } from "@/state/persistedState";
import { updateRecord } from "@/sync/records";
import type { Row } from "@/sync/syncedTables";
import { appendTrackPoints } from "@/sync/tracks";

/** Names the session whose track this phone records. Other phones of the account only show it. */
export const trackerState = createPersistedState<{
  sessionId: string | null;
  lastPoint: TrackPoint | null;
}>("tracker", "account", { sessionId: null, lastPoint: null });

export function trackSession(sessionId: string): void {
  Object.assign(trackerState, { sessionId, lastPoint: null });
}

/** A session that was started without a position is located at its first point. */
function locateSession(session: Row<"sessions">, { lat, lon }: TrackPoint) {
  if (session.lat !== null) return {};
  const areaId = session.spotId ? session.areaId : findKnownAreaId({ lat, lon });
  return { lat, lon, areaId, ...(areaId !== session.areaId && { conditions: [] }) };
}

async function storePoints(transaction: Transaction, sessionId: string, points: TrackPoint[]) {
  const session = await findSession(transaction, sessionId);
  if (session?.status !== "recording" || !session.start || isPaused(session)) return;
  // A receiver's first fix can be a cached one from before the start or the resume.
  const resumeTime = Date.parse(session.pauses.at(-1)?.end ?? session.start);
  const newPoints = points.filter(({ t }) => t >= resumeTime);
  if (newPoints.length === 0) return;
  await appendTrackPoints(transaction, sessionId, newPoints);
  const location = locateSession(session, newPoints[0]);
  const conditions = collectConditions({ ...session, ...location }, transaction.getTime());
  await updateRecord(transaction, "sessions", sessionId, { ...location, conditions });
}

export async function recordFixes(fixes: LocationFix[]): Promise<void> {
  const { sessionId, lastPoint } = snapshot(trackerState);
  const points = sampleTrackPoints(lastPoint, fixes);
  if (!sessionId || points.length === 0) return;
  trackerState.lastPoint = points[points.length - 1];
  await writeDatabase((transaction) => storePoints(transaction, sessionId, points));
}
