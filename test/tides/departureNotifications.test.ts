import { accountState } from "@/account/accountState";
import { queryClient } from "@/api/queryClient";
import { setTaskHandlers } from "@/backgroundTasks";
import { writeDatabase } from "@/database/accountStorage";
import { createRecord } from "@/sync/records";
import { buildArea, buildUser } from "@/test/account/factories";
import { api, services } from "@/test/environment";
import { buildMarker, buildTideTable, parseLocalTime } from "@/test/tides/factories";
import { NOTIFICATION_LIMIT, scheduleDepartureNotifications } from "@/tides/departureNotifications";
import { downloadTable } from "@/tides/storedTables";

const listScheduled = () => [...services.notifications.scheduled.values()];

beforeEach(async () => {
  Object.assign(accountState, { user: buildUser(), homeArea: buildArea() });
  services.clock.setTime("2027-05-17T11:00+01:00");
  api.setResponse("GET /tides", buildTideTable());
  await downloadTable(buildArea().id);
  api.setError("GET /tides", 503, "unavailable");
});

test("schedules the margin before the marker covers, from the stored table", async () => {
  await scheduleDepartureNotifications([buildMarker()]);

  expect(listScheduled()[0]).toMatchObject({
    time: parseLocalTime("05-17T13:30"),
    title: "Gully: leave now",
    body: "The tide covers it at 14:00. Surge and swell can cover it earlier.",
  });
});

test("schedules every tide of the next 16 days, once", async () => {
  await scheduleDepartureNotifications([buildMarker()]);
  await scheduleDepartureNotifications([buildMarker()]);

  expect(listScheduled()).toHaveLength(32);
});

test("replaces the notifications of an edited marker", async () => {
  await scheduleDepartureNotifications([buildMarker()]);
  await scheduleDepartureNotifications([buildMarker({ marginMinutes: 60 })]);

  expect(listScheduled()).toHaveLength(32);
  expect(listScheduled()[0].time).toBe(parseLocalTime("05-17T13:00"));
});

test("cancels only its own notifications when no alarm is left", async () => {
  const channel = { id: "other", name: "Other", isUrgent: false };
  await services.notifications.schedule({ id: "other", title: "", body: "", channel, time: 1 });
  await scheduleDepartureNotifications([buildMarker()]);

  await scheduleDepartureNotifications([]);

  expect(await services.notifications.listScheduledIds()).toEqual(["other"]);
});

test("does not schedule a deadline that has passed", async () => {
  services.clock.setTime("2027-05-17T13:45+01:00");

  await scheduleDepartureNotifications([buildMarker()]);

  expect(listScheduled()[0].time).toBe(parseLocalTime("05-18T01:30"));
});

test("gives the limited slots to the earliest deadlines of all markers", async () => {
  const markers = ["a", "b", "c"].map((id) => buildMarker({ id, name: id }));

  await scheduleDepartureNotifications(markers);

  expect(listScheduled()).toHaveLength(NOTIFICATION_LIMIT);
  expect(listScheduled().filter(({ title }) => title.startsWith("c:"))).toHaveLength(16);
});

test("keeps a marker's notifications when its table cannot be loaded", async () => {
  await scheduleDepartureNotifications([buildMarker()]);
  queryClient.clear();

  await scheduleDepartureNotifications([buildMarker({ stationId: "test/not-stored" })]);

  expect(listScheduled()).toHaveLength(32);
});

test("schedules nothing once the account has signed out", async () => {
  const scheduling = scheduleDepartureNotifications([buildMarker()]);
  accountState.user = null;
  await scheduling;

  expect(listScheduled()).toEqual([]);
});

describe("the periodic background task, with the server unavailable", () => {
  const storeMarker = (overrides = {}) =>
    writeDatabase((transaction) =>
      createRecord(transaction, "heightMarkers", buildMarker(overrides)),
    );

  /** The system starts the app without React and with no table in memory. */
  async function runTaskAt(isoTime: string) {
    services.clock.setTime(isoTime);
    queryClient.clear();
    await services.periodicTask.run();
  }

  beforeEach(() => {
    for (const route of ["GET /verdicts", "GET /forecast", "POST /sync"]) {
      api.setError(route, 503, "unavailable");
    }
    setTaskHandlers(services, Promise.resolve());
  });

  test("moves the 16 days of alarms forward", async () => {
    await storeMarker();
    await runTaskAt("2027-05-17T11:00+01:00");

    await runTaskAt("2027-05-22T11:00+01:00");

    const times = listScheduled().map(({ time }) => time);
    expect([times.length, times[0], times.at(-1)]).toEqual([
      32,
      parseLocalTime("05-22T13:30"),
      parseLocalTime("06-07T01:30"),
    ]);
  });

  test("keeps a due alarm that the system has not delivered yet", async () => {
    await storeMarker();
    await runTaskAt("2027-05-17T11:00+01:00");

    await runTaskAt("2027-05-17T13:35+01:00");

    expect(listScheduled()[0].time).toBe(parseLocalTime("05-17T13:30"));
  });

  test("skips a marker whose alarm is off", async () => {
    await storeMarker({ isAlarmOn: false });

    await runTaskAt("2027-05-17T11:00+01:00");

    expect(listScheduled()).toEqual([]);
  });
});
