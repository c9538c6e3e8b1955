import type { AppDriver } from "./AppDriver";
import { API_URL } from "./environment";
import { expect, test } from "./fixtures";

declare const leemark: any;

// No other test uses this area, so its fixed weather and its job affect only this one.
const ILFRACOMBE = { lat: 51.21, lon: -4.11 };
// A Wednesday. With slowly falling pressure, the spring tide on Sunday scores 86.
const START_TIME = "2026-05-13T09:00:00Z";

function listNotifications(app: AppDriver): Promise<{ title: string; path: string }[]> {
  return app.page.evaluate(() => leemark.services.notifications.shown);
}

async function waitForLiveUpdates(app: AppDriver): Promise<void> {
  const socket = await app.page.waitForEvent("websocket", {
    predicate: (candidate) => candidate.url().endsWith("/live-updates"),
    timeout: 60_000,
  });
  await socket.waitForEvent("framereceived");
}

test("a good window four days ahead notifies once", { tag: "@check-12" }, async ({ app }) => {
  await app.callApi("POST", "/dev/weather", { ...ILFRACOMBE, pressureChangeHpa: -1 });
  const connection = waitForLiveUpdates(app);
  const { access } = await app.signIn(ILFRACOMBE);
  await connection;
  await app.setTime(START_TIME);
  await app.openRoute("/settings");
  await app.page.getByRole("switch", { name: "Good-day alerts" }).click();
  await expect.poll(async () => (await app.callApi("GET", "/me")).alertsOn).toBe(true);
  const headers = {
    Authorization: `Bearer ${access}`,
    "X-Clock-Offset": String((Date.parse(START_TIME) - Date.now()) / 1000),
  };
  const runJob = async () =>
    expect(await app.page.request.post(`${API_URL}/dev/alerts`, { headers })).toBeOK();

  await runJob();
  await expect.poll(() => listNotifications(app)).toMatchObject([{ title: "Sunday looks good" }]);

  const [{ path }] = await listNotifications(app);
  await app.page.evaluate((value) => leemark.services.notifications.tap(value), path);
  await expect(app.getButton("Start my free trial")).toBeVisible();

  await runJob();
  // A restart empties the list of notifications, and fetches the alerts again.
  const response = app.page.waitForResponse(`${API_URL}/alerts`);
  await app.restart();
  await app.page.evaluate(() => leemark.services.notifications.requestPermission());
  await app.openRoute("/settings");
  expect((await (await response).json()).alerts).toHaveLength(1);
  await expect(app.page.getByRole("switch", { name: "Good-day alerts" })).toBeChecked();
  expect(await listNotifications(app)).toEqual([]);

  await app.callApi("POST", "/dev/pro", {});
  await app.restart();
  await expect(app.getButton("Settings")).toBeVisible();
  await app.page.evaluate((value) => leemark.services.notifications.tap(value), path);
  await expect(app.getText("Sunday 17 May")).toBeVisible();
});
