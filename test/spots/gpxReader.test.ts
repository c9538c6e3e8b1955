import { MAX_WAYPOINT_COUNT, readGpxWaypoints } from "@/spots/gpxReader";
import { buildGpxText } from "@/test/spots/factories";

const wrapWaypoint = (content: string) =>
  `<gpx><wpt lat="50.81" lon="-1.09">${content}</wpt></gpx>`;

test.each([
  ["<name>007</name>", "007"],
  ["<name>Caf&#233; &amp; pier</name>", "Café & pier"],
  ["<name><![CDATA[<b>Gully</b>]]></name>", "<b>Gully</b>"],
  ["<name>\r\n  Outer\r\n  bank </name>", "Outer bank"],
  ["<name/><desc>Ledge</desc>", "Ledge"],
  ["", "50°48.600'N 001°05.400'W"],
  [`<name>${"🐟".repeat(70)}</name>`, "🐟".repeat(60)],
])("names the waypoint %j", (content, expectedName) => {
  expect(readGpxWaypoints(wrapWaypoint(content)).waypoints[0].name).toBe(expectedName);
});

test("reads a byte order mark, a namespace prefix and decimal commas", () => {
  const text = `\uFEFF\n<?xml version="1.0"?><g:gpx xmlns:g="urn:gpx"><g:wpt lat="50,81" lon="-1,09"/></g:gpx>`;

  expect(readGpxWaypoints(text).waypoints).toMatchObject([{ lat: 50.81, lon: -1.09 }]);
});

test("counts the waypoints without a valid position", () => {
  const text = `<gpx><wpt/><wpt lat="" lon="1"/><wpt lat="91" lon="1"/><wpt lat="1" lon="1"/></gpx>`;

  expect(readGpxWaypoints(text)).toMatchObject({ waypoints: [{ lat: 1 }], invalidCount: 3 });
});

test("reads a file with the maximum number of waypoints", () => {
  expect(readGpxWaypoints(buildGpxText(MAX_WAYPOINT_COUNT)).waypoints).toHaveLength(
    MAX_WAYPOINT_COUNT,
  );
});

test.each([
  ["empty", ""],
  ["notGpx", "<kml><Placemark/></kml>"],
  ["empty", "<gpx/>"],
  ["onlyRoutes", `<gpx><rte><rtept lat="1" lon="1"/></rte></gpx>`],
  ["onlyRoutes", `<gpx><trk><trkseg/></trk></gpx>`],
  ["damaged", wrapWaypoint("<name>Gully</name>").slice(0, -12)],
  ["damaged", `<!DOCTYPE gpx [<!ENTITY a "b">]>${wrapWaypoint("<name>&a;</name>")}`],
  ["damaged", wrapWaypoint("<a>".repeat(500) + "</a>".repeat(500))],
  ["encoding", Buffer.from(wrapWaypoint("<name>Café</name>"), "latin1").toString()],
  ["encoding", Buffer.from(wrapWaypoint(""), "utf16le").toString()],
  ["tooManyWaypoints", buildGpxText(MAX_WAYPOINT_COUNT + 1)],
])("rejects a file with code %s (case %#)", (code, text) => {
  expect(() => readGpxWaypoints(text)).toThrow(`code=${code}`);
});
