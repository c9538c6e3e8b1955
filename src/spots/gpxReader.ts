import { XMLParser } from "fast-xml-parser";

import type { Position } from "@/map/camera";
import { formatCoordinates, isValidPosition } from "@/spots/coordinates";
import { MAX_NAME_LENGTH } from "@/spots/markLimits";
import { parseDecimal } from "@/units/parseDecimal";

type Waypoint = Position & { name: string };
type GpxErrorCode =
  "tooLarge" | "tooManyWaypoints" | "encoding" | "notGpx" | "damaged" | "onlyRoutes" | "empty";

export const MAX_FILE_SIZE_MB = 10;
export const MAX_WAYPOINT_COUNT = 2000;

export class GpxError extends Error {
  constructor(readonly code: GpxErrorCode) {
    super(`The GPX file was rejected with code=${code}.`);
  }
}

type XmlElement = Record<string, unknown>;

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  removeNSPrefix: true,
  parseTagValue: false,
  // Also decodes numeric references such as &#233;.
  htmlEntities: true,
  isArray: (tagName) => tagName === "wpt",
  stopNodes: ["gpx.trk", "gpx.rte"],
});

function parseRoot(text: string): XmlElement {
  if (text.trim() === "") throw new GpxError("empty");
  if (!/<(\w+:)?gpx\b/.test(text.slice(0, 10_000).replaceAll("\0", ""))) {
    throw new GpxError("notGpx");
  }
  // The replacement character and NUL result from decoding Latin-1 or UTF-16 as UTF-8.
  if (/[\uFFFD\0]/.test(text)) throw new GpxError("encoding");
  // GPX has no document type, and its entities could expand without limit.
  if (text.includes("<!ENTITY")) throw new GpxError("damaged");
  try {
    return xmlParser.parse(text.trimStart(), true).gpx || {};
  } catch {
    throw new GpxError("damaged");
  }
}

const getText = (value: unknown) =>
  typeof value === "string" ? value.replace(/[\s\p{Cc}]+/gu, " ").trim() : "";

function readWaypoint(element: XmlElement): Waypoint[] {
  const position = {
    lat: parseDecimal(getText(element["@_lat"])) ?? NaN,
    lon: parseDecimal(getText(element["@_lon"])) ?? NaN,
  };
  if (!isValidPosition(position)) return [];
  const name =
    [element.name, element.desc, element.cmt].map(getText).find(Boolean) ??
    formatCoordinates(position);
  return [{ ...position, name: [...name].slice(0, MAX_NAME_LENGTH).join("").trim() }];
}

/** `invalidCount` counts the waypoints without a valid position. Throws `GpxError`. */
export function readGpxWaypoints(text: string): { waypoints: Waypoint[]; invalidCount: number } {
  const root = parseRoot(text);
  const elements = (root.wpt ?? []) as XmlElement[];
  if (elements.length > MAX_WAYPOINT_COUNT) throw new GpxError("tooManyWaypoints");
  if (elements.length === 0) throw new GpxError(root.rte || root.trk ? "onlyRoutes" : "empty");
  const waypoints = elements.flatMap(readWaypoint);
  return { waypoints, invalidCount: elements.length - waypoints.length };
}
