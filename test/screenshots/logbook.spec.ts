import type { AppDriver } from "../e2e/AppDriver";
import { API_URL } from "../e2e/environment";
import { expect, test } from "../e2e/fixtures";
import {
  addDemoLogbook,
  buildCatchChange,
  getCatchField,
  getSaveButton,
  suppressTrophies,
  syncAsOtherPhone,
  takePhoto,
} from "../e2e/logbookActions";
import { captureScreen } from "./captureScreen";
import { captureFrom, getText, pressButton } from "./logbookCaptures";

/** The chart draws its pins together with its tiles. */
async function waitForCharts(app: AppDriver) {
  const chart = app.page.getByTestId("chart-container").filter({ visible: true });
  await expect(chart.locator("[aria-label]").first()).toBeAttached();
  await app.page.getByTestId("tide-curve").filter({ visible: true }).waitFor();
}

async function editLength(app: AppDriver, catchId: string, length: string) {
  await app.openRoute(`/catches/edit?id=${catchId}`);
  await getCatchField(app, "lengthCm").fill(length);
  await getSaveButton(app).click();
  await getCatchField(app, "lengthCm").waitFor({ state: "hidden" });
}

async function chooseFilter(app: AppDriver, key: string, option: string) {
  await pressButton(app, `logbook:filters.${key}`);
  await app.page.getByRole("radio", { name: option }).click();
}

test.beforeEach(async ({ app }) => {
  test.slow();
  await suppressTrophies(app);
  await app.signIn();
});

test("Logbook", async ({ app }) => {
  await addDemoLogbook(app, 5);
  await app.openRoute("/logbook");
  const trip = app.getText("The Pier").first();
  await trip.waitFor();
  await expect(getText(app, "catches:syncStates.local")).toBeHidden({ timeout: 60_000 });
  await captureScreen(app, "logbook-trips");
  await captureFrom(app, trip, "logbook-trips-scrolled");
  await pressButton(app, "logbook:links.more");
  await captureScreen(app, "logbook-more-menu");
  await pressButton(app, "common:actions.cancel");

  await trip.click();
  await waitForCharts(app);
  await captureScreen(app, "logbook-trip");
  const catchesHeading = app.page.getByRole("heading", {
    name: app.translate("logbook:views.catches"),
  });
  await captureFrom(app, catchesHeading, "logbook-trip-catches");
  await captureFrom(app, getText(app, "logbook:conditions.title"), "logbook-trip-end");
  await pressButton(app, "common:actions.edit");
  await getText(app, "logbook:form.editTitle").waitFor();
  await captureScreen(app, "logbook-trip-form");
  await pressButton(app, "common:actions.close");
  await pressButton(app, "common:actions.back");

  await pressButton(app, "logbook:views.catches");
  const filterBar = app.getButton(app.translate("logbook:views.catches"));
  await captureFrom(app, filterBar, "logbook-catches");
  await pressButton(app, "logbook:filters.species");
  await app.page.getByRole("radio").nth(1).waitFor();
  await captureScreen(app, "logbook-filter");
  await pressButton(app, "common:actions.close");
  // The only trip there is a blank.
  await chooseFilter(app, "spot", "The Gully");
  await getText(app, "logbook:filters.clear").scrollIntoViewIfNeeded();
  await captureScreen(app, "logbook-no-match");
  await pressButton(app, "logbook:filters.clear");

  await pressButton(app, "logbook:bests.title");
  await getText(app, "logbook:bests.footer").waitFor();
  await captureScreen(app, "logbook-bests");
  await app.getButton(/\d/).first().click();
  await waitForCharts(app);
  await captureScreen(app, "logbook-catch");
  await captureFrom(app, getText(app, "catches:delete.action"), "logbook-catch-end");

  const { catches } = await syncAsOtherPhone(app);
  const { record } = catches.find((entry: any) => entry.record.photoId);
  await app.openRoute(`/share?catchId=${record.id}`);
  await getText(app, "groups:share.exportCard").scrollIntoViewIfNeeded();
  await app.page.locator("img").filter({ visible: true }).first().waitFor();
  const download = app.page.waitForEvent("download");
  await pressButton(app, "groups:share.exportCard");
  await (await download).saveAs(`screenshots/logbook-catch-card.${test.info().project.name}.png`);
});

