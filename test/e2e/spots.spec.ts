import { createRecord } from "@/sync/records";
import { SESSION_VALUES } from "@/test/sync/factories";

import type { AppDriver } from "./AppDriver";
import { expect, test } from "./fixtures";
import { createMark, getPins, importGpxText, openMapAt, tapPin, waitForSheet } from "./mapActions";
import { SyncDevice } from "./SyncDevice";

// Each test has its own coast, because fixed weather is shared by all clients of the server.
const OFF_WHITBY = { lat: 54.6, lon: -0.45 };
const CROMER = { lat: 52.933, lon: 1.3 };

async function listServerMarks(app: AppDriver) {
  const { spots } = await app.callApi("GET", "/spots?bbox=-3,50,2,55");
  return spots.filter((spot: { type: string }) => spot.type === "mark");
}

test(
  "a deleted mark leaves the map and My Spots, and its past session keeps the name",
  { tag: "@check-11" },
  async ({ app }) => {
    const { access } = await app.signIn();
    await app.openRoute("/spots");
    await expect(app.getText("Long-press the map to add a mark")).toBeVisible();
    await app.getButton("Open the map").click();
    await app.page.getByTestId("chart").click({ delay: 700, position: { x: 150, y: 450 } });
    await app.page.getByLabel("Name", { exact: true }).fill("The Gully");
    await app.getButton("Save").click();
    await expect.poll(() => listServerMarks(app)).toHaveLength(1);
    const [mark] = await listServerMarks(app);
    const device = await SyncDevice.create(access);
    const session = { ...SESSION_VALUES, spotId: mark.id, spotName: mark.name };
    await device.write((transaction) => createRecord(transaction, "sessions", session));
    await device.sync();

    await tapPin(getPins(app, "The Gully"));
    await waitForSheet(app);
    await app.getButton("Edit").click();
    await app.getButton("Delete mark").click();
    await app.getButton("Delete").click();

    await expect(app.getButton("My Spots")).toBeVisible();
    await expect(getPins(app, "The Gully")).toHaveCount(0);
    await app.getButton("My Spots").click();
    await expect(app.getText("Long-press the map to add a mark")).toBeVisible();
    await expect.poll(() => listServerMarks(app)).toHaveLength(0);
    await device.sync();
    expect(await device.listRows("sessions")).toMatchObject([
      { spotId: null, spotName: "The Gully" },
    ]);
    await app.openRoute("/logbook");
    await expect(app.getText("The Gully")).toBeVisible();
  },
);

test("a mark typed without signal is grey, then red in open water in 40 kn", async ({ app }) => {
  await app.callApi("POST", "/dev/weather", { ...OFF_WHITBY, radiusKm: 40, windKn: 40 });
  await app.signIn(OFF_WHITBY);
  await openMapAt(app, OFF_WHITBY, 12);
  await app.setAirplaneMode(true);

  await createMark(app, "Outer wreck", "54°36.000'N 000°27.000'W");
  await expect(getPins(app, "Outer wreck, My mark, Shelter unknown")).toBeVisible();
  await app.setAirplaneMode(false);

  await expect(getPins(app, "Outer wreck, My mark, Exposed")).toBeVisible();
});

test("a saved spot far from home has its shelter after a restart with no signal", async ({
  app,
}) => {
  await app.callApi("POST", "/dev/weather", { ...CROMER, radiusKm: 25, windKn: 5, swellM: 0.2 });
  await app.signIn({ tier: "pro" });
  const { spots } = await app.callApi("GET", "/spots?bbox=1.28,52.92,1.32,52.95");
  const spot = spots.find(({ type }: { type: string }) => type === "shore");
  await app.openRoute(`/spots/${spot.id}`);
  await expect(app.getText("Access is unverified")).toBeVisible();
  const lastPrefetch = app.page.waitForResponse(/chart-tiles\/12\/206\d\//);
  await app.getButton("Save").click();
  await lastPrefetch;
  await app.setAirplaneMode(true);
  await app.restart();

  await app.openRoute("/spots");
  await app.page.getByTestId("my-spot").click();

  await expect(app.getText(/^Sheltered · \d+$/)).toBeVisible();
});

test("a GPX import reports its counts, and a second import adds nothing", async ({ app }) => {
  const text = `<gpx><wpt lat="50.778" lon="-1.088"><name>Pier</name></wpt><wpt lat="95"/></gpx>`;
  await app.signIn();
  await app.openRoute("/spots");

  await importGpxText(app, text);
  await expect(app.getText("1 added, 1 skipped")).toBeVisible();
  await importGpxText(app, text);

  await expect(app.getText("0 added, 2 skipped")).toBeVisible();
  await expect(app.page.getByTestId("my-spot")).toHaveCount(1);
});

test("deleting a mark from its own screen returns to My Spots", async ({ app }) => {
  await app.signIn();
  await app.openRoute("/spots");
  await createMark(app, "Pier", "50.778, -1.088");
  await app.page.getByTestId("my-spot").click();

  await app.getButton("Edit").click();
  await app.getButton("Delete mark").click();
  await app.getButton("Delete").click();

  await expect(app.getText("Long-press the map to add a mark")).toBeVisible();
});

test("the sheet's Forecast link shows the spot's forecast above its actions", async ({ app }) => {
  await app.signIn({ tier: "pro" });
  const { spots } = await app.callApi("GET", "/spots?bbox=-1.1,50.77,-1.07,50.79");
  await app.openRoute(`/map?lat=${spots[0].lat}&lon=${spots[0].lon}&spotId=${spots[0].id}`);
  await waitForSheet(app);
  const link = app.getButton("Forecast");
  await expect(link).toBeInViewport({ ratio: 1 });

  await link.click();

  await expect(app.getText("Hour by hour")).toBeVisible();
  await expect(app.getButton("Navigate")).toBeInViewport({ ratio: 1 });
});
