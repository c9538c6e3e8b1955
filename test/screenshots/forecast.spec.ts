import type { AppDriver } from "../e2e/AppDriver";
import { expect, test } from "../e2e/fixtures";
import { captureScreen } from "./captureScreen";

const DAY_MS = 86_400_000;

/** Each project has its own town, because the weather is set for everyone near a position. */
const TOWNS: Record<string, { lat: number; lon: number }> = {
  "large-light-en": { lat: 50.77, lon: 0.29 },
  "small-dark-fr": { lat: 48.65, lon: -2.02 },
  "small-night-pt": { lat: 39.36, lon: -9.38 },
  "small-light-es": { lat: 43.46, lon: -3.8 },
  "large-dark-it": { lat: 40.84, lon: 14.25 },
  "small-light-us": { lat: 42.61, lon: -70.66 },
  "small-large-text-fr": { lat: 46.16, lon: -1.15 },
};

async function showWeather(app: AppDriver, weather: object) {
  await app.callApi("POST", "/dev/weather", { ...TOWNS[test.info().project.name], ...weather });
  await app.restart();
  const responses = ["/verdicts", "/forecast"].map((path) =>
    app.page.waitForResponse(`**${path}?*`),
  );
  // A change of the clock refetches every query.
  await app.advanceClock(60_000);
  await Promise.all(responses);
  await expect(app.page.getByTestId("tide-curve")).toBeVisible();
}

async function captureBelow(app: AppDriver, name: string, distance: number) {
  await app.page.mouse.move(180, 500);
  await app.page.mouse.wheel(0, distance);
  await captureScreen(app, name);
}

test.describe.configure({ mode: "serial" });

test("home and day detail", async ({ app }) => {
  test.slow();
  const town = TOWNS[test.info().project.name];
  await app.setTime(`2027-05-21T${town.lon < -30 ? "09" : "04"}:02:00Z`);
  await app.signIn(town);
  await showWeather(app, { windKn: 9, windDirDeg: 225, swellM: 0.6, pressureChangeHpa: -1 });
  await captureScreen(app, "forecast-1-home-go");

  await app.page.getByTestId("day-chip-2").click();
  await expect(app.page.getByTestId("hour-details")).toBeVisible();
  await captureScreen(app, "forecast-2-day");
  await app.page.getByTestId("hour-details").scrollIntoViewIfNeeded();
  await captureBelow(app, "forecast-3-day-hours", 60);
  await captureBelow(app, "forecast-4-day-end", 3000);

  await app.advanceClock(DAY_MS * 0.7);
  await showWeather(app, { windKn: null, swellM: null, cloudPct: 0 });
  await app.page.getByRole("slider").click({ position: { x: 150, y: 90 } });
  await captureScreen(app, "forecast-5-home-tides-only");
});

test("home in bad weather", async ({ app }) => {
  test.slow();
  await app.setTime("2027-05-21T11:02:00Z");
  const { area } = await app.signIn({ tier: "pro", ...TOWNS[test.info().project.name] });
  await app.callApi("PATCH", "/me", { style: "both" });
  const windDirDeg = area.seawardBearingDeg;
  await showWeather(app, { windKn: 26, windDirDeg, swellM: 2.3, cloudPct: 100, precipMm: 2 });
  await app.setAirplaneMode(true);
  await captureScreen(app, "forecast-6-home-no");
  await captureBelow(app, "forecast-7-home-sheltered", 420);

  await app.setAirplaneMode(false);
  await app.page.getByTestId("sheltered-spots").getByRole("button").first().click();
  await expect(app.page.getByTestId("hour-row").first()).toBeVisible();
  await captureScreen(app, "forecast-7-spot-day");

  await showWeather(app, { runAgeHours: 60, pressureChangeHpa: -1 });
  await captureScreen(app, "forecast-8-home-out-of-date");

  await app.setAirplaneMode(true);
  await app.advanceClock(11 * DAY_MS);
  await app.restart();
  await expect(app.getText(app.translate("forecast:home.expiredTitle"))).toBeVisible();
  await captureScreen(app, "forecast-9-home-expired");
});

test("home while requests are slow or fail", async ({ app }) => {
  await app.page.route("**/tides?*", () => {});
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await app.page.route("**/verdicts?*", (route) => failure.then(() => route.abort()));
  await app.signIn();
  await captureScreen(app, "forecast-10-home-loading");
  failRequests();
  const retryButton = app.getButton(app.translate("common:actions.retry"));
  await expect(retryButton).toBeVisible();
  await captureScreen(app, "forecast-11-home-unreachable");

  await app.page.unroute("**/verdicts?*");
  await retryButton.click();
  await expect(app.page.getByTestId("tide-curve-placeholder")).toBeVisible();
  await captureScreen(app, "forecast-12-home-curve-loading");
});