test("an empty logbook, and offline entries", async ({ app }) => {
  await app.openRoute("/logbook");
  await getText(app, "logbook:empty.title").waitFor();
  await captureScreen(app, "logbook-empty");
  await pressButton(app, "logbook:add.title");
  await captureScreen(app, "logbook-menu");
  await pressButton(app, "common:actions.cancel");
  for (const [route, name, key] of [
    ["bests", "bests-empty", "bests.emptyTitle"],
    ["review", "review-empty", "review.empty"],
    ["export", "export", "export.footer"],
  ]) {
    await app.openRoute(`/logbook/${route}`);
    await getText(app, `logbook:${key}`).waitFor();
    await captureScreen(app, `logbook-${name}`);
    await pressButton(app, "common:actions.back");
  }

  await app.setAirplaneMode(true);
  await app.advanceClock(4 * 24 * 3600_000);
  await pressButton(app, "logbook:add.pastTrip");
  const endField = app.page.getByLabel(app.translate("catches:fields.end"), { exact: true });
  const validEnd = await endField.inputValue();
  await captureScreen(app, "logbook-past-trip");
  await endField.fill("2020-01-01T00:00");
  await getText(app, "logbook:form.errors.endBeforeStart").scrollIntoViewIfNeeded();
  await captureScreen(app, "logbook-past-trip-invalid");
  await endField.fill(validEnd);
  await pressButton(app, "common:actions.save");
  await captureFrom(app, getText(app, "logbook:conditions.pending.title"), "logbook-trip-pending");
  await pressButton(app, "common:actions.back");
  await pressButton(app, "logbook:views.catches");
  await getText(app, "logbook:empty.noCatchesMessage").scrollIntoViewIfNeeded();
  await captureScreen(app, "logbook-no-catches");
  await pressButton(app, "logbook:views.trips");

  await app.openRoute("/catches/new");
  await takePhoto(app);
  await getText(app, "catches:species.question").waitFor();
  await captureScreen(app, "catch-draft");
  await pressButton(app, "common:actions.close");
  await getText(app, "catches:syncStates.local").waitFor();
  await captureFrom(app, getText(app, "logbook:sections.drafts"), "logbook-offline");
});

test("conflicts and rejections", async ({ app }) => {
  await addDemoLogbook(app, 1);
  await app.openRoute("/logbook");
  await app.getText("The Pier").waitFor();
  await expect(getText(app, "catches:syncStates.local")).toBeHidden({ timeout: 60_000 });
  const [edited, deleted, invalid] = (await syncAsOtherPhone(app)).catches;

  await app.setAirplaneMode(true);
  for (const { record } of [edited, deleted, invalid]) await editLength(app, record.id, "19");
  await app.openRoute("/catches/new");
  await takePhoto(app);
  await getSaveButton(app).click();
  await syncAsOtherPhone(app, [
    buildCatchChange(edited, { lengthCm: 51 }),
    buildCatchChange(deleted),
  ]);
  // The form accepts only valid input, so the requests are altered for the server to reject them.
  await app.page.route(`${API_URL}/sync`, (route) => {
    const body = route.request().postDataJSON();
    const change = body.changes.find(({ recordId }: any) => recordId === invalid.record.id);
    if (change) change.values.lengthCm = 900;
    return route.continue({ postData: body });
  });
  await app.page.route(`${API_URL}/catches/*/photos/*`, (route) =>
    route.continue({ postData: "not an image" }),
  );
  await getText(app, "catches:saved").waitFor();
  await app.setAirplaneMode(false);
  await getText(app, "catches:saved").waitFor({ state: "hidden" });

  await app.getText(app.translate("logbook:review.notice", { count: 4 })).waitFor();
  await captureScreen(app, "logbook-conflict");
  await captureFrom(app, getText(app, "catches:syncStates.rejected"), "logbook-sync-flags");
  await pressButton(app, "logbook:review.open");
  for (const kind of ["conflict", "deleted", "rejected", "photo"]) {
    await captureFrom(app, getText(app, `logbook:issues.titles.${kind}`), `logbook-review-${kind}`);
  }
});
