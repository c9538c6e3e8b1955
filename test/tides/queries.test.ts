import { waitFor } from "@testing-library/react-native";

import { accountState } from "@/account/accountState";
import { queryClient } from "@/api/queryClient";
import { writeDatabase } from "@/database/accountStorage";
import { createRecord } from "@/sync/records";
import { buildArea, buildUser } from "@/test/account/factories";
import { api, services } from "@/test/environment";
import { buildMarker, buildStation, buildTideTable } from "@/test/tides/factories";
import { createTideTableQuery } from "@/tides/queries";
import { chooseStation, getChosenStationId } from "@/tides/stationChoice";
import { AWAY_TABLE_LIMIT, findStoredTable } from "@/tides/storedTables";

const AREA_ID = buildArea().id;

/** Loads the table as the app does after a restart. */
function loadTable(stationId?: string, areaId = AREA_ID) {
  queryClient.clear();
  return queryClient.fetchQuery(createTideTableQuery(areaId, stationId));
}

beforeEach(() => {
  Object.assign(accountState, { user: buildUser(), homeArea: buildArea() });
  services.clock.setTime("2027-05-17T12:00Z");
  api.setResponder("GET /tides", ({ query }) => ({
    data: buildTideTable({ firstDate: query.from }),
  }));
});

test("downloads 366 days from the first of the month", async () => {
  await loadTable();

  expect(api.requests[0].query).toEqual({ areaId: AREA_ID, from: "2027-05-01", days: "366" });
});

test("reads the stored table without a request, by default and by its station id", async () => {
  const table = await loadTable();

  expect(await loadTable()).toEqual(table);
  expect(await loadTable(buildStation().id)).toEqual(table);
  expect(api.requests).toHaveLength(1);
});

test("returns last month's table at once and renews it in the background", async () => {
  await loadTable();
  services.clock.setTime("2027-06-05T12:00Z");

  expect((await loadTable()).days[0].date).toBe("2027-05-01");
  await waitFor(async () =>
    expect((await findStoredTable(AREA_ID))?.days[0].date).toBe("2027-06-01"),
  );
});

test("keeps last month's table when the renewal fails", async () => {
  await loadTable();
  services.clock.setTime("2027-06-05T12:00Z");
  api.setError("GET /tides", 503, "unavailable");

  expect((await loadTable()).days[0].date).toBe("2027-05-01");
});

test("does not return a table that has ended", async () => {
  await loadTable();
  services.clock.setTime("2028-06-05T12:00Z");
  api.setError("GET /tides", 503, "unavailable");

  await expect(loadTable()).rejects.toThrow("503");
});

test("reverts to the default station when the server no longer has the chosen one", async () => {
  chooseStation(AREA_ID, "test/removed");
  api.setError("GET /tides", 400, "unknown_station");

  await expect(loadTable("test/removed")).rejects.toThrow("400");

  expect(getChosenStationId(AREA_ID)).toBeUndefined();
});

test("evicts the oldest table of another area, and never the home area's", async () => {
  await loadTable();

  for (let index = 0; index <= AWAY_TABLE_LIMIT; index++)
    await loadTable(undefined, `away-${index}`);

  expect(await findStoredTable("away-0")).toBeNull();
  expect(await findStoredTable("away-1")).not.toBeNull();
  expect(await findStoredTable(AREA_ID)).not.toBeNull();
});

test("never evicts the table of a marker", async () => {
  await writeDatabase((transaction) =>
    createRecord(transaction, "heightMarkers", buildMarker({ areaId: "away-0" })),
  );

  for (let index = 0; index <= AWAY_TABLE_LIMIT + 1; index++)
    await loadTable(undefined, `away-${index}`);

  expect(await findStoredTable("away-0")).not.toBeNull();
  expect(await findStoredTable("away-1")).toBeNull();
});
