import type { FishingWindow } from "@/api/generated";
import type { IncomingFile } from "@/services/sharing";
import type { MySpot } from "@/spots/queries";
import { buildMapSpot } from "@/test/map/factories";

export function buildMark(fields: Partial<MySpot> = {}): MySpot {
  return { ...buildMapSpot(), type: "mark", areaId: "area", version: 1, ...fields };
}

export function buildWindow(start: string, score: number): FishingWindow {
  return {
    start,
    end: new Date(Date.parse(start) + 2 * 3_600_000).toISOString(),
    utcOffsetMinutes: 0,
    score,
    result: "go",
    tideStage: "flood",
    weatherCoverage: "complete",
    weatherRunTime: null,
    isSample: false,
  };
}

export function buildFile(text: string): IncomingFile {
  return { name: "marks.gpx", byteCount: Buffer.byteLength(text), readText: async () => text };
}

export function buildGpxText(waypointCount: number): string {
  const waypoints = Array.from(
    { length: waypointCount },
    (_, index) => `<wpt lat="${50 + index / 1e4}" lon="-1"><name>Rock &amp; ${index}</name></wpt>`,
  );
  return `<gpx>${waypoints.join("")}</gpx>`;
}
