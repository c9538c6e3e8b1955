import { createEmailAddress, getCodeField, getIncorrectCode, requestCode } from "../e2e/emailCodes";
import { expect, test } from "../e2e/fixtures";
import { captureScreen } from "./captureScreen";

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
  await app.page.getByTestId("chart").getByText("London").waitFor();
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

  await press("onboarding:account.withEmail");
  await captureScreen(app, "onboarding-8-email");
  await getCodeField(app).fill(getIncorrectCode(await requestCode(app, createEmailAddress())));
  await expect(app.getText(app.translate("account:errors.code_incorrect"))).toBeVisible();
  await captureScreen(app, "onboarding-9-incorrect-code");
});

test("settings and paywall", async ({ app }) => {
  await app.signIn();
  await app.openRoute("/settings");
  await captureScreen(app, "settings");
  await app.getText(app.translate("settings:deletion.action")).scrollIntoViewIfNeeded();
  await captureScreen(app, "settings-end");
  for (const page of SETTINGS_PAGES) {
    await app.openRoute(`/settings/${page}`);
    await captureScreen(app, `settings-${page}`);
  }

  await app.openRoute("/area");
  await app.page.getByLabel(app.translate("account:area.search")).fill("port");
  await expect(app.getButton(/^Port/).first()).toBeVisible();
  await captureScreen(app, "area-search");
  await app.openRoute("/area/map");
  await expect(app.getText("Southampton").first()).toBeVisible();
  await captureScreen(app, "area-map");

  await app.openRoute("/paywall");
  await captureScreen(app, "paywall");
  await app.getButton(app.translate("subscription:restore")).click();
  await captureScreen(app, "paywall-nothing-to-restore");
  await app.openRoute("/coach");
  await captureScreen(app, "paywall-coach");
  await app.getButton(app.translate("subscription:startTrial")).click();
  await expect(app.getText(app.translate("coach:guide.title"))).toBeVisible();
  await app.openRoute("/paywall?feature=navigation");
  await captureScreen(app, "paywall-active");
});
