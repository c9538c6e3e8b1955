import { range as createRange } from "d3-array";

import type { TideTable } from "@/api/generated";
import { createCurveGeometry, sliceCurvePoints, type TimeRange } from "@/tides/curveGeometry";
import { findDayAt } from "@/tides/tableLookup";
import { CURVE_SIZE, type EntryCurve, type EntryPoint } from "@/widgets/timelineEntry";

const FRAME = { width: CURVE_SIZE, height: CURVE_SIZE, padding: 16 };
const SEGMENT_COUNT = 50;

function projectDay(table: TideTable, day: TimeRange, window: TimeRange | null) {
  const samples = sliceCurvePoints(table, day);
  if (samples.length < 2 || !findDayAt(table, day.start)) return null;
  const { getX, getY, getHeight } = createCurveGeometry(samples, day, FRAME);
  const projectTime = (time: number): EntryPoint => [
    Math.round(getX(time) * 10) / 10,
    Math.round(CURVE_SIZE - getY(getHeight(time))),
  ];
  const stepMs = (day.end - day.start) / SEGMENT_COUNT;
  const projectRange = ({ start, end }: TimeRange) =>
    [...createRange(start, end, stepMs), end].map(projectTime);
  return {
    projectTime,
    points: projectRange(day),
    windowPoints: window ? projectRange(window) : [],
  };
}

/** The returned function projects each day once, and gives undefined for one without heights. */
export function createCurveBuilder(table: TideTable | undefined) {
  const projections = new Map<string, ReturnType<typeof projectDay>>();
  return (day: TimeRange, window: TimeRange | null, time: number): EntryCurve | undefined => {
    const key = `${day.start}:${window?.start}`;
    if (table && !projections.has(key)) projections.set(key, projectDay(table, day, window));
    const projection = projections.get(key);
    if (!projection) return undefined;
    const { projectTime, points, windowPoints } = projection;
    return {
      points,
      windowPoints,
      currentPoint: time >= day.start ? projectTime(time) : undefined,
    };
  };
}

export type CurveBuilder = ReturnType<typeof createCurveBuilder>;
