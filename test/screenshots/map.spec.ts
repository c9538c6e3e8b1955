import type { AppDriver } from "../e2e/AppDriver";
import { expect, test } from "../e2e/fixtures";
import { getPins, openMapAt, waitForSheet } from "../e2e/mapActions";
import { captureScreen } from "./captureScreen";
import { findProSpot, PLYMOUTH, signInAtWindyCoast } from "./windyCoast";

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

const pressButton = (app: AppDriver, key: string) => app.getButton(app.translate(key)).click();
const waitForText = (app: AppDriver, key: string) => app.getText(app.translate(key)).waitFor();

async function showSeabedLayer(app: AppDriver) {
  await pressButton(app, "map:layers.title");
  await app.page
    .getByRole("switch", { name: app.translate("map:layers.seabed") })
    .dispatchEvent("click");
}

async function closeLayersPanel(app: AppDriver) {
  await pressButton(app, "common:actions.close");
  await app.getButton(app.translate("spots:list.title")).waitFor();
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
  await showSeabedLayer(app);
  await waitForSpots(app);
  await captureScreen(app, "map-imported-legend");
  await closeLayersPanel(app);
  await captureScreen(app, "map-imported");

  await app.openRoute(`/map?lat=${reef.lat}&lon=${reef.lon}&spotId=${reef.id}`);
  await waitForSpots(app);
  await captureScreen(app, "map-imported-reef");
});

test("map states", async ({ app }) => {
  await signInAtWindyCoast(app, "pro");
  await app.openRoute("/map");
  await waitForSpots(app);
  await captureScreen(app, "map-spots");

  const spot = await findProSpot(app);
  await app.openRoute(`/map?lat=${spot.lat}&lon=${spot.lon}&zoom=11&spotId=${spot.id}`);
  await waitForSpots(app);
  await waitForSheet(app);
  await captureScreen(app, "map-selected");

  await showSeabedLayer(app);
  await captureScreen(app, "map-layers");

  await closeLayersPanel(app);
  await pressButton(app, "map:filter.now");
  await app.getButton(new RegExp(`^${app.translate("map:time.now")} ·`)).click();
  await pressButton(app, "map:time.nextDay");
  await waitForSpots(app);
  await captureScreen(app, "map-scrubber");

  await app.setAirplaneMode(true);
  await openMapAt(app, COASTS.brest, ZOOMS.bay);
  await waitForText(app, "map:status.offline");
  await captureScreen(app, "map-offline");
});

test("free tier and map failures", async ({ app }) => {
  await signInAtWindyCoast(app, "free");
  await openMapAt(app, PLYMOUTH, ZOOMS.bay);
  await waitForSpots(app);
  await captureScreen(app, "map-locked");

  await app.page.evaluate("leemark.services.location.permission.state = 'denied'");
  await pressButton(app, "map:locate.action");
  await waitForText(app, "map:locate.deniedTitle");
  await captureScreen(app, "map-location-denied");
  await pressButton(app, "common:actions.cancel");

  await app.page.route("**/spots?*", () => {});
  await openMapAt(app, COASTS.brest, ZOOMS.bay);
  await waitForText(app, "map:status.loading");
  await captureScreen(app, "map-loading");

  await app.page.route("**/spots?*", (route) => route.abort());
  await openMapAt(app, COASTS.bergen, ZOOMS.bay);
  await waitForText(app, "map:status.error");
  await captureScreen(app, "map-error");

  await app.page.route("**/*.pmtiles*", (route) => route.abort());
  await app.restart();
  await app.openRoute("/map");
  await waitForText(app, "map:baseMapError");
  await captureScreen(app, "map-base-map-error");
});
