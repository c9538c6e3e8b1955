import { createRecord } from "@/sync/records";
import { MARK_VALUES } from "@/test/sync/factories";

import { expect, test } from "./fixtures";
import { SyncDevice } from "./SyncDevice";

test("the open app pulls another phone's edit without any action", async ({ app }) => {
  const socketPromise = app.page.waitForEvent("websocket", (it) => /live-updates$/.test(it.url()));
  const isReady = socketPromise.then((socket) => socket.waitForEvent("framereceived"));
  const { access } = await app.signIn();
  await isReady;
  const tablet = await SyncDevice.create(access);
  await tablet.write((transaction) => createRecord(transaction, "marks", MARK_VALUES));

  const pull = app.page.waitForResponse(
    async (response) => response.url().endsWith("/sync") && /Gully/.test(await response.text()),
  );
  await tablet.sync();
  await pull;

  const requestAfterRestart = app.page.waitForRequest("**/sync");
  await app.restart();
  expect((await requestAfterRestart).postDataJSON().cursor).toBe(1);
});
