import { spawn } from "node:child_process";
import { once } from "node:events";

import type { WebSocket } from "@playwright/test";

import { getApiCommand, SERVER_DIRECTORY, SERVER_ENVIRONMENT } from "@/dev/scripts/serverCommands";

import { API_PORT, DATABASE_URL } from "./environment";
import { expect, test } from "./fixtures";
import { addTripAtMark } from "./groupActions";

const IDLE_DURATION_MS = 61_000;
const OWN_API_PORT = API_PORT + 100;
const OWN_API_URL = `http://127.0.0.1:${OWN_API_PORT}`;

/** A second API process on the same database and Redis, so that no other test loses its server. */
function startApi() {
  const [command, ...commandArguments] = getApiCommand("127.0.0.1", OWN_API_PORT).split(" ");
  const env = { ...process.env, ...SERVER_ENVIRONMENT, DATABASE_URL };
  return spawn(command, commandArguments, { cwd: SERVER_DIRECTORY, env, stdio: "ignore" });
}

test("an idle socket stays open for a minute, and reconnects after a restart", async ({ app }) => {
  test.setTimeout(300_000);
  const readySockets: WebSocket[] = [];
  app.page.on("websocket", (socket) =>
    socket.on("framereceived", ({ payload }) => {
      if (payload === '{"type":"ready"}') readySockets.push(socket);
    }),
  );
  const waitForReadyCount = (expectedCount: number) =>
    expect.poll(() => readySockets.length, { timeout: 120_000 }).toBe(expectedCount);
  let apiProcess = startApi();
  try {
    await expect(() => fetch(`${OWN_API_URL}/health`)).toPass({ timeout: 60_000 });
    await app.page.addInitScript((url) => localStorage.setItem("apiUrl", url), OWN_API_URL);
    await app.restart();
    await app.signIn();
    await waitForReadyCount(1);
    const group = await app.callApi("POST", "/groups", { name: "Pier crew" });
    await app.openRoute("/groups");
    await expect(app.getButton("Pier crew")).toBeVisible();

    await app.page.waitForTimeout(IDLE_DURATION_MS);
    expect(readySockets.map((socket) => socket.isClosed())).toEqual([false]);

    apiProcess.kill("SIGKILL");
    await once(apiProcess, "exit");
    apiProcess = startApi();
    await waitForReadyCount(2);
    const { catchId } = await addTripAtMark(app, { isPrivate: true });
    const audience = { groupIds: [group.id], isPublic: false, hideLocation: false };
    await app.callApi("PUT", "/shares", { recordType: "catch", recordId: catchId, ...audience });

    await expect(app.page.getByTestId("post")).toBeVisible();
  } finally {
    apiProcess.kill("SIGKILL");
  }
});
