import { XMLParser } from "fast-xml-parser";
import { parse } from "papaparse";

import { writeDatabase } from "@/database/accountStorage";
import { buildCsv } from "@/logbook/csvExport";
import { exportLogbook } from "@/logbook/exportLogbook";
import { appendTrackPoints } from "@/sync/tracks";
import { services } from "@/test/environment";
import { storeTrip } from "@/test/logbook/factories";
import { signIn } from "@/test/renderApp";

beforeEach(() => signIn());

async function exportCsvRows() {
  await exportLogbook("csv");
  const content = String(services.sharing.sharedFiles[0].content);
  return parse<Record<string, string>>(content, { header: true }).data;
}

async function exportGpxDocument(sessionId?: string) {
  await exportLogbook("gpx", sessionId);
  const content = String(services.sharing.sharedFiles[0].content);
  return new XMLParser({ ignoreAttributes: false, attributeNamePrefix: "" }).parse(content).gpx;
}

test("an empty logbook opens no share sheet", async () => {
  expect(await exportLogbook("csv")).toBe(false);
  expect(services.sharing.sharedFiles).toEqual([]);
});

test("CSV has a row for each confirmed catch and each blank trip", async () => {
  await storeTrip({}, [{ weightKg: 3.5, lat: 50.7, lon: -1.1 }, { isDraft: true }]);
  await storeTrip({ start: "2026-05-17T06:00:00.000Z", end: "2026-05-17T07:00:00.000Z" });

  expect(await exportCsvRows()).toMatchObject([
    {
      species: "European bass",
      catch_time: "2026-05-16 08:10:00",
      weight_kg: "3.5",
      longitude: "-1.1",
    },
    { species: "", quantity: "0", fishing_minutes: "60" },
  ]);
});

test.each(["=1+1", "+44", "-2", "@SUM(A1)", " =1", "=1\n+1"])("%p stays text", async (text) => {
  await storeTrip({ spotName: text }, [{ notes: text }]);

  expect(await exportCsvRows()).toMatchObject([{ spot: `'${text}`, catch_notes: `'${text}` }]);
});

test("CSV keeps separators, quotes and line breaks in a cell", async () => {
  const notes = 'Rough, "très"\nrough';
  await storeTrip({}, [{ notes }]);

  expect(await exportCsvRows()).toMatchObject([{ catch_notes: notes }]);
});

test("CSV has semicolons and decimal commas for a French spreadsheet", async () => {
  const { catches, ...session } = await storeTrip({}, [
    { weightKg: 3.5, lat: 48.33, lon: -4.77, technique: "bottom-fishing", notes: "-1,5+A1" },
  ]);

  const content = buildCsv([{ session, catches }], "fr", ",");

  expect(parse(content, { header: true, delimiter: ";" }).data).toMatchObject([
    {
      weight_kg: "3,5",
      longitude: "-4,77",
      technique: "Pêche à la calée",
      catch_notes: "'-1,5+A1",
    },
  ]);
});

test("GPX has the waypoints and the track of the requested trip", async () => {
  await storeTrip({}, [{ lat: 1, lon: 1 }]);
  const { id } = await storeTrip({}, [{ lat: 50.7, lon: 1e-7 }, {}]);
  await writeDatabase((transaction) =>
    appendTrackPoints(transaction, id, [{ lat: 50.7, lon: -1, t: 0 }]),
  );

  expect(await exportGpxDocument(id)).toMatchObject({
    wpt: { lat: "50.700000", lon: "0.000000", name: "European bass" },
    trk: { trkseg: { trkpt: { lon: "-1.000000", time: "1970-01-01T00:00:00.000Z" } } },
  });
});

test("GPX escapes markup and drops control characters", async () => {
  await storeTrip({}, [{ lat: 1, lon: 1, notes: "<b>Tom & Jo</b>\u0007" }]);

  expect((await exportGpxDocument()).wpt.desc).toBe("<b>Tom & Jo</b>");
});
