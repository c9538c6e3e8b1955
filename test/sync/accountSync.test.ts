import { AppState } from "react-native";

import type { SyncRequestRequest } from "@/api/generated";
import { getAccountStorage, writeDatabase } from "@/database/accountStorage";
import { startAccountSync, stopAccountSync, syncAccountOnce } from "@/sync/accountSync";
import { api, services } from "@/test/environment";
import { FakeWebSocket } from "@/test/fakes/FakeWebSocket";
import { signIn } from "@/test/renderApp";
import { buildSyncResponse, createCatch } from "@/test/sync/factories";

const SERVER_REVISION = 5;

const countRequests = () => api.listRequests("POST /sync").length;
const getSocket = () => FakeWebSocket.instances[FakeWebSocket.instances.length - 1];
const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

function acceptChanges() {
  api.setResponder("POST /sync", ({ body }) => {
    const results = (body as SyncRequestRequest).changes.map(({ id }) => ({
      changeId: id,
      rejection: null,
      losingValues: null,
    }));
    return { data: buildSyncResponse({ results, cursor: SERVER_REVISION }) };
  });
}

beforeEach(async () => {
  await signIn({ id: "account" });
  await getAccountStorage();
  jest.useFakeTimers();
  FakeWebSocket.instances = [];
  acceptChanges();
  startAccountSync("account");
  await advanceTime();
  expect(countRequests()).toBe(1);
  api.requests = [];
});

afterEach(() => {
  stopAccountSync();
  jest.useRealTimers();
});

test("edits in quick succession cause one request", async () => {
  await writeDatabase(createCatch);
  await writeDatabase(createCatch);

  await advanceTime(10_000);

  expect(countRequests()).toBe(1);
});

test("an offline edit is uploaded on reconnect", async () => {
  services.connectivity.setOnline(false);
  await writeDatabase(createCatch);
  await advanceTime(10_000);
  expect(countRequests()).toBe(0);

  services.connectivity.setOnline(true);
  await advanceTime();

  expect(api.requests[0].body).toHaveProperty("changes.length", 2);
});

test("the app syncs when it returns to the foreground", async () => {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]("active");

  await advanceTime();

  expect(countRequests()).toBe(1);
});

test("retries back off", async () => {
  api.setError("POST /sync", 503, "server_error");
  await writeDatabase(createCatch);

  await advanceTime(120_000);

  expect(countRequests()).toBeGreaterThanOrEqual(6);
  expect(countRequests()).toBeLessThanOrEqual(7);
});

test("a retry succeeds when the server is back", async () => {
  api.setError("POST /sync", 503, "server_error");
  await writeDatabase(createCatch);
  await advanceTime(1_000);

  acceptChanges();
  await advanceTime(60_000);

  expect(countRequests()).toBe(2);
});

test("a stopped sync sends nothing", async () => {
  await writeDatabase(createCatch);

  stopAccountSync();
  await advanceTime(60_000);

  expect([countRequests(), FakeWebSocket.instances.length]).toEqual([0, 1]);
});

test("a single sync without a layout uploads, and then stops", async () => {
  stopAccountSync();
  await writeDatabase(createCatch);

  await syncAccountOnce("account");
  expect(countRequests()).toBeGreaterThan(0);

  api.requests = [];
  await writeDatabase(createCatch);
  await advanceTime(60_000);
  expect(countRequests()).toBe(0);
});

test("the socket sends its token in a message", async () => {
  getSocket().open();
  await advanceTime();

  expect(getSocket().url).toBe("ws://api.test/live-updates");
  expect(getSocket().sentMessages).toEqual([{ access: expect.any(String) }]);
});

test.each([
  [{ type: "ready" }, 1],
  [{ type: "recordsChanged", revision: SERVER_REVISION + 1 }, 1],
  [{ type: "recordsChanged", revision: SERVER_REVISION }, 0],
  [{ type: "unknown" }, 0],
])("message %j causes %i pulls", async (message, expectedCount) => {
  getSocket().receiveMessage(message);

  await advanceTime();

  expect(countRequests()).toBe(expectedCount);
});

test("the socket reconnects after the server closes it", async () => {
  getSocket().close();

  await advanceTime(2_000);

  expect(FakeWebSocket.instances).toHaveLength(2);
});
