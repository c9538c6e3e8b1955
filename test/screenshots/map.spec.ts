import type { AppDriver } from "../e2e/AppDriver";
import { expect, test } from "../e2e/fixtures";
import { getPins, openMapAt, waitForSheet } from "../e2e/mapActions";
import { captureScreen } from "./captureScreen";

const COASTS = {
  solent: { lat: 50.775, lon: -1.11 },
  brest: { lat: 48.365, lon: -4.49 },
  bergen: { lat: 60.395, lon: 5.3 },
  montauk: { lat: 41.06, lon: -71.93 },
  miami: { lat: 25.765, lon: -80.145 },
  vancouver: { lat: 49.295, lon: -123.14 },
};
const ZOOMS = { region: 7, bay: 10.5, harbour: 13 };

const NETWORK_IDLE_MS = 700;

const pendingRequests = new Set<unknown>();

async function waitForSpots(app: AppDriver) {
  await expect(getPins(app, /./).first()).toBeAttached();
  // Requests start in stages, as stored tiles are read.
  do {
    await expect.poll(() => pendingRequests.size).toBe(0);
    await app.page.waitForTimeout(NETWORK_IDLE_MS);
  } while (pendingRequests.size > 0);
}

test.beforeEach(({ page }) => {
  pendingRequests.clear();
  page.on("request", (request) => pendingRequests.add(request));
  page.on("requestfinished", (request) => pendingRequests.delete(request));
  page.on("requestfailed", (request) => pendingRequests.delete(request));
});

test("coasts at three zoom levels", async ({ app }) => {
  test.skip(test.info().project.name !== "large-light-en", "The geometry is the same in all.");
  test.slow();
  await app.signIn({ tier: "pro" });
  for (const [coast, center] of Object.entries(COASTS)) {
    for (const [scale, zoom] of Object.entries(ZOOMS)) {
      await openMapAt(app, center, zoom);
      await waitForSpots(app);
      await captureScreen(app, `chart-${coast}-${scale}`);
    }
  }
});

test("depth and seabed from imported charts", async ({ app }) => {
  await app.signIn({ tier: "pro", ...COASTS.miami });
  const { spots } = await app.callApi("GET", "/spots?bbox=-80.13,25.73,-80.07,25.8");
  const reef = spots.find(
    (spot: { type: string; depthM: number }) => spot.type === "reef" && spot.depthM,
  );
  test.skip(!reef, "The server has no imported datasets.");
  await openMapAt(app, { lat: 25.765, lon: -80.115 }, 11.5);
  await app.getButton(app.translate("map:layers.title")).click();
  await app.page.getByRole("switch", { name: app.translate("map:layers.seabed") }).click();
  await waitForSpots(app);
  await captureScreen(app, "map-imported-legend");
  await app.getButton(app.translate("common:actions.close")).click();
  await captureScreen(app, "map-imported");

  await app.openRoute(`/map?lat=${reef.lat}&lon=${reef.lon}&spotId=${reef.id}`);
  await waitForSpots(app);
  await captureScreen(app, "map-imported-reef");
});

test("map states", async ({ app }) => {
  const weather = { radiusKm: 25, windKn: 25, windDirDeg: 225 };
  await app.callApi("POST", "/dev/weather", { ...COASTS.solent, ...weather });
  await app.signIn({ tier: "pro" });
  await app.openRoute("/map");
  await waitForSpots(app);
  await captureScreen(app, "map-spots");

  const { spots } = await app.callApi("GET", "/spots?bbox=-1.17,50.72,-1.13,50.745");
  await app.openRoute(`/map?lat=${spots[0].lat}&lon=${spots[0].lon}&zoom=11&spotId=${spots[0].id}`);
  await waitForSpots(app);
  await waitForSheet(app);
  await captureScreen(app, "map-selected");

  await app.getButton(app.translate("map:layers.title")).click();
  await app.page.getByRole("switch", { name: app.translate("map:layers.seabed") }).click();
  await captureScreen(app, "map-layers");

  await app.getButton(app.translate("common:actions.close")).click();
  await app.getButton(app.translate("map:filter.now")).click();
  await app.getButton(new RegExp(`^${app.translate("map:time.now")} ·`)).click();
  await app.getButton(app.translate("map:time.nextDay")).click();
  await waitForSpots(app);
  await captureScreen(app, "map-scrubber");

  await app.setAirplaneMode(true);
  await openMapAt(app, COASTS.brest, ZOOMS.bay);
  await captureScreen(app, "map-offline");
});

test("free tier", async ({ app }) => {
  await app.signIn();
  await app.openRoute("/map");
  await waitForSpots(app);
  await captureScreen(app, "map-locked");
});
