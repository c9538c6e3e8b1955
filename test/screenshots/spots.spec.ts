import type { AppDriver } from "../e2e/AppDriver";
import { expect, test } from "../e2e/fixtures";
import { getPins, importGpxText, waitForSheet } from "../e2e/mapActions";
import { captureScreen } from "./captureScreen";
import { findProSpot, signInAtWindyCoast } from "./windyCoast";

const GPX_TEXT = `<gpx>
  <wpt lat="50.3590" lon="-4.1365"><name>Mount Batten Pier</name></wpt>
  <wpt lat="50.3380" lon="-4.1290"><name>The gully behind the old lifeboat slipway at Bovisand Fort</name></wpt>
  <wpt lat="50.2500" lon="-4.2000"><name>Outer wreck</name></wpt>
  <wpt lat="95" lon="0"/>
</gpx>`;

const pressButton = (app: AppDriver, key: string) =>
  app.getButton(app.translate(key)).last().click();
const waitForText = (app: AppDriver, key: string) => app.getText(app.translate(key)).waitFor();

/** Drags the sheet by its top edge. `click` and `scrollIntoView` would scroll the map's container. */
async function expandSheet(app: AppDriver) {
  const { x, y } = (await app.page.getByRole("heading").last().boundingBox())!;
  await app.page.mouse.move(x + 100, y - 12);
  await app.page.mouse.down();
  await app.page.mouse.move(x + 100, 10, { steps: 10 });
  await app.page.mouse.up();
}

async function scrollToEnd(app: AppDriver) {
  await app.page.mouse.move(8, 300);
  await app.page.mouse.wheel(0, 5000);
}

test("My Spots and the mark form", async ({ app }) => {
  await signInAtWindyCoast(app, "free");
  await app.openRoute("/spots");
  await waitForText(app, "spots:list.emptyTitle");
  await captureScreen(app, "spots-empty");
  await pressButton(app, "spots:list.add");
  await pressButton(app, "common:actions.save");
  await captureScreen(app, "spots-form-errors");
  const positionField = app.page.getByLabel(app.translate("spots:fields.position"), {
    exact: true,
  });
  await positionField.fill("50.35, -4.14");
  await captureScreen(app, "spots-form-typed-position");
  await pressButton(app, "spots:form.pickOnMap");
  await app.getButton(app.translate("map:zoomIn")).waitFor();
  await captureScreen(app, "spots-form-picker");
  await pressButton(app, "common:actions.done");
  await positionField.clear();
  await pressButton(app, "common:actions.close");

  await app.setAirplaneMode(true);
  await importGpxText(app, "<gpx><rte><rtept/></rte></gpx>");
  await waitForText(app, "spots:import.failed");
  await captureScreen(app, "spots-import-error");
  await importGpxText(app, GPX_TEXT);
  await expect(app.page.getByTestId("my-spot")).toHaveCount(3);
  await captureScreen(app, "spots-imported");
  await pressButton(app, "common:actions.close");

  await app.page.getByTestId("my-spot").getByText("Mount Batten Pier").click();
  await waitForText(app, "spots:sheet.exposureUnknown");
  await captureScreen(app, "spots-mark-unsynced");
  await pressButton(app, "common:actions.edit");
  await captureScreen(app, "spots-form");
  await scrollToEnd(app);
  await captureScreen(app, "spots-form-end");
});

test("spot sheet and spot screen", async ({ app }) => {
  test.slow();
  await signInAtWindyCoast(app, "pro");
  await app.openRoute("/spots");
  await importGpxText(app, GPX_TEXT);
  await expect(app.page.getByTestId("my-spot")).toHaveCount(3);
  await pressButton(app, "common:actions.back");

  const spot = await findProSpot(app);
  await app.openRoute(`/map?lat=${spot.lat}&lon=${spot.lon}&zoom=11&spotId=${spot.id}`);
  await waitForSheet(app);
  await pressButton(app, "spots:sheet.save");
  await expect(app.getButton(app.translate("spots:sheet.saved"))).toBeVisible();
  await expect(getPins(app, /^The gully/)).toBeAttached();
  await captureScreen(app, "spots-sheet");
  await expandSheet(app);
  await waitForText(app, "tides:markers.title");
  await captureScreen(app, "spots-sheet-expanded");
  await scrollToEnd(app);
  await captureScreen(app, "spots-sheet-end");

  await app.openRoute("/spots");
  await app.page
    .getByTestId("my-spot")
    .getByText(/\d:\d\d/)
    .first()
    .waitFor();
  await captureScreen(app, "spots-list");
  await app.page.getByTestId("my-spot").getByText("The gully").click();
  await expect(app.getText(app.translate("map:shelter.unknown"))).toHaveCount(0);
  await captureScreen(app, "spots-mark");
  await pressButton(app, "spots:sheet.showOnMap");
  await waitForSheet(app);
  await captureScreen(app, "spots-mark-sheet");

  await app.callApi("POST", "/dev/pro", { days: 0 });
  await app.openRoute(`/spots/${spot.id}`);
  await waitForText(app, "spots:locked.title");
  await captureScreen(app, "spots-locked");

  await app.setAirplaneMode(true);
  await app.openRoute(`/spots/${crypto.randomUUID()}`);
  await waitForText(app, "common:states.offlineTitle");
  await captureScreen(app, "spots-offline");
});
