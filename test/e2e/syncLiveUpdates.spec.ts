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

  // The second pull has cursor 1 only when the app has stored the first mark.
  for (const expectedCursor of [0, 1]) {
    const pull = app.page.waitForResponse(
      async (response) => response.url().endsWith("/sync") && /Gully/.test(await response.text()),
    );
    await tablet.write((transaction) => createRecord(transaction, "marks", MARK_VALUES));
    await tablet.sync();

    expect((await pull).request().postDataJSON().cursor).toBe(expectedCursor);
  }
});
