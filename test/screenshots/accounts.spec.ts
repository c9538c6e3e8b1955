import type { AppDriver } from "../e2e/AppDriver";
import { createEmailAddress, getCodeField, getIncorrectCode, requestCode } from "../e2e/emailCodes";
import { expect, test } from "../e2e/fixtures";
import { captureScreen } from "./captureScreen";
import { scrollToText } from "./scrollToText";

const SETTINGS_PAGES = [
  "units",
  "theme",
  "language",
  "level",
  "style",
  "name",
  "email",
  "privacy",
  "sources",
];

/** Revokes the refresh token on the server, and makes the app send it. */
async function revokeTokens(app: AppDriver) {
  const { refresh } = await app.page.evaluate(() => JSON.parse(localStorage.tokens));
  await app.callApi("POST", "/auth/sign-out", { refresh });
  await app.page.route("**/me", (route) => route.fulfill({ status: 401 }));
  // Reconnection refetches the profile.
  await app.setAirplaneMode(true);
  await app.setAirplaneMode(false);
  await app.getText(app.translate("account:expired.title")).waitFor();
}

test("onboarding", async ({ app }) => {
  const press = (key: string) => app.getText(app.translate(key)).last().click();
  await captureScreen(app, "onboarding-1-welcome");
  await press("onboarding:welcome.start");
  await captureScreen(app, "onboarding-2-level");
  await press("onboarding:continue");
  await captureScreen(app, "onboarding-3-style");
  await press("onboarding:continue");
  await captureScreen(app, "onboarding-4-area");

  await press("account:area.pickOnMap");
  await app.page
    .getByTestId("chart")
    .getByText(/^(London|New York)/)
    .first()
    .waitFor();
  await captureScreen(app, "onboarding-4-map");
  await app.getButton(app.translate("common:actions.back")).click();
  await app.moveTo(-33.9, 151.2);
  await press("account:area.useLocation");
  await expect(app.getText(app.translate("account:area.notCoveredTitle"))).toBeVisible();
  await captureScreen(app, "onboarding-5-not-covered");
  await app.moveTo(52.48, -1.9);
  await press("account:area.useLocation");
  await expect(app.getText(app.translate("account:area.nearest"))).toBeVisible();
  await captureScreen(app, "onboarding-6-inland");
  await app.page.getByLabel(app.translate("account:area.search")).fill("brest");
  await app
    .getButton(/^Brest/)
    .first()
    .click();
  await captureScreen(app, "onboarding-7-account");
  await app.setAirplaneMode(true);
  await press("onboarding:account.withoutEmail");
  await app.getText(app.translate("common:errors.offline")).waitFor();
  await captureScreen(app, "onboarding-7-offline");
  await app.setAirplaneMode(false);

  await press("onboarding:account.withEmail");
  await captureScreen(app, "onboarding-8-email");
  await getCodeField(app).fill(getIncorrectCode(await requestCode(app, createEmailAddress())));
  await expect(app.getText(app.translate("account:errors.code_incorrect"))).toBeVisible();
  await captureScreen(app, "onboarding-9-incorrect-code");
});

test("settings", async ({ app }) => {
  await app.signIn();
  await app.openRoute("/settings");
  await captureScreen(app, "settings");
  await scrollToText(app, app.translate("settings:display.title"));
  await captureScreen(app, "settings-middle");
  await app.getText(app.translate("settings:deletion.action")).scrollIntoViewIfNeeded();
  await captureScreen(app, "settings-end");
  await app.setAirplaneMode(true);
  await app.getButton(app.translate("settings:deletion.action")).click();
  await app.getButton(app.translate("settings:deletion.confirm")).click();
  await scrollToText(app, app.translate("settings:deletion.failed"));
  await captureScreen(app, "settings-deletion-failed");
  for (const page of SETTINGS_PAGES) {
    await app.openRoute(`/settings/${page}`);
    await captureScreen(app, `settings-${page}`);
  }
});

test("home area", async ({ app }) => {
  const searchField = app.page.getByLabel(app.translate("account:area.search"));
  await app.signIn();
  await app.openRoute("/area");
  await app.page.evaluate("leemark.services.location.permission.state = 'denied'");
  await app.getButton(app.translate("account:area.useLocation")).click();
  await app.getText(app.translate("account:area.locationDenied")).waitFor();
  await captureScreen(app, "area-location-denied");
  await searchField.fill("port");
  await expect(app.getButton(/^Port/).first()).toBeVisible();
  await captureScreen(app, "area-search");
  await searchField.fill("zzzzzz");
  await app.getText(app.translate("account:area.noMatchTitle")).waitFor();
  await captureScreen(app, "area-no-match");
  await app.setAirplaneMode(true);
  await searchField.fill("brest");
  await app.getText(app.translate("account:area.searchOffline")).waitFor();
  await captureScreen(app, "area-offline");
  await app.setAirplaneMode(false);
  await app.openRoute("/area/map");
  await expect(app.getText("Southampton").first()).toBeVisible();
  await app.getButton(app.translate("account:area.choose", { name: "Portsmouth" })).waitFor();
  await captureScreen(app, "area-map");
});

test("refused refresh token", async ({ app }) => {
  await app.signIn();
  await app.openRoute("/settings/email");
  await getCodeField(app).fill(await requestCode(app, createEmailAddress()));
  await app.getText(app.translate("account:emailAdded")).waitFor();
  await revokeTokens(app);
  await app.getText(app.translate("account:emailAdded")).waitFor({ state: "hidden" });
  await captureScreen(app, "account-signed-out");
  await app.getButton(app.translate("account:expired.later")).click();
  await app.page.getByRole("tablist").waitFor();
  await app.openRoute("/settings");
  await scrollToText(app, app.translate("settings:account.displayName"));
  await captureScreen(app, "settings-signed-out");
});

test("refused refresh token of a device account", async ({ app }) => {
  await app.signIn();
  await revokeTokens(app);
  await captureScreen(app, "account-signed-out-device");
});

test("paywall", async ({ app }) => {
  await app.signIn();
  await app.openRoute("/paywall");
  await app.getButton(app.translate("subscription:startTrial")).waitFor();
  await captureScreen(app, "paywall");
  await app.getButton(app.translate("subscription:restore")).click();
  await app.getText(app.translate("subscription:outcomes.nothingToRestore")).waitFor();
  await captureScreen(app, "paywall-nothing-to-restore");
  await app.page.evaluate("leemark.services.billing.nextOutcome = 'failed'");
  await app.getButton(app.translate("subscription:startTrial")).click();
  await app.getText(app.translate("subscription:outcomes.failed")).waitFor();
  await captureScreen(app, "paywall-failed");
  await app.openRoute("/coach");
  await captureScreen(app, "paywall-coach");
  await app.getButton(app.translate("subscription:startTrial")).click();
  await expect(app.getText(app.translate("coach:guide.title"))).toBeVisible();
  await app.getText(app.translate("subscription:activated")).waitFor({ state: "hidden" });
  await app.openRoute("/paywall?feature=navigation");
  await captureScreen(app, "paywall-active");
});

test("paywall without a store", async ({ app }) => {
  await app.page.evaluate("void (leemark.services.billing.getPlans = async () => [])");
  await app.signIn();
  await app.openRoute("/paywall?feature=spots");
  await scrollToText(app, app.translate("subscription:outcomes.unavailable"));
  await captureScreen(app, "paywall-unavailable");
});
