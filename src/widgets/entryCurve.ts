import { range as createRange } from "d3-array";

import type { TideTable } from "@/api/generated";
import { createCurveGeometry, sliceCurvePoints, type TimeRange } from "@/tides/curveGeometry";
import { findDayAt } from "@/tides/tableLookup";
import { CURVE_SIZE, type EntryCurve, type EntryPoint } from "@/widgets/timelineEntry";

const FRAME = { width: CURVE_SIZE, height: CURVE_SIZE, padding: 16 };
const SEGMENT_COUNT = 50;

/** Undefined when `table` has no heights for `day`. */
export function buildEntryCurve(
  table: TideTable,
  day: TimeRange,
  window: TimeRange | null,
  currentTime: number,
): EntryCurve | undefined {
  const samples = sliceCurvePoints(table, day);
  if (samples.length < 2 || !findDayAt(table, day.start)) return undefined;
  const { getX, getY, getHeight } = createCurveGeometry(samples, day, FRAME);
  const projectTime = (time: number): EntryPoint => [
    Number(getX(time).toFixed(1)),
    Math.round(CURVE_SIZE - getY(getHeight(time))),
  ];
  const stepMs = (day.end - day.start) / SEGMENT_COUNT;
  const projectRange = ({ start, end }: TimeRange) =>
    [...createRange(start, end, stepMs), end].map(projectTime);
  return {
    points: projectRange(day),
    windowPoints: window ? projectRange(window) : [],
    currentPoint: currentTime >= day.start ? projectTime(currentTime) : undefined,
  };
}
