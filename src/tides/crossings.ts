/** When the tide covers and uncovers a height. Times are milliseconds since the Unix epoch. */
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

import type { TideTable } from "@/api/generated";
import type { TimeRange } from "@/tides/curveGeometry";
import { createHeightInterpolator } from "@/tides/tableLookup";
import type { HeightMarker } from "@/tides/tables";

interface Crossing {
  time: number;
  type: "cover" | "uncover";
}

interface Departure {
  deadline: number;
  coverTime: number;
}

const STEP_MS = 5 * millisecondsInMinute;
/** Longer than a spring-neap cycle, so it includes the next tide that reaches a high marker. */
export const LOOKAHEAD_DAYS = 16;

/** Times are rounded down to the minute, and do not depend on where `range` starts. */
export function findCrossings(table: TideTable, heightM: number, range: TimeRange): Crossing[] {
  const interpolateHeight = createHeightInterpolator(table);
  const crossings: Crossing[] = [];
  for (let time = Math.floor(range.start / STEP_MS) * STEP_MS; time < range.end; time += STEP_MS) {
    const before = interpolateHeight(time);
    const after = interpolateHeight(time + STEP_MS);
    if (before === null || after === null || before >= heightM === after >= heightM) continue;
    const exactTime = time + (STEP_MS * (heightM - before)) / (after - before);
    crossings.push({
      time: Math.floor(exactTime / millisecondsInMinute) * millisecondsInMinute,
      type: after > before ? "cover" : "uncover",
    });
  }
  return crossings.filter(({ time }) => time >= range.start && time < range.end);
}

export function findUpcomingCrossings(table: TideTable, heightM: number, time: number): Crossing[] {
  const end = time + LOOKAHEAD_DAYS * millisecondsInDay;
  return findCrossings(table, heightM, { start: time, end });
}

/** Includes a departure whose deadline has passed while the marker is still dry. */
export function listDepartures(
  table: TideTable,
  marker: Pick<HeightMarker, "heightM" | "marginMinutes">,
  time: number,
): Departure[] {
  return findUpcomingCrossings(table, marker.heightM, time)
    .filter(({ type }) => type === "cover")
    .map((crossing) => ({
      deadline: crossing.time - marker.marginMinutes * millisecondsInMinute,
      coverTime: crossing.time,
    }));
}
