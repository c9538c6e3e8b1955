import { group } from "d3-array";

import type { AppDriver } from "../e2e/AppDriver";
import { expect, test } from "../e2e/fixtures";
import {
  addDemoLogbook,
  buildCatchChange,
  suppressTrophies,
  syncAsOtherPhone,
} from "../e2e/logbookActions";
import { captureScreen } from "./captureScreen";
import { captureFrom } from "./logbookCaptures";

const RAGWORM_FISH_PER_TRIP = 12;

/** Raises the quantities caught on ragworm, equally on each trip, until they are significant. */
async function addBaitPattern(app: AppDriver) {
  const { catches } = await syncAsOtherPhone(app);
  const ragwormCatches: any[] = catches.filter(({ record }: any) => record.bait === "ragworm");
  const catchesByTrip = group(ragwormCatches, ({ record }) => record.sessionId);
  const changes = [...catchesByTrip.values()].flatMap((tripCatches) =>
    tripCatches.map((entry) =>
      buildCatchChange(entry, { quantity: RAGWORM_FISH_PER_TRIP / tripCatches.length }),
    ),
  );
  await syncAsOtherPhone(app, changes);
}

test("analysis", async ({ app }) => {
  test.slow();
  const getText = (key: string) => app.getText(app.translate(`analysis:${key}`));
  const getHeading = (key: string) =>
    app.page.getByRole("heading", { name: app.translate(`analysis:${key}`), exact: true });
  await suppressTrophies(app);
  await app.signIn({ tier: "pro" });
  await app.setAirplaneMode(true);
  await addDemoLogbook(app, 2);
  await app.openRoute("/analysis");
  await getText("tooFewTrips.message").waitFor();
  await captureScreen(app, "analysis-too-few-trips");

  await app.openRoute("/");
  await addDemoLogbook(app, 24);
  await app.openRoute("/analysis");
  await getText("missing.tide").scrollIntoViewIfNeeded();
  await captureScreen(app, "analysis-unsynced");

  await app.setAirplaneMode(false);
  await getText("missing.tide").waitFor({ state: "hidden", timeout: 60_000 });
  await getText("pattern.label").scrollIntoViewIfNeeded();
  await captureScreen(app, "analysis-top");
  await addBaitPattern(app);
  await expect(getText("pattern.none")).toBeHidden();
  await captureScreen(app, "analysis-pattern");
  await captureFrom(app, getHeading("dimensions.technique"), "analysis-tackle");
  await getText("method").scrollIntoViewIfNeeded();
  await captureScreen(app, "analysis-bottom");

  await app.getButton(app.translate("analysis:filter.title")).click();
  await app.getButton("The Pier").click();
  await captureScreen(app, "analysis-filter");
  await app.getButton(app.translate("common:actions.done")).click();
  await app
    .getButton(app.translate("analysis:filter.remove", { name: "The Pier" }))
    .scrollIntoViewIfNeeded();
  await captureScreen(app, "analysis-filtered");
  await captureFrom(app, getHeading("dimensions.light"), "analysis-filtered-scrolled");
});

test("analysis without Pro", async ({ app }) => {
  await suppressTrophies(app);
  await app.signIn();
  await addDemoLogbook(app, 3);
  await app.openRoute("/analysis");
  await app.getButton(app.translate("subscription:startTrial")).waitFor();
  await captureScreen(app, "analysis-locked");
});
