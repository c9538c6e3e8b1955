import { XMLBuilder } from "fast-xml-parser";

import type { Position } from "@/map/camera";

/** `time` is in ISO 8601. */
export type GpxPoint = Position & { time?: string; name?: string; description?: string };
export type GpxTrack = { name: string; description?: string; points: GpxPoint[] };

export const GPX_MIME_TYPE = "application/gpx+xml";

const xmlBuilder = new XMLBuilder({ ignoreAttributes: false, format: true });

/** XML 1.0 cannot hold control characters other than white space, even when they are escaped. */
function cleanText(text = ""): string | undefined {
  return text.replace(/[^\t\n\r\x20-\uFFFD]/g, "") || undefined;
}

function buildPoint({ lat, lon, time, name, description }: GpxPoint) {
  // GPX does not allow the exponent that JavaScript writes for a value near zero.
  const attributes = { "@_lat": lat.toFixed(6), "@_lon": lon.toFixed(6) };
  return { ...attributes, time, name: cleanText(name), desc: cleanText(description) };
}

function buildTrack({ name, description, points }: GpxTrack) {
  const trkseg = { trkpt: points.map(buildPoint) };
  return { name: cleanText(name), desc: cleanText(description), trkseg };
}

/** Returns a GPX 1.1 document. */
export function formatGpx(waypoints: GpxPoint[], tracks: GpxTrack[] = []): string {
  return xmlBuilder.build({
    "?xml": { "@_version": "1.0", "@_encoding": "UTF-8" },
    gpx: {
      "@_version": "1.1",
      "@_creator": "Leemark",
      "@_xmlns": "http://www.topografix.com/GPX/1/1",
      wpt: waypoints.map(buildPoint),
      trk: tracks.map(buildTrack),
    },
  });
}
