import { expect, test } from "../e2e/fixtures";
import {
  chooseSpecies,
  getCatchField,
  getSaveButton,
  suppressTrophies,
  takePhoto,
} from "../e2e/logbookActions";
import { captureScreen } from "./captureScreen";
import { captureFrom, getText, pressButton } from "./logbookCaptures";

declare const leemark: any;

test("Log Catch", async ({ app }) => {
  test.slow();
  await suppressTrophies(app);
  await app.signIn();
  await app.openRoute("/catches/new");
  await expect(app.getButton(app.translate("catches:camera.shutter"))).toBeEnabled();
  await captureScreen(app, "catch-camera");
  await takePhoto(app);
  await pressButton(app, "catches:photo.enlarge");
  await captureScreen(app, "catch-photo");
  const closeButton = app.getButton(app.translate("common:actions.close"));
  await app.page.getByRole("dialog").locator(closeButton).click();

  await pressButton(app, "catches:species.search");
  await app.page.getByRole("radio").first().waitFor();
  await captureScreen(app, "catch-species-picker");
  await app.page.getByLabel(app.translate("species:search.species")).fill("Kraken");
  await getText(app, "species:noMatchMessage").waitFor();
  await captureScreen(app, "catch-species-no-match");
  await app.page.getByRole("dialog").locator(closeButton).click();
  await chooseSpecies(app, "Dicentrarchus labrax");
  await getText(app, "catches:fields.bait").click();
  await app.page.getByRole("radio").nth(1).waitFor();
  await captureScreen(app, "catch-bait-picker");
  await app.page.getByRole("radio").nth(1).click();

  const lengthField = getCatchField(app, "lengthCm");
  await lengthField.fill("900");
  await getSaveButton(app).click();
  await getText(app, "catches:errors.checkFields").waitFor();
  await getText(app, "catches:errors.checkFields").waitFor({ state: "hidden" });
  await captureFrom(app, lengthField, "catch-invalid");
  await lengthField.fill("12");
  await captureFrom(app, lengthField, "catch-warning");
  await pressButton(app, "regulations:showSources");
  await captureFrom(app, getText(app, "regulations:hideSources"), "catch-sources");
  await captureFrom(app, getCatchField(app, "notes"), "catch-warning-end");
  await pressButton(app, "catches:saveReleased");
  await getText(app, "catches:saved").waitFor();

  await app.page.evaluate(() => (leemark.services.camera.permission.state = "denied"));
  await app.openRoute("/catches/new");
  await getText(app, "catches:saved").waitFor({ state: "hidden" });
  await captureScreen(app, "catch-camera-denied");
});

test("a camera failure", async ({ app }) => {
  await app.signIn();
  await app.page.evaluate(() => {
    let timer: unknown;
    leemark.services.camera.Viewfinder = function FailingViewfinder({ onError }: any) {
      timer ??= setTimeout(onError);
      return null;
    };
  });
  await app.openRoute("/catches/new");
  await getText(app, "catches:camera.failed").waitFor();
  await captureScreen(app, "catch-camera-failed");
});
