import { millisecondsInHour } from "date-fns/constants";

import type { RecordedConditions } from "@/api/generated";
import { listCachedConditionHours } from "@/forecast/cachedConditions";
import type { Row } from "@/sync/syncedTables";

type Session = Pick<Row<"sessions">, "areaId" | "start" | "conditions">;

/** The server's limit. */
const MAX_DURATION_MS = 168 * millisecondsInHour;

const getHourTime = (hour: RecordedConditions) => Date.parse(hour.time);

/**
 * Returns the session's saved hours, plus the cached forecast's hours from the one before its
 * start up to `time`. A saved hour is never replaced, and the server fills the gaps on sync.
 */
export function collectConditions(session: Session, time: number): RecordedConditions[] {
  if (!session.areaId || !session.start) return session.conditions;
  const start = Date.parse(session.start);
  const end = Math.min(time, start + MAX_DURATION_MS);
  const savedTimes = new Set(session.conditions.map(getHourTime));
  const newHours = listCachedConditionHours(session.areaId).filter((hour) => {
    const hourTime = getHourTime(hour);
    return hourTime > start - millisecondsInHour && hourTime <= end && !savedTimes.has(hourTime);
  });
  return [...session.conditions, ...newHours].sort(
    (first, second) => getHourTime(first) - getHourTime(second),
  );
}
