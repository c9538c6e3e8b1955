import { test } from "../e2e/fixtures";
import { captureScreen } from "./captureScreen";

test("sizes and limits", async ({ app }) => {
  await app.signIn();
  await app.setTime("2027-02-10T12:00:00Z");

  async function captureRoute(name: string, query: string, textKey: string) {
    await app.openRoute("/");
    await app.openRoute(`/regulations?${query}`);
    await app.getText(app.translate(textKey)).first().waitFor();
    await captureScreen(app, `regulations-${name}`);
  }

  await captureRoute("list", "", "regulations:disclaimer");
  await app.page.getByLabel(app.translate("species:search.species")).fill("zzz");
  await captureScreen(app, "regulations-no-match");
  await captureRoute("species", "speciesId=dicentrarchus-labrax", "regulations:rulesOnFile");
  await app.getText(app.translate("regulations:disclaimer")).scrollIntoViewIfNeeded();
  await captureScreen(app, "regulations-species-end");
  await captureRoute(
    "slot",
    "regionCode=US-FL-GULF-NORTH&speciesId=centropomus-undecimalis",
    "regulations:rulesOnFile",
  );
  await captureRoute("no-rules", "regionCode=NO", "regulations:noRuleMessage");

  await app.page.route(/\/regulations\?regionCode=IE$/, () => {});
  await app.openRoute("/");
  await app.openRoute("/regulations?regionCode=IE");
  await captureScreen(app, "regulations-loading");
  await app.page.route(/\/regulations\?regionCode=DK$/, (route) =>
    route.fulfill({ status: 500, json: { code: "server_error", detail: "" } }),
  );
  await captureRoute("error", "regionCode=DK", "common:actions.retry");
  await app.setAirplaneMode(true);
  await captureRoute("offline", "regionCode=IT", "common:states.offlineTitle");
});
