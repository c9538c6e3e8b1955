import { expect, test } from "./fixtures";
import { addDemoLogbook } from "./logbookActions";

test("two trips ask for one more, and the third leads to the Paywall @check-08", async ({
  app,
}) => {
  await app.signIn();
  await addDemoLogbook(app, 2);
  await app.openRoute("/logbook");
  await app.getButton("Analysis").click();
  await expect(app.getText("Log 1 more trip")).toBeVisible();

  await addDemoLogbook(app, 1);

  await expect(app.getText("Restore purchases")).toBeVisible();
});

test("a Pro angler sees rates by tide and filters them by spot, offline", async ({ app }) => {
  await app.signIn({ tier: "pro" });
  await addDemoLogbook(app, 3);
  await app.openRoute("/analysis");
  await expect(app.page.getByRole("listitem", { name: /^Flood: / })).toBeVisible();
  await expect(app.getText("No clear pattern yet")).toBeVisible();

  await app.setAirplaneMode(true);
  await app.getButton("Filter").click();
  await app.getButton("The Pier").click();
  await app.getButton("Done").click();

  await expect(app.getText(/^1 trip · 2.5\sh · 3 fish$/)).toBeVisible();
  await expect(app.page.getByRole("listitem", { name: /^Ragworm: 1.2 fish per/ })).toBeVisible();
});
