import type { AppDriver } from "./AppDriver";
import { expect, test } from "./fixtures";
import { getPins, openMapAt, tapPin } from "./mapActions";

// Each test has its own coast, because fixed weather is shared by all clients of the server.
const PORTLAND = { lat: 50.54, lon: -2.44 };
const QUIBERON = { lat: 47.5, lon: -3.12 };
const TENBY = { lat: 51.67, lon: -4.7 };

function setWestWind(app: AppDriver, position: { lat: number; lon: number }) {
  const weather = { radiusKm: 25, windKn: 25, windDirDeg: 270, swellM: 0.5 };
  return app.callApi("POST", "/dev/weather", { ...position, ...weather });
}

async function findSpotFacing(app: AppDriver, bearingDeg: number) {
  const { spots } = await app.callApi("GET", "/spots?bbox=-2.5,50.5,-2.4,50.57");
  const getDeviation = (spot: { seawardBearingDeg: number }) =>
    Math.abs(spot.seawardBearingDeg - bearingDeg);
  const [spot] = spots
    .filter((candidate: { type: string }) => candidate.type === "shore")
    .filter((candidate: { exposureArcDeg: number }) => candidate.exposureArcDeg > 0)
    .sort((first: never, second: never) => getDeviation(first) - getDeviation(second));
  expect(getDeviation(spot)).toBeLessThanOrEqual(10);
  return spot;
}

test(
  "in 25 kn from 270°, a spot facing 270° is red and one facing 90° is green",
  { tag: "@check-04" },
  async ({ app }) => {
    await setWestWind(app, PORTLAND);
    await app.signIn({ tier: "pro", ...PORTLAND });

    for (const { bearingDeg, shelter, color } of [
      { bearingDeg: 270, shelter: "Exposed", color: "rgb(190, 50, 41)" },
      { bearingDeg: 90, shelter: "Sheltered", color: "rgb(18, 120, 74)" },
    ]) {
      const spot = await findSpotFacing(app, bearingDeg);
      await openMapAt(app, spot, 16);
      const pin = getPins(app, `, Shore, ${shelter}`);

      await expect(pin.locator("> div")).toHaveCSS("background-color", color);
      await tapPin(pin);
      await expect(app.getText(new RegExp(`^${shelter} · \\d+$`))).toBeVisible();
    }
  },
);

test("the filter and the hour scrubber work without a request for spots", async ({ app }) => {
  await setWestWind(app, QUIBERON);
  await app.signIn({ tier: "pro", ...QUIBERON });
  await openMapAt(app, QUIBERON, 11.5);
  await expect(getPins(app, "Exposed").first()).toBeVisible();
  await expect(getPins(app, /, Sheltered$/).first()).toBeVisible();
  await app.setAirplaneMode(true);

  await app.getButton("Sheltered now").click();
  await expect(getPins(app, "Exposed")).toHaveCount(0);

  await app.getButton(/Change the hour/).click();
  const slider = (await app.page.getByTestId("hour-scrubber").boundingBox())!;
  for (const fraction of [0.3, 0.7]) {
    await app.page.mouse.click(slider.x + slider.width * fraction, slider.y + slider.height / 2);
  }
  await expect(app.getButton(/^\d\d:00 · W 25\skn/)).toBeVisible();
  await expect(getPins(app, /, Sheltered$/).first()).toBeVisible();
});

test("a locked cluster opens the paywall", async ({ app }) => {
  await app.signIn();
  await openMapAt(app, TENBY, 11);
  const pins = getPins(app, /more spots? with Pro/);
  await expect(pins.first()).toBeAttached();

  await tapPin(pins.nth(Math.floor((await pins.count()) / 2)));

  await expect(app.page).toHaveURL(/paywall/);
});

test("spots around home are on the map after a restart with no signal", async ({ app }) => {
  const lastPrefetch = app.page.waitForResponse(/chart-tiles\/12\//);
  await app.signIn({ tier: "pro", ...TENBY });
  await lastPrefetch;
  await app.setAirplaneMode(true);
  await app.restart();

  await app.openRoute("/map");

  await expect(getPins(app, /, Shore, /).first()).toBeAttached();
  await expect(app.getText("Tenby").last()).toBeVisible();
});

test("a drag pans the chart and a double tap zooms it", async ({ app }) => {
  await app.signIn();
  await openMapAt(app, TENBY, 12);
  await expect(app.getText(/^1000\sm$/)).toBeVisible();
  const label = app.page.getByTestId("chart").getByText("Tenby", { exact: true });
  const getLabelX = async () => (await label.boundingBox())?.x;
  const startX = (await getLabelX())!;

  await app.page.mouse.move(200, 700);
  await app.page.mouse.down();
  await app.page.mouse.move(120, 700, { steps: 8 });
  await expect.poll(getLabelX).toBeLessThan(startX - 50);
  await app.page.mouse.up();

  await app.page.mouse.dblclick(200, 700, { delay: 30 });
  await expect(app.getText(/^500\sm$/)).toBeVisible();
});

test("the same link centres the map again after a pan", async ({ app }) => {
  await app.signIn();
  await openMapAt(app, TENBY, 13);
  const label = app.page.getByTestId("chart").getByText("Tenby", { exact: true });
  await expect(label).toBeInViewport();
  await app.page.mouse.move(380, 600);
  await app.page.mouse.down();
  await app.page.mouse.move(10, 600, { steps: 8 });
  await app.page.mouse.up();
  await expect(label).toHaveCount(0);

  await openMapAt(app, TENBY, 13);

  await expect(label).toBeInViewport();
});
