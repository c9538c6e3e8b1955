import { test } from "../e2e/fixtures";
import { captureScreen } from "./captureScreen";
import { getText } from "./logbookCaptures";

declare const leemark: any;

test("a database failure", async ({ app }) => {
  await app.page.evaluate(() => {
    leemark.services.sqlite.openDatabase = () => Promise.reject(new Error("SQLITE_CANTOPEN"));
  });
  await app.signIn();
  await app.openRoute("/logbook");
  await getText(app, "common:states.errorTitle").waitFor();
  await captureScreen(app, "logbook-error");
});
