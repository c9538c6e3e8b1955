import { readFile } from "node:fs/promises";

import { createEmailAddress, getCodeField, requestCode } from "./emailCodes";
import { expect, test } from "./fixtures";
import { chooseSpecies, getCatchField, syncAsOtherPhone, takePhoto } from "./logbookActions";

test("an offline catch syncs and gets its conditions", { tag: "@check-05" }, async ({ app }) => {
  await app.signIn();
  // The cached forecast ends before this time, so only the server can add the conditions.
  await app.setAirplaneMode(true);
  await app.advanceClock(3 * 24 * 3600_000);
  await app.openRoute("/logbook");
  await app.getButton("Start a session").click();
  await app.getButton("Log catch").click();
  await takePhoto(app);
  await chooseSpecies(app, "Scomber scombrus");
  await app.getButton("Save catch").click();

  await app.getButton(/Atlantic mackerel.*Saved on this phone/).click();
  await expect(app.getText("Saved on this phone")).toBeVisible();
  await expect(app.getText("Conditions pending")).toBeVisible();
  expect((await syncAsOtherPhone(app)).catches).toEqual([]);

  await app.setAirplaneMode(false);

  await expect(app.getText("Backed up")).toBeVisible();
  await expect(app.page.getByTestId("recorded-conditions")).toContainText(/Pressure\d+\shPa/);
  const { sessions, catches } = await syncAsOtherPhone(app);
  expect(sessions).toMatchObject([{ record: { status: "recording" } }]);
  expect(catches).toMatchObject([{ record: { sessionId: sessions[0].record.id } }]);
});

test("a fish below the minimum size is undersize", { tag: "@check-06" }, async ({ app }) => {
  const rule = { regionCode: "UK-ENG", species: "labrus-mixtus", minSizeCm: 38 };
  await app.callApi("POST", "/dev/regulations", rule);
  await app.signIn();
  await app.openRoute("/logbook");
  await app.openRoute("/catches/new");
  await takePhoto(app);
  await chooseSpecies(app, "Labrus mixtus");

  await getCatchField(app, "lengthCm").fill("30");

  await expect(app.getText("Undersize")).toBeVisible();
  await expect(app.getText(/The minimum here is 38\scm/)).toBeVisible();
  await app.getButton("Save as released").click();
  await expect(app.getButton(/Cuckoo wrasse 30\scm.*released/)).toBeVisible();
});

test("a second phone finds a catch with its photo", async ({ app, secondApp }) => {
  const email = createEmailAddress();
  await app.signIn();
  await app.openRoute("/settings/email");
  await getCodeField(app).fill(await requestCode(app, email));
  await expect(app.getText("Email added")).toBeVisible();
  await app.openRoute("/catches/new");
  await takePhoto(app);
  await chooseSpecies(app, "Scomber scombrus");
  await app.getButton("Save catch").click();

  await secondApp.getButton("I already have an account").click();
  await getCodeField(secondApp).fill(await requestCode(secondApp, email));
  await secondApp.page.getByRole("tab", { name: "Logbook" }).click();
  await secondApp.getButton(/Atlantic mackerel/).click();

  const photo = secondApp.getButton("Show the whole photo").locator("img");
  await expect
    .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
});

test("a past trip is added, exported and deleted", async ({ app }) => {
  await app.signIn();
  await app.openRoute("/logbook");
  await app.getButton("Add a past trip").click();
  await app.page.getByRole("textbox", { name: "Spot" }).fill("West Groyne");
  await app.getButton("Save").click();
  await app.getButton(/Add a catch/).click();
  await app.getButton(/No photo/).click();
  await chooseSpecies(app, "Scomber scombrus");
  await app.getButton("Save catch").click();
  await expect(app.getButton(/Atlantic mackerel/)).toBeVisible();

  await app.openRoute("/logbook/export");
  const downloadPromise = app.page.waitForEvent("download");
  await app.getButton(/Spreadsheet/).click();
  const csv = await readFile(await (await downloadPromise).path(), "utf8");
  expect(csv).toMatch(/,180,West Groyne,.*,Atlantic mackerel,/);

  await app.getButton("Back").click();
  await app.getButton(/Delete trip/).click();
  await app.page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).click();
  await expect(app.getText("No trips yet")).toBeVisible();
});
