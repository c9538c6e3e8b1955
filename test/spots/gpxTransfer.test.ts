import { readFileSync } from "node:fs";

import { readDatabase } from "@/database/accountStorage";
import { readGpxWaypoints } from "@/spots/gpxReader";
import { exportGpx, importGpx } from "@/spots/gpxTransfer";
import { selectMarks } from "@/spots/queries";
import { services } from "@/test/environment";
import { signIn } from "@/test/renderApp";
import { buildFile, buildGpxText } from "@/test/spots/factories";

beforeEach(() => signIn());

test("imported waypoints become private marks", async () => {
  await importGpx(buildFile(buildGpxText(1)));

  expect(await readDatabase(selectMarks)).toMatchObject([
    { name: "Rock & 0", lat: 50, lon: -1, isPrivate: true },
  ]);
});

test("a second import adds only the new waypoints", async () => {
  await importGpx(buildFile(buildGpxText(2)));

  const counts = await importGpx(buildFile(buildGpxText(3)));

  expect(counts).toEqual({ addedCount: 1, duplicateCount: 2, invalidCount: 0 });
});

test("a waypoint that a plotter rounded is a duplicate within one file", async () => {
  const text = `<gpx><wpt lat="50.123456" lon="-1"/><wpt lat="50.12345" lon="-1"/></gpx>`;

  expect(await importGpx(buildFile(text))).toMatchObject({ addedCount: 1, duplicateCount: 1 });
});

test("a file over the size limit is not read", async () => {
  const file = { name: "tracks.gpx", byteCount: 10_000_001, readText: jest.fn() };

  await expect(importGpx(file)).rejects.toMatchObject({ code: "tooLarge" });
  expect(file.readText).not.toHaveBeenCalled();
});

test("an export has the names and positions that were imported", async () => {
  await importGpx(buildFile(buildGpxText(2)));

  await exportGpx();

  const exportedText = String(services.sharing.sharedFiles[0].content);
  expect(readGpxWaypoints(exportedText)).toEqual(readGpxWaypoints(buildGpxText(2)));
});

const DATASET_DIR = process.env.DATASET_DIR;

(DATASET_DIR ? describe : describe.skip)("files from plotters and apps (need DATASET_DIR)", () => {
  const readSample = (name: string) =>
    buildFile(readFileSync(`${DATASET_DIR}/gpx/${name}.gpx`, "utf8"));

  test.each([
    ["garmin_basecamp", 2],
    ["gpsbabel_unicode_1_0", 6],
    ["gpsvisualizer_bom", 1],
    ["navico_zeus2_waypoint", 1],
    ["opencpn_waypoint", 1],
  ])("%s adds %i marks once", async (name, addedCount) => {
    expect(await importGpx(readSample(name))).toMatchObject({ addedCount, invalidCount: 0 });
    expect(await importGpx(readSample(name))).toMatchObject({ addedCount: 0 });
  });

  test("a Navionics route is rejected for having no waypoints", async () => {
    const file = readSample("navionics_route");

    await expect(importGpx(file)).rejects.toMatchObject({ code: "onlyRoutes" });
  });
});
