import type { AppDriver } from "../e2e/AppDriver";
import { expect, test } from "../e2e/fixtures";
import {
  addDemoLogbook,
  chooseSpecies,
  getCatchField,
  syncAsOtherPhone,
  takePhoto,
} from "../e2e/logbookActions";
import { captureScreen } from "./captureScreen";

declare const leemark: any;

const pressButton = (app: AppDriver, key: string) => app.getButton(app.translate(key)).click();

async function captureBothEnds(app: AppDriver, name: string) {
  await captureScreen(app, name);
  await app.page.mouse.move(8, 300);
  await app.page.mouse.wheel(0, 2000);
  await captureScreen(app, `${name}-end`);
}

test("Log Catch", async ({ app }) => {
  await app.signIn();
  await app.openRoute("/logbook");
  await app.getText(app.translate("logbook:empty.title")).waitFor();
  await captureScreen(app, "logbook-empty");
  await pressButton(app, "logbook:add.title");
  await captureScreen(app, "logbook-menu");
  await pressButton(app, "logbook:add.catch");
  await captureScreen(app, "catch-camera");
  await takePhoto(app);
  await chooseSpecies(app, "Dicentrarchus labrax");
  await getCatchField(app, "lengthCm").fill("12");
  await captureBothEnds(app, "catch-warning");
  await getCatchField(app, "lengthCm").fill("900");
  // In a closed season the fish is still released.
  await app
    .getButton(app.translate("catches:save"))
    .or(app.getButton(app.translate("catches:saveReleased")))
    .click();
  await captureScreen(app, "catch-invalid");
  await getCatchField(app, "lengthCm").fill("12");
  await pressButton(app, "catches:saveReleased");
  await app.getText(app.translate("catches:saved")).waitFor();

  await app.page.evaluate(() => (leemark.services.camera.permission.state = "denied"));
  await app.openRoute("/catches/new");
  await app.getText(app.translate("catches:saved")).waitFor({ state: "hidden" });
  await captureScreen(app, "catch-camera-denied");
});

test("Logbook", async ({ app }) => {
  test.slow();
  await app.signIn();
  await addDemoLogbook(app, 9);
  await app.openRoute("/logbook");
  await app.getText("The Pier").first().waitFor();
  await expect(app.getText(app.translate("catches:syncStates.local"))).toHaveCount(0, {
    timeout: 30_000,
  });
  await captureScreen(app, "logbook-trips");

  await app.getText("The Pier").first().click();
  await app.getText(app.translate("logbook:trip.addCatch")).waitFor();
  await captureBothEnds(app, "logbook-trip");
  await pressButton(app, "common:actions.edit");
  await app.getText(app.translate("logbook:form.editTitle")).waitFor();
  await captureScreen(app, "logbook-trip-form");
  await pressButton(app, "common:actions.close");
  await pressButton(app, "common:actions.back");
  await pressButton(app, "logbook:views.catches");
  await captureScreen(app, "logbook-catches");
  await pressButton(app, "logbook:filters.species");
  await captureScreen(app, "logbook-filter");
  await pressButton(app, "common:actions.close");

  await pressButton(app, "logbook:bests.title");
  await app.getText(app.translate("logbook:bests.footer")).waitFor();
  await captureScreen(app, "logbook-bests");
  await app.getButton(/\d/).first().click();
  await app.getText(app.translate("catches:delete.action")).waitFor();
  await captureBothEnds(app, "logbook-catch");
});

test("offline entries", async ({ app }) => {
  await app.signIn();
  await app.openRoute("/logbook/bests");
  await app.getText(app.translate("logbook:bests.emptyTitle")).waitFor();
  await captureScreen(app, "logbook-bests-empty");
  await pressButton(app, "common:actions.back");
  await app.openRoute("/logbook/export");
  await captureScreen(app, "logbook-export");
  await pressButton(app, "common:actions.back");

  await app.setAirplaneMode(true);
  await app.advanceClock(4 * 24 * 3600_000);
  await app.openRoute("/logbook");
  await pressButton(app, "logbook:add.pastTrip");
  await captureScreen(app, "logbook-past-trip");
  await pressButton(app, "common:actions.save");
  await app.getText(app.translate("logbook:conditions.pending.title")).waitFor();
  await captureScreen(app, "logbook-trip-pending");
  await pressButton(app, "common:actions.back");

  await app.openRoute("/catches/new");
  await takePhoto(app);
  await app.getText(app.translate("catches:species.question")).waitFor();
  await captureScreen(app, "catch-draft");
  await pressButton(app, "common:actions.close");
  await app.getText(app.translate("logbook:sections.drafts")).first().waitFor();
  await app.getText(app.translate("catches:syncStates.local")).waitFor();
  await captureScreen(app, "logbook-offline");
});

test("a conflict", async ({ app }) => {
  await app.signIn();
  await addDemoLogbook(app, 1);
  await expect.poll(async () => (await syncAsOtherPhone(app)).catches.length).toBe(3);
  const [{ record, version }] = (await syncAsOtherPhone(app)).catches;
  await app.openRoute("/logbook");
  await app.setAirplaneMode(true);
  const change = { table: "catches", recordId: record.id, operation: "update" };
  const values = { lengthCm: 51 };
  await syncAsOtherPhone(app, [
    { ...change, id: crypto.randomUUID(), values, baseVersion: version, clock: 1 },
  ]);

  await app.openRoute(`/catches/edit?id=${record.id}`);
  await getCatchField(app, "lengthCm").fill("49");
  await pressButton(app, record.released ? "catches:saveReleased" : "catches:save");
  await app.getText(app.translate("catches:saved")).waitFor();
  await app.setAirplaneMode(false);
  await app.getText(app.translate("catches:saved")).waitFor({ state: "hidden" });

  await app.getText(app.translate("logbook:review.open")).waitFor();
  await captureScreen(app, "logbook-conflict");
  await pressButton(app, "logbook:review.open");
  await app.getText(app.translate("logbook:issues.restore")).waitFor();
  await captureScreen(app, "logbook-review");
});
