import { SOUTHSEA } from "../e2e/AppDriver";
import { expect, test } from "../e2e/fixtures";
import { getPins, importGpxText, waitForSheet } from "../e2e/mapActions";
import { captureScreen } from "./captureScreen";

const GPX_TEXT = `<gpx>
  <wpt lat="50.7775" lon="-1.0760"><name>South Parade Pier</name></wpt>
  <wpt lat="50.7380" lon="-1.1600"><name>The gully behind the old lifeboat slipway at Ryde Sands</name></wpt>
  <wpt lat="50.6000" lon="-0.9500"><name>Outer wreck</name></wpt>
  <wpt lat="95" lon="0"/>
</gpx>`;

test("spot sheet and My Spots", async ({ app }) => {
  test.slow();
  const clickButton = (key: string) => app.getButton(app.translate(key)).click();
  const weather = { radiusKm: 25, windKn: 18, windDirDeg: 225, swellM: 1.2 };
  await app.callApi("POST", "/dev/weather", { ...SOUTHSEA, ...weather });
  await app.signIn({ tier: "pro" });
  await app.openRoute("/spots");
  await expect(app.getText(app.translate("spots:list.emptyTitle"))).toBeVisible();
  await captureScreen(app, "spots-empty");
  await clickButton("spots:list.add");
  await clickButton("common:actions.save");
  await captureScreen(app, "spots-form-errors");
  const positionField = app.page.getByLabel(app.translate("spots:fields.position"), {
    exact: true,
  });
  await positionField.fill("50.77, -1.09");
  await captureScreen(app, "spots-form-typed-position");
  await positionField.clear();
  await clickButton("common:actions.close");
  await importGpxText(app, "<gpx><rte><rtept/></rte></gpx>");
  await captureScreen(app, "spots-import-error");
  await importGpxText(app, GPX_TEXT);
  await expect(app.page.getByTestId("my-spot")).toHaveCount(3);
  await captureScreen(app, "spots-imported");

  const { spots } = await app.callApi("GET", "/spots?bbox=-1.15,50.72,-1.13,50.745");
  const spot = spots.find(({ freeTier }: { freeTier: boolean }) => !freeTier);
  await clickButton("common:actions.back");
  await app.openRoute(`/map?lat=${spot.lat}&lon=${spot.lon}&zoom=11&spotId=${spot.id}`);
  await waitForSheet(app);
  await clickButton("spots:sheet.save");
  await expect(app.getButton(app.translate("spots:sheet.saved"))).toBeVisible();
  await expect(getPins(app, /^The gully/)).toBeAttached();
  await captureScreen(app, "spots-sheet");
  await clickButton("spots:sheet.more");
  await expect(app.getText(app.translate("tides:markers.title"))).toBeAttached();
  await captureScreen(app, "spots-sheet-expanded");
  await app.getText(app.translate("spots:sheet.shelterNote")).scrollIntoViewIfNeeded();
  await captureScreen(app, "spots-sheet-end");

  await app.openRoute("/spots");
  await expect(
    app.page
      .getByTestId("my-spot")
      .getByText(/\d:\d\d/)
      .first(),
  ).toBeVisible();
  await captureScreen(app, "spots-list");
  await app.page.getByTestId("my-spot").getByText("South Parade Pier").click();
  await expect(app.getText(app.translate("map:shelter.unknown"))).toHaveCount(0);
  await captureScreen(app, "spots-mark");
  await clickButton("common:actions.edit");
  await captureScreen(app, "spots-form");

  await clickButton("common:actions.close");
  await clickButton("spots:sheet.showOnMap");
  await waitForSheet(app);
  await captureScreen(app, "spots-mark-sheet");

  await app.callApi("POST", "/dev/pro", { days: 0 });
  await app.openRoute(`/spots/${spot.id}`);
  await expect(app.getText(app.translate("spots:locked.title"))).toBeVisible();
  await captureScreen(app, "spots-locked");
});
