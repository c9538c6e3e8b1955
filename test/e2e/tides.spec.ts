import { expect, test } from "./fixtures";

declare const leemark: any;

const BREST = { lat: 48.39, lon: -4.486 };

test("the tide table and a leave-by alarm work offline, months after the download", async ({
  app,
}) => {
  await app.setTime("2027-05-17T08:00:00Z");
  const { area } = await app.signIn(BREST);
  await app.openRoute("/tides");
  await expect(app.getText("May 2027")).toBeVisible();
  const { extremes } = await app.callApi("GET", `/tides?areaId=${area.id}&from=2028-03-10&days=1`);
  const highWater = extremes.findLast((extreme: { type: string }) => extreme.type === "high");
  const highWaterTime = Date.parse(highWater.time);
  const winterClockTime = new Date(highWaterTime + 3_600_000).toISOString().slice(11, 16);

  await app.setAirplaneMode(true);
  await app.setTime(new Date(highWaterTime - 5 * 3_600_000).toISOString());
  await app.restart();
  await app.openRoute("/tides");

  await expect(app.getText("March 2028")).toBeVisible();
  await expect(app.page.getByLabel(`High water ${winterClockTime}`)).toBeInViewport();

  await app.getButton("Height markers").click();
  await app.getButton("Add a marker").click();
  await app.page.getByLabel("Name").fill("Causeway");
  await app.page.getByLabel("Tide height").fill("4,2");
  await app.page.getByRole("switch", { name: "Leave-by alarm" }).click();
  await app.getButton("Save").click();

  await expect(app.getText(/Causeway: leave by \d\d:\d\d/)).toBeVisible();
  const getFirstDeadline = () =>
    app.page.evaluate(() => [...leemark.services.notifications.scheduled.values()][0]?.time ?? 0);
  await expect.poll(getFirstDeadline).toBeGreaterThan(highWaterTime - 4.5 * 3_600_000);
  expect(await getFirstDeadline()).toBeLessThan(highWaterTime - 3 * 3_600_000);
});

test("the chosen station is kept after a restart", async ({ app }) => {
  const { area } = await app.signIn(BREST);
  const { stations } = await app.callApi("GET", `/tide-stations?areaId=${area.id}`);
  await app.openRoute("/tides");

  await app.getButton("Tide station").click();
  await app.page.getByRole("radio", { name: stations[1].name }).click();
  await app.getButton("Back").click();
  await expect(app.getText(`${stations[1].name} gauge`).first()).toBeVisible();
  await app.restart();
  await app.openRoute("/tides");

  await expect(app.getText(`${stations[1].name} gauge`).first()).toBeVisible();
});
