import { expect, test } from "../e2e/fixtures";
import { captureScreen } from "./captureScreen";

declare const leemark: any;

const STEP_KEYS = ["verdict", "days", "map", "logbook", "assistant"];

test("guided tour and alerts", async ({ app }) => {
  await app.signIn();
  await expect(app.page.getByTestId("tide-curve")).toBeVisible();
  await app.openRoute("/settings");
  await app.getText(app.translate("tour:repeat")).click();
  await expect(app.page.getByTestId("tour-highlight")).toBeVisible();
  for (const [index, key] of STEP_KEYS.entries()) {
    await captureScreen(app, `tour-${index + 1}-${key}`);
    await app.getButton(app.translate("tour:next")).click();
  }
  await captureScreen(app, "tour-6-alerts");

  await app.page.evaluate(() => (leemark.services.notifications.permission.answer = "denied"));
  await app.page.getByRole("switch", { name: app.translate("alerts:title") }).click();
  await app.getButton(app.translate("tour:finish")).click();
  await app.openRoute("/settings");
  await app.getText(app.translate("common:actions.openSystemSettings")).scrollIntoViewIfNeeded();
  await captureScreen(app, "settings-alerts-denied");
});
