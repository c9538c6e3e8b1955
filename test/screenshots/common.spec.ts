import { test } from "../e2e/fixtures";
import { captureScreen } from "./captureScreen";

test("unknown link", async ({ app }) => {
  await app.signIn();
  await app.openRoute("/no-such-route");
  await captureScreen(app, "common-not-found");
});
