import { findSession } from "@/catches/queries";
import { readDatabase, writeDatabase } from "@/database/accountStorage";
import { queueShare, queueUnshare, shareQueueState, startShareQueue } from "@/groups/shareQueue";
import { outbox } from "@/sync/tables";
import { api } from "@/test/environment";
import { signIn } from "@/test/renderApp";
import { createCatch } from "@/test/sync/factories";

const RECORD = { recordType: "catch", recordId: "catch" } as const;
const CHANGE = { ...RECORD, groupIds: ["group"], isPublic: false, hideLocation: false };
const MAX_RETRY_DELAY_MS = 5 * 60_000;

let sessionId: string;
let stopQueue: () => void;

const listSentBodies = () => api.listRequests("PUT /shares").map(({ body }) => body);
const emptyOutbox = () => writeDatabase(async (transaction) => transaction.delete(outbox));
const waitForRetry = () => jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

beforeEach(async () => {
  await signIn();
  ({ sessionId } = await writeDatabase(createCatch));
  api.setResponse("PUT /shares", null);
  jest.useFakeTimers();
  stopQueue = startShareQueue();
});

afterEach(() => {
  stopQueue();
  jest.useRealTimers();
});

test("a share waits until the outbox is empty", async () => {
  await queueShare(CHANGE, sessionId);
  await waitForRetry();
  expect(listSentBodies()).toEqual([]);

  await emptyOutbox();
  await waitForRetry();

  expect(listSentBodies()).toEqual([CHANGE]);
  expect(shareQueueState.changes).toEqual({});
});

test("unsharing replaces a queued share and does not wait for the outbox", async () => {
  await queueShare(CHANGE, sessionId);

  queueUnshare(RECORD);
  await waitForRetry();

  expect(listSentBodies()).toEqual([{ ...CHANGE, groupIds: [] }]);
});

test("a share that replaces an unshare during a run waits for the outbox", async () => {
  const sendResponse = api.deferResponse("PUT /shares", null);
  queueUnshare({ ...RECORD, recordId: "other-catch" });
  queueUnshare(RECORD);
  await jest.advanceTimersByTimeAsync(0);

  await queueShare(CHANGE, sessionId);
  sendResponse();
  await waitForRetry();

  expect(listSentBodies()).toMatchObject([{ recordId: "other-catch" }]);
});

test("hiding the location is stored on the session", async () => {
  await queueShare({ ...CHANGE, hideLocation: true }, sessionId);

  expect((await readDatabase((reader) => findSession(reader, sessionId)))?.hideLocation).toBe(true);
});

test.each([
  [404, []],
  [500, ["catch"]],
])("after status %i the queue holds %j", async (status, expectedIds) => {
  await emptyOutbox();
  api.setError("PUT /shares", status, "error");

  await queueShare(CHANGE, sessionId);
  await waitForRetry();

  expect(Object.keys(shareQueueState.changes)).toEqual(expectedIds);
});
