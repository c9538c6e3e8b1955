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

test("consent to training is off until the angler switches it on", async ({ app }) => {
  await app.signIn();
  await app.openRoute("/settings");
  const consentSwitch = app.page.getByRole("switch", { name: "Help recognise fish" });
  await expect(consentSwitch).not.toBeChecked();

  await consentSwitch.click();

  await expect.poll(() => app.callApi("GET", "/identify/consent")).toEqual({ isGranted: true });
});
