import { test } from "../e2e/fixtures";
import { addDemoLogbook } from "../e2e/logbookActions";
import { captureScreen } from "./captureScreen";

test("analysis", async ({ app }) => {
  test.slow();
  await app.signIn({ tier: "pro" });
  await addDemoLogbook(app, 2);
  await app.openRoute("/analysis");
  await app.getText(app.translate("analysis:tooFewTrips.message")).waitFor();
  await captureScreen(app, "analysis-too-few-trips");

  await app.setAirplaneMode(true);
  await addDemoLogbook(app, 22);
  await captureScreen(app, "analysis-unsynced");

  await app.setAirplaneMode(false);
  const tideNote = app.getText(app.translate("analysis:missing.tide"));
  await tideNote.waitFor({ state: "hidden", timeout: 60_000 });
  await captureScreen(app, "analysis-top");
  await app.getText(app.translate("analysis:method")).scrollIntoViewIfNeeded();
  await captureScreen(app, "analysis-bottom");

  await app.getButton(app.translate("analysis:filter.title")).click();
  await app.getButton("The Pier").click();
  await captureScreen(app, "analysis-filter");
  await app.getButton(app.translate("common:actions.done")).click();
  await app.getText(app.translate("analysis:pattern.label")).scrollIntoViewIfNeeded();
  await app.page.getByText("The Pier").first().scrollIntoViewIfNeeded();
  await captureScreen(app, "analysis-filtered");
});
