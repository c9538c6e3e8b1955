import type { AppDriver } from "../e2e/AppDriver";
import { expect, test } from "../e2e/fixtures";
import { captureScreen } from "./captureScreen";

// Fixed weather applies to every client of the server, so no other test uses this coast.
const BRIXHAM = { lat: 50.4035, lon: -3.503 };

const pressButton = (app: AppDriver, key: string) =>
  app.getButton(app.translate(key)).last().click();
const waitForText = (app: AppDriver, key: string) =>
  app.getText(app.translate(key)).last().waitFor();
const configureLocation = (app: AppDriver, values: object) =>
  app.page.evaluate(`void Object.assign(leemark.services.location, ${JSON.stringify(values)})`);

/** Waits for the notification's next action id, because the same id again saves nothing. */
async function pressLogCatchAction(app: AppDriver) {
  const getActionId = () =>
    app.page.evaluate(`leemark.services.notifications.visible.get("session").actions[0].id`);
  const actionId = await getActionId();
  await app.page.evaluate(`leemark.services.notifications.pressAction("${actionId}")`);
  await expect.poll(getActionId).not.toBe(actionId);
}

test("planning and recording", async ({ app }) => {
  await app.callApi("POST", "/dev/weather", { ...BRIXHAM, radiusKm: 10 });
  await app.setTime("2027-05-17T04:30:00Z");
  await app.signIn(BRIXHAM);
  await app.openRoute("/sessions/recording");
  await waitForText(app, "sessions:idle.title");
  await captureScreen(app, "session-idle");
  await pressButton(app, "common:actions.close");

  const [{ id, lat, lon }] = (await app.callApi("GET", "/spots?bbox=-3.55,50.37,-3.47,50.42"))
    .spots;
  await app.moveTo(lat + 0.0005, lon);
  await app.openRoute(`/sessions/plan?spotId=${id}&spotName=Shoalstone&lat=${lat}&lon=${lon}`);
  await app
    .getText(app.translate("sessions:plan.bestWindow", { times: "" }))
    .last()
    .waitFor();
  await captureScreen(app, "session-plan-new");
  await pressButton(app, "sessions:plan.save");
  await app.getButton(/Shoalstone/).click();
  await waitForText(app, "sessions:plan.startNow");
  await app.getText(app.translate("sessions:plan.saved")).waitFor({ state: "hidden" });
  await captureScreen(app, "session-plan-saved");

  await pressButton(app, "sessions:plan.startNow");
  await waitForText(app, "sessions:track.foregroundOnly");
  await app.page
    .getByLabel(app.translate("map:ownPosition"), { exact: true })
    .waitFor({ state: "attached" });
  await captureScreen(app, "session-foreground-only");
  await pressButton(app, "sessions:track.allowAlways");
  for (const step of [1, 2, 3, 4, 5, 6]) {
    await app.advanceClock(4 * 60_000);
    await app.moveTo(lat + 0.0005 + (step % 3) * 0.0002, lon + step * 0.0008);
    await app.page.waitForTimeout(300);
    if (step % 2 === 0) continue;
    await pressLogCatchAction(app);
  }
  await app.page.waitForTimeout(5000);
  await captureScreen(app, "session-recording");
  await pressButton(app, "sessions:pause");
  await waitForText(app, "sessions:readings.paused");
  await pressButton(app, "sessions:allCatches");
  await captureScreen(app, "session-paused");
  await pressButton(app, "sessions:minimize");
  await app.openRoute("/logbook");
  await captureScreen(app, "session-bar");
});

test("planning and recording without signal or location", async ({ app }) => {
  await app.signIn({ tier: "pro", ...BRIXHAM });
  await app.setAirplaneMode(true);
  await app.openRoute("/sessions/plan?lat=58&lon=-7&start=2020-05-17T06:00Z");
  await waitForText(app, "sessions:plan.noTides");
  await waitForText(app, "sessions:plan.errors.past");
  await captureScreen(app, "session-plan-invalid");
  await pressButton(app, "common:actions.close");

  await app.page.evaluate("leemark.services.location.permission.state = 'denied'");
  await app.openRoute("/sessions/recording");
  await pressButton(app, "sessions:start");
  await waitForText(app, "sessions:location.noPermission");
  await captureScreen(app, "session-location-denied");
  const buttonBox = (await app.getButton(app.translate("sessions:recenter")).boundingBox())!;
  const attributionBox = (await app.getText("OpenStreetMap").last().boundingBox())!;
  expect(buttonBox.y + buttonBox.height).toBeLessThanOrEqual(attributionBox.y);
  await pressButton(app, "catches:fields.bait");
  await captureScreen(app, "session-tackle");
  await pressButton(app, "common:actions.close");
  await pressButton(app, "sessions:stop");
  await waitForText(app, "sessions:short.title");
  await captureScreen(app, "session-stop");
});

test("navigation and position lock", async ({ app }) => {
  const route = "/navigate?lat=50.758&lon=-1.062&name=Horse%20Sand%20wreck";
  await app.signIn({ tier: "pro" });
  await app.page.evaluate("leemark.services.location.permission.state = 'denied'");
  await app.openRoute(route);
  await waitForText(app, "sessions:location.noPermission");
  await captureScreen(app, "navigate-denied");

  await app.page.evaluate("leemark.services.location.permission.state = 'undetermined'");
  await configureLocation(app, { accuracyM: 100, headingDeg: null });
  await pressButton(app, "sessions:location.allow");
  await waitForText(app, "guidance:heading.northUp");
  await captureScreen(app, "navigate-weak-no-compass");

  await configureLocation(app, { accuracyM: 5 });
  await app.page.evaluate("leemark.services.location.turnTo(120)");
  await app.page.getByRole("radio", { name: app.translate("guidance:mode.boat") }).click();
  await app.getText(app.translate("guidance:gps.advice")).waitFor({ state: "hidden" });
  await captureScreen(app, "navigate-compass");
  await pressButton(app, "guidance:showMap");
  await app.page.getByLabel("Horse Sand wreck").waitFor({ state: "attached" });
  await captureScreen(app, "navigate-map");
  await pressButton(app, "common:actions.close");
  await captureScreen(app, "navigate-bar");
  await app.getButton(/^Horse Sand wreck/).click();

  await app.advanceClock(10 * 60_000);
  await app.moveTo(50.758, -1.062);
  await waitForText(app, "guidance:arrived");
  await captureScreen(app, "navigate-arrived");
  await pressButton(app, "guidance:lock.lock");
  await pressButton(app, "common:actions.close");
  await captureScreen(app, "lock-bar");

  await app.openRoute("/navigate");
  await captureScreen(app, "lock-watching");
  await app.moveTo(50.7584, -1.062);
  await app.advanceClock(15_000);
  await waitForText(app, "guidance:alert.dismiss");
  await captureScreen(app, "lock-alert");
  await pressButton(app, "guidance:alert.dismiss");
  await captureScreen(app, "lock-silenced");
  await configureLocation(app, { hasSignal: false });
  await app.advanceClock(60_000);
  await waitForText(app, "guidance:lost.title");
  await captureScreen(app, "lock-gps-lost");
});
