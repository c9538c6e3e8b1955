import { expect, test } from "./fixtures";

test("the home region's rules are readable offline without a previous visit", async ({ app }) => {
  await app.signIn();
  await app.page.waitForFunction(() =>
    Object.values(localStorage).some((value) => value.includes("minSizeCm")),
  );
  await app.setAirplaneMode(true);
  await app.restart();

  await app.openRoute("/regulations");
  await app.page.getByLabel("Search for a fish").fill("SCHOOLIE");
  await app.getText("European bass").click();

  await expect(app.getText("Rules on file")).toBeVisible();
  await expect(app.getText(/^Min\.\s42\scm/).first()).toBeVisible();
});
