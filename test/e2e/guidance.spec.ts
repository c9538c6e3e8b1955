import { getPositionEast } from "../location/factories";
import { expect, test } from "./fixtures";

test("walking 40 m from a 30 m lock alerts within 30 s", { tag: "@check-07" }, async ({ app }) => {
  await app.signIn({ tier: "pro" });
  await app.openRoute("/navigate?lat=50.7785&lon=-1.0735&name=Eastney");
  await expect(app.getText("090°")).toBeVisible();
  await expect(app.getText(/^30\sm$/)).toBeVisible();
  expect(await app.page.evaluate("leemark.services.keepAwake.tags.size")).toBe(1);
  await app.getButton("Lock position").click();
  await expect(app.getText("Position locked")).toBeVisible();

  const { lat, lon } = getPositionEast(40);
  await app.moveTo(lat, lon);

  await expect(app.getText("You are drifting")).toBeVisible({ timeout: 30_000 });
  expect(await app.page.evaluate("leemark.services.alarm.isLooping")).toBe(true);
  expect(await app.page.evaluate("leemark.services.haptics.patterns")).toContain("error");
  await app.getButton("Silence the alert").click();
  await expect(app.getText(/The alert is off until/)).toBeVisible();
  expect(await app.page.evaluate("leemark.services.alarm.isLooping")).toBe(false);
});

test("a lock outlives Pro, reports lost GPS, and can be ended", async ({ app }) => {
  await app.signIn({ tier: "pro" });
  await app.openRoute("/navigate");
  await expect(app.getButton("Lock position")).toBeVisible();
  await expect(app.getText("Waiting for GPS")).toBeHidden();
  await app.getButton("Lock position").click();
  await expect(app.getButton("Unlock")).toBeVisible();

  await app.advanceClock(800 * 86_400_000);
  await app.restart();
  await app.getButton(/GPS lost/).click();
  await app.getButton("Unlock").click();

  await expect(app.getButton("Restore purchases")).toBeVisible();
});
