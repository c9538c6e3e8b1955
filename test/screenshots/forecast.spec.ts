import type { Locator } from "@playwright/test";

import type { AppDriver } from "../e2e/AppDriver";
import { expect, test } from "../e2e/fixtures";
import { captureScreen } from "./captureScreen";
import { scrollToText } from "./scrollToText";

const DAY_MS = 86_400_000;
const SWANAGE = { lat: 50.609, lon: -1.958 };
const VARNA = { lat: 43.2, lon: 27.9 };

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

async function captureFrom(app: AppDriver, name: string, topElement: Locator) {
  await topElement.evaluate((element) => element.scrollIntoView({ block: "start" }));
  await captureScreen(app, name);
}

// The tests of one project share its town, so they run in order.
test.describe.configure({ mode: "default" });

test("home and day detail", async ({ app }) => {
  test.slow();
  const town = TOWNS[test.info().project.name];
  await app.setTime(`2027-05-21T${town.lon < -30 ? "09" : "04"}:02:00Z`);
  await app.signIn(town);
  await showWeather(app, { windKn: 9, windDirDeg: 225, swellM: 0.6, pressureChangeHpa: -1 });
  await captureScreen(app, "forecast-1-home-go");
  await captureFrom(app, "forecast-1-home-readings", app.page.getByTestId("current-readings"));

  await app.page.getByTestId("day-chip-2").click();
  await expect(app.page.getByTestId("hour-details")).toBeVisible();
  await captureScreen(app, "forecast-2-day");
  await captureFrom(app, "forecast-3-day-hours", app.page.getByTestId("hour-table"));
  await captureFrom(app, "forecast-3-day-hour-details", app.page.getByTestId("hour-details"));
  await scrollToText(app, app.translate("forecast:breakdown.title", { score: "" }));
  await captureScreen(app, "forecast-3-day-breakdown");
  const footer = app.getText(app.translate("forecast:breakdown.footer"));
  await captureFrom(app, "forecast-4-day-end", footer);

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
  await expect(app.page.getByTestId("sheltered-spots")).toBeVisible();
  await app.setAirplaneMode(true);
  await captureScreen(app, "forecast-6-home-no");
  await captureFrom(app, "forecast-7-home-sheltered", app.page.getByTestId("day-chip-1"));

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

test("day detail without its data", async ({ app }) => {
  await app.page.route("**/forecast?*", (route) => route.abort());
  await app.signIn();
  await app.page.getByTestId("day-chip-2").click();
  await expect(app.page.getByTestId("tide-curve").filter({ visible: true })).toBeVisible();
  await scrollToText(app, app.translate("common:states.offlineTitle"));
  await captureScreen(app, "forecast-13-day-hours-unreachable");

  await app.openRoute("/day/2020-01-01");
  await expect(app.getText(app.translate("forecast:day.missingTitle"))).toBeVisible();
  await captureScreen(app, "forecast-13-day-missing");
});

test("a double high water", async ({ app }) => {
  await app.setTime("2027-05-17T07:02:00Z");
  await app.signIn(SWANAGE);
  await expect(app.page.getByTestId("tide-curve")).toBeVisible();
  await captureScreen(app, "forecast-14-home-double-high");

  await app.openRoute("/tides");
  const rows = app.page.getByRole("button", { expanded: false });
  await rows.filter({ hasText: app.translate("tides:table.today") }).click();
  await captureScreen(app, "tides-10-double-high");
});

test("an area without a tide station", async ({ app }) => {
  await app.setTime("2027-05-17T07:02:00Z");
  await app.signIn(VARNA);
  await expect(app.getText(app.translate("forecast:notices.noStation"))).toBeVisible();
  await captureScreen(app, "forecast-15-home-no-station");

  await app.page.getByTestId("day-chip-2").click();
  await expect(app.page.getByTestId("hour-row").first()).toBeVisible();
  await captureScreen(app, "forecast-15-day-no-station");

  await app.openRoute("/tides");
  await expect(app.getText(app.translate("tides:station.noneMessage"))).toBeVisible();
  await captureScreen(app, "tides-11-no-station");
});
