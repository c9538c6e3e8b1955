/** Reduces a double high water, a double low water or a stand to its highest or lowest extreme. */
import { millisecondsInHour } from "date-fns/constants";

import type { TideExtreme } from "@/api/generated";
import type { TimeRange } from "@/tides/curveGeometry";
import { selectEventsInRange } from "@/tides/tableLookup";

/** The smaller tide of a mixed regime lasts longer, and keeps its high and low water. */
const MAX_REVERSAL_DURATION_MS = 4 * millisecondsInHour;
/** The flood of an estuary can be as short, but it is as large as the adjacent ebbs. */
const MAX_REVERSAL_RANGE_RATIO = 0.5;

/** Whether the rise or fall from `extremes[index]` only interrupts a larger fall or rise. */
function isMinorReversal(extremes: TideExtreme[], index: number): boolean {
  if (index < 1 || index + 2 >= extremes.length) return false;
  const [previous, start, end, next] = extremes.slice(index - 1, index + 3);
  const rangeBeforeM = Math.abs(start.heightM - previous.heightM);
  const rangeM = Math.abs(end.heightM - start.heightM);
  const rangeAfterM = Math.abs(next.heightM - end.heightM);
  return (
    Date.parse(end.time) - Date.parse(start.time) < MAX_REVERSAL_DURATION_MS &&
    rangeM < rangeBeforeM &&
    rangeM <= rangeAfterM &&
    rangeM < MAX_REVERSAL_RANGE_RATIO * Math.max(rangeBeforeM, rangeAfterM)
  );
}

/** One high and one low water per tide within `range`. Pass all the `extremes` of a table. */
export function selectPrincipalExtremes(extremes: TideExtreme[], range: TimeRange): TideExtreme[] {
  return selectEventsInRange(extremes, range).filter((extreme) => {
    const index = extremes.indexOf(extreme);
    return !isMinorReversal(extremes, index - 1) && !isMinorReversal(extremes, index);
  });
}
