import { sum } from "d3-array";

import type { Row } from "@/sync/syncedTables";

type SessionTimes = Pick<Row<"sessions">, "start" | "end" | "pauses">;

export function isPaused({ pauses }: Pick<SessionTimes, "pauses">): boolean {
  return pauses.at(-1)?.end === null;
}

/** The duration without pauses. After an edit of the times, a pause can lie outside them. */
export function computeFishingMs(session: SessionTimes, currentTime: number): number {
  if (!session.start) return 0;
  const start = Date.parse(session.start);
  const end = session.end ? Date.parse(session.end) : currentTime;
  const pausedMs = sum(session.pauses, (pause) => {
    const pauseEnd = pause.end ? Math.min(Date.parse(pause.end), end) : end;
    return Math.max(0, pauseEnd - Math.max(Date.parse(pause.start), start));
  });
  return Math.max(0, end - start - pausedMs);
}
