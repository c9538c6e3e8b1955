import { fireEvent, screen, waitFor } from "expo-router/testing-library";

import { readDatabase, writeDatabase } from "@/database/accountStorage";
import { createRecord } from "@/sync/records";
import { buildArea } from "@/test/account/factories";
import { api, services } from "@/test/environment";
import { renderApp, signIn } from "@/test/renderApp";
import { buildMarker, buildStation, buildTideTable, parseLocalTime } from "@/test/tides/factories";
import { selectAreaMarkers } from "@/tides/markerQueries";
import { getChosenStationId } from "@/tides/stationChoice";

const AREA_ID = buildArea().id;
const BOURNEMOUTH = buildStation({
  id: "test/bournemouth",
  name: "Bournemouth",
  distanceKm: 60,
  isApproximate: true,
  isDefault: false,
});

const readMarkers = () => readDatabase((reader) => selectAreaMarkers(reader, AREA_ID));
const storeMarker = (overrides = {}) =>
  writeDatabase((transaction) =>
    createRecord(transaction, "heightMarkers", buildMarker(overrides)),
  );
const pressButton = async (name: string) =>
  fireEvent.press(await screen.findByRole("button", { name }));

beforeEach(async () => {
  await signIn();
  services.clock.setTime("2027-05-17T13:00+01:00");
  api.setResponse("GET /tide-stations", { stations: [buildStation(), BOURNEMOUTH] });
  api.setResponder("GET /tides", ({ query }) => ({
    data: buildTideTable({ station: query.stationId === BOURNEMOUTH.id ? BOURNEMOUTH : undefined }),
  }));
});

test("marking the water level stores the current height with its station and datum", async () => {
  await renderApp("/tides/markers");

  await pressButton("Mark the water level now");
  fireEvent.changeText(await screen.findByLabelText("Name"), " Causeway ");
  await pressButton("Save");

  await waitFor(() => expect(screen).toHavePathname("/tides/markers"));
  expect(await readMarkers()).toMatchObject([
    { name: "Causeway", heightM: 1.27, stationId: "test/portsmouth", datum: "CD" },
  ]);
});

test("an invalid form names each cause and stores nothing", async () => {
  await renderApp("/tides/marker");

  fireEvent.changeText(await screen.findByLabelText("Tide height"), "210");
  await pressButton("Save");

  expect(screen.getByText("Give the marker a name.")).toBeOnTheScreen();
  expect(screen.getByText("Enter a height from -5 m to 20 m.")).toBeOnTheScreen();
  expect(await readMarkers()).toEqual([]);
});

test("switching the alarm on asks for permission and schedules the notification", async () => {
  const { id } = await storeMarker({ isAlarmOn: false });
  await renderApp(`/tides/marker?id=${id}`);

  fireEvent(await screen.findByLabelText("Leave-by alarm"), "valueChange", true);
  await pressButton("Save");

  await waitFor(() => expect(services.notifications.scheduled.size).toBeGreaterThan(0));
  expect([...services.notifications.scheduled.values()][0].time).toBe(
    parseLocalTime("05-17T13:30"),
  );
  expect(services.notifications.permission.state).toBe("granted");
});

test("says that the alarm cannot sound when notifications are denied", async () => {
  services.notifications.permission.state = "denied";
  await storeMarker();

  await renderApp("/tides/markers");

  expect(await screen.findByText("Enable in system settings")).toBeOnTheScreen();
});

test("the banner says to leave now once the deadline has passed", async () => {
  await storeMarker({ marginMinutes: 90 });

  await renderApp("/tides/markers");

  expect(await screen.findByText("Gully: leave now")).toBeOnTheScreen();
});

test("a marker of another station is timed on that station's curve, and says so", async () => {
  await storeMarker({ stationId: BOURNEMOUTH.id, isAlarmOn: false });

  await renderApp("/tides/markers");

  expect(await screen.findByText("Dry until 14:00 Set on the Bournemouth gauge")).toBeOnTheScreen();
});

test("deleting a marker cancels its notifications", async () => {
  const { id } = await storeMarker();
  await renderApp(`/tides/marker?id=${id}`);
  await waitFor(() => expect(services.notifications.scheduled.size).toBeGreaterThan(0));

  await pressButton("Delete marker");

  await waitFor(() => expect(services.notifications.scheduled.size).toBe(0));
});

test("choosing a distant station says that its times are approximate", async () => {
  await renderApp("/tides/stations");

  fireEvent.press(await screen.findByText("Bournemouth"));

  await waitFor(() => expect(getChosenStationId(AREA_ID)).toBe(BOURNEMOUTH.id));
  expect(screen.getByText(/Times are approximate/)).toBeOnTheScreen();
});

test("the summary of a distant station includes the navigation warning", async () => {
  api.setResponse("GET /tides", buildTideTable({ station: BOURNEMOUTH }));

  await renderApp("/tides");

  expect(await screen.findByText(/Times are approximate.*Not for navigation/)).toBeOnTheScreen();
});

test("a station whose tides cannot be downloaded is not chosen", async () => {
  api.setError("GET /tides", 503, "unavailable");
  await renderApp("/tides/stations");

  fireEvent.press(await screen.findByText("Bournemouth"));

  expect(await screen.findByText("That didn’t work. Please try again.")).toBeOnTheScreen();
  expect(getChosenStationId(AREA_ID)).toBeUndefined();
});
