import { expect, test } from "./fixtures";
import { syncAsOtherPhone, takePhoto } from "./logbookActions";

test("a photo is sent for identification, and one tap saves the first suggestion", async ({
  app,
}) => {
  await app.signIn();
  await app.openRoute("/catches/new");
  const request = app.page.waitForRequest((sent) => sent.url().includes("/identify?prior="));
  await takePhoto(app);
  const photo = (await request).postDataBuffer();

  await app.getButton(/^Save/).click();

  expect(photo?.subarray(0, 2).toString("hex")).toBe("ffd8");
  await expect
    .poll(async () => (await syncAsOtherPhone(app)).catches)
    .toMatchObject([{ record: { isDraft: false, species: expect.any(String) } }]);
});

test("an edit discards the pending identification", async ({ app }) => {
  await app.signIn();
  await app.openRoute("/catches/new");
  await app.page.route(/\/identify\?/, async (route) => {
    await app.page.getByRole("switch", { name: "Released" }).click();
    const suggestions = [{ species: "hippoglossus-hippoglossus", confidence: 0.8 }];
    await route.fulfill({ json: { basis: "photo", suggestions } });
  });
  const response = app.page.waitForResponse(/\/identify\?/);
  await takePhoto(app);
  await response;

  await app.getButton(/^Save/).click();

  await expect
    .poll(async () => (await syncAsOtherPhone(app)).catches)
    .toMatchObject([{ record: { isDraft: false, released: true, confidence: null } }]);
});

test("consent to training is off until the angler switches it on", async ({ app }) => {
  await app.signIn();
  await app.openRoute("/settings");
  const consentSwitch = app.page.getByRole("switch", { name: "Help recognise fish" });
  await expect(consentSwitch).not.toBeChecked();

  await consentSwitch.click();

  await expect.poll(() => app.callApi("GET", "/identify/consent")).toEqual({ isGranted: true });
});
