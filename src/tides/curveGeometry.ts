import { scaleLinear } from "d3-scale";
import { area, curveMonotoneX, line } from "d3-shape";

import type { TideTable } from "@/api/generated";
import { getDayRange } from "@/tides/tableLookup";

/** Milliseconds since the Unix epoch. */
export interface TimeRange {
  start: number;
  end: number;
}

export interface CurvePoint {
  time: number;
  heightM: number;
}

interface Frame {
  width: number;
  height: number;
  /** The space kept above the highest and below the lowest height. */
  padding: number;
}

/** A smaller tide is drawn flatter, so that 10 cm does not look like a spring tide. */
const MIN_HEIGHT_SPAN_M = 0.6;

export function sliceCurvePoints(table: TideTable, range: TimeRange): CurvePoint[] {
  const firstTime = Date.parse(table.days[0].start);
  const stepMs = table.heightStepMinutes * 60_000;
  const firstIndex = Math.max(0, Math.floor((range.start - firstTime) / stepMs));
  const lastIndex = Math.max(-1, Math.ceil((range.end - firstTime) / stepMs));
  return table.heights
    .slice(firstIndex, lastIndex + 1)
    .map((heightM, index) => ({ time: firstTime + (firstIndex + index) * stepMs, heightM }));
}

export function listNightRanges(table: TideTable, range: TimeRange): TimeRange[] {
  return table.days.flatMap((day) => {
    const { start, end } = getDayRange(day);
    if (end <= range.start || start >= range.end) return [];
    if (!day.sunrise && !day.sunset) return day.isSunUpAtMidday ? [] : [{ start, end }];
    const sunrise = day.sunrise ? Date.parse(day.sunrise) : start;
    const sunset = day.sunset ? Date.parse(day.sunset) : end;
    // In a northern summer the sun can set after midnight.
    if (sunset < sunrise) return [{ start: sunset, end: sunrise }];
    return [
      { start, end: sunrise },
      { start: sunset, end },
    ];
  });
}

/** Projects two or more `points` into `frame`, with `range` across its width. */
export function createCurveGeometry(points: CurvePoint[], range: TimeRange, frame: Frame) {
  const heights = points.map((point) => point.heightM);
  const [lowest, highest] = [Math.min(...heights), Math.max(...heights)];
  const margin = Math.max(0, MIN_HEIGHT_SPAN_M - (highest - lowest)) / 2;
  const getX = scaleLinear([range.start, range.end], [0, frame.width]).clamp(true);
  const getY = scaleLinear(
    [lowest - margin, highest + margin],
    [frame.height - frame.padding, frame.padding],
  );
  const getHeight = scaleLinear(
    points.map((point) => point.time),
    heights,
  ).clamp(true);

  function projectRange({ start, end }: TimeRange): [number, number][] {
    const innerTimes = points.map(({ time }) => time).filter((time) => time > start && time < end);
    return [start, ...innerTimes, end].map((time) => [getX(time), getY(getHeight(time))]);
  }

  return {
    ...frame,
    range,
    getX,
    getY,
    getHeight,
    createLinePath: (part = range) => line().curve(curveMonotoneX)(projectRange(part)) ?? "",
    createAreaPath: (part = range) =>
      area()
        .curve(curveMonotoneX)
        .y1(([, y]) => y)
        .y0(frame.height)(projectRange(part)) ?? "",
  };
}

export type CurveGeometry = ReturnType<typeof createCurveGeometry>;
