import { expect, test } from "./fixtures";

const DAY_MS = 86_400_000;

test("a cancelled purchase changes nothing, and the trial is granted once", async ({ app }) => {
  await app.signIn();
  await app.setTime("2027-05-17T12:00:00Z");
  await app.openRoute("/settings");
  await app.getButton(/Leemark Pro/).click();

  await app.page.evaluate("leemark.services.billing.nextOutcome = 'cancelled'");
  await app.getButton("Start my free trial").click();
  await expect(app.getText("Purchase cancelled")).toBeVisible();
  expect((await app.callApi("GET", "/me")).proUntil).toBeNull();

  await app.getButton("Start my free trial").click();
  await expect(app.getButton(/Free trial ends 31 May 2027/)).toBeVisible();

  await app.advanceClock(15 * DAY_MS);
  await app.openRoute("/paywall");
  await expect(app.getButton("Subscribe")).toBeVisible();
  await expect(app.getText("14 days free")).toBeHidden();
});

test("restore grants the store's purchase, and says when there is none", async ({ app }) => {
  await app.signIn();
  await app.openRoute("/paywall");
  await app.getButton("Restore purchases").click();
  await expect(app.getText("There is no purchase to restore.")).toBeVisible();

  await app.page.evaluate("leemark.services.billing.purchase('monthly')");
  await app.getButton("Restore purchases").click();

  await expect(app.getText("Leemark Pro is on").first()).toBeVisible();
  expect((await app.callApi("GET", "/me")).tier).toBe("pro");
});
