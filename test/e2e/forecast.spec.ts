import type { AppDriver } from "./AppDriver";
import { expect, test } from "./fixtures";

const HOUR_MS = 3_600_000;
const WHITBY = { lat: 54.49, lon: -0.61 };
const FALMOUTH = { lat: 50.15, lon: -5.07 };

/** Opens Home early on a day of spring tides. */
async function openHome(app: AppDriver, account: Parameters<AppDriver["signIn"]>[0] = {}) {
  await app.setTime("2027-05-21T04:10:00Z");
  await app.signIn(account);
  await expect(app.getText("Friday 21 May")).toBeVisible();
}

test("a free user who opens day 3 sees the Paywall", { tag: "@check-02" }, async ({ app }) => {
  await openHome(app);
  await expect(app.page.getByTestId(/^day-chip-/)).toHaveCount(7);

  await app.page.getByTestId("day-chip-3").click();

  await expect(app.getButton(app.translate("subscription:restore"))).toBeVisible();
});

test("a Pro user opens the hours of day 10", async ({ app }) => {
  await openHome(app, { tier: "pro" });

  await app.page.getByTestId("day-chip-10").click();
  await app.getButton("Show earlier hours").click();

  await expect(app.page.getByRole("heading", { name: "Sunday 30 May" })).toBeVisible();
  await expect(app.page.getByTestId("hour-row")).toHaveCount(24);
});

test("the verdict and its age survive a restart offline on the next day", async ({ app }) => {
  await app.callApi("POST", "/dev/weather", WHITBY);
  await openHome(app, WHITBY);
  await expect(app.page.getByTestId("tide-curve")).toBeVisible();
  // The persister writes at most once a second.
  await app.page.waitForFunction(() =>
    localStorage.getItem("REACT_QUERY_OFFLINE_CACHE")?.includes('"time":"2027-05-22T12:00:00Z"'),
  );

  await app.setAirplaneMode(true);
  await app.advanceClock(23 * HOUR_MS);
  await app.restart();

  await expect(app.getText("Saturday 22 May")).toBeVisible();
  await expect(app.page.getByTestId("verdict")).toContainText(/Go\d\d:\d0–\d\d:\d0/);
  await expect(app.getText("Offline · Forecast from 1 day ago")).toBeVisible();
  await expect(app.page.getByTestId("tide-curve")).toBeVisible();
});

test("on a windy day Home leads to a sheltered spot's own forecast", async ({ app }) => {
  const area = await app.callApi("GET", `/areas/nearest?lat=${FALMOUTH.lat}&lon=${FALMOUTH.lon}`);
  const weather = { windKn: 26, windDirDeg: area.seawardBearingDeg };
  await app.callApi("POST", "/dev/weather", { ...FALMOUTH, ...weather });
  await openHome(app, { tier: "pro", ...FALMOUTH });
  await expect(app.page.getByTestId("verdict")).toContainText(/No.*26\skn blowing onto the shore/);

  await app.page.getByTestId("sheltered-spots").getByRole("button").first().click();

  await expect(app.getText(/sheltered from the wind/)).toBeVisible();
});
