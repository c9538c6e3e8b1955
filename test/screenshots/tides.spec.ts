import { test } from "../e2e/fixtures";
import { captureScreen } from "./captureScreen";
import { scrollToText } from "./scrollToText";

declare const leemark: any;

const WOODS_HOLE = { lat: 41.524, lon: -70.673 };
const MARSEILLE = { lat: 43.297, lon: 5.381 };

test("tide table, stations and markers", async ({ app, locale }) => {
  const clickButton = (key: string) => app.getButton(app.translate(key)).click();
  // 2.6 m, in the project's unit.
  const heightText = locale === "en-US" ? "8.5" : "2.6";
  await app.setTime("2027-05-17T14:00:00Z");
  await app.signIn();
  await app.openRoute("/tides");
  await app.page.getByRole("button", { expanded: false }).first().waitFor();
  await captureScreen(app, "tides-1-table");

  await clickButton("tides:station.shortTitle");
  await app.getText(app.translate("tides:station.nearby")).waitFor();
  await captureScreen(app, "tides-2-stations");

  await clickButton("common:actions.back");
  await clickButton("tides:markers.title");
  await app.getText(app.translate("tides:markers.empty")).waitFor();
  await captureScreen(app, "tides-3-markers-empty");

  await clickButton("tides:markers.add");
  await clickButton("common:actions.save");
  await captureScreen(app, "tides-4-marker-errors");

  await app.page.getByLabel(app.translate("tides:marker.name"), { exact: true }).fill("Gully");
  await app.page.getByLabel(app.translate("tides:marker.height"), { exact: true }).fill(heightText);
  await app.page.getByRole("switch").click();
  await captureScreen(app, "tides-5-marker");

  await clickButton("common:actions.save");
  await app.getButton(/Gully · /).waitFor();
  await captureScreen(app, "tides-6-markers");

  await app.getButton(/Gully · /).scrollIntoViewIfNeeded();
  await captureScreen(app, "tides-6-markers-list");
  await app.getButton(/Gully · /).click();
  await app.getButton(app.translate("tides:marker.delete")).scrollIntoViewIfNeeded();
  await captureScreen(app, "tides-6-marker-edit");
  await clickButton("common:actions.back");

  await clickButton("common:actions.back");
  const todayRow = app.page.getByRole("button", { expanded: false });
  await todayRow.filter({ hasText: app.translate("tides:table.today") }).click();
  await scrollToText(app, new RegExp(`^${app.translate("tides:marker.uncover")} \\d`));
  await captureScreen(app, "tides-7-day");
  await clickButton("forecast:glossary.title");
  await captureScreen(app, "forecast-glossary");
  await app.openRoute("/");
  await scrollToText(app, /^Gully/);
  await captureScreen(app, "tides-7-home-departure");
});

test("currents, a negligible tide and no signal", async ({ app }) => {
  const rows = app.page.getByRole("button", { expanded: false });
  const findAreaId = async ({ lat, lon }: typeof MARSEILLE) =>
    (await app.callApi("GET", `/areas/nearest?lat=${lat}&lon=${lon}`)).id;
  await app.setTime("2027-05-17T14:00:00Z");
  await app.signIn(WOODS_HOLE);
  await app.openRoute("/tides");
  await rows.filter({ hasText: app.translate("tides:table.today") }).click();
  await app.getText(app.translate("tides:table.slack")).last().scrollIntoViewIfNeeded();
  await captureScreen(app, "tides-8-currents");

  await app.getButton(app.translate("common:actions.back")).click();
  await app.setAirplaneMode(true);
  await app.openRoute(`/tides?areaId=${await findAreaId(MARSEILLE)}`);
  await app.getText(app.translate("common:states.offlineTitle")).waitFor();
  await captureScreen(app, "tides-9-offline");

  await app.setAirplaneMode(false);
  await app.getText(app.translate("tides:table.negligible")).waitFor();
  await captureScreen(app, "tides-9-negligible");
});

test("an overdue departure with notifications denied", async ({ app }) => {
  await app.setTime("2027-05-17T17:50:00Z");
  await app.signIn();
  await app.page.evaluate(() => (leemark.services.notifications.permission.answer = "denied"));
  await app.openRoute("/tides/markers");
  await app.getButton(app.translate("tides:markers.add")).waitFor();
  await app.openRoute("/tides/marker?heightM=2.6");
  await app.page.getByLabel(app.translate("tides:marker.name"), { exact: true }).fill("Gully");
  await app.page.getByRole("switch").click();
  await app.getButton(app.translate("common:actions.save")).click();

  await app
    .getText(app.translate("tides:departure.now", { name: "Gully" }))
    .last()
    .waitFor();
  await captureScreen(app, "tides-12-overdue-denied");
});

test("the tide table and the stations while requests are slow or fail", async ({ app }) => {
  await app.page.route("**/tides?*", () => {});
  await app.page.route("**/tide-stations?*", (route) => route.abort());
  await app.signIn();
  await app.openRoute("/tides");
  await captureScreen(app, "tides-13-loading");

  await app.openRoute("/tides/stations");
  await app.getButton(app.translate("common:actions.retry")).waitFor();
  await captureScreen(app, "tides-14-stations-unreachable");
});
