import type { AppDriver } from "../e2e/AppDriver";
import { test } from "../e2e/fixtures";
import { captureScreen } from "./captureScreen";

// Other test files store strong winds for the Solent on the same server.
const SWANAGE = { lat: 50.6085, lon: -1.952 };

const pressButton = (app: AppDriver, key: string) =>
  app.getButton(app.translate(key)).last().click();
const waitForText = (app: AppDriver, key: string) =>
  app.getText(app.translate(key)).last().waitFor();
const configureLocation = (app: AppDriver, values: object) =>
  app.page.evaluate(`void Object.assign(leemark.services.location, ${JSON.stringify(values)})`);

test("planning and recording", async ({ app }) => {
  await app.callApi("POST", "/dev/weather", { ...SWANAGE, radiusKm: 10 });
  await app.signIn(SWANAGE);
  await app.setTime("2027-05-17T04:30:00Z");
  await app.openRoute("/sessions/recording");
  await waitForText(app, "sessions:idle.title");
  await captureScreen(app, "session-idle");
  await pressButton(app, "common:actions.close");

  await app.openRoute(`/sessions/plan?spotName=Peveril&lat=${SWANAGE.lat}&lon=${SWANAGE.lon}`);
  await app
    .getText(app.translate("sessions:plan.bestWindow", { times: "" }))
    .last()
    .waitFor();
  await captureScreen(app, "session-plan-new");
  await pressButton(app, "sessions:plan.save");
  await app.getButton(/Peveril/).click();
  await waitForText(app, "sessions:plan.startNow");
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
    await app.moveTo(SWANAGE.lat + (step % 3) * 0.0002, SWANAGE.lon + step * 0.0008);
    await app.page.waitForTimeout(300);
    if (step % 2 === 0) continue;
    await app.page.evaluate(`(({ notifications }) => notifications.pressAction(
      notifications.visible.get("session").actions[0].id))(leemark.services)`);
  }
  await app.page.waitForTimeout(5000);
  await captureScreen(app, "session-recording");
  await pressButton(app, "sessions:pause");
  await waitForText(app, "sessions:readings.paused");
  await pressButton(app, "sessions:allCatches");
  await captureScreen(app, "session-paused");
  await pressButton(app, "sessions:minimize");
  await captureScreen(app, "session-bar");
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
  await pressButton(app, "guidance:showCompass");

  await app.advanceClock(10 * 60_000);
  await app.moveTo(50.758, -1.062);
  await waitForText(app, "guidance:arrived");
  await captureScreen(app, "navigate-arrived");
  await pressButton(app, "guidance:lock.lock");
  await pressButton(app, "common:actions.close");
  await captureScreen(app, "navigate-bars");

  await app.openRoute("/navigate");
  await captureScreen(app, "lock-watching");
  await app.moveTo(50.7584, -1.062);
  await app.advanceClock(15_000);
  await waitForText(app, "guidance:alert.title");
  await captureScreen(app, "lock-alert");
  await pressButton(app, "guidance:alert.dismiss");
  await captureScreen(app, "lock-silenced");
  await configureLocation(app, { hasSignal: false });
  await app.advanceClock(60_000);
  await waitForText(app, "guidance:lost.title");
  await captureScreen(app, "lock-gps-lost");
});
